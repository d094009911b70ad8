import { DomainError } from '../errors';
import { STAGES, type Competition, type MatchSummary } from '../model';
import { addDays, getWeekday, splitLocalDateTime } from '../time';
import { findScheduleConflicts } from './conflicts';
import { getRoundNumber } from './match-dates';

export interface ScheduleOptions {
  /** Every unplayed match of this round and later rounds is scheduled. */
  firstRoundNumber: number;
  firstDate: string;
  /** 0 for Sunday to 6 for Saturday. */
  weekdays: readonly number[];
  /** Kickoff times as `HH:mm`. */
  times: readonly string[];
  venues: readonly string[];
}

function* generateSlots(
  options: ScheduleOptions,
): Generator<{ localKickoff: string; venue: string }, never> {
  const times = [...options.times].sort();
  for (let date = options.firstDate; ; date = addDays(date, 1)) {
    if (!options.weekdays.includes(getWeekday(date))) continue;
    for (const time of times) {
      for (const venue of options.venues) yield { localKickoff: `${date}T${time}`, venue };
    }
  }
}

/** The last kickoff of the earlier rounds; for the final this includes the third-place match. */
function findPrecedingKickoff(match: MatchSummary, datedMatches: MatchSummary[]): string {
  const kickoffs = datedMatches.flatMap((other) => {
    if (!other.localKickoff) return [];
    if (match.stage === 'final' && other.stage === 'third') return [other.localKickoff];
    if (getRoundNumber(other) >= getRoundNumber(match)) return [];
    // Knockout teams may be unknown, so the previous round blocks its entire day.
    return [
      match.stage === 'group'
        ? other.localKickoff
        : `${splitLocalDateTime(other.localKickoff).date}T23:59`,
    ];
  });
  return kickoffs.sort().at(-1) ?? '';
}

function assignFirstFreeSlot(
  match: MatchSummary,
  datedMatches: MatchSummary[],
  options: ScheduleOptions,
  halfMinutes: number,
): MatchSummary {
  const precedingKickoff = findPrecedingKickoff(match, datedMatches);
  const slots = generateSlots(options);
  while (true) {
    const slot = slots.next().value;
    if (slot.localKickoff <= precedingKickoff) continue;
    const candidate = { ...match, ...slot };
    if (findScheduleConflicts(candidate, datedMatches, halfMinutes).length === 0) return candidate;
  }
}

/** Returns the unplayed matches with a new `localKickoff` and `venue`, in round order and without conflicts. */
export function planSchedule(competition: Competition, options: ScheduleOptions): MatchSummary[] {
  if (
    [options.firstDate, options.weekdays, options.times, options.venues].some(
      (values) => values.length === 0,
    )
  ) {
    throw new DomainError('schedule_options_required');
  }
  const groupIds = competition.groups.map(({ id }) => id);
  const getIndexInRound = (match: MatchSummary) =>
    match.bracketSlot ?? groupIds.indexOf(match.groupId ?? '');
  const isTarget = (match: MatchSummary) =>
    match.status === 'scheduled' && getRoundNumber(match) >= options.firstRoundNumber;
  const targets = competition.matches
    .filter(isTarget)
    .sort(
      (left, right) =>
        getRoundNumber(left) - getRoundNumber(right) ||
        STAGES.indexOf(left.stage) - STAGES.indexOf(right.stage) ||
        getIndexInRound(left) - getIndexInRound(right),
    );

  const fixedMatches = competition.matches.filter((match) => !isTarget(match));
  const plannedMatches: MatchSummary[] = [];
  for (const match of targets) {
    plannedMatches.push(
      assignFirstFreeSlot(
        match,
        [...fixedMatches, ...plannedMatches],
        options,
        competition.halfMinutes,
      ),
    );
  }
  return plannedMatches;
}
