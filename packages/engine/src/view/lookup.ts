import type { Competition, Player, Team } from '../model';

type OptionalId = string | null | undefined;

export function findTeam(
  { teams }: Pick<Competition, 'teams'>,
  teamId: OptionalId,
): Team | undefined {
  return teams.find(({ id }) => id === teamId);
}

/** For ids taken from the competition itself, whose team must exist. */
export function getTeam(competition: Pick<Competition, 'teams'>, teamId: OptionalId): Team {
  const team = findTeam(competition, teamId);
  if (!team) throw new Error(`Team ${teamId} is not in the competition`);
  return team;
}

export function findPlayer(
  { teams }: Pick<Competition, 'teams'>,
  playerId: OptionalId,
): Player | undefined {
  for (const { players } of teams) {
    const player = players.find(({ id }) => id === playerId);
    if (player) return player;
  }
  return undefined;
}
