import type { Competition, Statistics } from '../model';
import { compareStrings, foldText } from '../text';

export const FAIR_PLAY_POINTS = { yellow: 1, red: 3 } as const;

interface EventCounts {
  goal: number;
  yellow: number;
  red: number;
}

interface Named {
  id: string;
  name: string;
}

const ZERO_COUNTS: EventCounts = { goal: 0, yellow: 0, red: 0 };

/** Returns the counts keyed by both player id and team id. */
function countEvents(competition: Competition): Map<string, EventCounts> {
  const countsById = new Map<string, EventCounts>();
  for (const { type, teamId, playerId } of competition.matches.flatMap(({ events }) => events)) {
    if (type !== 'goal' && type !== 'yellow' && type !== 'red') continue;
    for (const id of playerId ? [teamId, playerId] : [teamId]) {
      const counts = countsById.get(id) ?? { ...ZERO_COUNTS };
      counts[type] += 1;
      countsById.set(id, counts);
    }
  }
  return countsById;
}

function getCardPoints({ yellow, red }: EventCounts): number {
  return yellow * FAIR_PLAY_POINTS.yellow + red * FAIR_PLAY_POINTS.red;
}

/** Sorts by ascending `getSortKey`, then by name. Equal keys share a rank. */
function assignRanks<Item extends Named>(items: Item[], getSortKey: (item: Item) => number) {
  const sorted = items
    .map((item) => ({ item, sortKey: getSortKey(item), foldedName: foldText(item.name) }))
    .sort(
      (left, right) =>
        left.sortKey - right.sortKey ||
        compareStrings(left.foldedName, right.foldedName) ||
        compareStrings(left.item.id, right.item.id),
    );
  const sortKeys = sorted.map(({ sortKey }) => sortKey);
  return sorted.map(({ item, sortKey }) => ({ item, rank: sortKeys.indexOf(sortKey) + 1 }));
}

export function computeStatistics(competition: Competition): Statistics {
  const countsById = countEvents(competition);
  const attachCounts = <Item extends Named>(item: Item) => ({
    ...item,
    ...(countsById.get(item.id) ?? ZERO_COUNTS),
  });
  const teams = competition.teams.map(attachCounts);
  const players = competition.teams
    .flatMap((team) => team.players.filter(({ id }) => countsById.has(id)))
    .map(attachCounts);
  const scorers = players.filter((player) => player.goal > 0);
  const cardedPlayers = players.filter((player) => getCardPoints(player) > 0);

  return {
    scorers: assignRanks(scorers, (player) => -player.goal).map(({ rank, item }) => ({
      rank,
      playerId: item.id,
      teamId: item.teamId,
      goals: item.goal,
    })),
    cards: assignRanks(cardedPlayers, (player) => -getCardPoints(player)).map(({ rank, item }) => ({
      rank,
      playerId: item.id,
      teamId: item.teamId,
      yellow: item.yellow,
      red: item.red,
    })),
    fairPlay: assignRanks(teams, getCardPoints).map(({ rank, item }) => ({
      rank,
      teamId: item.id,
      yellow: item.yellow,
      red: item.red,
      points: getCardPoints(item),
    })),
  };
}

export function getPlayerTotals({ scorers, cards }: Statistics, playerId: string) {
  const cardRow = cards.find((row) => row.playerId === playerId);
  return {
    goals: scorers.find((row) => row.playerId === playerId)?.goals ?? 0,
    yellow: cardRow?.yellow ?? 0,
    red: cardRow?.red ?? 0,
  };
}
