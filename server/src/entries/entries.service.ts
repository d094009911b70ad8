import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import type { EntryWithTeam, ParsedRequest } from '@vilacopa/contract/schemas';
import { createEntry, updateEntry } from '@vilacopa/engine/registration';
import { assertManager } from '@vilacopa/engine/squad';
import { eq, type SQL } from 'drizzle-orm';
import {
  getChampionship,
  lockChampionship,
  recomputeStatus,
} from '../championships/championship-rows';
import { SETTINGS, type ServerSettings } from '../config/settings';
import { Database, type QueryRunner } from '../database/database';
import { getFirstRow } from '../database/query-helpers';
import { mapJoinedTeam } from '../database/row-mappers';
import { entries, teams, users } from '../database/schema';
import { ChampionshipWriter } from '../live/championship-writer';
import { lockTeam, withdrawRegistration } from '../teams/team-rows';

function selectEntries(runner: QueryRunner, where: SQL) {
  return runner
    .select({ entry: entries, team: teams })
    .from(entries)
    .innerJoin(teams, eq(teams.id, entries.teamId))
    .where(where)
    .orderBy(entries.createdAt);
}

async function lockEntry(transaction: QueryRunner, entryId: string) {
  const getEntry = async () =>
    getFirstRow(await selectEntries(transaction, eq(entries.id, entryId)), 'entry_not_found');
  const { entry } = await getEntry();
  const championship = await lockChampionship(transaction, entry.championshipId);
  // Read again: the entry may have changed while this transaction waited for the lock.
  return { championship, ...(await getEntry()) };
}

@Injectable()
export class EntriesService {
  constructor(
    private readonly database: Database,
    private readonly writer: ChampionshipWriter,
    @Inject(SETTINGS) private readonly settings: ServerSettings,
  ) {}

  /** The owner receives every entry; other users receive the entries of the teams they manage. */
  async listEntries(userId: string, championshipId: string): Promise<{ items: EntryWithTeam[] }> {
    const { ownerId } = await getChampionship(this.database.runner, championshipId);
    const rows = await selectEntries(
      this.database.runner,
      eq(entries.championshipId, championshipId),
    );
    const visibleRows = rows.filter(({ team }) => ownerId === userId || team.managerId === userId);
    return {
      items: visibleRows.map(({ entry, team }) =>
        mapJoinedTeam({ ...entry, team }, this.settings.PUBLIC_URL),
      ),
    };
  }

  createEntry(
    userId: string,
    { championshipId, teamId, txid }: ParsedRequest<'createEntry'>['body'],
  ): Promise<EntryWithTeam> {
    return this.database.runTransaction(async (transaction) => {
      const team = await lockTeam(transaction, teamId);
      assertManager(team, userId);
      const championship = await lockChampionship(transaction, championshipId);
      const existingEntries = await transaction
        .select()
        .from(entries)
        .where(eq(entries.championshipId, championshipId));
      const [owner] = championship.ownerId
        ? await transaction.select().from(users).where(eq(users.id, championship.ownerId))
        : [];
      const entry = createEntry(
        { id: randomUUID(), teamId, txid },
        { championship, existingEntries, ownerName: owner?.displayName, now: new Date() },
      );
      await transaction
        .insert(entries)
        .values(entry)
        .onConflictDoUpdate({ target: entries.id, set: entry });
      return mapJoinedTeam({ ...entry, team }, this.settings.PUBLIC_URL);
    });
  }

  updateEntry(
    userId: string,
    entryId: string,
    changes: ParsedRequest<'updateEntry'>['body'],
  ): Promise<EntryWithTeam> {
    return this.writer.runWrite(async (context) => {
      const { entry, team, championship } = await lockEntry(context.transaction, entryId);
      const updated = updateEntry(entry, changes, {
        championship,
        managerId: team.managerId,
        userId,
        now: new Date(),
      });
      await context.transaction.update(entries).set(updated).where(eq(entries.id, entryId));
      if ((entry.approval === 'approved') !== (updated.approval === 'approved'))
        await recomputeStatus(context, championship);
      return mapJoinedTeam({ ...updated, team }, this.settings.PUBLIC_URL);
    });
  }

  deleteEntry(userId: string, entryId: string): Promise<void> {
    return this.writer.runWrite(async (context) => {
      const { team, ...registration } = await lockEntry(context.transaction, entryId);
      assertManager(team, userId);
      await withdrawRegistration(context, registration);
    });
  }
}
