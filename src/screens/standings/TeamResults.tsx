import { listTeamMatches } from '@vilacopa/engine/discipline';
import { getOutcome, getSide } from '@vilacopa/engine/result';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MatchBadge } from '@/components/football/StatusBadges';
import { Badge, Button, ListRow } from '@/components/kit';
import { describeMatch, describeRound } from '@/i18n/football';
import { useRootNavigation } from '@/navigation/types';
import type { ViewProps } from '@/navigation/withChampionship';
import { colors } from '@/theme/tokens';

const OUTCOME_TONES = { win: 'success', draw: 'neutral', loss: 'danger' } as const;

/** A team's group results, displayed under its row. */
export function TeamResults({ view, teamId }: ViewProps & { teamId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { code } = view;
  return (
    <View style={styles.panel}>
      {listTeamMatches(view, teamId)
        .filter(({ stage }) => stage === 'group')
        .map((match) => {
          const outcome = getOutcome(match, getSide(match, teamId));
          return (
            <ListRow
              key={match.id}
              title={describeMatch(view, match)}
              subtitle={describeRound(match)}
              trailing={
                match.status === 'finished' ? (
                  <Badge tone={OUTCOME_TONES[outcome]} label={t(`outcome.${outcome}`)} />
                ) : (
                  <MatchBadge match={match} halfMinutes={view.halfMinutes} />
                )
              }
              onPress={() => navigation.navigate('Match', { code, matchId: match.id })}
            />
          );
        })}
      <Button
        variant="ghost"
        label={t('teams.open')}
        onPress={() => navigation.navigate('Team', { code, teamId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { backgroundColor: colors.background } });
