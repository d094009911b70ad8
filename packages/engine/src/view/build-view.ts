import {
  STAGES,
  type ChampionshipView,
  type Competition,
  type Group,
  type GroupView,
  type Match,
} from '../model';
import { rankGroup } from '../standings';
import { computeStatistics } from '../statistics';
import { compareNames, compareOptionalStrings, compareStrings } from '../text';

function sortMatches(matches: readonly Match[], groups: readonly Group[]): Match[] {
  const groupIndexById = new Map<string | null, number>(groups.map(({ id }, index) => [id, index]));
  const getIndexInRound = (match: Match) =>
    match.bracketSlot ?? groupIndexById.get(match.groupId) ?? 0;
  return [...matches].sort(
    (left, right) =>
      STAGES.indexOf(left.stage) - STAGES.indexOf(right.stage) ||
      (left.round ?? 0) - (right.round ?? 0) ||
      getIndexInRound(left) - getIndexInRound(right) ||
      compareOptionalStrings(left.kickoff, right.kickoff) ||
      compareStrings(left.id, right.id),
  );
}

export function buildGroupView(competition: Competition, group: Group): GroupView {
  return { ...group, standings: rankGroup(competition, group).rows };
}

/** Sorts every list into display order and derives the standings and statistics. */
export function buildView(competition: Competition, version: number): ChampionshipView {
  const groups = [...competition.groups].sort((left, right) =>
    compareStrings(left.letter, right.letter),
  );
  return {
    ...competition,
    version,
    teams: [...competition.teams].sort(
      (left, right) => compareNames(left.name, right.name) || compareStrings(left.id, right.id),
    ),
    groups: groups.map((group) => buildGroupView(competition, group)),
    matches: sortMatches(competition.matches, groups),
    stats: computeStatistics(competition),
  };
}
