import { dequal as isDeepEqual } from 'dequal/lite';
import { compareEvents } from '../match';
import type {
  ChampionshipView,
  Competition,
  CompetitionPatch,
  ListPatch,
  Match,
  MatchSummary,
  ViewChange,
} from '../model';
import { buildView } from './build-view';

interface Identified {
  id: string;
}

function diffList<Item extends Identified>(
  before: readonly Item[],
  after: readonly Item[],
): ListPatch<Item> | undefined {
  if (before === after) return undefined;
  const beforeById = new Map(before.map((item) => [item.id, item]));
  const afterIds = new Set(after.map(({ id }) => id));
  const upserted = after.filter((item) => !isDeepEqual(beforeById.get(item.id), item));
  const removedIds = [...beforeById.keys()].filter((id) => !afterIds.has(id));
  return upserted.length > 0 || removedIds.length > 0 ? { upserted, removedIds } : undefined;
}

function applyListPatch<Item extends Identified>(
  items: Item[],
  patch: ListPatch<Item> | undefined,
): Item[] {
  if (!patch) return items;
  const replacedIds = new Set([...patch.removedIds, ...patch.upserted.map(({ id }) => id)]);
  const retained = items.filter(({ id }) => !replacedIds.has(id));
  return retained.length === items.length && patch.upserted.length === 0
    ? items
    : [...retained, ...patch.upserted];
}

function omitEvents({ events, ...summary }: Match): MatchSummary {
  return summary;
}

function omitLists({ teams, groups, matches, ...championship }: Competition) {
  return championship;
}

/** Returns null if the two competitions are equal. */
export function diffCompetitions(before: Competition, after: Competition): CompetitionPatch | null {
  const matchesBefore = before.matches.filter((match) => !after.matches.includes(match));
  const matchesAfter = after.matches.filter((match) => !before.matches.includes(match));
  const championship = omitLists(after);
  const patch: CompetitionPatch = {
    championship: isDeepEqual(omitLists(before), championship) ? undefined : championship,
    teams: diffList(before.teams, after.teams),
    groups: diffList(before.groups, after.groups),
    matches: diffList(matchesBefore.map(omitEvents), matchesAfter.map(omitEvents)),
    events: diffList(
      matchesBefore.flatMap(({ events }) => events),
      matchesAfter.flatMap(({ events }) => events),
    ),
  };
  return Object.values(patch).some(Boolean) ? patch : null;
}

function applyMatchPatches(matches: Match[], patch: CompetitionPatch): Match[] {
  const previousById = new Map(matches.map((match) => [match.id, match]));
  return applyListPatch<MatchSummary>(matches, patch.matches).map((summary) => {
    const previous = previousById.get(summary.id);
    const events = applyListPatch(
      previous?.events ?? [],
      patch.events && {
        ...patch.events,
        upserted: patch.events.upserted.filter(({ matchId }) => matchId === summary.id),
      },
    );
    if (events !== previous?.events) return { ...summary, events: events.sort(compareEvents) };
    return summary === previous ? previous : { ...summary, events };
  });
}

/** Unchanged teams and matches keep their identity, so memoized components skip them. */
export function applyViewChange(
  view: ChampionshipView,
  { version, patch }: ViewChange,
): ChampionshipView {
  const competition: Competition = view;
  return buildView(
    {
      ...competition,
      ...patch.championship,
      teams: applyListPatch(competition.teams, patch.teams),
      groups: applyListPatch(competition.groups, patch.groups),
      matches: applyMatchPatches(competition.matches, patch),
    },
    version,
  );
}
