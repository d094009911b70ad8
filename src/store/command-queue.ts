import { ApiError } from '@vilacopa/contract/errors';
import type { MatchCommand } from '@vilacopa/engine/model';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/services/types';
import { computeBackoffMs } from './backoff';
import { deleteQueueItem, loadQueueItems, saveQueueItem, type QueueItem } from './queue-storage';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export interface Rejection {
  item: QueueItem;
  error: ApiError;
}

interface QueueState {
  /** The unsent commands of every user of this device, in sending order. */
  items: QueueItem[];
  /** While set, nothing is sent. */
  rejection: Rejection | null;
}

function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** A durable FIFO of match commands. An item is removed only after `sendItem` resolves or the user discards it. */
export class CommandQueue {
  readonly store = createStore<QueueState>(() => ({ items: [], rejection: null }));
  private readonly knownClientIds = new Set<string>();
  private activeUserId: string | null = null;
  private isDraining = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly sendItem: (item: QueueItem) => Promise<void>,
  ) {}

  /** Adds the stored items that this instance has not seen, such as those of another browser tab. */
  async restoreItems(): Promise<void> {
    const storedItems = await loadQueueItems(this.storage);
    for (const item of storedItems.filter(
      ({ command }) => !this.knownClientIds.has(command.clientId),
    ))
      this.insertItem(item);
  }

  /** Only the commands of `userId` are sent; null pauses the queue. */
  setActiveUser(userId: string | null): void {
    this.activeUserId = userId;
    this.clearRejection();
  }

  /** The command is visible immediately. Rejects if it could not be stored; it is still sent from memory. */
  enqueueCommand(fields: Omit<QueueItem, 'sequence'>): Promise<void> {
    // The time orders the commands of different tabs; the increment survives a clock that moves back.
    const sequence = Math.max(Date.now(), (this.store.getState().items.at(-1)?.sequence ?? 0) + 1);
    return this.upsertItem({ ...fields, sequence }).finally(() => this.resumeSending());
  }

  /** Replaces the rejected command if `command` has its `clientId`; otherwise sends `command` before it. */
  fixRejection({ item }: Rejection, command: MatchCommand): Promise<void> {
    const sequence = command.clientId === item.command.clientId ? item.sequence : item.sequence - 1;
    return this.upsertItem({ ...item, sequence, command }).finally(() => this.clearRejection());
  }

  /** Also discards the corrections that refer to a discarded event. */
  async discardRejection({
    item: {
      command: { clientId },
    },
  }: Rejection): Promise<void> {
    await this.discardItems(
      ({ command }) =>
        command.clientId === clientId || ('eventId' in command && command.eventId === clientId),
    );
    this.clearRejection();
  }

  async discardItems(isDiscarded: (item: QueueItem) => boolean): Promise<void> {
    for (const item of this.store.getState().items.filter(isDiscarded)) await this.removeItem(item);
  }

  clearRejection(): void {
    this.store.setState({ rejection: null });
    this.resumeSending();
  }

  /** Sends immediately, cancelling any backoff delay. */
  resumeSending(): void {
    clearTimeout(this.retryTimer);
    if (!this.isDraining) void this.drainItems();
  }

  private findNextItem(): QueueItem | undefined {
    const { items, rejection } = this.store.getState();
    return rejection ? undefined : items.find(({ userId }) => userId === this.activeUserId);
  }

  private async drainItems(): Promise<void> {
    this.isDraining = true;
    for (let item = this.findNextItem(); item; item = this.findNextItem()) {
      try {
        await this.sendItem(item);
        await this.removeItem(item);
        this.failureCount = 0;
      } catch (error) {
        if (item.userId !== this.activeUserId) continue;
        if (isRejection(error)) this.store.setState({ rejection: { item, error } });
        else this.scheduleRetry();
        break;
      }
    }
    this.isDraining = false;
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(() => this.resumeSending(), computeBackoffMs(this.failureCount));
    this.failureCount += 1;
  }

  private insertItem(item: QueueItem): void {
    this.knownClientIds.add(item.command.clientId);
    const otherItems = this.store
      .getState()
      .items.filter(({ command }) => command.clientId !== item.command.clientId);
    this.store.setState({
      items: [...otherItems, item].sort((left, right) => left.sequence - right.sequence),
    });
  }

  private upsertItem(item: QueueItem): Promise<void> {
    this.insertItem(item);
    return saveQueueItem(this.storage, item);
  }

  private async removeItem(item: QueueItem): Promise<void> {
    try {
      await deleteQueueItem(this.storage, item);
    } finally {
      // Even if storage fails: the queue must advance, and a repeat after a restart is harmless.
      this.store.setState(({ items }) => ({ items: items.filter((other) => other !== item) }));
    }
  }
}
