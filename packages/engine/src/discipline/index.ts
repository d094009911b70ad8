import { STAGES, type Competition, type Match } from '../model';
import { involvesTeam } from '../result';
import { compareOptionalStrings } from '../text';

export type DisciplineStatus = 'suspendedByRed' | 'suspendedByYellows' | 'oneYellowAway';

export function isSuspended(status: DisciplineStatus | undefined): boolean {
  return status === 'suspendedByRed' || status === 'suspendedByYellows';
}

/** Played matches in the order they were played, then scheduled matches by kickoff and round. */
export function listTeamMatches(competition: Competition, teamId: string): Match[] {
  return competition.matches
    .filter((match) => involvesTeam(match, teamId))
    .sort(
      (left, right) =>
        STAGES.indexOf(left.stage) - STAGES.indexOf(right.stage) ||
        compareOptionalStrings(
          left.startedAt ?? left.fullTimeAt,
          right.startedAt ?? right.fullTimeAt,
        ) ||
        compareOptionalStrings(left.kickoff, right.kickoff) ||
        (left.round ?? 0) - (right.round ?? 0),
    );
}

/** Returns the status, by player id, that the team's players carry into `matchId`, or past their last match. */
export function computeDiscipline(
  competition: Competition,
  teamId: string,
  matchId: string | undefined,
): Map<string, DisciplineStatus> {
  const { yellowCardLimit } = competition;
  const yellowCounts = new Map<string, number>();
  const statuses = new Map<string, DisciplineStatus>();

  for (const { id, events } of listTeamMatches(competition, teamId)) {
    if (id === matchId) break;
    // A suspension lasts one match.
    statuses.clear();
    for (const { type, playerId } of events.filter((event) => event.teamId === teamId)) {
      if (!playerId) continue;
      if (type === 'red') statuses.set(playerId, 'suspendedByRed');
      if (type !== 'yellow' || yellowCardLimit === null) continue;
      const hasSecondYellow = events.some(
        (event) => event.automatic && event.playerId === playerId,
      );
      if (hasSecondYellow) continue;
      const yellowCount = ((yellowCounts.get(playerId) ?? 0) + 1) % yellowCardLimit;
      yellowCounts.set(playerId, yellowCount);
      if (yellowCount === 0) statuses.set(playerId, 'suspendedByYellows');
    }
  }

  for (const [playerId, yellowCount] of yellowCounts) {
    if (yellowCount + 1 === yellowCardLimit && !statuses.has(playerId))
      statuses.set(playerId, 'oneYellowAway');
  }
  return statuses;
}

/** The statuses for the team's next match, even if it is not generated yet; empty once the team is out. */
export function computeNextMatchDiscipline(
  competition: Competition,
  teamId: string,
): Map<string, DisciplineStatus> {
  const matches = listTeamMatches(competition, teamId);
  const mayPlayAgain =
    competition.status === 'group_stage' || matches.some(({ status }) => status !== 'finished');
  const nextMatch = matches.find(({ status }) => status === 'scheduled');
  return mayPlayAgain ? computeDiscipline(competition, teamId, nextMatch?.id) : new Map();
}
