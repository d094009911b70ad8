import type { Match, RankingCriterion, RankReason, StandingRow, TeamSummary } from '../model';
import { compareNames, compareStrings } from '../text';
import { computeTeamRecord, type TeamRecord } from './team-record';

interface Contender {
  name: string;
  overall: TeamRecord;
  /** The record in the matches among the teams that are currently tied. */
  headToHead: TeamRecord;
}

interface Criterion {
  name: RankingCriterion;
  getValue: (contender: Contender) => number | string;
  compare: (left: Contender, right: Contender) => number;
}

/** One criterion applied to one set of tied teams. */
export interface RankingStep {
  criterion: RankingCriterion;
  /** Best first. Teams within one tier remain tied. */
  tiers: { teamId: string; value: number | string }[][];
  /** Set on the first step of each head-to-head pass. */
  miniTable: TeamRecord[] | null;
}

export interface Ranking {
  rows: StandingRow[];
  steps: RankingStep[];
}

type TieResolver = (tied: Contender[]) => Contender[];

function preferHigher(
  name: RankingCriterion,
  getValue: (contender: Contender) => number,
): Criterion {
  return { name, getValue, compare: (left, right) => getValue(right) - getValue(left) };
}

function preferLower(
  name: RankingCriterion,
  getValue: (contender: Contender) => number,
): Criterion {
  return { name, getValue, compare: (left, right) => getValue(left) - getValue(right) };
}

const OVERALL_CRITERIA = [
  preferHigher('points', ({ overall }) => overall.points),
  preferHigher('goalDifference', ({ overall }) => overall.goalDifference),
  preferHigher('goalsFor', ({ overall }) => overall.goalsFor),
];

const HEAD_TO_HEAD_CRITERIA = [
  preferHigher('headToHeadPoints', ({ headToHead }) => headToHead.points),
  preferHigher('headToHeadGoalDifference', ({ headToHead }) => headToHead.goalDifference),
  preferHigher('headToHeadGoalsFor', ({ headToHead }) => headToHead.goalsFor),
];

const FINAL_CRITERIA: Criterion[] = [
  preferLower('redCards', ({ overall }) => overall.redCards),
  preferLower('yellowCards', ({ overall }) => overall.yellowCards),
  {
    name: 'name',
    getValue: ({ name }) => name,
    compare: (left, right) => compareNames(left.name, right.name),
  },
  {
    name: 'teamId',
    getValue: ({ overall }) => overall.teamId,
    compare: (left, right) => compareStrings(left.overall.teamId, right.overall.teamId),
  },
];

function partitionIntoTiers(contenders: Contender[], { compare }: Criterion): Contender[][] {
  const tiers: [Contender, ...Contender[]][] = [];
  for (const contender of [...contenders].sort(compare)) {
    const lastTier = tiers.at(-1);
    if (lastTier && compare(lastTier[0], contender) === 0) lastTier.push(contender);
    else tiers.push([contender]);
  }
  return tiers;
}

function describeStep({ name, getValue }: Criterion, tiers: Contender[][]): RankingStep {
  return {
    criterion: name,
    tiers: tiers.map((tier) =>
      tier.map((contender) => ({ teamId: contender.overall.teamId, value: getValue(contender) })),
    ),
    miniTable:
      name === 'headToHeadPoints' ? tiers.flat().map(({ headToHead }) => headToHead) : null,
  };
}

/** The last step that contains both teams is the one that separated them. */
function findRankReason(
  steps: RankingStep[],
  teamId: string,
  nextTeamId: string | undefined,
): RankReason | null {
  for (const step of [...steps].reverse()) {
    const entries = step.tiers.flat();
    const entry = entries.find((candidate) => candidate.teamId === teamId);
    const nextEntry = entries.find((candidate) => candidate.teamId === nextTeamId);
    if (entry && nextEntry)
      return { criterion: step.criterion, value: entry.value, nextValue: nextEntry.value };
  }
  return null;
}

/** Ranks by partitioning tied sets, because a pairwise comparator is not transitive for head-to-head. */
export function rankTeams(teams: readonly TeamSummary[], matches: readonly Match[]): Ranking {
  const steps: RankingStep[] = [];

  function applyCriteria(
    tied: Contender[],
    criteria: Criterion[],
    resolveRemainingTie: TieResolver,
  ): Contender[] {
    if (tied.length <= 1) return tied;
    const [criterion, ...laterCriteria] = criteria;
    if (!criterion) return resolveRemainingTie(tied);
    const tiers = partitionIntoTiers(tied, criterion);
    steps.push(describeStep(criterion, tiers));
    return tiers.flatMap((tier) => applyCriteria(tier, laterCriteria, resolveRemainingTie));
  }

  function applyHeadToHead(tied: Contender[]): Contender[] {
    const tiedIds = new Set<string | null>(tied.map(({ overall }) => overall.teamId));
    const mutualMatches = matches.filter(
      (match) => tiedIds.has(match.homeTeamId) && tiedIds.has(match.awayTeamId),
    );
    const miniTable = tied.map((contender) => ({
      ...contender,
      headToHead: computeTeamRecord(contender.overall.teamId, mutualMatches),
    }));
    return applyCriteria(miniTable, HEAD_TO_HEAD_CRITERIA, (stillTied) =>
      stillTied.length < tied.length
        ? applyHeadToHead(stillTied)
        : applyCriteria(stillTied, FINAL_CRITERIA, (identical) => identical),
    );
  }

  const contenders = teams.map(({ id, name }) => {
    const overall = computeTeamRecord(id, matches);
    return { name, overall, headToHead: overall };
  });
  const records = applyCriteria(contenders, OVERALL_CRITERIA, applyHeadToHead).map(
    ({ overall }) => overall,
  );
  const rows = records.map((record, index) => ({
    ...record,
    rankReason: findRankReason(steps, record.teamId, records[index + 1]?.teamId),
  }));
  const rankedIds = rows.map(({ teamId }) => teamId);
  for (const tier of steps.flatMap(({ tiers }) => tiers)) {
    tier.sort((left, right) => rankedIds.indexOf(left.teamId) - rankedIds.indexOf(right.teamId));
  }
  return { rows, steps };
}
