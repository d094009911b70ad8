import { DomainError } from '../errors';
import type { Competition, Match, MatchSummary, Side, Stage } from '../model';
import { getTeamIdByOutcome, SIDES } from '../result';
import { listBracketNodes } from './structure';

export function findBracketMatch<Item extends MatchSummary>(
  matches: readonly Item[],
  stage: Stage,
  slot: number,
): Item | undefined {
  return matches.find((match) => match.stage === stage && match.bracketSlot === slot);
}

/** The sides of later matches that the result of `match` fills. */
function listDependentSides(competition: Competition, match: Match) {
  const dependents: { match: Match; side: Side; outcome: 'win' | 'loss' }[] = [];
  for (const node of listBracketNodes(competition)) {
    for (const side of SIDES) {
      const source = node[side];
      if (
        source.type !== 'match' ||
        source.stage !== match.stage ||
        source.slot !== match.bracketSlot
      )
        continue;
      const dependentMatch = findBracketMatch(competition.matches, node.stage, node.slot);
      if (dependentMatch) dependents.push({ match: dependentMatch, side, outcome: source.outcome });
    }
  }
  return dependents;
}

/** Returns the error that reopening `match` would get, or null if its result can still change. */
export function findResultLockError(competition: Competition, match: Match): DomainError | null {
  if (match.stage === 'group' && competition.status !== 'group_stage')
    return new DomainError('groups_locked');
  const hasDependentStarted = listDependentSides(competition, match).some(
    (dependent) => dependent.match.status !== 'scheduled',
  );
  return hasDependentStarted ? new DomainError('next_match_started') : null;
}

/** Fills the dependent sides if `changedMatch` is finished, and clears them if it was reopened. */
export function propagateResult(competition: Competition, changedMatch: Match): Competition {
  if (changedMatch.stage === 'final') {
    return { ...competition, status: changedMatch.status === 'finished' ? 'finished' : 'knockout' };
  }
  const dependents = listDependentSides(competition, changedMatch);
  const matches = competition.matches.map((match) => {
    const dependent = dependents.find((candidate) => candidate.match === match);
    return dependent
      ? {
          ...match,
          [`${dependent.side}TeamId`]: getTeamIdByOutcome(changedMatch, dependent.outcome),
        }
      : match;
  });
  return { ...competition, matches };
}

export function getPodium(matches: readonly MatchSummary[]) {
  const final = findBracketMatch(matches, 'final', 0);
  return {
    championId: getTeamIdByOutcome(final, 'win'),
    runnerUpId: getTeamIdByOutcome(final, 'loss'),
    thirdPlaceId: getTeamIdByOutcome(findBracketMatch(matches, 'third', 0), 'win'),
  };
}
