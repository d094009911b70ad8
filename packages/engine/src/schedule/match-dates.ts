import { STAGES, type MatchSummary } from '../model';
import { compareNames, compareOptionalStrings } from '../text';
import { splitLocalDateTime } from '../time';

const GROUP_ROUND_COUNT = 3;

/** Orders rounds across stages. The third-place match and the final form one round. */
export function getRoundNumber({ stage, round }: MatchSummary): number {
  return round ?? GROUP_ROUND_COUNT + STAGES.indexOf(stage === 'final' ? 'third' : stage);
}

export function getMatchDate({ localKickoff }: MatchSummary): string | null {
  return localKickoff === null ? null : splitLocalDateTime(localKickoff).date;
}

export function listVenues(matches: readonly MatchSummary[]): string[] {
  return [...new Set(matches.flatMap(({ venue }) => venue ?? []))].sort(compareNames);
}

/** Distinct dates in ascending order; null, for undated matches, is last. */
export function listMatchDates(matches: readonly MatchSummary[]): (string | null)[] {
  return [...new Set(matches.map(getMatchDate))].sort(compareOptionalStrings);
}

/** The date of a live match, else today or the next match day, else undated fixtures, else the last day. */
export function selectDefaultDate(matches: readonly MatchSummary[], today: string): string | null {
  const dates = listMatchDates(matches).filter((date) => date !== null);
  const liveMatch = matches.find(({ status }) => status === 'in_progress');
  if (liveMatch && !dates.includes(today)) return getMatchDate(liveMatch);
  const nextDate = dates.find((date) => date >= today);
  if (nextDate) return nextDate;
  const hasUndatedFixture = matches.some(
    ({ status, kickoff }) => status === 'scheduled' && kickoff === null,
  );
  return hasUndatedFixture ? null : (dates.at(-1) ?? null);
}
