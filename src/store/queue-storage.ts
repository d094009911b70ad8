import type { MatchCommand } from '@vilacopa/engine/model';
import type { KeyValueStorage } from '@/services/types';

// One key per command: two browser tabs that shared one key would overwrite each other's commands.
const KEY_PREFIX = 'vilacopa.queue.';
const FORMAT_VERSION = 1;

export interface QueueItem {
  /** Sending order. */
  sequence: number;
  userId: string;
  championshipCode: string;
  command: MatchCommand;
}

/** Items of an unknown format version stay in storage, untouched. */
export async function loadQueueItems(storage: KeyValueStorage): Promise<QueueItem[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  return values
    .filter((value) => value !== null)
    .map((value) => JSON.parse(value) as { version: number; item: QueueItem })
    .filter(({ version }) => version === FORMAT_VERSION)
    .map(({ item }) => item)
    .sort((left, right) => left.sequence - right.sequence);
}

export function saveQueueItem(storage: KeyValueStorage, item: QueueItem): Promise<void> {
  return storage.setItem(
    KEY_PREFIX + item.command.clientId,
    JSON.stringify({ version: FORMAT_VERSION, item }),
  );
}

export function deleteQueueItem(storage: KeyValueStorage, item: QueueItem): Promise<void> {
  return storage.removeItem(KEY_PREFIX + item.command.clientId);
}
