import type { Match } from '../model';

/** A class of possible results for one unfinished match. */
export interface PossibleResult {
  /** The lowest-scoring result of the class. */
  match: Match;
  /** True if the class also contains every wider winning margin. */
  isMarginUnbounded: boolean;
}

// Margins below this bound are enumerated individually. Any bound is sound; a higher one decides
// more cases, and these values keep the scenario count at 4,096 or fewer.
const MARGIN_BOUND_BY_MATCH_COUNT: Record<number, number> = { 1: 40, 2: 12, 3: 4 };

function listPossibleResults(match: Match, marginBound: number): PossibleResult[] {
  const goalless: Match = { ...match, status: 'finished', homeGoals: 0, awayGoals: 0, events: [] };
  const results: PossibleResult[] = [
    { match: goalless, isMarginUnbounded: false },
    { match: { ...goalless, absentSide: 'both' }, isMarginUnbounded: false },
  ];
  for (let margin = 1; margin <= marginBound; margin += 1) {
    const isMarginUnbounded = margin === marginBound;
    results.push(
      { match: { ...goalless, homeGoals: margin }, isMarginUnbounded },
      { match: { ...goalless, awayGoals: margin }, isMarginUnbounded },
    );
  }
  return results;
}

/** Returns the Cartesian product of the result classes of `unfinishedMatches`. */
export function listScenarios(unfinishedMatches: readonly Match[]): PossibleResult[][] {
  const marginBound = MARGIN_BOUND_BY_MATCH_COUNT[unfinishedMatches.length] ?? 1;
  let scenarios: PossibleResult[][] = [[]];
  for (const match of unfinishedMatches) {
    const results = listPossibleResults(match, marginBound);
    scenarios = scenarios.flatMap((scenario) => results.map((result) => [...scenario, result]));
  }
  return scenarios;
}
