import { computeQualification, rankTeams } from '@vilacopa/engine/standings';
import * as fc from 'fast-check';
import { buildEvent } from '../support/builders';
import { buildGroupMatches, GROUP_TEAMS, parseScores } from '../support/group-fixture';

const getMarks = (matches) => Object.fromEntries(computeQualification(GROUP_TEAMS, matches));

function listResults(match, goalCounts, includesCards) {
  const finished = { ...match, status: 'finished' };
  const cardedTeamIds = includesCards ? [match.homeTeamId, match.awayTeamId] : [];
  const eventLogs = [[], ...cardedTeamIds.map((teamId) => [buildEvent({ type: 'red', teamId })])];
  const played = goalCounts.flatMap((homeGoals) =>
    goalCounts.flatMap((awayGoals) =>
      eventLogs.map((events) => ({ ...finished, homeGoals, awayGoals, events })),
    ),
  );
  return [{ ...finished, absentSide: 'both' }, ...played];
}

/** Ranks every completion of the group with the real tie-break. */
function computeMarksByBruteForce(matches, goalCounts, includesCards) {
  let completions = [[]];
  for (const match of matches) {
    const results =
      match.status === 'finished' ? [match] : listResults(match, goalCounts, includesCards);
    completions = completions.flatMap((completion) =>
      results.map((result) => [...completion, result]),
    );
  }
  const marks = {};
  for (const completion of completions) {
    for (const [index, { teamId }] of rankTeams(GROUP_TEAMS, completion).rows.entries()) {
      const mark = index < 2 ? 'qualified' : 'eliminated';
      marks[teamId] = (marks[teamId] ?? mark) === mark ? mark : 'undecided';
    }
  }
  return marks;
}

function createGroupArbitrary(unplayedCount) {
  return fc
    .tuple(
      fc.array(fc.tuple(fc.nat(3), fc.nat(3)), { minLength: 6, maxLength: 6 }),
      fc.subarray([0, 1, 2, 3, 4, 5], { minLength: unplayedCount, maxLength: unplayedCount }),
    )
    .map(([scores, unplayedIndexes]) =>
      buildGroupMatches(
        scores.map((score, index) => (unplayedIndexes.includes(index) ? null : score)),
      ),
    );
}

test.each([
  { unplayedCount: 1, goalCounts: [0, 1, 2, 3, 4, 5, 6, 20, 21, 22, 23, 24, 25], numRuns: 60 },
  { unplayedCount: 2, goalCounts: [0, 1, 2, 3, 20, 21, 22], numRuns: 25 },
  { unplayedCount: 3, goalCounts: [0, 1, 20, 21], numRuns: 12 },
  { unplayedCount: 4, goalCounts: [0, 1, 20], numRuns: 4 },
])(
  'marks equal brute force with $unplayedCount matches unplayed',
  ({ unplayedCount, goalCounts, numRuns }) => {
    fc.assert(
      fc.property(createGroupArbitrary(unplayedCount), (matches) => {
        expect(getMarks(matches)).toEqual(
          computeMarksByBruteForce(matches, goalCounts, unplayedCount === 1),
        );
      }),
      { numRuns },
    );
  },
);

test('six points do not qualify a team while three teams can reach six', () => {
  expect(getMarks(buildGroupMatches(parseScores('9-0 ? 1-0 9-0 ? 1-0'))).A).toBe('undecided');
});

test('a team is qualified if no single margin puts both remaining opponents above it', () => {
  expect(getMarks(buildGroupMatches(parseScores('1-0 0-1 ? 3-0 1-0 3-0'))).A).toBe('qualified');
});

test('the score of a match in progress decides nothing', () => {
  const matches = buildGroupMatches(parseScores('9-0 ? 1-0 9-0 ? 1-0'));
  Object.assign(matches[1], { status: 'in_progress', homeGoals: 9 });
  expect(getMarks(matches).A).toBe('undecided');
});
