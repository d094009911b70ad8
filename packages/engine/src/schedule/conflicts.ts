import type { MatchSummary } from '../model';
import { involvesTeam } from '../result';
import { foldText } from '../text';
import { getMatchDate } from './match-dates';

export interface ScheduleConflict {
  type: 'team' | 'venue';
  match: MatchSummary;
}

function sharesTeamAndDate(left: MatchSummary, right: MatchSummary): boolean {
  return (
    getMatchDate(left) === getMatchDate(right) &&
    (involvesTeam(left, right.homeTeamId) || involvesTeam(left, right.awayTeamId))
  );
}

function overlapsAtVenue(left: MatchSummary, right: MatchSummary, halfMinutes: number): boolean {
  if (!left.venue || !right.venue) return false;
  const minutesApart =
    Math.abs(Date.parse(`${left.localKickoff}Z`) - Date.parse(`${right.localKickoff}Z`)) / 60_000;
  return minutesApart < 2 * halfMinutes && foldText(left.venue) === foldText(right.venue);
}

/** Finds the matches that give a team of `candidate` two matches in a day, or its venue two at once. */
export function findScheduleConflicts(
  candidate: MatchSummary,
  matches: readonly MatchSummary[],
  halfMinutes: number,
): ScheduleConflict[] {
  const conflicts: ScheduleConflict[] = [];
  for (const match of matches) {
    if (match.id === candidate.id || !match.localKickoff || !candidate.localKickoff) continue;
    if (sharesTeamAndDate(candidate, match)) conflicts.push({ type: 'team', match });
    if (overlapsAtVenue(candidate, match, halfMinutes)) conflicts.push({ type: 'venue', match });
  }
  return conflicts;
}
