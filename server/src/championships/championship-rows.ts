import { deriveStatus } from '@vilacopa/engine/lifecycle';
import type { Championship, ChampionshipSettings } from '@vilacopa/engine/model';
import { and, eq, inArray } from 'drizzle-orm';
import type { QueryRunner } from '../database/database';
import { getFirstRow } from '../database/query-helpers';
import { toChampionshipSettings } from '../database/row-mappers';
import { championships, entries } from '../database/schema';
import type { WriteContext } from '../live/championship-writer';

export async function getChampionship(
  runner: QueryRunner,
  id: string,
): Promise<ChampionshipSettings> {
  const rows = await runner.select().from(championships).where(eq(championships.id, id));
  return toChampionshipSettings(getFirstRow(rows, 'championship_not_found'));
}

export async function lockChampionships(
  transaction: QueryRunner,
  ids: string[],
): Promise<ChampionshipSettings[]> {
  const rows = await transaction
    .select()
    .from(championships)
    .where(inArray(championships.id, ids))
    .orderBy(championships.id)
    .for('no key update');
  return rows.map(toChampionshipSettings);
}

export async function lockChampionship(
  transaction: QueryRunner,
  id: string,
): Promise<ChampionshipSettings> {
  return getFirstRow(await lockChampionships(transaction, [id]), 'championship_not_found');
}

export function countApprovedEntries(
  transaction: QueryRunner,
  championshipId: string,
): Promise<number> {
  return transaction.$count(
    entries,
    and(eq(entries.championshipId, championshipId), eq(entries.approval, 'approved')),
  );
}

/** Call after the set of approved teams of a locked championship has changed. */
export async function recomputeStatus(
  { transaction, changedIds }: WriteContext,
  championship: Championship,
): Promise<void> {
  const status = deriveStatus(
    championship,
    await countApprovedEntries(transaction, championship.id),
  );
  await transaction
    .update(championships)
    .set({ status })
    .where(eq(championships.id, championship.id));
  changedIds.add(championship.id);
}
