import type { Competition, Group, Match, Team } from '../model';
import { rankTeams, type Ranking } from './ranking';

/** `official` counts finished matches; `live` also counts matches in progress. */
export type StandingsMode = 'official' | 'live';

export function listGroupTeams(competition: Competition, group: Group): Team[] {
  return competition.teams.filter((team) => group.teamIds.includes(team.id));
}

export function listGroupMatches(competition: Competition, group: Group): Match[] {
  return competition.matches.filter((match) => match.groupId === group.id);
}

export function rankGroup(
  competition: Competition,
  group: Group,
  mode: StandingsMode = 'official',
): Ranking {
  const countedMatches = listGroupMatches(competition, group).filter(
    ({ status }) => status === 'finished' || (mode === 'live' && status === 'in_progress'),
  );
  return rankTeams(listGroupTeams(competition, group), countedMatches);
}
