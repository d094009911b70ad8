import { ApiError } from '@vilacopa/contract/errors';
import { useTranslation } from 'react-i18next';
import { HighlightCard } from '@/components/football/HighlightCard';
import { Button, EmptyState, showToast, Text } from '@/components/kit';
import { PendingScreen } from '@/components/layout/PendingState';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/navigation/types';
import { useAcceptInvite, useInvite } from '@/queries/players';
import { useSignedInAction } from './useSignedInAction';

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const { t } = useTranslation();
  const { data: player, error, refetch } = useInvite(route.params.token);
  const acceptInvite = useAcceptInvite(route.params.token);
  const handleAccept = useSignedInAction(() =>
    acceptInvite.mutate(undefined, {
      onSuccess({ team }) {
        showToast(t('invite.accepted', { team: team.name }));
        navigation.popTo('Home');
      },
    }),
  );

  if (error instanceof ApiError && error.code === 'invite_not_found') {
    return (
      <Screen
        title={t('invite.title')}
        footer={<Button label={t('common.home')} onPress={() => navigation.popTo('Home')} />}
      >
        <EmptyState icon="unlink" title={t('invite.invalid')} message={error.message} />
      </Screen>
    );
  }
  if (!player) return <PendingScreen state={{ error, refetch }} />;
  return (
    <Screen
      title={t('invite.title')}
      footer={
        <Button
          icon="check"
          label={t('invite.accept')}
          isLoading={acceptInvite.isPending}
          onPress={handleAccept}
        />
      }
    >
      <HighlightCard
        team={player.team}
        label={t('invite.isThisYou')}
        title={player.name}
        subtitle={t('stats.shirtAndTeam', { number: player.number, team: player.team.name })}
      />
      <Text color="textMuted">{t('invite.explanation')}</Text>
    </Screen>
  );
}
