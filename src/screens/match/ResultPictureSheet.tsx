import { formatMatchTime } from '@vilacopa/engine/match';
import type { MatchEvent } from '@vilacopa/engine/model';
import { countScore, SIDES } from '@vilacopa/engine/result';
import { findPlayer } from '@vilacopa/engine/view';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChampionCard } from '@/components/football/HighlightCard';
import { Scoreboard } from '@/components/football/Scoreboard';
import { Column, Row, Text } from '@/components/kit';
import { formatKickoff } from '@/i18n/dates';
import { describeMatch, describeStageAndRound, joinDetails } from '@/i18n/football';
import { PictureSheet } from '@/screens/championship/PictureSheet';
import type { MatchSheetProps } from './match-props';

export function ResultPictureSheet({ view, match, onClose }: MatchSheetProps) {
  const { t } = useTranslation();
  const caption = joinDetails(
    describeStageAndRound(view, match),
    match.localKickoff && formatKickoff(match.localKickoff),
  );
  const describeGoal = (goal: MatchEvent) =>
    joinDetails(
      `${formatMatchTime(goal)} ${findPlayer(view, goal.playerId)?.name ?? t('event.goal')}`,
      goal.type === 'own_goal' && t('event.own_goal'),
    );

  return (
    <PictureSheet
      championship={view}
      subject={describeMatch(view, match)}
      caption={caption}
      onClose={onClose}
    >
      {match.stage === 'final' && <ChampionCard competition={view} isStatic />}
      <Scoreboard competition={view} match={match} />
      <Row style={styles.scorers}>
        {SIDES.map((side) => (
          <Column key={side} gap="xxs" grow>
            {match.events
              .filter((event) => countScore(match, [event])[`${side}Goals`] > 0)
              .map((goal) => (
                <Text key={goal.id} align={side === 'away' ? 'right' : undefined}>
                  {describeGoal(goal)}
                </Text>
              ))}
          </Column>
        ))}
      </Row>
    </PictureSheet>
  );
}

const styles = StyleSheet.create({ scorers: { alignItems: 'flex-start' } });
