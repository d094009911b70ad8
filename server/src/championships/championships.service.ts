import crypto from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { ParsedRequest, WriteResult } from '@vilacopa/contract/schemas';
import {
  assertDeletable,
  assertOwner,
  createChampionship,
  updateChampionship,
} from '@vilacopa/engine/lifecycle';
import type { ChampionshipSettings, Competition } from '@vilacopa/engine/model';
import type { RandomSource } from '@vilacopa/engine/random';
import { foldText } from '@vilacopa/engine/text';
import { and, eq } from 'drizzle-orm';
import { Database } from '../database/database';
import { toChampionship } from '../database/row-mappers';
import { championships, follows } from '../database/schema';
import { ChampionshipWriter } from '../live/championship-writer';
import { countApprovedEntries, getChampionship, lockChampionship } from './championship-rows';

@Injectable()
export class ChampionshipsService {
  constructor(
    private readonly database: Database,
    private readonly writer: ChampionshipWriter,
  ) {}

  async createChampionship(
    ownerId: string,
    input: ParsedRequest<'createChampionship'>['body'],
  ): Promise<ChampionshipSettings> {
    const settings = createChampionship(input, { ownerId, now: new Date(), random: crypto });
    const { rowCount } = await this.database.runner
      .insert(championships)
      .values({ ...settings, searchName: foldText(settings.name) })
      .onConflictDoNothing({ target: championships.code });
    const isCodeTaken = rowCount === 0;
    return isCodeTaken ? this.createChampionship(ownerId, input) : settings;
  }

  async getSettings(userId: string, id: string): Promise<ChampionshipSettings> {
    const settings = await getChampionship(this.database.runner, id);
    assertOwner(settings, userId);
    return settings;
  }

  updateChampionship(
    userId: string,
    id: string,
    changes: ParsedRequest<'updateChampionship'>['body'],
  ): Promise<ChampionshipSettings> {
    return this.writer.runWrite(async ({ transaction, changedIds }) => {
      const current = await lockChampionship(transaction, id);
      assertOwner(current, userId);
      const updated = updateChampionship(
        current,
        changes,
        await countApprovedEntries(transaction, id),
      );
      await transaction
        .update(championships)
        .set({ ...updated, searchName: foldText(updated.name) })
        .where(eq(championships.id, id));
      if (!isDeepStrictEqual(toChampionship(current), toChampionship(updated))) changedIds.add(id);
      return updated;
    });
  }

  deleteChampionship(userId: string, id: string): Promise<void> {
    return this.writer.runWrite(async ({ transaction, changedIds }) => {
      const championship = await lockChampionship(transaction, id);
      assertOwner(championship, userId);
      assertDeletable(championship);
      await transaction.delete(championships).where(eq(championships.id, id));
      changedIds.add(id);
    });
  }

  applyTransition(
    userId: string,
    id: string,
    transform: (competition: Competition, random: RandomSource) => Competition,
  ): Promise<WriteResult> {
    return this.writer.applyTransition({
      target: { type: 'championship', id },
      userId,
      transform: (competition) => transform(competition, crypto),
    });
  }

  async followChampionship(userId: string, championshipId: string): Promise<void> {
    await getChampionship(this.database.runner, championshipId);
    await this.database.runner
      .insert(follows)
      .values({ userId, championshipId })
      .onConflictDoNothing();
  }

  async unfollowChampionship(userId: string, championshipId: string): Promise<void> {
    await getChampionship(this.database.runner, championshipId);
    await this.database.runner
      .delete(follows)
      .where(and(eq(follows.userId, userId), eq(follows.championshipId, championshipId)));
  }
}
