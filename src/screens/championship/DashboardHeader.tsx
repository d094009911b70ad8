import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChampionshipBadge } from '@/components/football/StatusBadges';
import { Caption, IconButton, Row } from '@/components/kit';
import { Header } from '@/components/layout/Header';
import { deferComponent } from '@/navigation/deferred';
import type { ViewProps } from '@/navigation/withChampionship';
import { useChampionshipAction, useMyChampionships } from '@/queries/championships';
import { useIsOwner } from '@/runtime/context';
import { useSignedInAction } from '@/screens/account/useSignedInAction';
import { useShareChampionship } from './useShareChampionship';

const ChampionshipMenuSheet = deferComponent('ChampionshipMenuSheet');

function FollowButton({ championshipId }: { championshipId: string }) {
  const { t } = useTranslation();
  const { data } = useMyChampionships();
  const { mutate, isPending, variables } = useChampionshipAction(championshipId);
  const followChampionship = useSignedInAction(() => mutate('followChampionship'));
  const isFollowing = isPending
    ? variables === 'followChampionship'
    : data?.followed.some(({ id }) => id === championshipId);
  return isFollowing ? (
    <IconButton
      icon="star"
      isActive
      label={t('dashboard.unfollow')}
      onPress={() => mutate('unfollowChampionship')}
    />
  ) : (
    <IconButton icon="star" label={t('dashboard.follow')} onPress={followChampionship} />
  );
}

export function DashboardHeader({ view }: ViewProps) {
  const { t } = useTranslation();
  const isOwner = useIsOwner(view);
  const shareChampionship = useShareChampionship(view);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Header
        title={view.name}
        subtitle={
          <Row>
            <ChampionshipBadge status={view.status} />
            <Caption numberOfLines={1}>{view.city}</Caption>
          </Row>
        }
        actions={
          <>
            {!isOwner && <FollowButton championshipId={view.id} />}
            <IconButton icon="share" label={t('share.link')} onPress={shareChampionship} />
            {isOwner && (
              <IconButton
                icon="more"
                label={t('dashboard.manage')}
                onPress={() => setIsMenuOpen(true)}
              />
            )}
          </>
        }
      />
      {isMenuOpen && <ChampionshipMenuSheet view={view} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
