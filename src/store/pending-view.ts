import { DomainError } from '@vilacopa/engine/errors';
import { applyMatchCommand } from '@vilacopa/engine/match';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { ChampionshipView, Competition, Statistics } from '@vilacopa/engine/model';
import { computeStatistics } from '@vilacopa/engine/statistics';
import { buildGroupView } from '@vilacopa/engine/view';
import type { QueueItem } from './queue-storage';

export function selectPendingItems(
  items: readonly QueueItem[],
  userId: string | null,
  championshipCode?: string,
): QueueItem[] {
  return items.filter(
    (item) =>
      item.userId === userId && (!championshipCode || item.championshipCode === championshipCode),
  );
}

/** Runs between a tap and its frame, so the statistics, which the match screen does not read, are lazy. */
function buildLazyView(serverView: ChampionshipView, competition: Competition): ChampionshipView {
  let statistics: Statistics | undefined;
  return {
    ...competition,
    version: serverView.version,
    groups: replaceEqualDeep(
      serverView.groups,
      competition.groups.map((group) => buildGroupView(competition, group)),
    ),
    get stats() {
      statistics ??= computeStatistics(competition);
      return statistics;
    },
  };
}

/** The server's view with this device's unsent commands applied. */
export function applyPendingCommands(
  view: ChampionshipView,
  items: readonly QueueItem[],
): ChampionshipView {
  let competition: Competition = view;
  for (const { command } of items) {
    try {
      competition = applyMatchCommand(competition, command);
    } catch (error) {
      // Either the view already includes the command, or the server will reject it and the queue will report that.
      if (!(error instanceof DomainError)) throw error;
    }
  }
  return competition === view ? view : buildLazyView(view, competition);
}
