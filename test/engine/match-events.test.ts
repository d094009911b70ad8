import { localizeError } from '@vilacopa/contract/errors';
import { getPlayerMatchState } from '@vilacopa/engine/match';
import { LIMITS } from '@vilacopa/engine/model';
import { MatchFixture } from '../support/match-fixture';

let fixture;
beforeEach(() => {
  fixture = new MatchFixture();
});

function captureErrorMessage(callback) {
  try {
    callback();
  } catch (error) {
    return localizeError(error, 'en').message;
  }
  return null;
}

describe('goals', () => {
  test('a goal counts for the scoring team', () => {
    fixture.addEvent('goal', 10);
    expect(fixture.score).toEqual([1, 0]);
  });

  test('an own goal counts for the opposing team', () => {
    fixture.addEvent('own_goal', 10);
    expect(fixture.score).toEqual([0, 1]);
  });

  test('a goal without a player can get its scorer later', () => {
    const eventId = fixture.addEvent('goal', 10, { playerId: null });
    fixture.editEvent(eventId, { playerId: fixture.home.players[8].id });
    expect(fixture.match.events).toMatchObject([
      { id: eventId, playerId: fixture.home.players[8].id },
    ]);
  });
});

describe('match order', () => {
  test('45+2 sorts before 46', () => {
    const laterId = fixture.addEvent('goal', 46);
    const earlierId = fixture.addEvent('goal', 45, { stoppage: 2 });
    expect(fixture.match.events.map(({ id }) => id)).toEqual([earlierId, laterId]);
  });

  test('events of one minute keep their recording order', () => {
    const eventIds = [
      fixture.addEvent('yellow', 5),
      fixture.addEvent('goal', 5),
      fixture.addEvent('own_goal', 5),
    ];
    expect(fixture.match.events.map(({ id }) => id)).toEqual(eventIds);
  });
});

describe('validation', () => {
  test.each([
    ['a card without a player', 'yellow', () => ({ playerId: null }), 'card_player_required'],
    [
      "an opponent's player",
      'goal',
      () => ({ playerId: fixture.away.players[0].id }),
      'player_not_in_team',
    ],
    ['a third team', 'goal', () => ({ teamId: 'other', playerId: null }), 'team_not_in_match'],
    ['a note without text', 'note', () => ({}), 'note_text_required'],
    ['a goal with text', 'goal', () => ({ text: 'Golaço' }), 'unexpected_text'],
    [
      'a goal with a substitute',
      'goal',
      () => ({ playerInId: fixture.home.players[1].id }),
      'unexpected_player_in',
    ],
    ['a substitution with one player', 'sub', () => ({}), 'substitution_players_required'],
    [
      'a substitution with the same player twice',
      'sub',
      () => ({ playerInId: fixture.home.players[0].id }),
      'substitution_players_required',
    ],
  ])('rejects %s', (_, type, getOverrides, expectedCode) => {
    expect(() => fixture.addEvent(type, 10, getOverrides())).toThrow(expectedCode);
  });

  test('rejects a new event for an archived player', () => {
    fixture.home.players[0].archived = true;
    expect(() => fixture.addEvent('goal', 10)).toThrow('player_not_in_team');
  });

  test("an archived player's existing event stays editable", () => {
    const eventId = fixture.addEvent('goal', 10);
    fixture.home.players[0].archived = true;
    fixture.editEvent(eventId, { minute: 11 });
    expect(fixture.match.events[0].minute).toBe(11);
  });

  test('rejects events beyond the limit per match', () => {
    for (let index = 0; index < LIMITS.eventsPerMatch.max; index += 1) fixture.addEvent('goal', 1);
    expect(() => fixture.addEvent('goal', 1)).toThrow('too_many_events');
  });
});

