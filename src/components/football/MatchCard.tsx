import { listBracketNodes, type BracketNode } from '@vilacopa/engine/bracket';
import type { Competition, MatchSummary, TeamSummary } from '@vilacopa/engine/model';
import { getOutcome, SIDES } from '@vilacopa/engine/result';
import { getMatchDate } from '@vilacopa/engine/schedule';
import { findTeam } from '@vilacopa/engine/view';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Caption, Card, Row, Text } from '@/components/kit';
import { formatMatchDay } from '@/i18n/dates';
import { describeStageAndRound, describeTeamSource, joinDetails } from '@/i18n/football';
import { useRootNavigation } from '@/navigation/types';
import { colors } from '@/theme/tokens';
import { Crest } from './Crest';
import { MatchBadge } from './StatusBadges';

/** Excludes the competition, so that a goal re-renders only the memoized card of its own match. */
export interface FixtureProps {
  code: string;
  halfMinutes: number;
  match: MatchSummary | undefined;
  homeTeam: TeamSummary | undefined;
  awayTeam: TeamSummary | undefined;
  homePlaceholder: string;
  awayPlaceholder: string;
}

export function getFixtureProps(
  competition: Competition,
  match: MatchSummary | undefined,
  node: BracketNode | undefined,
): FixtureProps {
  return {
    code: competition.code,
    halfMinutes: competition.halfMinutes,
    match,
    homeTeam: findTeam(competition, match?.homeTeamId),
    awayTeam: findTeam(competition, match?.awayTeamId),
    homePlaceholder: describeTeamSource(node?.home),
    awayPlaceholder: describeTeamSource(node?.away),
  };
}

export function TeamLines({ match, isCompact, ...sides }: FixtureProps & { isCompact?: boolean }) {
  return SIDES.map((side) => {
    const team = sides[`${side}Team`];
    const color =
      !team || (match?.status === 'finished' && getOutcome(match, side) === 'loss')
        ? 'textMuted'
        : 'text';
    const penalties = match?.[`${side}Pens`] ?? null;
    return (
      <Row
        key={side}
        gap={isCompact ? 'xs' : 'sm'}
        style={isCompact ? styles.compactLine : styles.teamLine}
      >
        <Crest team={team} size={isCompact ? 20 : 26} />
        <Text grow variant={isCompact ? 'captionStrong' : 'strong'} color={color}>
          {team?.name ?? sides[`${side}Placeholder`]}
        </Text>
        {match && match.status !== 'scheduled' && (
          <Text variant={isCompact ? 'number' : 'numberLarge'} color={color}>
            {match[`${side}Goals`]}
          </Text>
        )}
        {penalties !== null && <Text variant="numberSmall" color={color}>{`(${penalties})`}</Text>}
      </Row>
    );
  });
}

const MatchCardContent = memo(function MatchCardContent(
  props: FixtureProps & { match: MatchSummary; caption: string },
) {
  const { code, halfMinutes, match, caption } = props;
  const navigation = useRootNavigation();
  const isLive = match.status === 'in_progress';
  return (
    <Card
      testID="match-card"
      variant={isLive ? 'hero' : 'summary'}
      borderColor={isLive ? colors.live : undefined}
      onPress={() => navigation.navigate('Match', { code, matchId: match.id })}
      style={styles.card}
    >
      <Row>
        <Caption grow>{caption}</Caption>
        <MatchBadge match={match} halfMinutes={halfMinutes} />
      </Row>
      <TeamLines {...props} />
    </Card>
  );
});

export function MatchCard({
  competition,
  match,
  showsDate,
}: {
  competition: Competition;
  match: MatchSummary;
  showsDate?: boolean;
}) {
  const node = listBracketNodes(competition).find(
    ({ stage, slot }) => stage === match.stage && slot === match.bracketSlot,
  );
  const date = showsDate && getMatchDate(match);
  const caption = joinDetails(
    describeStageAndRound(competition, match),
    date && formatMatchDay(date),
    match.venue,
  );
  return (
    <MatchCardContent
      {...getFixtureProps(competition, match, node)}
      match={match}
      caption={caption}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 12 },
  teamLine: { minHeight: 32 },
  compactLine: { minHeight: 26 },
});
