import { findResultLockError, propagateResult } from '../bracket';
import { DomainError } from '../errors';
import type { Competition, Match, MatchCommand } from '../model';
import { involvesTeam } from '../result';
import { addEvent, editEvent, removeEvent, undoEvent } from './event-commands';
import { deriveAutomaticRedId } from './event-log';
import {
  cancelStart,
  finishMatch,
  recordWalkover,
  reopenMatch,
  startHalfTime,
  startMatch,
  startSecondHalf,
} from './status-commands';

export function getMatch(competition: Competition, matchId: string): Match {
  const match = competition.matches.find(({ id }) => id === matchId);
  if (!match) throw new DomainError('match_not_found');
  return match;
}

function assertEventIdUnused(competition: Competition, eventId: string): void {
  const automaticRedId = deriveAutomaticRedId(eventId);
  const isUsed = competition.matches.some(({ events }) =>
    events.some(({ id }) => id === eventId || id === automaticRedId),
  );
  if (isUsed) throw new DomainError('duplicate_event');
}

function transitionMatch(competition: Competition, match: Match, command: MatchCommand): Match {
  if (command.kind === 'startMatch') return startMatch(match, command.createdAt);
  if (command.kind === 'recordWalkover')
    return recordWalkover(match, command.absentSide, command.createdAt);
  if (command.kind === 'reopenMatch') {
    const lockError = findResultLockError(competition, match);
    if (lockError) throw lockError;
    return reopenMatch(match, command.createdAt);
  }

  if (match.status === 'scheduled') throw new DomainError('match_not_started');
  if (match.status === 'finished') throw new DomainError('match_finished');
  const players = competition.teams
    .filter((team) => involvesTeam(match, team.id))
    .flatMap((team) => team.players);
  switch (command.kind) {
    case 'cancelStart':
      return cancelStart(match);
    case 'startHalfTime':
      return startHalfTime(match, command.createdAt);
    case 'startSecondHalf':
      return startSecondHalf(match, command.createdAt);
    case 'addEvent':
      assertEventIdUnused(competition, command.clientId);
      return addEvent(match, players, command);
    case 'editEvent':
      return editEvent(match, players, command);
    case 'removeEvent':
      return removeEvent(match, players, command.eventId);
    case 'undoEvent':
      return undoEvent(match, players, command.eventId);
    case 'finishMatch':
      return finishMatch(match, command);
  }
}

/** Returns the competition after `command`, or throws `DomainError`. Unchanged objects keep their identity. */
export function applyMatchCommand(competition: Competition, command: MatchCommand): Competition {
  const previous = getMatch(competition, command.matchId);
  const updated = transitionMatch(competition, previous, command);
  const matches = competition.matches.map((match) => (match === previous ? updated : match));
  const isResultChanged = previous.status === 'finished' || updated.status === 'finished';
  return isResultChanged
    ? propagateResult({ ...competition, matches }, updated)
    : { ...competition, matches };
}
