import { Injectable } from '@nestjs/common';
import type { ParsedRequest, User } from '@vilacopa/contract/schemas';
import { isInDraw } from '@vilacopa/engine/registration';
import { and, eq, inArray, notExists } from 'drizzle-orm';
import { Database, type QueryRunner } from '../database/database';
import { getFirstRow } from '../database/query-helpers';
import { championships, entries, teams, users } from '../database/schema';
import { ChampionshipWriter } from '../live/championship-writer';
import { deleteOrDetachTeam, lockRegistrations, withdrawRegistration } from '../teams/team-rows';

/** Deletes the championships that nobody entered and erases the PIX details of the others. */
async function anonymizeChampionships(transaction: QueryRunner, ids: string[]): Promise<void> {
  const ownEntries = transaction
    .select()
    .from(entries)
    .where(eq(entries.championshipId, championships.id));
  await transaction
    .delete(championships)
    .where(and(inArray(championships.id, ids), notExists(ownEntries)));
  const erasedPixDetails = { pixKey: null, pixRecipient: null };
  await transaction
    .update(championships)
    .set(erasedPixDetails)
    .where(inArray(championships.id, ids));
  await transaction
    .update(entries)
    .set(erasedPixDetails)
    .where(inArray(entries.championshipId, ids));
}

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly writer: ChampionshipWriter,
  ) {}

  async updateAccount(
    userId: string,
    changes: ParsedRequest<'updateAccount'>['body'],
  ): Promise<User> {
    return getFirstRow(
      await this.database.runner.update(users).set(changes).where(eq(users.id, userId)).returning(),
      'unauthenticated',
    );
  }

  deleteAccount(userId: string): Promise<void> {
    return this.writer.runWrite(async (context) => {
      const { transaction, changedIds } = context;
      const managedTeams = await transaction
        .select()
        .from(teams)
        .where(eq(teams.managerId, userId))
        .orderBy(teams.id)
        .for('no key update');
      const ownedChampionships = await transaction
        .select()
        .from(championships)
        .where(eq(championships.ownerId, userId));
      const teamIds = managedTeams.map(({ id }) => id);
      const ownedIds = ownedChampionships.map(({ id }) => id);

      for (const registration of await lockRegistrations(transaction, teamIds, ownedIds)) {
        if (!isInDraw(registration.entry, registration.championship))
          await withdrawRegistration(context, registration);
      }
      for (const teamId of teamIds) await deleteOrDetachTeam(transaction, teamId);
      await anonymizeChampionships(transaction, ownedIds);
      for (const id of ownedIds) changedIds.add(id);
      // Foreign keys remove the sessions and follows, and clear ownership and player links.
      await transaction.delete(users).where(eq(users.id, userId));
    });
  }
}
