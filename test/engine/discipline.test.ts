import { computeDiscipline, computeNextMatchDiscipline } from '@vilacopa/engine/discipline';
import { computeStatistics } from '@vilacopa/engine/statistics';
import { buildCompetition, buildEvent, buildMatch } from '../support/builders';
import { MatchFixture } from '../support/match-fixture';

const SECOND_YELLOW = ['yellow', 'yellow', 'automaticRed'];

/** Returns one player's status for the match that follows `cardsByMatch`. */
function getStatusAfter(cardsByMatch, yellowCardLimit) {
  const playedMatches = cardsByMatch.map((cards, index) =>
    buildMatch({
      homeTeamId: 'team',
      status: 'finished',
      startedAt: `2027-01-0${index + 1}T12:00:00.000Z`,
      events: cards.map((card) =>
        buildEvent({
          teamId: 'team',
          playerId: 'player',
          type: card === 'yellow' ? 'yellow' : 'red',
          automatic: card === 'automaticRed',
        }),
      ),
    }),
  );
  const nextMatch = buildMatch({ homeTeamId: 'team' });
  return computeDiscipline(
    buildCompetition({ yellowCardLimit, matches: [nextMatch, ...playedMatches] }),
    'team',
    nextMatch.id,
  ).get('player');
}

test.each([
  ['a red card suspends', [['red']], 3, 'suspendedByRed'],
  ['a suspension lasts one match', [['red'], []], 3, undefined],
  ['two yellows are one away', [['yellow'], ['yellow']], 3, 'oneYellowAway'],
  ['the third yellow suspends', [['yellow'], ['yellow'], ['yellow']], 3, 'suspendedByYellows'],
  [
    'the count restarts after a suspension',
    [['yellow'], ['yellow'], [], ['yellow']],
    2,
    'oneYellowAway',
  ],
  ['two yellows that made a red are not counted', [SECOND_YELLOW, [], ['yellow']], 3, undefined],
  [
    'a yellow before a direct red is counted',
    [['yellow', 'red'], [], ['yellow']],
    3,
    'oneYellowAway',
  ],
  [
    'yellows never suspend with the limit off',
    [['yellow'], ['yellow'], ['yellow']],
    null,
    undefined,
  ],
  ['a second yellow suspends with the limit off', [SECOND_YELLOW], null, 'suspendedByRed'],
])('%s', (_, cardsByMatch, yellowCardLimit, expectedStatus) => {
  expect(getStatusAfter(cardsByMatch, yellowCardLimit)).toBe(expectedStatus);
});

test('a red card in the last group match is a suspension before the knockout is generated', () => {
  const fixture = new MatchFixture();
  fixture.addEvent('red', 1);
  fixture.applyAction({ kind: 'finishMatch' });
  expect([...computeNextMatchDiscipline(fixture.competition, fixture.home.id).values()]).toEqual([
    'suspendedByRed',
  ]);
});

describe('statistics', () => {
  test('own goals and goals without a player give nobody a goal', () => {
    const fixture = new MatchFixture();
    fixture.addEvent('own_goal', 1);
    fixture.addEvent('goal', 2, { playerId: null });
    expect(computeStatistics(fixture.competition).scorers).toEqual([]);
  });

  test('equal goal counts share a rank', () => {
    const fixture = new MatchFixture();
    for (const playerIndex of [0, 0, 1, 1, 2])
      fixture.addEvent('goal', 1, { playerId: fixture.home.players[playerIndex].id });
    expect(computeStatistics(fixture.competition).scorers.map(({ rank }) => rank)).toEqual([
      1, 1, 3,
    ]);
  });

  test('two yellows and their red are five fair-play points, and the lower score ranks first', () => {
    const fixture = new MatchFixture();
    fixture.addEvent('yellow', 1);
    fixture.addEvent('yellow', 2);
    expect(computeStatistics(fixture.competition).fairPlay).toEqual([
      { rank: 1, teamId: fixture.away.id, yellow: 0, red: 0, points: 0 },
      { rank: 2, teamId: fixture.home.id, yellow: 2, red: 1, points: 5 },
    ]);
  });
});
