import type { EntryWithTeam, ManagedTeam } from '@vilacopa/contract/schemas';
import { formatMoney } from '@vilacopa/engine/money';
import { findRegistrationError, getEntryState } from '@vilacopa/engine/registration';
import { useTranslation } from 'react-i18next';
import { Crest } from '@/components/football/Crest';
import { EntryBadge } from '@/components/football/StatusBadges';
import { Button, EmptyState, ListCard, ListRow, Notice, Text } from '@/components/kit';
import { PendingState } from '@/components/layout/PendingState';
import { Screen } from '@/components/layout/Screen';
import { useCurrentMinute } from '@/hooks/useServerTime';
import { getErrorMessage } from '@/i18n/errors';
import { useRootNavigation } from '@/navigation/types';
import { withChampionship, type ViewProps } from '@/navigation/withChampionship';
import { useCreateEntry, useEntries } from '@/queries/entries';
import { useMyTeams } from '@/queries/teams';
import { useIsOwner } from '@/runtime/context';
import { RegistrationSteps } from './RegistrationSteps';

function TeamOption({
  view,
  team,
  entry,
}: ViewProps & { team: ManagedTeam; entry: EntryWithTeam | undefined }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOwner = useIsOwner(view);
  const { mutate, isPending } = useCreateEntry(view.id);
  const openEntry = ({ id }: EntryWithTeam) =>
    navigation.replace('Entry', { code: view.code, entryId: id });
  const rowProps = {
    leading: <Crest team={team} size={32} />,
    title: team.name,
    subtitle: t('teams.playerCount', { count: team.players.length }),
  };

  // An organiser stays on this screen to add further teams, and pays nobody.
  if (entry)
    return (
      <ListRow
        {...rowProps}
        trailing={<EntryBadge state={getEntryState(entry, view)} />}
        onPress={isOwner ? undefined : () => openEntry(entry)}
      />
    );
  const registerTeam = () => mutate(team.id, { onSuccess: isOwner ? undefined : openEntry });
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Button label={t('register.action')} isLoading={isPending} onPress={registerTeam} />
      }
    />
  );
}

export const RegisterTeamScreen = withChampionship(function RegisterTeam({ view }: ViewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const teamsQuery = useMyTeams();
  const { data: entries } = useEntries(view.id);
  const registrationError = findRegistrationError(view, useCurrentMinute());
  const teams = teamsQuery.data ?? [];
  const hasFee = view.feeCents > 0;

  return (
    <Screen
      title={t('register.title')}
      subtitle={view.name}
      footer={
        <Button
          variant={teams.length > 0 ? 'secondary' : 'primary'}
          icon="add"
          label={t('teams.create')}
          onPress={() => navigation.navigate('TeamEditor')}
        />
      }
    >
      <RegistrationSteps currentStep="team" hasFee={hasFee} />
      {registrationError && <Notice tone="warning" message={getErrorMessage(registrationError)} />}
      {!teamsQuery.data && <PendingState state={teamsQuery} />}
      {teamsQuery.data?.length === 0 && (
        <EmptyState icon="shield" title={t('teams.emptyTitle')} message={t('teams.emptyMessage')} />
      )}
      {teams.length > 0 && (
        <>
          <Text color="textMuted">
            {hasFee
              ? t('register.chooseWithFee', { amount: formatMoney(view.feeCents) })
              : t('register.chooseFree')}
          </Text>
          <ListCard>
            {teams.map((team) => (
              <TeamOption
                key={team.id}
                view={view}
                team={team}
                entry={entries?.find(({ teamId }) => teamId === team.id)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
});
