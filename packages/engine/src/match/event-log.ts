import { DomainError } from '../errors';
import type { MatchEvent, Player } from '../model';
import { compareMatchTimes, formatMatchTime } from './match-time';

export interface PlayerMatchState {
  isBooked: boolean;
  isSentOff: boolean;
  isSubstitutedOff: boolean;
}

/** Match order: minute, stoppage, recording order. An automatic red follows its yellow. */
export function compareEvents(left: MatchEvent, right: MatchEvent): number {
  return (
    compareMatchTimes(left, right) ||
    left.sequence - right.sequence ||
    Number(left.automatic) - Number(right.automatic)
  );
}

export function involvesPlayer(event: MatchEvent, playerId: string | null): boolean {
  return playerId !== null && (event.playerId === playerId || event.playerInId === playerId);
}

/** Inverts the UUID's first 32 bits, so that every device derives the same id. */
export function deriveAutomaticRedId(yellowId: string): string {
  const invertedPrefix = 0xffffffff - Number.parseInt(yellowId.slice(0, 8), 16);
  return invertedPrefix.toString(16).padStart(8, '0') + yellowId.slice(8);
}

export function findLatestEvent(events: readonly MatchEvent[]): MatchEvent | undefined {
  const latestSequence = Math.max(...events.map((event) => event.sequence));
  return events.find((event) => event.sequence === latestSequence && !event.automatic);
}

export function isSecondYellow(events: readonly MatchEvent[], event: MatchEvent): boolean {
  return (
    event.type === 'yellow' &&
    events.some((other) => other.automatic && other.sequence === event.sequence)
  );
}

/** Returns the red card in `events` of any player whom `event` involves. */
export function findRedCard(
  events: readonly MatchEvent[],
  event: MatchEvent,
): MatchEvent | undefined {
  return events.find((other) => other.type === 'red' && involvesPlayer(event, other.playerId));
}

export function getPlayerMatchState(
  events: readonly MatchEvent[],
  playerId: string,
): PlayerMatchState {
  const playerEvents = events.filter((event) => involvesPlayer(event, playerId));
  return {
    isBooked: playerEvents.some((event) => event.type === 'yellow'),
    isSentOff: playerEvents.some((event) => event.type === 'red'),
    isSubstitutedOff:
      playerEvents.filter((event) => event.type === 'sub').at(-1)?.playerId === playerId,
  };
}

function describeRedCard(redCard: MatchEvent, players: readonly Player[]) {
  const playerName = players.find((player) => player.id === redCard.playerId)?.name ?? '';
  return { playerName, redCardTime: formatMatchTime(redCard) };
}

export function createSentOffError(redCard: MatchEvent, players: readonly Player[]): DomainError {
  return new DomainError('player_sent_off', describeRedCard(redCard, players));
}

/**
 * Sorts `events` into match order and regenerates the automatic reds. Throws if an event follows
 * its player's red card; the error names whichever of the two is not `changedEventId`.
 */
export function replayEvents(
  events: readonly MatchEvent[],
  players: readonly Player[],
  changedEventId: string,
): MatchEvent[] {
  const log: MatchEvent[] = [];
  const redCards: MatchEvent[] = [];
  const bookedPlayerIds = new Set<string | null>();

  for (const event of events.filter(({ automatic }) => !automatic).sort(compareEvents)) {
    const redCard = findRedCard(redCards, event);
    if (redCard && event.id === changedEventId) throw createSentOffError(redCard, players);
    if (redCard) {
      throw new DomainError('event_after_red_card', {
        ...describeRedCard(redCard, players),
        eventType: event.type,
        eventTime: formatMatchTime(event),
      });
    }

    log.push(event);
    if (event.type === 'red') redCards.push(event);
    if (event.type !== 'yellow') continue;
    if (bookedPlayerIds.has(event.playerId)) {
      const automaticRed: MatchEvent = {
        ...event,
        id: deriveAutomaticRedId(event.id),
        type: 'red',
        automatic: true,
      };
      log.push(automaticRed);
      redCards.push(automaticRed);
    }
    bookedPlayerIds.add(event.playerId);
  }
  return log;
}
