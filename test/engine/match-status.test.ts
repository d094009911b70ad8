import {
  formatMatchTime,
  getClockTime,
  parseMatchTime,
  stepMatchTime,
} from '@vilacopa/engine/match';
import { buildMatch } from '../support/builders';
import { KICKOFF, MatchFixture } from '../support/match-fixture';

const getInstant = (minutesAfterKickoff) =>
  new Date(Date.parse(KICKOFF) + minutesAfterKickoff * 60_000).toISOString();

describe('status', () => {
  test.each([
    ['scheduled', 'match_not_started'],
    ['finished', 'match_finished'],
  ])('a %s match accepts no events', (status, expectedCode) => {
    expect(() => new MatchFixture({ status }).addEvent('goal', 1)).toThrow(expectedCode);
  });

  test("start takes the command's time", () => {
    const fixture = new MatchFixture({ status: 'scheduled', startedAt: null });
    fixture.applyAction({ kind: 'startMatch', createdAt: getInstant(7) });
    expect(fixture.match).toMatchObject({ status: 'in_progress', startedAt: getInstant(7) });
  });

  test('a start without events can be cancelled', () => {
    const fixture = new MatchFixture();
    fixture.applyAction({ kind: 'cancelStart' });
    expect(fixture.match).toMatchObject({ status: 'scheduled', startedAt: null });
  });

  test.each([{ kind: 'cancelStart' }, { kind: 'recordWalkover', absentSide: 'home' }])(
    '$kind never discards recorded events',
    (action) => {
      const fixture = new MatchFixture();
      fixture.addEvent('goal', 1);
      expect(() => fixture.applyAction(action)).toThrow('match_has_events');
    },
  );
});

describe('penalties', () => {
  const createKnockoutFixture = () =>
    new MatchFixture({ stage: 'sf', round: null, bracketSlot: 0 });

  test.each([
    [{}, 'penalties_required'],
    [{ homePens: 4 }, 'penalties_required'],
    [{ homePens: 4, awayPens: 4 }, 'penalties_equal'],
  ])('a drawn knockout match rejects %j', (penalties, expectedCode) => {
    expect(() =>
      createKnockoutFixture().applyAction({ kind: 'finishMatch', ...penalties }),
    ).toThrow(expectedCode);
  });

  test('zero is a score, and penalties are not goals', () => {
    const fixture = createKnockoutFixture();
    fixture.applyAction({ kind: 'finishMatch', homePens: 0, awayPens: 3 });
    expect(fixture.match).toMatchObject({
      status: 'finished',
      homePens: 0,
      awayPens: 3,
      awayGoals: 0,
    });
  });

  test('reopening clears the penalties', () => {
    const fixture = createKnockoutFixture();
    fixture.applyAction({ kind: 'finishMatch', homePens: 0, awayPens: 3 });
    fixture.applyAction({ kind: 'reopenMatch' });
    expect(fixture.match).toMatchObject({ status: 'in_progress', homePens: null, awayPens: null });
  });

  test('a group match rejects penalties', () => {
    expect(() =>
      new MatchFixture().applyAction({ kind: 'finishMatch', homePens: 4, awayPens: 3 }),
    ).toThrow('unexpected_penalties');
  });
});

describe('walkovers', () => {
  test.each([
    ['home', [0, 3]],
    ['away', [3, 0]],
    ['both', [0, 0]],
  ])('absent side %s gives %j', (absentSide, expectedScore) => {
    const fixture = new MatchFixture({ status: 'scheduled' });
    fixture.applyAction({ kind: 'recordWalkover', absentSide });
    expect(fixture.score).toEqual(expectedScore);
  });

  test('a knockout match rejects a double walkover', () => {
    expect(() =>
      new MatchFixture({ stage: 'sf' }).applyAction({ kind: 'recordWalkover', absentSide: 'both' }),
    ).toThrow('knockout_winner_required');
  });

  test('reopening reverts a walkover', () => {
    const fixture = new MatchFixture({ status: 'scheduled' });
    fixture.applyAction({ kind: 'recordWalkover', absentSide: 'home' });
    fixture.applyAction({ kind: 'reopenMatch' });
    expect(fixture.match).toMatchObject({ status: 'in_progress', absentSide: null, awayGoals: 0 });
  });
});

describe('clock', () => {
  const secondHalf = { halfTimeAt: getInstant(47), secondHalfAt: getInstant(60) };

  test.each([
    ['kickoff', {}, 45, 0, "1'"],
    ['a device clock before the start', {}, 45, -5, "1'"],
    ['first-half stoppage', {}, 45, 46.5, "45+2'"],
    ['a 20-minute half', {}, 20, 20.5, "20+1'"],
    ['half-time', { halfTimeAt: getInstant(46.5) }, 45, 58, "45+2'"],
    ['the second half', secondHalf, 45, 60, "46'"],
    ['second-half stoppage', secondHalf, 45, 107.5, "90+3'"],
    ['a match left open overnight', {}, 45, 900, "45+30'"],
  ])('displays %s', (_, fields, halfMinutes, elapsedMinutes, expectedTime) => {
    const match = buildMatch({ startedAt: KICKOFF, ...fields });
    expect(
      formatMatchTime(getClockTime(match, halfMinutes, Date.parse(getInstant(elapsedMinutes)))),
    ).toBe(expectedTime);
  });

  test.each([
    ['67', { minute: 67, stoppage: 0 }],
    [" 45 + 2' ", { minute: 45, stoppage: 2 }],
    ['0', { minute: 0, stoppage: 0 }],
    ['131', null],
    ['45+31', null],
    ['4 5', null],
    ['', null],
  ])('parseMatchTime(%j) returns %j', (text, expectedTime) => {
    expect(parseMatchTime(text)).toEqual(expectedTime);
  });

  test.each([
    ['0', -1, "0'"],
    ['130', 1, "130'"],
    ['45+1', -1, "45'"],
    ['45+1', 1, "45+2'"],
  ])('stepping %s by %i gives %s', (text, step, expectedTime) => {
    expect(formatMatchTime(stepMatchTime(parseMatchTime(text), step))).toBe(expectedTime);
  });
});
