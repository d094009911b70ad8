import { createTeamSchema, type ManagedTeam } from '@vilacopa/contract/schemas';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Crest } from '@/components/football/Crest';
import { HighlightCard } from '@/components/football/HighlightCard';
import { Button, IconButton, ListCard, ListRow, requestConfirmation } from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { PendingScreen, UnavailableScreen } from '@/components/layout/PendingState';
import { Screen } from '@/components/layout/Screen';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { useSchemaForm } from '@/forms/useSchemaForm';
import type { ScreenProps } from '@/navigation/types';
import { useDeleteTeam, useMyTeams, useSaveTeam } from '@/queries/teams';
import { TEAM_COLOURS } from '@/theme/team-palette';
import { CrestEditor } from './CrestEditor';
import { SquadEditor } from './SquadEditor';
import { TeamFields } from './TeamFields';

const NEW_TEAM = { name: '', shortName: '', colour: TEAM_COLOURS.red };

function NewTeamForm({ onCreated }: { onCreated: (team: ManagedTeam) => void }) {
  const { t } = useTranslation();
  const saveTeam = useSaveTeam(undefined);
  const { form, control, submitForm, isDirty, isSubmitting } = useSchemaForm(
    createTeamSchema,
    NEW_TEAM,
    (values) => saveTeam.mutateAsync(values).then(onCreated),
  );
  const [shortName, colour] = useWatch({ control, name: ['shortName', 'colour'] });
  useDiscardGuard(isDirty && !isSubmitting);
  return (
    <Screen
      title={t('teams.create')}
      subtitle={t('teams.createHint')}
      footer={<Button label={t('common.continue')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <View style={styles.preview}>
        <Crest team={{ shortName: shortName.toUpperCase(), colour, crestUrl: null }} size={88} />
      </View>
      <TeamFields form={form} />
    </Screen>
  );
}

const TeamDetailsSheet = withPortal(function TeamDetailsSheet({
  team: { id, name, shortName, colour },
  onClose,
}: {
  team: ManagedTeam;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const saveTeam = useSaveTeam(id);
  const { form, submitForm, isDirty, isSubmitting } = useSchemaForm(
    createTeamSchema,
    { name, shortName, colour },
    (values) => saveTeam.mutateAsync(values).then(onClose),
  );
  return (
    <Sheet
      title={t('teams.editDetails')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button grow label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <TeamFields form={form} />
    </Sheet>
  );
});

function TeamEditor({ teamId, onDone }: { teamId: string; onDone: () => void }) {
  const { t } = useTranslation();
  const teamsQuery = useMyTeams();
  const deleteTeam = useDeleteTeam(teamId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const team = teamsQuery.data?.find(({ id }) => id === teamId);
  if (!team)
    return teamsQuery.isSuccess && deleteTeam.isIdle ? (
      <UnavailableScreen reason="team" />
    ) : (
      <PendingScreen state={teamsQuery} />
    );

  async function confirmDeletion(name: string): Promise<void> {
    const request = {
      title: t('common.deleteTitle', { name }),
      message: t('teams.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await requestConfirmation(request)) deleteTeam.mutate(undefined, { onSuccess: onDone });
  }

  return (
    <Screen
      title={t('teams.editTeamAndSquad')}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <HighlightCard
        team={team}
        label={team.shortName}
        title={team.name}
        subtitle={t('teams.playerCount', { count: team.players.length })}
      >
        <IconButton
          icon="edit"
          label={t('teams.editDetails')}
          onPress={() => setIsSheetOpen(true)}
        />
      </HighlightCard>
      <CrestEditor team={team} />
      <SquadEditor team={team} />
      <ListCard>
        <ListRow
          icon="delete"
          isDestructive
          title={t('teams.delete')}
          onPress={() => confirmDeletion(team.name)}
        />
      </ListCard>
      {isSheetOpen && <TeamDetailsSheet team={team} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

export function TeamEditorScreen({ navigation, route }: ScreenProps<'TeamEditor'>) {
  const teamId = route.params?.teamId;
  return teamId ? (
    <TeamEditor teamId={teamId} onDone={() => navigation.goBack()} />
  ) : (
    <NewTeamForm onCreated={({ id }) => navigation.setParams({ teamId: id })} />
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' } });
