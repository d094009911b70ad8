import { findBracketMatch, type BracketNode } from '@vilacopa/engine/bracket';
import { getTeamIdByOutcome, SIDES } from '@vilacopa/engine/result';
import { getMatchDate } from '@vilacopa/engine/schedule';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFixtureProps, TeamLines, type FixtureProps } from '@/components/football/MatchCard';
import { MatchBadge } from '@/components/football/StatusBadges';
import { Caption, Card, Row } from '@/components/kit';
import { formatDayAndMonth } from '@/i18n/dates';
import { describeBracketSlot, joinDetails } from '@/i18n/football';
import { useRootNavigation } from '@/navigation/types';
import type { ViewProps } from '@/navigation/withChampionship';
import { colors, radii, spacing } from '@/theme/tokens';

export const CONNECTOR_WIDTH = 20;

const NodeCard = memo(function NodeCard({
  width,
  label,
  ...fixture
}: FixtureProps & { width: number; label: string }) {
  const { code, halfMinutes, match } = fixture;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isLive = match?.status === 'in_progress';
  const date = match && !isLive && getMatchDate(match);
  return (
    <Card
      testID="bracket-match"
      borderColor={isLive ? colors.live : undefined}
      onPress={match && (() => navigation.navigate('Match', { code, matchId: match.id }))}
      style={[styles.card, { width }]}
    >
      <TeamLines {...fixture} isCompact />
      <Row wrap gap="xs">
        {isLive && <MatchBadge match={match} halfMinutes={halfMinutes} />}
        <Caption>
          {joinDetails(
            label,
            date && formatDayAndMonth(date),
            match?.absentSide && t('match.walkover'),
          )}
        </Caption>
      </Row>
    </Card>
  );
});

interface BracketTreeProps extends ViewProps {
  node: BracketNode;
  /** The nodes that may be drawn to the left of `node`. */
  visibleNodes: BracketNode[];
  cardWidth: number;
}

/** Draws `node` to the right of the two subtrees whose winners play in it. */
export function BracketTree({ node, ...treeProps }: BracketTreeProps) {
  const { view, visibleNodes, cardWidth } = treeProps;
  const match = findBracketMatch(view.matches, node.stage, node.slot);
  const winnerId = getTeamIdByOutcome(match, 'win');
  const children = SIDES.flatMap((side) => {
    const source = node[side];
    const child = visibleNodes.find(
      ({ stage, slot }) =>
        source.type === 'match' && stage === source.stage && slot === source.slot,
    );
    return child ? [{ side, child }] : [];
  });

  return (
    <View style={styles.branch}>
      {children.length > 0 && (
        <>
          <View>
            {children.map(({ side, child }) => (
              <View key={side} style={styles.child}>
                <BracketTree {...treeProps} node={child} />
                <View
                  style={[
                    styles.childEdge,
                    styles[side],
                    winnerId !== null && winnerId === match?.[`${side}TeamId`] && styles.winnerEdge,
                  ]}
                />
              </View>
            ))}
          </View>
          <View style={[styles.parentEdge, winnerId !== null && styles.winnerEdge]} />
        </>
      )}
      <NodeCard
        {...getFixtureProps(view, match, node)}
        width={cardWidth}
        label={describeBracketSlot(node.stage, node.slot)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  branch: { flexDirection: 'row', alignItems: 'center' },
  child: { paddingRight: CONNECTOR_WIDTH / 2 },
  childEdge: {
    position: 'absolute',
    right: 0,
    width: CONNECTOR_WIDTH / 2,
    height: '50%',
    borderRightWidth: 2,
    borderColor: colors.borderStrong,
  },
  home: { bottom: 0, borderTopWidth: 2, borderTopRightRadius: radii.md },
  away: { top: 0, borderBottomWidth: 2, borderBottomRightRadius: radii.md },
  parentEdge: { width: CONNECTOR_WIDTH / 2, borderTopWidth: 2, borderColor: colors.borderStrong },
  winnerEdge: { borderColor: colors.warning },
  card: { gap: spacing.xs, padding: spacing.sm, marginVertical: spacing.xs },
});
