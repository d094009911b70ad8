import type { CardRow, FairPlayRow, ScorerRow } from '@vilacopa/engine/model';
import { findPlayer, getTeam } from '@vilacopa/engine/view';
import { StyleSheet, View } from 'react-native';
import { Crest } from '@/components/football/Crest';
import { EventTotals } from '@/components/football/EventIcon';
import { ListRow, Row, Text } from '@/components/kit';
import type { ViewProps } from '@/navigation/withChampionship';
import { getTeamPalette } from '@/theme/team-palette';

const MAX_BAR_WIDTH = 48;

export function RankingRow({
  view,
  row,
  onPress,
}: ViewProps & { row: ScorerRow | CardRow | FairPlayRow; onPress: () => void }) {
  const team = getTeam(view, row.teamId);
  const player = 'playerId' in row ? findPlayer(view, row.playerId) : undefined;
  const topGoalCount = view.stats.scorers[0]?.goals ?? 1;
  return (
    <ListRow
      leading={
        <>
          <Text variant="numberSmall" color="textMuted" style={styles.rank}>
            {row.rank}
          </Text>
          <Crest team={team} />
        </>
      }
      title={player?.name ?? team.name}
      subtitle={player && team.name}
      onPress={onPress}
      trailing={
        'goals' in row ? (
          <Row>
            <View
              style={[
                styles.bar,
                {
                  width: (MAX_BAR_WIDTH * row.goals) / topGoalCount,
                  backgroundColor: getTeamPalette(team.colour).accent,
                },
              ]}
            />
            <Text variant="numberLarge" align="right" style={styles.total}>
              {row.goals}
            </Text>
          </Row>
        ) : (
          <Row gap="md">
            <EventTotals yellow={row.yellow} red={row.red} />
            {'points' in row && (
              <Text variant="numberLarge" align="right" style={styles.total}>
                {row.points}
              </Text>
            )}
          </Row>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 12 },
  bar: { height: 6, borderRadius: 3 },
  total: { minWidth: 22 },
});
