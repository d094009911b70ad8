import { findLatestEvent } from '@vilacopa/engine/match';
import { EVENT_TYPES } from '@vilacopa/engine/model';
import { involvesTeam } from '@vilacopa/engine/result';
import { pickItem } from '../../dev/samples/seeded-random';

const STATUS_KINDS = ['startHalfTime', 'startSecondHalf', 'finishMatch', 'cancelStart'];

function generateEventInput(teams, random) {
  const team = pickItem(teams, random);
  const type = pickItem([...EVENT_TYPES, 'yellow', 'yellow', 'goal'], random);
  // Three players per team, so that cards and later events collide often.
  const pickPlayerId = () => team.players[random.randomInt(3)].id;
  return {
    type,
    teamId: team.id,
    minute: 15 * random.randomInt(7),
    stoppage: random.randomInt(2),
    playerId: pickPlayerId(),
    playerInId: type === 'sub' ? pickPlayerId() : null,
    text: type === 'note' ? 'Chuva' : null,
  };
}

/** Returns a plausible action for the match's state; the engine may still reject it. */
export function generateAction(competition, match, random) {
  if (match.status === 'scheduled') return { kind: 'startMatch' };
  if (match.status === 'finished') return { kind: 'reopenMatch' };
  const input = generateEventInput(
    competition.teams.filter(({ id }) => involvesTeam(match, id)),
    random,
  );
  const choice = random.randomInt(10);
  if (choice === 0) return { kind: pickItem(STATUS_KINDS, random) };
  if (choice > 3 || match.events.length === 0)
    return { kind: 'addEvent', ...input, missed: choice === 9 };
  if (choice === 1) return { kind: 'undoEvent', eventId: findLatestEvent(match.events).id };
  const eventId = pickItem(match.events, random).id;
  return choice === 2 ? { kind: 'removeEvent', eventId } : { kind: 'editEvent', eventId, ...input };
}
