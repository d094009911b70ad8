import { DomainError } from '../errors';
import {
  LIMITS,
  type EventInput,
  type Match,
  type MatchCommand,
  type MatchEvent,
  type Player,
} from '../model';
import { countScore, involvesTeam } from '../result';
import {
  createSentOffError,
  findLatestEvent,
  findRedCard,
  involvesPlayer,
  replayEvents,
} from './event-log';

type CommandOfKind<Kind> = Extract<MatchCommand, { kind: Kind }>;

function parseEventInput(input: EventInput, match: Match, eligiblePlayers: readonly Player[]) {
  const { type, teamId, minute, playerId = null, playerInId = null, text = null } = input;
  if (!involvesTeam(match, teamId)) throw new DomainError('team_not_in_match');
  if ((type === 'yellow' || type === 'red') && !playerId)
    throw new DomainError('card_player_required');
  if (type === 'sub' && (!playerId || !playerInId || playerId === playerInId)) {
    throw new DomainError('substitution_players_required');
  }
  if (type !== 'sub' && playerInId) throw new DomainError('unexpected_player_in');
  if (type === 'note' && !text) throw new DomainError('note_text_required');
  if (type !== 'note' && text) throw new DomainError('unexpected_text');
  for (const id of [playerId, playerInId]) {
    if (id && !eligiblePlayers.some((player) => player.id === id && player.teamId === teamId)) {
      throw new DomainError('player_not_in_team');
    }
  }
  return { type, teamId, playerId, playerInId, minute, stoppage: input.stoppage ?? 0, text };
}

/** Resolves the id of an automatic red to the yellow that caused it. */
function getRecordedEvent(match: Match, eventId: string): MatchEvent {
  const sequence = match.events.find((event) => event.id === eventId)?.sequence;
  const recordedEvent = match.events.find(
    (event) => event.sequence === sequence && !event.automatic,
  );
  if (!recordedEvent) throw new DomainError('event_not_found');
  return recordedEvent;
}

function replaceLog(match: Match, events: MatchEvent[]): Match {
  return { ...match, ...countScore(match, events), events };
}

export function addEvent(
  match: Match,
  players: readonly Player[],
  command: CommandOfKind<'addEvent'>,
): Match {
  if (match.events.length >= LIMITS.eventsPerMatch.max) {
    throw new DomainError('too_many_events', LIMITS.eventsPerMatch);
  }
  const event: MatchEvent = {
    id: command.clientId,
    matchId: match.id,
    ...parseEventInput(
      command,
      match,
      players.filter((player) => !player.archived || command.missed),
    ),
    automatic: false,
    sequence: (findLatestEvent(match.events)?.sequence ?? 0) + 1,
    createdAt: command.createdAt,
  };
  const redCard = findRedCard(match.events, event);
  if (redCard && !command.missed) throw createSentOffError(redCard, players);
  return replaceLog(match, replayEvents([...match.events, event], players, event.id));
}

export function editEvent(
  match: Match,
  players: readonly Player[],
  command: CommandOfKind<'editEvent'>,
): Match {
  const original = getRecordedEvent(match, command.eventId);
  const eligiblePlayers = players.filter(
    (player) => !player.archived || involvesPlayer(original, player.id),
  );
  const edited = { ...original, ...parseEventInput(command, match, eligiblePlayers) };
  const events = match.events.map((event) => (event === original ? edited : event));
  return replaceLog(match, replayEvents(events, players, edited.id));
}

export function removeEvent(match: Match, players: readonly Player[], eventId: string): Match {
  const removed = getRecordedEvent(match, eventId);
  const events = match.events.filter((event) => event !== removed);
  return replaceLog(match, replayEvents(events, players, removed.id));
}

export function undoEvent(match: Match, players: readonly Player[], eventId: string): Match {
  if (getRecordedEvent(match, eventId) !== findLatestEvent(match.events))
    throw new DomainError('event_not_latest');
  return removeEvent(match, players, eventId);
}
