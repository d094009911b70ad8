import { buildInvitePath, INVITE_LIFETIME_DAYS } from '@vilacopa/contract/links';
import {
  createPlayerSchema,
  type ManagedPlayer,
  type ManagedTeam,
} from '@vilacopa/contract/schemas';
import { POSITIONS } from '@vilacopa/engine/model';
import { suggestShirtNumber } from '@vilacopa/engine/squad';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, ListCard, ListRow, requestConfirmation } from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { FormChoiceField, FormTextField } from '@/forms/FormFields';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { useShareLink } from '@/hooks/useShareLink';
import { useCreateInvite, useDeletePlayer, useSavePlayer } from '@/queries/players';
import { useConfirmedUnlink } from './useConfirmedUnlink';

const playerFormSchema = createPlayerSchema.extend({
  number: z.string().transform(Number).pipe(createPlayerSchema.shape.number),
});

function PlayerActions({ team, player }: { team: ManagedTeam; player: ManagedPlayer }) {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const createInvite = useCreateInvite(player.id);
  const deletePlayer = useDeletePlayer(player.id);
  const confirmUnlink = useConfirmedUnlink(player);

  function shareInvite(): void {
    const shareToken = ({ token }: { token: string }) =>
      shareLink(
        t('invite.shareText', { name: player.name, team: team.name }),
        buildInvitePath(token),
      );
    // A new invite would revoke the one that was just sent.
    if (createInvite.data) shareToken(createInvite.data);
    else if (!createInvite.isPending) createInvite.mutate(undefined, { onSuccess: shareToken });
  }

  async function confirmRemoval(): Promise<void> {
    const request = {
      title: t('squad.removeTitle', { name: player.name }),
      message: t('squad.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (await requestConfirmation(request)) deletePlayer.mutate();
  }

  return (
    <ListCard>
      {player.userId ? (
        <ListRow
          icon="unlink"
          title={t('invite.unlink')}
          subtitle={t('invite.linked')}
          onPress={confirmUnlink}
        />
      ) : (
        <ListRow
          icon="link"
          title={t('invite.share')}
          subtitle={t('invite.shareHint', { days: INVITE_LIFETIME_DAYS })}
          onPress={shareInvite}
        />
      )}
      <ListRow
        icon="delete"
        isDestructive
        title={t('squad.removePlayer')}
        onPress={confirmRemoval}
      />
    </ListCard>
  );
}

export const PlayerSheet = withPortal(function PlayerSheet({
  team,
  player,
  onClose,
}: {
  team: ManagedTeam;
  player?: ManagedPlayer;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const savePlayer = useSavePlayer(team.id, player?.id);
  const defaultValues = {
    name: player?.name ?? '',
    number: String(player?.number ?? suggestShirtNumber(team.players)),
    position: player?.position ?? 'MF',
  };
  const { control, submitForm, isDirty, isSubmitting } = useSchemaForm(
    playerFormSchema,
    defaultValues,
    (values) => savePlayer.mutateAsync(values).then(onClose),
  );

  return (
    <Sheet
      title={t(player ? 'squad.editPlayer' : 'squad.addPlayer')}
      subtitle={team.name}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button grow label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('squad.playerName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="number"
        label={t('squad.shirtNumber')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormChoiceField
        control={control}
        name="position"
        label={t('squad.position')}
        options={POSITIONS}
        getLabel={(position) => t(`position.${position}`)}
      />
      {player && <PlayerActions team={team} player={player} />}
    </Sheet>
  );
});
