import { computeNextMatchDiscipline, listTeamMatches } from '@vilacopa/engine/discipline';
import type { Team } from '@vilacopa/engine/model';
import { getPlayerTotals } from '@vilacopa/engine/statistics';
import { findPlayer, findTeam } from '@vilacopa/engine/view';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventTotals } from '@/components/football/EventIcon';
import { HighlightCard } from '@/components/football/HighlightCard';
import { MatchCard } from '@/components/football/MatchCard';
import { PlayerRow } from '@/components/football/PlayerRow';
import { Button, ChipGroup, Column, EmptyState, ListCard } from '@/components/kit';
import { UnavailableScreen } from '@/components/layout/PendingState';
import { Screen } from '@/components/layout/Screen';
import { describeTeam } from '@/i18n/football';
import { useRootNavigation } from '@/navigation/types';
import { withChampionship, type ViewProps } from '@/navigation/withChampionship';
import { useMyTeams } from '@/queries/teams';
import { PlayerStatsSheet } from '@/screens/stats/PlayerStatsSheet';

const SECTIONS = ['matches', 'squad'] as const;

function Squad({ view, team }: ViewProps & { team: Team }) {
  const { t } = useTranslation();
  const [selectedPlayerId, setSelectedPlayerId] = useState<string | null>(null);
  const selectedPlayer = findPlayer(view, selectedPlayerId);
  const disciplineByPlayerId = computeNextMatchDiscipline(view, team.id);
  const players = team.players.filter(({ archived }) => !archived);
  if (players.length === 0)
    return (
      <EmptyState
        icon="players"
        title={t('squad.emptyTitle')}
        message={t('squad.emptyPublicMessage')}
      />
    );
  return (
    <>
      <ListCard>
        {players.map((player) => {
          const discipline = disciplineByPlayerId.get(player.id);
          return (
            <PlayerRow
              key={player.id}
              player={player}
              detail={discipline && t(`discipline.${discipline}`)}
              trailing={<EventTotals {...getPlayerTotals(view.stats, player.id)} />}
              onPress={() => setSelectedPlayerId(player.id)}
            />
          );
        })}
      </ListCard>
      {selectedPlayer && (
        <PlayerStatsSheet
          view={view}
          player={selectedPlayer}
          onClose={() => setSelectedPlayerId(null)}
        />
      )}
    </>
  );
}

export const TeamScreen = withChampionship<{ teamId: string }>(function TeamRoute({
  view,
  teamId,
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isManager = useMyTeams().data?.some(({ id }) => id === teamId);
  const matches = listTeamMatches(view, teamId);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(
    matches.length > 0 ? 'matches' : 'squad',
  );
  const team = findTeam(view, teamId);
  if (!team) return <UnavailableScreen reason="team" />;

  return (
    <Screen
      title={t('eventForm.team')}
      subtitle={view.name}
      footer={
        isManager && (
          <Button
            variant="secondary"
            icon="edit"
            label={t('teams.editTeamAndSquad')}
            onPress={() => navigation.navigate('TeamEditor', { teamId })}
          />
        )
      }
    >
      <HighlightCard
        team={team}
        label={team.shortName}
        title={team.name}
        subtitle={describeTeam(view, team)}
      />
      {matches.length > 0 && (
        <ChipGroup
          label={team.name}
          options={SECTIONS}
          value={section}
          getLabel={(option) => t(option === 'squad' ? 'squad.title' : 'tab.Matches')}
          onChange={setSection}
        />
      )}
      {section === 'squad' ? (
        <Squad view={view} team={team} />
      ) : (
        <Column>
          {matches.map((match) => (
            <MatchCard key={match.id} competition={view} match={match} showsDate />
          ))}
        </Column>
      )}
    </Screen>
  );
});
