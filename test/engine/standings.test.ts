import { shuffleItems } from '@vilacopa/engine/random';
import { rankGroup, rankTeams } from '@vilacopa/engine/standings';
import * as fc from 'fast-check';
import { createSeededRandom } from '../../dev/samples/seeded-random';
import { buildCompetition, buildEvent, buildMatch, buildTeam } from '../support/builders';
import { buildGroupMatches, GROUP_TEAMS, parseScores } from '../support/group-fixture';

const GROUP = { id: 'group', letter: 'A', teamIds: ['A', 'B', 'C', 'D'] };
const getOrder = ({ rows }) => rows.map(({ teamId }) => teamId).join('');

function rankScores(scores, cards = []) {
  const matches = buildGroupMatches(parseScores(scores));
  for (const [teamId, type] of cards) {
    matches
      .find((match) => [match.homeTeamId, match.awayTeamId].includes(teamId))
      .events.push(buildEvent({ teamId, type }));
  }
  return rankTeams(GROUP_TEAMS, matches);
}

describe.each([
  {
    name: 'two level, one beat the other',
    scores: '0-1 1-0 0-1 1-0 1-0 0-0',
    cards: [],
    order: 'BACD',
    criteria: ['headToHeadPoints', 'points'],
  },
  {
    name: 'three level, mini-table decides',
    scores: '1-0 0-2 2-1 3-0 2-0 1-0',
    cards: [['C', 'red']],
    order: 'CBAD',
    criteria: ['headToHeadGoalDifference', 'headToHeadGoalDifference'],
  },
  {
    name: 'mini-table leaves two level',
    scores: '0-1 1-0 1-2 2-1 1-0 1-0',
    cards: [['C', 'yellow']],
    order: 'CBAD',
    criteria: ['headToHeadPoints', 'headToHeadGoalsFor'],
  },
  {
    name: 'a perfect cycle',
    scores: '1-0 0-1 1-0 1-0 1-0 1-0',
    cards: [
      ['A', 'red'],
      ['B', 'yellow'],
      ['B', 'yellow'],
      ['C', 'yellow'],
    ],
    order: 'CBAD',
    criteria: ['yellowCards', 'redCards'],
  },
])('$name', ({ scores, cards, order, criteria }) => {
  test(`ranks ${order}`, () => {
    expect(getOrder(rankScores(scores, cards))).toBe(order);
  });

  test(`separates the top rows by ${criteria.join(' and ')}`, () => {
    expect(
      rankScores(scores, cards)
        .rows.slice(0, 2)
        .map(({ rankReason }) => rankReason.criterion),
    ).toEqual(criteria);
  });
});

test('goal difference outranks head-to-head, and the row holds both values', () => {
  expect(rankScores('0-1 5-0 0-1 1-0 1-0 0-0').rows[0]).toMatchObject({
    teamId: 'A',
    rankReason: { criterion: 'goalDifference', value: 5, nextValue: 1 },
  });
});

test('names break a tie without regard to accents', () => {
  const teams = [buildTeam({ id: '1', name: 'Bangu' }), buildTeam({ id: '2', name: 'Águia' })];
  expect(rankTeams(teams, []).rows[0].rankReason).toEqual({
    criterion: 'name',
    value: 'Águia',
    nextValue: 'Bangu',
  });
});

test('team id breaks the last tie', () => {
  expect(
    getOrder(
      rankTeams([buildTeam({ id: '2', name: 'união' }), buildTeam({ id: '1', name: 'UNIAO' })], []),
    ),
  ).toBe('12');
});

test('a double walkover is a loss without points or goals for both teams', () => {
  const match = buildMatch({
    homeTeamId: 'A',
    awayTeamId: 'B',
    status: 'finished',
    absentSide: 'both',
  });
  const expectedRow = { played: 1, lost: 1, drawn: 0, points: 0, goalsFor: 0, goalsAgainst: 0 };
  expect(rankTeams(GROUP_TEAMS.slice(0, 2), [match]).rows).toMatchObject([
    expectedRow,
    expectedRow,
  ]);
});

test.each([
  ['official', 'ABCD'],
  ['live', 'DBCA'],
])('the %s table with D leading A in a live match is %s', (mode, expectedOrder) => {
  const match = buildMatch({
    groupId: GROUP.id,
    homeTeamId: 'D',
    awayTeamId: 'A',
    homeGoals: 1,
    status: 'in_progress',
  });
  expect(
    getOrder(rankGroup(buildCompetition({ teams: GROUP_TEAMS, matches: [match] }), GROUP, mode)),
  ).toBe(expectedOrder);
});

test('knockout cards never reorder a group', () => {
  const match = buildMatch({
    stage: 'sf',
    homeTeamId: 'A',
    awayTeamId: 'B',
    status: 'finished',
    events: [buildEvent({ type: 'red', teamId: 'A' })],
  });
  expect(
    getOrder(rankGroup(buildCompetition({ teams: GROUP_TEAMS, matches: [match] }), GROUP)),
  ).toBe('ABCD');
});

test('a table is the same for any order of teams and matches', () => {
  const scoresArbitrary = fc.array(fc.tuple(fc.nat(2), fc.nat(2)), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(scoresArbitrary, fc.integer(), (scores, seed) => {
      const random = createSeededRandom(seed);
      const matches = buildGroupMatches(scores);
      expect(
        rankTeams(shuffleItems(GROUP_TEAMS, random), shuffleItems(matches, random)).rows,
      ).toEqual(rankTeams(GROUP_TEAMS, matches).rows);
    }),
    { numRuns: 1000 },
  );
});
