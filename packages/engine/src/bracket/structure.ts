import { getGroupLetter } from '../draw';
import { GROUP_SIZE, type Championship, type Side, type Stage } from '../model';

const ELIMINATION_ROUNDS: { stage: Stage; matchCount: number }[] = [
  { stage: 'r32', matchCount: 16 },
  { stage: 'r16', matchCount: 8 },
  { stage: 'qf', matchCount: 4 },
  { stage: 'sf', matchCount: 2 },
  { stage: 'final', matchCount: 1 },
];

/** Where one side of a knockout match gets its team. */
export type TeamSource =
  | { type: 'draw' }
  | { type: 'group'; letter: string; rank: 1 | 2 }
  | { type: 'match'; stage: Stage; slot: number; outcome: 'win' | 'loss' };

export interface BracketNode extends Record<Side, TeamSource> {
  stage: Stage;
  slot: number;
}

/** A1–B2, C1–D2, ... fill the top half and B1–A2, D1–C2, ... the bottom half. */
function getGroupSources(slot: number, groupCount: number): Record<Side, TeamSource> {
  const slotsPerHalf = groupCount / 2;
  const firstLetter = getGroupLetter(2 * (slot % slotsPerHalf));
  const secondLetter = getGroupLetter(2 * (slot % slotsPerHalf) + 1);
  const isTopHalf = slot < slotsPerHalf;
  return {
    home: { type: 'group', letter: isTopHalf ? firstLetter : secondLetter, rank: 1 },
    away: { type: 'group', letter: isTopHalf ? secondLetter : firstLetter, rank: 2 },
  };
}

function getMatchSources(
  previousStage: Stage,
  slot: number,
  outcome: 'win' | 'loss',
): Record<Side, TeamSource> {
  return {
    home: { type: 'match', stage: previousStage, slot: 2 * slot, outcome },
    away: { type: 'match', stage: previousStage, slot: 2 * slot + 1, outcome },
  };
}

/** The bracket that the championship's settings imply, in round order with the third-place match last. */
export function listBracketNodes({
  format,
  teamCount,
  hasThirdPlace,
}: Championship): BracketNode[] {
  const firstRoundMatchCount = format === 'knockout' ? teamCount / 2 : teamCount / GROUP_SIZE;
  const rounds = ELIMINATION_ROUNDS.filter(({ matchCount }) => matchCount <= firstRoundMatchCount);
  const nodes = rounds.flatMap(({ stage, matchCount }, roundIndex) =>
    Array.from({ length: matchCount }, (_, slot): BracketNode => {
      const previousRound = rounds[roundIndex - 1];
      if (previousRound)
        return { stage, slot, ...getMatchSources(previousRound.stage, slot, 'win') };
      if (format === 'knockout')
        return { stage, slot, home: { type: 'draw' }, away: { type: 'draw' } };
      return { stage, slot, ...getGroupSources(slot, matchCount) };
    }),
  );
  return hasThirdPlace
    ? [...nodes, { stage: 'third', slot: 0, ...getMatchSources('sf', 0, 'loss') }]
    : nodes;
}
