import type { CompetitionPatch } from '@vilacopa/engine/model';
import { and, eq, exists, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { QueryRunner } from '../database/database';
import { defineStatement } from '../database/query-helpers';
import { appliedCommands, championships, groups, matches, matchEvents } from '../database/schema';
import { NOTIFICATION_CHANNEL } from './change-listener';

const championshipId = sql.placeholder('championshipId');

function defineLockStatement(name: string, buildCondition: (runner: QueryRunner) => SQL) {
  return defineStatement((runner) =>
    runner
      .select({
        id: championships.id,
        version: championships.version,
        ownerId: championships.ownerId,
      })
      .from(championships)
      .where(buildCondition(runner))
      .for('no key update')
      .prepare(name),
  );
}

export const LOCK_STATEMENTS = {
  championship: defineLockStatement('lock_championship', () =>
    eq(championships.id, sql.placeholder('id')),
  ),
  match: defineLockStatement('lock_championship_of_match', (runner) =>
    eq(
      championships.id,
      runner
        .select({ id: matches.championshipId })
        .from(matches)
        .where(eq(matches.id, sql.placeholder('id'))),
    ),
  ),
};

export const getRecordCommandStatement = defineStatement((runner) =>
  runner
    .insert(appliedCommands)
    .values({ championshipId, clientId: sql.placeholder('clientId') })
    .onConflictDoNothing()
    .prepare('record_command'),
);

export const getIncrementVersionStatement = defineStatement((runner) =>
  runner
    .update(championships)
    .set({ version: sql`${championships.version} + 1` })
    .where(eq(championships.id, championshipId))
    .returning({
      notification: sql`pg_notify(${NOTIFICATION_CHANNEL}, ${championships.id} || ':' || ${sql.placeholder('senderId')})`,
    })
    .prepare('increment_version'),
);

/** A single-row upsert whose placeholders are named after the table's properties. */
function defineUpsertStatement(name: string, table: PgTable, keyColumns: PgColumn[]) {
  const properties = Object.keys(getTableColumns(table));
  const values = Object.fromEntries(
    properties.map((property) => [property, sql.placeholder(property)]),
  );
  const set = Object.fromEntries(
    properties.map((property) => [
      property,
      sql`excluded.${sql.identifier(toSnakeCase(property))}`,
    ]),
  );
  return defineStatement((runner) =>
    runner
      .insert(table)
      .values(values)
      .onConflictDoUpdate({ target: keyColumns, set })
      .prepare(name),
  );
}

const UPSERT_STATEMENTS = {
  groups: defineUpsertStatement('upsert_group', groups, [groups.id]),
  matches: defineUpsertStatement('upsert_match', matches, [matches.id]),
  events: defineUpsertStatement('upsert_event', matchEvents, [matchEvents.matchId, matchEvents.id]),
};

/** Stores an engine transition, which changes only the status, groups, matches and events. */
export async function persistPatch(
  transaction: QueryRunner,
  id: string,
  patch: CompetitionPatch,
): Promise<void> {
  if (patch.championship) {
    await transaction
      .update(championships)
      .set({ status: patch.championship.status })
      .where(eq(championships.id, id));
  }
  if (patch.events?.removedIds.length) {
    const ownMatch = transaction
      .select()
      .from(matches)
      .where(and(eq(matches.id, matchEvents.matchId), eq(matches.championshipId, id)));
    await transaction
      .delete(matchEvents)
      .where(and(inArray(matchEvents.id, patch.events.removedIds), exists(ownMatch)));
  }
  for (const list of ['groups', 'matches', 'events'] as const) {
    for (const row of patch[list]?.upserted ?? [])
      await UPSERT_STATEMENTS[list](transaction).execute({ ...row });
  }
}
