import { LIMITS, type MatchSummary, type MatchTime } from '../model';

const MILLISECONDS_PER_MINUTE = 60_000;

export type MatchPhase = 'firstHalf' | 'halfTime' | 'secondHalf' | 'reopened';

export function compareMatchTimes(left: MatchTime, right: MatchTime): number {
  return left.minute - right.minute || left.stoppage - right.stoppage;
}

export function formatMatchTime({ minute, stoppage }: MatchTime): string {
  return stoppage > 0 ? `${minute}+${stoppage}'` : `${minute}'`;
}

/** Parses `67`, `67'` or `45+2`. Returns null for malformed or out-of-range input. */
export function parseMatchTime(text: string): MatchTime | null {
  const parts = /^(\d{1,3})(?:\+(\d{1,2}))?$/.exec(
    text
      .replace(/['’′]|min/gi, '')
      .replace(/\s*\+\s*/, '+')
      .trim(),
  );
  if (!parts) return null;
  const time = { minute: Number(parts[1]), stoppage: Number(parts[2] ?? 0) };
  return time.minute <= LIMITS.minute.max && time.stoppage <= LIMITS.stoppage.max ? time : null;
}

/** Moves `time` by one minute, staying in stoppage time until it reaches zero. */
export function stepMatchTime({ minute, stoppage }: MatchTime, step: 1 | -1): MatchTime {
  if (stoppage > 0) return { minute, stoppage: Math.min(stoppage + step, LIMITS.stoppage.max) };
  return {
    minute: Math.min(Math.max(minute + step, LIMITS.minute.min), LIMITS.minute.max),
    stoppage: 0,
  };
}

/** The phase of a match whose status is `in_progress`. */
export function getMatchPhase(match: MatchSummary): MatchPhase {
  if (match.fullTimeAt) return 'reopened';
  if (match.secondHalfAt) return 'secondHalf';
  return match.halfTimeAt ? 'halfTime' : 'firstHalf';
}

/** The running minute. Stoppage is capped, so the result is always a valid event time. */
export function getClockTime(match: MatchSummary, halfMinutes: number, nowMs: number): MatchTime {
  const halfStartedAt = match.secondHalfAt ?? match.startedAt;
  if (!halfStartedAt) return { minute: 0, stoppage: 0 };
  if (match.fullTimeAt) return { minute: 2 * halfMinutes, stoppage: 0 };

  const pausedAt = match.secondHalfAt ? null : match.halfTimeAt;
  const elapsedMs = (pausedAt ? Date.parse(pausedAt) : nowMs) - Date.parse(halfStartedAt);
  const minuteOfHalf = Math.floor(Math.max(elapsedMs, 0) / MILLISECONDS_PER_MINUTE) + 1;
  return {
    minute: (match.secondHalfAt ? halfMinutes : 0) + Math.min(minuteOfHalf, halfMinutes),
    stoppage: Math.min(Math.max(minuteOfHalf - halfMinutes, 0), LIMITS.stoppage.max),
  };
}
