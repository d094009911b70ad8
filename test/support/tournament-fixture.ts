import { generateKnockout } from '@vilacopa/engine/bracket';
import { drawGroups } from '@vilacopa/engine/draw';
import { applyMatchCommand } from '@vilacopa/engine/match';
import { pickItem } from '../../dev/samples/seeded-random';
import { buildCompetition, buildTeam } from './builders';
import { buildCommand } from './match-fixture';

export function buildReadyCompetition(teamCount, overrides = {}) {
  const teams = Array.from({ length: teamCount }, (_, index) =>
    buildTeam({ id: `team-${index}`, name: `Team ${index}`, players: [] }),
  );
  return buildCompetition({ status: 'ready', teamCount, teams, ...overrides });
}

export function decideMatch(competition, matchId, absentSide) {
  return applyMatchCommand(
    competition,
    buildCommand(matchId, { kind: 'recordWalkover', absentSide }),
  );
}

/** Gives every scheduled match a random winner, in round order. */
export function decideAllMatches(competition, random) {
  return competition.matches
    .filter(({ status }) => status === 'scheduled')
    .reduce(
      (current, { id }) => decideMatch(current, id, pickItem(['home', 'away'], random)),
      competition,
    );
}

export function buildKnockoutCompetition(teamCount, random, overrides = {}) {
  const ready = buildReadyCompetition(teamCount, overrides);
  return generateKnockout(
    ready.format === 'knockout' ? ready : decideAllMatches(drawGroups(ready, random), random),
    random,
  );
}
