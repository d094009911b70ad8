import { findBracketMatch, listBracketNodes, type BracketNode } from '@vilacopa/engine/bracket';
import { hasKnockout } from '@vilacopa/engine/lifecycle';
import type { Stage } from '@vilacopa/engine/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChampionCard } from '@/components/football/HighlightCard';
import { ChipGroup, Column, Notice, Row, SectionTitle } from '@/components/kit';
import { SCROLL_PROPS } from '@/components/layout/Screen';
import type { ViewProps } from '@/navigation/withChampionship';
import { spacing } from '@/theme/tokens';
import { BracketTree, CONNECTOR_WIDTH } from './BracketTree';

const MAX_CARD_WIDTH = 220;
const VISIBLE_ROUND_COUNT = 2;

export function BracketTab({ view }: ViewProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const cardWidth =
    Math.min((width - 2 * spacing.md - CONNECTOR_WIDTH) / VISIBLE_ROUND_COUNT, MAX_CARD_WIDTH) *
    Math.max(fontScale, 1);
  const nodes = listBracketNodes(view);
  const stages: Stage[] = [...new Set(nodes.map(({ stage }) => stage))].filter(
    (stage) => stage !== 'third',
  );
  // Hiding the earlier rounds shortens the tree, so later matches are not several screens apart.
  const [chosenStage, setChosenStage] = useState<Stage>();
  const isUnfinished = ({ stage, slot }: BracketNode) =>
    findBracketMatch(view.matches, stage, slot)?.status !== 'finished';
  const selectableStages = stages.slice(0, -1);
  const firstStage =
    chosenStage ??
    selectableStages.find((stage) => stage === nodes.find(isUnfinished)?.stage) ??
    'sf';
  const visibleStages = stages.slice(Math.max(stages.indexOf(firstStage), 0));
  const renderTree = (rootStage: Stage, visibleNodes: typeof nodes) =>
    nodes
      .filter(({ stage }) => stage === rootStage)
      .map((node) => (
        <BracketTree
          key={rootStage}
          view={view}
          node={node}
          visibleNodes={visibleNodes}
          cardWidth={cardWidth}
        />
      ));

  return (
    <ScrollView tabIndex={0}>
      <View style={[SCROLL_PROPS.contentContainerStyle, styles.header]}>
        <ChampionCard competition={view} />
        {!hasKnockout(view) && (
          <Notice
            message={t(
              view.format === 'knockout' ? 'bracket.awaitingDraw' : 'bracket.awaitingGroups',
            )}
          />
        )}
        {stages.length > VISIBLE_ROUND_COUNT && (
          <ChipGroup
            label={t('bracket.firstRound')}
            options={selectableStages}
            value={visibleStages[0]}
            getLabel={(stage) => t(`stageShort.${stage}`)}
            onChange={setChosenStage}
          />
        )}
      </View>
      <ScrollView key={firstStage} horizontal tabIndex={0} contentContainerStyle={styles.tree}>
        <Column gap="xs">
          <Row style={styles.roundTitles}>
            {visibleStages.map((stage) => (
              <SectionTitle key={stage} style={{ width: cardWidth }}>
                {t(`stage.${stage}`)}
              </SectionTitle>
            ))}
          </Row>
          {renderTree(
            'final',
            nodes.filter(({ stage }) => visibleStages.includes(stage)),
          )}
          {view.hasThirdPlace && (
            <Column gap="xs" style={[styles.thirdPlace, { width: cardWidth }]}>
              <SectionTitle>{t('stage.third')}</SectionTitle>
              {renderTree('third', [])}
            </Column>
          )}
        </Column>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 0 },
  tree: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
  roundTitles: { gap: CONNECTOR_WIDTH },
  thirdPlace: { alignSelf: 'flex-end' },
});
