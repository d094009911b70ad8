import { DomainError } from '@vilacopa/engine/errors';
import { applyMatchCommand } from '@vilacopa/engine/match';
import type { ChampionshipView, Competition } from '@vilacopa/engine/model';
import { buildView } from '@vilacopa/engine/view';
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
  return competition === view ? view : buildView(competition, view.version);
}
