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

const TeamColumn = memo(function TeamColumn({
  team,
  redCardCount,
}: {
  team: Team | undefined;
  redCardCount: number;
}) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" grow style={styles.centered}>
      <Crest team={team} size={58} />
      <Text variant="strong" align="center" style={styles.teamName}>
        {team?.name ?? t('match.undecided')}
      </Text>
      <EventCount type="red" count={redCardCount} />
    </Column>
  );
});

function ScoreCaption({ match }: { match: Match }) {
  const { t } = useTranslation();
  if (match.homePens !== null)
    return (
      <Text variant="captionStrong">{`${t('match.penalties')} ${match.homePens}–${match.awayPens}`}</Text>
    );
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
        <TeamColumn team={home} redCardCount={countRedCards(home)} />
        <Column gap="none" style={styles.centered}>
          <MatchBadge match={match} halfMinutes={competition.halfMinutes} />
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
          <ScoreCaption match={match} />
        </Column>
        <TeamColumn team={away} redCardCount={countRedCards(away)} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surfaceRaised },
  stripe: { flex: 1, height: 4, backgroundColor: colors.track },
  body: { alignItems: 'flex-start', paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  centered: { alignItems: 'center' },
  teamName: { alignSelf: 'stretch' },
  longScore: { fontSize: 40 },
});
