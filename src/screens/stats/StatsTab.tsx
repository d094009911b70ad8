import { computeNextMatchDiscipline } from '@vilacopa/engine/discipline';
import type { Statistics } from '@vilacopa/engine/model';
import { FAIR_PLAY_POINTS, getPlayerTotals } from '@vilacopa/engine/statistics';
import { findPlayer, getTeam } from '@vilacopa/engine/view';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EventTotals } from '@/components/football/EventIcon';
import { HighlightCard } from '@/components/football/HighlightCard';
import { Button, Caption, ChipGroup, EmptyState, ListCard, Text } from '@/components/kit';
import { SCROLL_PROPS } from '@/components/layout/Screen';
import { deferComponent } from '@/navigation/deferred';
import { useRootNavigation } from '@/navigation/types';
import type { ViewProps } from '@/navigation/withChampionship';
import { useMyPlayers } from '@/queries/players';
import { RankingRow } from './RankingRow';

const RANKINGS: (keyof Statistics)[] = ['scorers', 'cards', 'fairPlay'];
const INITIAL_ROW_COUNT = 10;
const ROWS_PER_PAGE = 30;

const PlayerStatsSheet = deferComponent('PlayerStatsSheet');

type PlayerCardProps = ViewProps & { onSelectPlayer: (playerId: string) => void };

function MyPlayerCards({ view, onSelectPlayer }: PlayerCardProps) {
  const { t } = useTranslation();
  const { data: players = [] } = useMyPlayers();
  return players
    .filter(({ id }) => findPlayer(view, id))
    .map(({ id, name, team }) => {
      const discipline = computeNextMatchDiscipline(view, team.id).get(id);
      return (
        <HighlightCard
          key={id}
          team={team}
          label={t('stats.you')}
          title={name}
          subtitle={discipline ? t(`discipline.${discipline}`) : team.name}
          onPress={() => onSelectPlayer(id)}
        >
          <EventTotals {...getPlayerTotals(view.stats, id)} showsZero />
        </HighlightCard>
      );
    });
}

function TopScorerCard({ view, onSelectPlayer }: PlayerCardProps) {
  const { t } = useTranslation();
  const [leader] = view.stats.scorers;
  const player = findPlayer(view, leader?.playerId);
  if (!player) return null;
  const team = getTeam(view, player.teamId);
  return (
    <HighlightCard
      team={team}
      label={t('stats.topScorer')}
      title={player.name}
      subtitle={t('stats.shirtAndTeam', { number: player.number, team: team.name })}
      onPress={() => onSelectPlayer(player.id)}
    >
      <Text variant="score">{leader?.goals}</Text>
    </HighlightCard>
  );
}

export function StatsTab({ view }: ViewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [{ ranking, rowCount }, setListing] = useState({
    ranking: 'scorers' as keyof Statistics,
    rowCount: INITIAL_ROW_COUNT,
  });
  const [selectedPlayerId, setSelectedPlayerId] = useState<string | null>(null);
  const selectedPlayer = findPlayer(view, selectedPlayerId);
  const allRows = view.stats[ranking];
  const hasSoleTopScorer = ranking === 'scorers' && allRows[1]?.rank !== 1;
  const rows = allRows.slice(hasSoleTopScorer ? 1 : 0, rowCount);

  return (
    <ScrollView {...SCROLL_PROPS}>
      <MyPlayerCards view={view} onSelectPlayer={setSelectedPlayerId} />
      <ChipGroup
        label={t('tab.Stats')}
        options={RANKINGS}
        value={ranking}
        getLabel={(option) => t(`ranking.${option}`)}
        onChange={(option) => setListing({ ranking: option, rowCount: INITIAL_ROW_COUNT })}
      />
      {allRows.length === 0 && (
        <EmptyState
          icon="stats"
          title={t(`emptyRanking.${ranking}`)}
          message={t('stats.emptyMessage')}
        />
      )}
      {hasSoleTopScorer && <TopScorerCard view={view} onSelectPlayer={setSelectedPlayerId} />}
      {ranking === 'fairPlay' && rows.length > 0 && (
        <Caption>{t('stats.fairPlayRule', FAIR_PLAY_POINTS)}</Caption>
      )}
      {rows.length > 0 && (
        <ListCard>
          {rows.map((row) =>
            'playerId' in row ? (
              <RankingRow
                key={row.playerId}
                view={view}
                row={row}
                onPress={() => setSelectedPlayerId(row.playerId)}
              />
            ) : (
              <RankingRow
                key={row.teamId}
                view={view}
                row={row}
                onPress={() => navigation.navigate('Team', { code: view.code, teamId: row.teamId })}
              />
            ),
          )}
        </ListCard>
      )}
      {allRows.length > rowCount && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => setListing({ ranking, rowCount: rowCount + ROWS_PER_PAGE })}
        />
      )}
      {selectedPlayer && (
        <PlayerStatsSheet
          view={view}
          player={selectedPlayer}
          onClose={() => setSelectedPlayerId(null)}
        />
      )}
    </ScrollView>
  );
}
