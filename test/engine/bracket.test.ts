import {
  findBracketMatch,
  generateKnockout,
  getPodium,
  listBracketNodes,
} from '@vilacopa/engine/bracket';
import { drawGroups } from '@vilacopa/engine/draw';
import { applyMatchCommand } from '@vilacopa/engine/match';
import { TEAM_COUNTS } from '@vilacopa/engine/model';
import * as fc from 'fast-check';
import { createSeededRandom } from '../../dev/samples/seeded-random';
import { buildCommand } from '../support/match-fixture';
import {
  buildKnockoutCompetition,
  buildReadyCompetition,
  decideAllMatches,
  decideMatch,
} from '../support/tournament-fixture';

const random = createSeededRandom(1);
const getMatch = (competition, stage, slot = 0) =>
  findBracketMatch(competition.matches, stage, slot);
const applyKind = (competition, { id }, kind) =>
  applyMatchCommand(competition, buildCommand(id, { kind }));

describe.each(TEAM_COUNTS)('the draw of %i teams', (teamCount) => {
  const { teams, groups, matches } = drawGroups(buildReadyCompetition(teamCount), random);
  const teamIds = teams.map(({ id }) => id).sort();

  test('puts every team in exactly one group', () => {
    expect(groups.flatMap((group) => group.teamIds).sort()).toEqual(teamIds);
  });

  test.each([1, 2, 3])('gives every team one match in round %i', (round) => {
    expect(
      matches
        .filter((match) => match.round === round)
        .flatMap((match) => [match.homeTeamId, match.awayTeamId])
        .sort(),
    ).toEqual(teamIds);
  });

  test('repeats no pairing', () => {
    expect(
      new Set(matches.map((match) => [match.homeTeamId, match.awayTeamId].sort().join())).size,
    ).toBe(1.5 * teamCount);
  });
});

test('the draw puts a team in each of two groups about equally often', () => {
  const ready = buildReadyCompetition(8);
  const draws = Array.from({ length: 1000 }, () => drawGroups(ready, random));
  expect(
    draws.filter(({ groups }) => groups[0].teamIds.includes('team-0')).length / 1000,
  ).toBeCloseTo(0.5, 1);
});

test('32 teams are paired as in the World Cup', () => {
  const firstRound = listBracketNodes(buildReadyCompetition(32)).filter(
    ({ stage }) => stage === 'r16',
  );
  expect(
    firstRound
      .map(({ home, away }) => `${home.letter}${home.rank}-${away.letter}${away.rank}`)
      .join(' '),
  ).toBe('A1-B2 C1-D2 E1-F2 G1-H2 B1-A2 D1-C2 F1-E2 H1-G2');
});

test('the knockout requires every group match to be finished', () => {
  expect(() => generateKnockout(drawGroups(buildReadyCompetition(8), random), random)).toThrow(
    'group_stage_unfinished',
  );
});

test('the third-place match can be disabled', () => {
  expect(
    getMatch(buildKnockoutCompetition(8, random, { hasThirdPlace: false }), 'third'),
  ).toBeUndefined();
});

test('two teams of one group never meet before the final or the third-place match', () => {
  fc.assert(
    fc.property(fc.constantFrom(...TEAM_COUNTS), fc.integer(), (teamCount, seed) => {
      const seededRandom = createSeededRandom(seed);
      const { groups, matches } = decideAllMatches(
        buildKnockoutCompetition(teamCount, seededRandom),
        seededRandom,
      );
      const rematches = matches.filter(
        ({ stage, homeTeamId, awayTeamId }) =>
          !['group', 'third', 'final'].includes(stage) &&
          groups.some(
            ({ teamIds }) => teamIds.includes(homeTeamId) && teamIds.includes(awayTeamId),
          ),
      );
      expect(rematches).toEqual([]);
    }),
  );
});

describe('after both semi-finals are won by the home teams', () => {
  const initial = buildKnockoutCompetition(8, random);
  const semiFinals = [getMatch(initial, 'sf', 0), getMatch(initial, 'sf', 1)];
  const competition = semiFinals.reduce(
    (current, { id }) => decideMatch(current, id, 'away'),
    initial,
  );
  const finished = decideMatch(competition, getMatch(competition, 'final').id, 'away');

  test('the even slot feeds the home side of the final and the odd slot the away side', () => {
    expect(getMatch(competition, 'final')).toMatchObject({
      homeTeamId: semiFinals[0].homeTeamId,
      awayTeamId: semiFinals[1].homeTeamId,
    });
  });

  test('the losers play for third place', () => {
    expect(getMatch(competition, 'third')).toMatchObject({
      homeTeamId: semiFinals[0].awayTeamId,
      awayTeamId: semiFinals[1].awayTeamId,
    });
  });

  test('reopening a semi-final empties the sides that it filled', () => {
    const reopened = applyKind(competition, semiFinals[0], 'reopenMatch');
    expect([
      getMatch(reopened, 'final').homeTeamId,
      getMatch(reopened, 'third').homeTeamId,
    ]).toEqual([null, null]);
  });

  test.each(['final', 'third'])('a semi-final is locked once the %s has started', (stage) => {
    const started = applyKind(competition, getMatch(competition, stage), 'startMatch');
    expect(() => applyKind(started, semiFinals[0], 'reopenMatch')).toThrow('next_match_started');
  });

  test('group matches are locked', () => {
    expect(() => applyKind(competition, competition.matches[0], 'reopenMatch')).toThrow(
      'groups_locked',
    );
  });

  test('the final alone finishes the championship', () => {
    expect(finished.status).toBe('finished');
  });

  test('the third-place match can be played after the final', () => {
    expect(
      getPodium(decideMatch(finished, getMatch(finished, 'third').id, 'away').matches),
    ).toEqual({
      championId: semiFinals[0].homeTeamId,
      runnerUpId: semiFinals[1].homeTeamId,
      thirdPlaceId: semiFinals[0].awayTeamId,
    });
  });

  test('reopening the final returns the championship to the knockout', () => {
    expect(applyKind(finished, getMatch(finished, 'final'), 'reopenMatch').status).toBe('knockout');
  });
});
