import { DomainError } from '../errors';
import type { AbsentSide, Match } from '../model';
import { countScore } from '../result';
import { getMatchPhase } from './match-time';

const WALKOVER_GOALS = 3;

function assertTeamsKnown(match: Match): void {
  if (!match.homeTeamId || !match.awayTeamId) throw new DomainError('match_teams_unknown');
}

export function startMatch(match: Match, startedAt: string): Match {
  if (match.status !== 'scheduled') throw new DomainError('match_already_started');
  assertTeamsKnown(match);
  return { ...match, status: 'in_progress', startedAt };
}

export function canCancelStart(match: Match): boolean {
  return match.status === 'in_progress' && match.events.length === 0;
}

export function cancelStart(match: Match): Match {
  if (!canCancelStart(match)) throw new DomainError('match_has_events');
  return {
    ...match,
    status: 'scheduled',
    startedAt: null,
    halfTimeAt: null,
    secondHalfAt: null,
    fullTimeAt: null,
  };
}

export function startHalfTime(match: Match, halfTimeAt: string): Match {
  if (getMatchPhase(match) !== 'firstHalf') throw new DomainError('first_half_ended');
  return { ...match, halfTimeAt };
}

export function startSecondHalf(match: Match, secondHalfAt: string): Match {
  if (getMatchPhase(match) !== 'halfTime') throw new DomainError('not_half_time');
  return { ...match, secondHalfAt };
}

export function requiresWinner(match: Match): boolean {
  return match.stage !== 'group';
}

export function requiresPenalties(match: Match): boolean {
  return requiresWinner(match) && match.homeGoals === match.awayGoals;
}

export function finishMatch(
  match: Match,
  {
    createdAt,
    homePens = null,
    awayPens = null,
  }: { createdAt: string; homePens?: number | null; awayPens?: number | null },
): Match {
  if (requiresPenalties(match)) {
    if (homePens === null || awayPens === null) throw new DomainError('penalties_required');
    if (homePens === awayPens) throw new DomainError('penalties_equal');
  } else if (homePens !== null || awayPens !== null) {
    throw new DomainError('unexpected_penalties');
  }
  return {
    ...match,
    status: 'finished',
    homePens,
    awayPens,
    fullTimeAt: match.fullTimeAt ?? createdAt,
  };
}

export function canRecordWalkover(match: Match): boolean {
  return match.status !== 'finished' && match.events.every((event) => event.type === 'note');
}

export function recordWalkover(match: Match, absentSide: AbsentSide, fullTimeAt: string): Match {
  if (match.status === 'finished') throw new DomainError('match_finished');
  assertTeamsKnown(match);
  if (!canRecordWalkover(match)) throw new DomainError('match_has_events');
  if (absentSide === 'both' && requiresWinner(match))
    throw new DomainError('knockout_winner_required');
  return {
    ...match,
    status: 'finished',
    absentSide,
    homeGoals: absentSide === 'away' ? WALKOVER_GOALS : 0,
    awayGoals: absentSide === 'home' ? WALKOVER_GOALS : 0,
    fullTimeAt,
  };
}

export function reopenMatch(match: Match, reopenedAt: string): Match {
  if (match.status !== 'finished') throw new DomainError('match_not_finished');
  const reopened: Match = {
    ...match,
    ...countScore(match, match.events),
    status: 'in_progress',
    homePens: null,
    awayPens: null,
  };
  if (!match.absentSide) return reopened;
  // A walkover was never played, so its clock starts at the reopening.
  return {
    ...reopened,
    absentSide: null,
    startedAt: reopenedAt,
    halfTimeAt: null,
    secondHalfAt: null,
    fullTimeAt: null,
  };
}
