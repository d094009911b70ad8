import { Injectable } from '@nestjs/common';
import type { WriteResult } from '@vilacopa/contract/schemas';
import { assertOwner } from '@vilacopa/engine/lifecycle';
import type { Competition } from '@vilacopa/engine/model';
import { diffCompetitions } from '@vilacopa/engine/view';
import { Database, type QueryRunner } from '../database/database';
import { getFirstRow } from '../database/query-helpers';
import { ChangeListener } from './change-listener';
import { Snapshot } from './snapshot';
import { SnapshotCache } from './snapshot-cache';
import { StreamHub } from './stream-hub';
import {
  getIncrementVersionStatement,
  getRecordCommandStatement,
  LOCK_STATEMENTS,
  persistPatch,
} from './write-statements';

interface Transition {
  /** The championship, or one of its matches. */
  target: { type: 'championship' | 'match'; id: string };
  userId: string;
  /** If already recorded, the transition is skipped and reported as a success. */
  clientId?: string;
  transform: (competition: Competition) => Competition;
}

export interface WriteContext {
  transaction: QueryRunner;
  /** Add the id of each locked championship whose public view the write changes. */
  changedIds: Set<string>;
}

/** Every write that affects a public view passes through here, so versions and notifications stay consistent. */
@Injectable()
export class ChampionshipWriter {
  constructor(
    private readonly database: Database,
    private readonly cache: SnapshotCache,
    private readonly hub: StreamHub,
    private readonly listener: ChangeListener,
  ) {}

  /** Applies an engine function to the locked championship on behalf of its owner. */
  async applyTransition({ target, userId, clientId, transform }: Transition): Promise<WriteResult> {
    const { snapshot, patch } = await this.database.runTransaction(async (transaction) => {
      const locked = getFirstRow(
        await LOCK_STATEMENTS[target.type](transaction).execute(target),
        `${target.type}_not_found`,
      );
      assertOwner(locked, userId);
      const current = await this.cache.getLockedSnapshot(transaction, locked);
      if (clientId) {
        const { rowCount } = await getRecordCommandStatement(transaction).execute({
          championshipId: locked.id,
          clientId,
        });
        if (rowCount === 0) return { snapshot: current, patch: null };
      }

      const competition = transform(current.competition);
      const patch = diffCompetitions(current.competition, competition);
      if (!patch) return { snapshot: current, patch };
      await persistPatch(transaction, locked.id, patch);
      await this.incrementVersion(transaction, locked.id);
      return { snapshot: new Snapshot(competition, locked.version + 1), patch };
    });

    this.cache.storeSnapshot(snapshot);
    // Deferred, so that the organiser's response does not wait for the broadcast.
    setImmediate(() => this.hub.publishSnapshot(snapshot));
    const { version } = snapshot;
    return { version, change: patch && { baseVersion: version - 1, version, patch } };
  }

  /** Runs row-level changes in one transaction. Lock teams before championships, each in id order. */
  async runWrite<Result>(callback: (context: WriteContext) => Promise<Result>): Promise<Result> {
    const changedIds = new Set<string>();
    const result = await this.database.runTransaction(async (transaction) => {
      const callbackResult = await callback({ transaction, changedIds });
      for (const championshipId of changedIds)
        await this.incrementVersion(transaction, championshipId);
      return callbackResult;
    });
    await Promise.all(
      [...changedIds].map((championshipId) => this.hub.refreshChannel(championshipId)),
    );
    return result;
  }

  private async incrementVersion(transaction: QueryRunner, championshipId: string): Promise<void> {
    await getIncrementVersionStatement(transaction).execute({
      championshipId,
      senderId: this.listener.senderId,
    });
  }
}