describe('substitutions', () => {
  test('a substituted player may come back on', () => {
    const [first, second] = fixture.home.players;
    fixture.addEvent('sub', 10, { playerInId: second.id });
    fixture.addEvent('sub', 20, { playerId: second.id, playerInId: first.id });
    expect(
      [first, second].map(
        ({ id }) => getPlayerMatchState(fixture.match.events, id).isSubstitutedOff,
      ),
    ).toEqual([false, true]);
  });

  test('a player on the bench may be carded', () => {
    fixture.addEvent('sub', 10, { playerInId: fixture.home.players[1].id });
    fixture.addEvent('yellow', 20);
    expect(fixture.eventTypes).toEqual(['sub', 'yellow']);
  });
});

describe('red cards', () => {
  test('a second yellow adds an automatic red at the same time', () => {
    fixture.addEvent('yellow', 10);
    fixture.addEvent('yellow', 45, { stoppage: 1 });
    expect(fixture.match.events[2]).toMatchObject({
      type: 'red',
      automatic: true,
      minute: 45,
      stoppage: 1,
    });
  });

  test.each([20, 60, 80])(
    'rejects a new event at minute %i for a player sent off at 60',
    (minute) => {
      fixture.addEvent('red', 60);
      expect(() => fixture.addEvent('goal', minute)).toThrow('player_sent_off');
    },
  );

  test('rejects bringing a sent-off player on', () => {
    fixture.addEvent('red', 60);
    const [sentOff, teammate] = fixture.home.players;
    expect(() =>
      fixture.addEvent('sub', 70, { playerId: teammate.id, playerInId: sentOff.id }),
    ).toThrow('player_sent_off');
  });

  test('accepts a missed event before the red card', () => {
    fixture.addEvent('red', 60);
    fixture.addEvent('goal', 59, { missed: true });
    expect(fixture.eventTypes).toEqual(['goal', 'red']);
  });

  test('rejects a missed event at the time of the red card', () => {
    fixture.addEvent('red', 60);
    expect(() => fixture.addEvent('goal', 60, { missed: true })).toThrow('player_sent_off');
  });

  test('a red card before a recorded goal is rejected with a message that names the goal', () => {
    fixture.addEvent('goal', 50);
    expect(captureErrorMessage(() => fixture.addEvent('red', 20))).toBe(
      "Player 1 would be sent off at 20' but has a goal at 50'. Correct that event first",
    );
  });
});

describe('undo', () => {
  test('removes the event recorded last, whatever its minute', () => {
    fixture.addEvent('goal', 80);
    fixture.applyAction({ kind: 'undoEvent', eventId: fixture.addEvent('yellow', 5) });
    expect(fixture.eventTypes).toEqual(['goal']);
  });

  test.each([
    ['the second yellow', 1],
    ['the automatic red', 2],
  ])('naming %s removes both and leaves one yellow', (_, eventIndex) => {
    fixture.addEvent('yellow', 10);
    fixture.addEvent('yellow', 20);
    fixture.applyAction({ kind: 'undoEvent', eventId: fixture.match.events[eventIndex].id });
    expect(fixture.match.events).toMatchObject([{ type: 'yellow', minute: 10 }]);
  });

  test('is rejected if another event was recorded after the named one', () => {
    const eventId = fixture.addEvent('goal', 10);
    fixture.addEvent('goal', 20);
    expect(() => fixture.applyAction({ kind: 'undoEvent', eventId })).toThrow('event_not_latest');
  });
});

describe('corrections', () => {
  test('removing the first of two yellows removes the automatic red', () => {
    const eventId = fixture.addEvent('yellow', 10);
    fixture.addEvent('yellow', 20);
    fixture.applyAction({ kind: 'removeEvent', eventId });
    expect(fixture.match.events).toMatchObject([{ type: 'yellow', minute: 20 }]);
  });

  test('changing a goal to an own goal recomputes the score', () => {
    fixture.editEvent(fixture.addEvent('goal', 10), { type: 'own_goal' });
    expect(fixture.score).toEqual([0, 1]);
  });

  test("moving a goal after its scorer's red card is rejected", () => {
    const eventId = fixture.addEvent('goal', 10);
    fixture.addEvent('red', 60);
    expect(captureErrorMessage(() => fixture.editEvent(eventId, { minute: 70 }))).toBe(
      "Player 1 was sent off at 60'",
    );
  });
});
