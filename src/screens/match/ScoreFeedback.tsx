import { SIDES } from '@vilacopa/engine/result';
import { findTeam } from '@vilacopa/engine/view';
import { useDeferredValue, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Text } from '@/components/kit';
import { describeMatch } from '@/i18n/football';
import { Confetti } from '@/motion/Confetti';
import type { MatchProps } from './match-props';

/** Celebrates a goal and announces every score change to screen readers. */
export function ScoreFeedback({ view, match }: MatchProps) {
  const { homeGoals, awayGoals } = match;
  const [lastScore, setLastScore] = useState({
    homeGoals,
    awayGoals,
    scoringTeamId: null as string | null,
  });
  if (homeGoals !== lastScore.homeGoals || awayGoals !== lastScore.awayGoals) {
    const scoringSide = SIDES.find((side) => match[`${side}Goals`] > lastScore[`${side}Goals`]);
    setLastScore({
      homeGoals,
      awayGoals,
      scoringTeamId: scoringSide ? match[`${scoringSide}TeamId`] : null,
    });
  }

  const announcement = describeMatch(view, match);
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  // Deferred, so that mounting the animation does not delay the new score.
  const celebratedScore = useDeferredValue(lastScore);
  const scoringTeam = findTeam(view, celebratedScore.scoringTeamId);
  return (
    <>
      {scoringTeam && (
        <Confetti
          key={celebratedScore.homeGoals + celebratedScore.awayGoals}
          color={scoringTeam.colour}
        />
      )}
      <View aria-live="polite" collapsable={false} style={styles.visuallyHidden}>
        <Text>{announcement}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
