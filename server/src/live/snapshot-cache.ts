import { Inject, Injectable } from '@nestjs/common';
import { DomainError } from '@vilacopa/engine/errors';
import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { SETTINGS, type ServerSettings } from '../config/settings';
import { Database, type QueryRunner } from '../database/database';
import { championships } from '../database/schema';
import { loadSnapshot, type Snapshot } from './snapshot';

/** A row costs about 1 KB with its encoded forms; a finished 32-team championship has about 1,500. */
export const MAX_CACHED_ROW_COUNT = 150_000;
const BASE_ROW_COUNT = 10;

export interface VersionReference {
  id: string;
  version: number;
}

function countRows({ competition: { teams, matches } }: Snapshot): number {
  const playerCount = teams.reduce((total, team) => total + team.players.length, 0);
  const eventCount = matches.reduce((total, match) => total + match.events.length, 0);
  return BASE_ROW_COUNT + teams.length + playerCount + matches.length + eventCount;
}

/** Batches the lookups of one event-loop iteration into one query. */
function createVersionLoader(
  runner: QueryRunner,
  column: 'id' | 'code',
): DataLoader<string, VersionReference> {
  const statement = runner
    .select({ id: championships.id, code: championships.code, version: championships.version })
    .from(championships)
    .where(sql`${championships[column]} = any(${sql.placeholder('keys')})`)
    .prepare(`select_versions_by_${column}`);

  return new DataLoader<string, VersionReference>(
    async (keys) => {
      const rows = await statement.execute({ keys: [...new Set(keys)] });
      const rowByKey = new Map(rows.map((row) => [row[column], row]));
      return keys.map((key) => rowByKey.get(key) ?? new DomainError('championship_not_found'));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
}

/** Every read checks the stored version first, so it sees the writes of other processes without a notification. */
@Injectable()
export class SnapshotCache {
  private readonly snapshots = new LRUCache<string, Snapshot>({
    maxSize: MAX_CACHED_ROW_COUNT,
    sizeCalculation: countRows,
  });
  private readonly pendingLoads = new Map<string, Promise<Snapshot>>();
  private readonly versionLoaders;

  constructor(
    private readonly database: Database,
    @Inject(SETTINGS) private readonly settings: ServerSettings,
  ) {
    this.versionLoaders = {
      id: createVersionLoader(database.runner, 'id'),
      code: createVersionLoader(database.runner, 'code'),
    };
  }

  async getLatestSnapshot(column: 'id' | 'code', key: string): Promise<Snapshot> {
    const reference = await this.versionLoaders[column].load(key);
    return this.findSnapshot(reference) ?? this.loadOnce(reference);
  }

  /** For a transaction that holds the championship's lock; a second connection could deadlock the pool. */
  async getLockedSnapshot(
    transaction: QueryRunner,
    reference: VersionReference,
  ): Promise<Snapshot> {
    return this.findSnapshot(reference) ?? this.loadAndStore(transaction, reference.id);
  }

  storeSnapshot(snapshot: Snapshot): void {
    const cachedVersion = this.snapshots.peek(snapshot.competition.id)?.version ?? 0;
    if (snapshot.version > cachedVersion) this.snapshots.set(snapshot.competition.id, snapshot);
  }

  clearSnapshots(): void {
    this.snapshots.clear();
  }

  private findSnapshot({ id, version }: VersionReference): Snapshot | undefined {
    const snapshot = this.snapshots.get(id);
    return snapshot && snapshot.version >= version ? snapshot : undefined;
  }

  /** Concurrent readers of one version share a single query. */
  private loadOnce({ id, version }: VersionReference): Promise<Snapshot> {
    const key = `${id}:${version}`;
    const pendingLoad =
      this.pendingLoads.get(key) ??
      this.loadAndStore(this.database.runner, id).finally(() => this.pendingLoads.delete(key));
    this.pendingLoads.set(key, pendingLoad);
    return pendingLoad;
  }

  private async loadAndStore(runner: QueryRunner, championshipId: string): Promise<Snapshot> {
    const snapshot = await loadSnapshot(runner, championshipId, this.settings.PUBLIC_URL);
    this.storeSnapshot(snapshot);
    return snapshot;
  }
}
