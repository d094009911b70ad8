import { getMatchPhase } from '@vilacopa/engine/match';
import type { Competition, Match, Team } from '@vilacopa/engine/model';
import { countTeamCards } from '@vilacopa/engine/result';
import { findTeam } from '@vilacopa/engine/view';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Card, Column, Row, Text } from '@/components/kit';
import { getTeamPalette } from '@/theme/team-palette';
import { colors, spacing } from '@/theme/tokens';
import { Crest } from './Crest';
import { EventCount } from './EventIcon';
import { MatchBadge } from './StatusBadges';

const CREST_SIZE = 64;

/** In a row of its own, so that a long name has half the card's width whatever the score. */
const TeamName = memo(function TeamName({
  team,
  redCardCount,
}: {
  team: Team | undefined;
  redCardCount: number;
}) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.teamName}>
      <Text variant="strong" align="center">
        {team?.name ?? t('match.undecided')}
      </Text>
      <EventCount type="red" count={redCardCount} />
    </Row>
  );
});

function PhaseCaption({ match }: { match: Match }) {
  const { t } = useTranslation();
  const phase = getMatchPhase(match);
  const isRunning =
    match.status === 'in_progress' && (phase === 'firstHalf' || phase === 'secondHalf');
  return isRunning ? <Caption>{t(`phase.${phase}`)}</Caption> : null;
}

export function Scoreboard({
  competition,
  match,
  children,
}: {
  competition: Competition;
  match: Match;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const [home, away] = [match.homeTeamId, match.awayTeamId].map((teamId) =>
    findTeam(competition, teamId),
  );
  const countRedCards = (team: Team | undefined) =>
    team ? countTeamCards(match.events, team.id, 'red') : 0;
  return (
    <Card variant="detail" style={styles.card}>
      <Row gap="none">
        {[home, away].map((team, index) => (
          <View
            key={index}
            style={[styles.stripe, team && { backgroundColor: getTeamPalette(team.colour).accent }]}
          />
        ))}
      </Row>
      <Row style={styles.body}>
        <Crest team={home} size={CREST_SIZE} />
        <Column gap="none" style={styles.centered}>
          <Row>
            <MatchBadge match={match} halfMinutes={competition.halfMinutes} />
            <PhaseCaption match={match} />
          </Row>
          <Text
            variant="score"
            testID="score"
            color={match.status === 'scheduled' ? 'textMuted' : 'text'}
            style={Math.max(match.homeGoals, match.awayGoals) > 9 && styles.longScore}
          >
            {match.status === 'scheduled'
              ? t('match.versus')
              : `${match.homeGoals} – ${match.awayGoals}`}
          </Text>
          {match.homePens !== null && (
            <Text variant="captionStrong">{`${t('match.penalties')} ${match.homePens}–${match.awayPens}`}</Text>
          )}
        </Column>
        <Crest team={away} size={CREST_SIZE} />
      </Row>
      <Row style={styles.names}>
        <TeamName team={home} redCardCount={countRedCards(home)} />
        <TeamName team={away} redCardCount={countRedCards(away)} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surfaceRaised },
  stripe: { flex: 1, height: 4, backgroundColor: colors.track },
  body: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingTop: 12,
    paddingHorizontal: 20,
  },
  centered: { alignItems: 'center' },
  names: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: 12,
  },
  teamName: { minWidth: 88, maxWidth: '48%', justifyContent: 'center' },
  longScore: { fontSize: 40 },
});
