import { drawGroups } from '@vilacopa/engine/draw';
import { applySchedule } from '@vilacopa/engine/kickoff';
import { TEAM_COUNTS } from '@vilacopa/engine/model';
import {
  findScheduleConflicts,
  getRoundNumber,
  planSchedule,
  selectDefaultDate,
} from '@vilacopa/engine/schedule';
import * as fc from 'fast-check';
import { createSeededRandom } from '../../dev/samples/seeded-random';
import { buildCompetition, buildMatch } from '../support/builders';
import {
  buildKnockoutCompetition,
  buildReadyCompetition,
  decideAllMatches,
} from '../support/tournament-fixture';

const optionsArbitrary = fc.record({
  firstRoundNumber: fc.constant(1),
  firstDate: fc.constant('2027-02-20'),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  times: fc.shuffledSubarray(['00:15', '09:00', '10:00', '15:00', '23:30'], { minLength: 1 }),
  venues: fc.subarray(['Bosque', 'Ponte', 'Areião'], { minLength: 1 }),
});

/** Asserts that no pair of planned matches satisfies `isViolation`, once all teams are known. */
function checkPlannedPairs(isViolation) {
  fc.assert(
    fc.property(
      fc.constantFrom(...TEAM_COUNTS),
      fc.boolean(),
      optionsArbitrary,
      (teamCount, isKnockout, options) => {
        const random = createSeededRandom(teamCount);
        const competition = isKnockout
          ? buildKnockoutCompetition(teamCount, random, { format: 'knockout' })
          : drawGroups(buildReadyCompetition(teamCount), random);
        const { matches } = decideAllMatches(
          { ...competition, matches: planSchedule(competition, options) },
          random,
        );
        expect(matches).toHaveLength(competition.matches.length);
        expect(
          matches.filter((left) =>
            matches.some((right) => left !== right && isViolation(left, right)),
          ),
        ).toEqual([]);
      },
    ),
    { numRuns: 50 },
  );
}

describe('planSchedule', () => {
  test('keeps rounds in order', () => {
    checkPlannedPairs(
      (left, right) =>
        getRoundNumber(left) < getRoundNumber(right) && left.localKickoff >= right.localKickoff,
    );
  });

  test('never gives a team two matches in a day', () => {
    checkPlannedPairs(
      (left, right) =>
        left.localKickoff.slice(0, 10) === right.localKickoff.slice(0, 10) &&
        new Set([left.homeTeamId, left.awayTeamId, right.homeTeamId, right.awayTeamId]).size < 4,
    );
  });

  test('never gives a pitch two matches at once', () => {
    checkPlannedPairs(
      (left, right) =>
        left.venue === right.venue &&
        Math.abs(Date.parse(`${left.localKickoff}Z`) - Date.parse(`${right.localKickoff}Z`)) <
          90 * 60_000,
    );
  });
});

test('a venue conflict ignores case and accents', () => {
  const existing = buildMatch({ localKickoff: '2027-01-16T15:00', venue: 'Areião' });
  const candidate = buildMatch({ localKickoff: '2027-01-16T16:00', venue: 'areiao' });
  expect(findScheduleConflicts(candidate, [existing], 45)).toEqual([
    { type: 'venue', match: existing },
  ]);
});

test.each([
  ['2027-01-16', '2027-01-16'],
  ['2027-01-10', '2027-01-16'],
  ['2027-03-01', '2027-01-23'],
])('on %s the date banner opens on %s', (today, expectedDate) => {
  const matches = ['09', '16', '23'].map((day) =>
    buildMatch({ kickoff: `2027-01-${day}T18:00:00.000Z`, localKickoff: `2027-01-${day}T15:00` }),
  );
  expect(selectDefaultDate(matches, today)).toBe(expectedDate);
});

test.each(['2027-01-16T21:30', '2027-01-17T00:30:00Z', '2027-01-17T09:30:00+09:00'])(
  'kickoff %s is Saturday 21:30 in São Paulo',
  (kickoff) => {
    const match = buildMatch();
    expect(
      applySchedule(buildCompetition({ matches: [match] }), [{ matchId: match.id, kickoff }])
        .matches[0],
    ).toMatchObject({
      kickoff: '2027-01-17T00:30:00.000Z',
      localKickoff: '2027-01-16T21:30',
    });
  },
);
