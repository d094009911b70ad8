import type { StandingsMode } from '@vilacopa/engine/standings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Caption, ChipGroup, Column, EmptyState, Notice, Row } from '@/components/kit';
import { ProgressiveList } from '@/components/layout/ProgressiveList';
import { SCROLL_PROPS } from '@/components/layout/Screen';
import type { ViewProps } from '@/navigation/withChampionship';
import { colors, sizes, spacing } from '@/theme/tokens';
import { GroupCard } from './GroupCard';

const MODES: StandingsMode[] = ['official', 'live'];
const MIN_TWO_COLUMN_WIDTH = 1000;

export function StandingsTab({ view }: ViewProps) {
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const [mode, setMode] = useState<StandingsMode>('official');
  const hasLiveMatch = view.matches.some(
    ({ stage, status }) => stage === 'group' && status === 'in_progress',
  );
  if (!hasLiveMatch && mode === 'live') setMode('official');

  const header = (
    <Column>
      <Row wrap style={styles.toolbar}>
        {hasLiveMatch && (
          <ChipGroup
            label={t('tab.Standings')}
            options={MODES}
            value={mode}
            getLabel={(option) => t(`standings.${option}`)}
            onChange={setMode}
          />
        )}
        <Row gap="xs">
          <View style={styles.legendMark} />
          <Caption>{t('standings.legend')}</Caption>
        </Row>
      </Row>
      {mode === 'live' && <Notice tone="live" message={t('standings.liveExplanation')} />}
    </Column>
  );

  return (
    <ScrollView
      {...SCROLL_PROPS}
      contentContainerStyle={[SCROLL_PROPS.contentContainerStyle, isWide && styles.wide]}
    >
      {view.groups.length > 0 ? (
        header
      ) : (
        <EmptyState
          icon="standings"
          title={t('standings.emptyTitle')}
          message={t('standings.emptyMessage')}
        />
      )}
      <View style={styles.grid}>
        <ProgressiveList initialCount={2}>
          {view.groups.map((group) => (
            <View key={group.id} style={isWide ? styles.halfCell : styles.fullCell}>
              <GroupCard view={view} group={group} mode={mode} />
            </View>
          ))}
        </ProgressiveList>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
  legendMark: { width: 3, height: 14, backgroundColor: colors.success },
  wide: { maxWidth: sizes.wideContentWidth },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fullCell: { width: '100%' },
  halfCell: { flexBasis: '40%', flexGrow: 1 },
});
