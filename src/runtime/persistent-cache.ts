import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { ACCOUNT_KEY, VIEW_KEY } from '@/queries/keys';
import type { KeyValueStorage } from '@/services/types';

const KEY_PREFIX = 'vilacopa.cache.';
const FORMAT_VERSION = 1;
const WRITE_DELAY_MS = 500;
// Android's AsyncStorage holds 6 MB and a browser's 5 MB; the remainder is reserved for the queue.
export const MAX_CACHE_LENGTH = 1_800_000;

interface StoredQuery {
  version: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

function isPersisted({ queryKey: [prefix] }: Query): boolean {
  return prefix === VIEW_KEY[0] || prefix === ACCOUNT_KEY[0];
}

/** Stores each query under its own key and evicts the least recently updated. */
export class PersistentCache {
  /** In order of last write. */
  private readonly lengthByHash = new Map<string, number>();
  private readonly writeTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: KeyValueStorage,
    private readonly getPinnedKeys: () => QueryKey[],
  ) {}

  async restoreQueries(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const entries = await Promise.all(
      keys.map((key) =>
        this.readEntry(key).catch(() => this.storage.removeItem(key).then(() => null)),
      ),
    );
    for (const entry of entries
      .filter((candidate) => candidate !== null)
      .sort((left, right) => left.updatedAt - right.updatedAt)) {
      this.queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
      this.lengthByHash.set(hashKey(entry.queryKey), entry.length);
    }
    await this.queryClient.invalidateQueries({ refetchType: 'none' });
  }

  observeQueries(): () => void {
    const unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      const query = event.query as Query;
      if (!isPersisted(query)) return;
      if (event.type === 'removed') void this.deleteEntry(query.queryHash);
      if (
        event.type === 'updated' &&
        event.action.type === 'success' &&
        !this.writeTimers.has(query.queryHash)
      ) {
        this.writeTimers.set(
          query.queryHash,
          setTimeout(() => void this.saveQuery(query.queryKey), WRITE_DELAY_MS),
        );
      }
    });
    return () => {
      unsubscribe();
      for (const timer of this.writeTimers.values()) clearTimeout(timer);
      this.writeTimers.clear();
    };
  }

  /** Never rejects: a cache entry can be fetched again, so a full disk must not block the queue. */
  async saveQuery(queryKey: QueryKey): Promise<void> {
    const queryHash = hashKey(queryKey);
    clearTimeout(this.writeTimers.get(queryHash));
    this.writeTimers.delete(queryHash);
    const state = this.queryClient.getQueryState(queryKey);
    if (state?.data === undefined) return;

    const value = JSON.stringify({
      version: FORMAT_VERSION,
      queryKey,
      data: state.data,
      updatedAt: state.dataUpdatedAt,
    } satisfies StoredQuery);
    this.lengthByHash.delete(queryHash);
    this.lengthByHash.set(queryHash, value.length);
    try {
      await this.evictEntries(queryHash);
      await this.storage.setItem(KEY_PREFIX + queryHash, value);
    } catch (error) {
      console.warn(`Failed to persist query ${queryHash}`, error);
    }
  }

  private async readEntry(key: string): Promise<StoredQuery & { length: number }> {
    const value = (await this.storage.getItem(key)) ?? '';
    const entry = JSON.parse(value) as StoredQuery;
    if (entry.version !== FORMAT_VERSION)
      throw new Error(`Cache entry ${key} has format version ${entry.version}`);
    return { ...entry, length: value.length };
  }

  private async evictEntries(newestHash: string): Promise<void> {
    const pinnedHashes = [newestHash, ...this.getPinnedKeys().map(hashKey)];
    let totalLength = [...this.lengthByHash.values()].reduce((total, length) => total + length, 0);
    for (const [queryHash, length] of this.lengthByHash) {
      if (totalLength <= MAX_CACHE_LENGTH) return;
      if (pinnedHashes.includes(queryHash)) continue;
      totalLength -= length;
      await this.deleteEntry(queryHash);
    }
  }

  private deleteEntry(queryHash: string): Promise<void> {
    this.lengthByHash.delete(queryHash);
    return this.storage.removeItem(KEY_PREFIX + queryHash);
  }
}
