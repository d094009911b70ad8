import { createMatch } from '../draw';
import { DomainError } from '../errors';
import { assertReadyForDraw, hasKnockout } from '../lifecycle';
import type { Competition } from '../model';
import { shuffleItems, type RandomSource } from '../random';
import { rankGroup } from '../standings';
import { listBracketNodes, type TeamSource } from './structure';

export function countUnfinishedGroupMatches(competition: Competition): number {
  return competition.matches.filter(
    ({ stage, status }) => stage === 'group' && status !== 'finished',
  ).length;
}

/** Returns the team that currently holds the group rank of `source`, or null for other source types. */
export function findQualifierId(competition: Competition, source: TeamSource): string | null {
  if (source.type !== 'group') return null;
  const group = competition.groups.find(({ letter }) => letter === source.letter);
  if (!group) return null;
  return rankGroup(competition, group).rows[source.rank - 1]?.teamId ?? null;
}

function assertReadyForKnockout(competition: Competition): void {
  if (hasKnockout(competition)) throw new DomainError('knockout_already_generated');
  if (competition.format === 'knockout') return assertReadyForDraw(competition);
  if (competition.status !== 'group_stage') throw new DomainError('groups_not_drawn');
  const count = countUnfinishedGroupMatches(competition);
  if (count > 0) throw new DomainError('group_stage_unfinished', { count });
}

export function generateKnockout(competition: Competition, random: RandomSource): Competition {
  assertReadyForKnockout(competition);
  const unseededTeams = shuffleItems(competition.teams, random);
  const takeTeamId = (source: TeamSource) =>
    source.type === 'draw'
      ? (unseededTeams.pop()?.id ?? null)
      : findQualifierId(competition, source);

  const knockoutMatches = listBracketNodes(competition).map((node) =>
    createMatch({
      id: random.randomUUID(),
      championshipId: competition.id,
      stage: node.stage,
      bracketSlot: node.slot,
      homeTeamId: takeTeamId(node.home),
      awayTeamId: takeTeamId(node.away),
    }),
  );
  return {
    ...competition,
    status: 'knockout',
    matches: [...competition.matches, ...knockoutMatches],
  };
}
