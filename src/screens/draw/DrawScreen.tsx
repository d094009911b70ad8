import { isDrawn } from '@vilacopa/engine/lifecycle';
import type { Competition } from '@vilacopa/engine/model';
import { findTeam } from '@vilacopa/engine/view';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Button, EmptyState } from '@/components/kit';
import { Screen, SCROLL_PROPS } from '@/components/layout/Screen';
import { describeBracketSlot } from '@/i18n/football';
import { isReducedMotionEnabled } from '@/motion/reduced-motion';
import { useRootNavigation } from '@/navigation/types';
import { withChampionship, type ViewProps } from '@/navigation/withChampionship';
import { DrawCard } from './DrawCard';

const REVEAL_INTERVAL_MS = 500;

/** The groups or, in a knockout-only championship, the first-round pairings. */
function listDrawnSets({
  groups,
  matches,
}: Competition): { title: string; teamIds: (string | null)[] }[] {
  if (groups.length > 0)
    return groups.map(({ letter, teamIds }) => ({
      title: t('standings.group', { letter }),
      teamIds,
    }));
  return matches
    .filter(({ stage }) => stage === matches[0]?.stage)
    .map(({ stage, homeTeamId, awayTeamId }, index) => ({
      title: describeBracketSlot(stage, index),
      teamIds: [homeTeamId, awayTeamId],
    }));
}

/** Reveals, one team at a time, a draw that the server has already stored. */
export const DrawScreen = withChampionship(function Draw({ view }: ViewProps) {
  const navigation = useRootNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const [revealedCount, setRevealedCount] = useState<number>(
    isReducedMotionEnabled() ? view.teamCount : 0,
  );
  const isRevealing = isDrawn(view) && revealedCount < view.teamCount;

  useEffect(() => {
    if (!isRevealing) return;
    const timer = setInterval(() => setRevealedCount((count) => count + 1), REVEAL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRevealing]);

  const footer = isRevealing ? (
    <Button
      variant="secondary"
      label={t('draw.showAll')}
      onPress={() => setRevealedCount(view.teamCount)}
    />
  ) : (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  );
  return (
    <Screen
      hasOwnScroll
      title={t('draw.title')}
      subtitle={view.name}
      footer={isDrawn(view) && footer}
    >
      <ScrollView
        ref={scrollRef}
        {...SCROLL_PROPS}
        onContentSizeChange={() => isRevealing && scrollRef.current?.scrollToEnd()}
      >
        {!isDrawn(view) && (
          <EmptyState
            icon="shuffle"
            title={t('draw.waitingTitle')}
            message={t('draw.waitingMessage')}
          />
        )}
        {listDrawnSets(view).map(({ title, teamIds }, setIndex) => {
          const visibleCount = revealedCount - setIndex * teamIds.length;
          const slots = teamIds.map((teamId, index) => ({
            team: index < visibleCount ? findTeam(view, teamId) : undefined,
          }));
          return visibleCount >= 0 && <DrawCard key={title} title={title} slots={slots} />;
        })}
      </ScrollView>
    </Screen>
  );
});
