import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Crest } from '@/components/football/Crest';
import { Card, EmptyState, ListRow } from '@/components/kit';
import { ProgressiveList } from '@/components/layout/ProgressiveList';
import { SCROLL_PROPS } from '@/components/layout/Screen';
import { describeTeam } from '@/i18n/football';
import { useRootNavigation } from '@/navigation/types';
import type { ViewProps } from '@/navigation/withChampionship';
import { spacing } from '@/theme/tokens';

export function TeamsTab({ view }: ViewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ScrollView
      {...SCROLL_PROPS}
      contentContainerStyle={[SCROLL_PROPS.contentContainerStyle, styles.list]}
    >
      {view.teams.length === 0 && (
        <EmptyState
          icon="shield"
          title={t('teams.noneApprovedTitle')}
          message={t('teams.noneApprovedMessage')}
        />
      )}
      <ProgressiveList initialCount={10}>
        {view.teams.map((team) => (
          <Card key={team.id} variant="detail">
            <ListRow
              leading={<Crest team={team} size={32} />}
              title={team.name}
              subtitle={describeTeam(view, team)}
              onPress={() => navigation.navigate('Team', { code: view.code, teamId: team.id })}
            />
          </Card>
        ))}
      </ProgressiveList>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
