// Not imported by the app: @date-fns/tz requires Intl features that Hermes lacks.
import { TZDate } from '@date-fns/tz';
import { getMatch } from '../match';
import type { Competition, Match } from '../model';

export interface ScheduleAssignment {
  matchId: string;
  /** An instant, a local date-time, null to clear, or undefined to keep. */
  kickoff?: string | null;
  venue?: string | null;
}

const UTC_OFFSET_SUFFIX = /(Z|[+-]\d\d:\d\d)$/;

function parseKickoff(kickoff: string, timeZone: string): TZDate {
  if (UTC_OFFSET_SUFFIX.test(kickoff)) return new TZDate(Date.parse(kickoff), timeZone);
  const fields = new Date(`${kickoff}Z`);
  return new TZDate(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    timeZone,
  );
}

function resolveKickoff(
  kickoff: string | null,
  timeZone: string,
): Pick<Match, 'kickoff' | 'localKickoff'> {
  if (kickoff === null) return { kickoff: null, localKickoff: null };
  const zonedDate = parseKickoff(kickoff, timeZone);
  return {
    kickoff: new Date(zonedDate.getTime()).toISOString(),
    localKickoff: zonedDate.toISOString().slice(0, 16),
  };
}

export function applySchedule(
  competition: Competition,
  assignments: readonly ScheduleAssignment[],
): Competition {
  const updatedMatches = new Map<string, Match>();
  for (const assignment of assignments) {
    const match = getMatch(competition, assignment.matchId);
    const { kickoff = match.kickoff, venue = match.venue } = assignment;
    updatedMatches.set(match.id, {
      ...match,
      ...resolveKickoff(kickoff, competition.timeZone),
      venue,
    });
  }
  return {
    ...competition,
    matches: competition.matches.map((match) => updatedMatches.get(match.id) ?? match),
  };
}
