import { DomainError } from '../errors';
import { assertReadyForDraw } from '../lifecycle';
import { GROUP_SIZE, type Competition, type Group, type Match } from '../model';
import { shuffleItems, type RandomSource } from '../random';

// [home, away] indexes into `Group.teamIds`. Every team plays once per round and at least once at home.
const ROUND_ROBIN = [
  [
    [0, 1],
    [2, 3],
  ],
  [
    [0, 2],
    [3, 1],
  ],
  [
    [3, 0],
    [1, 2],
  ],
] as const;

export function getGroupLetter(groupIndex: number): string {
  return 'ABCDEFGH'.charAt(groupIndex);
}

export function createMatch(
  fields: Pick<Match, 'id' | 'championshipId' | 'stage'> & Partial<Match>,
): Match {
  return {
    groupId: null,
    round: null,
    bracketSlot: null,
    homeTeamId: null,
    awayTeamId: null,
    kickoff: null,
    localKickoff: null,
    venue: null,
    status: 'scheduled',
    homeGoals: 0,
    awayGoals: 0,
    homePens: null,
    awayPens: null,
    absentSide: null,
    startedAt: null,
    halfTimeAt: null,
    secondHalfAt: null,
    fullTimeAt: null,
    events: [],
    ...fields,
  };
}

function createGroupMatches(group: Group, random: RandomSource): Match[] {
  return ROUND_ROBIN.flatMap((pairings, roundIndex) =>
    pairings.map(([homeIndex, awayIndex]) =>
      createMatch({
        id: random.randomUUID(),
        championshipId: group.championshipId,
        stage: 'group',
        groupId: group.id,
        round: roundIndex + 1,
        homeTeamId: group.teamIds[homeIndex],
        awayTeamId: group.teamIds[awayIndex],
      }),
    ),
  );
}

export function drawGroups(competition: Competition, random: RandomSource): Competition {
  if (competition.format !== 'groups_knockout') throw new DomainError('format_has_no_groups');
  assertReadyForDraw(competition);
  const teamIds = shuffleItems(competition.teams, random).map(({ id }) => id);
  const groups = Array.from({ length: competition.teamCount / GROUP_SIZE }, (_, index) => ({
    id: random.randomUUID(),
    championshipId: competition.id,
    letter: getGroupLetter(index),
    teamIds: teamIds.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE),
  }));
  return {
    ...competition,
    status: 'group_stage',
    groups,
    matches: groups.flatMap((group) => createGroupMatches(group, random)),
  };
}
