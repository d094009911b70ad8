import type { Championship, Entry } from '@vilacopa/engine/model';
import { withdrawEntry } from '@vilacopa/engine/registration';
import { assertManager } from '@vilacopa/engine/squad';
import { eq, inArray } from 'drizzle-orm';
import { lockChampionships, recomputeStatus } from '../championships/championship-rows';
import type { QueryRunner } from '../database/database';
import { getFirstRow } from '../database/query-helpers';
import type { TeamRow } from '../database/row-mappers';
import { entries, invites, players, teams } from '../database/schema';
import type { WriteContext } from '../live/championship-writer';

export interface Registration {
  entry: Entry;
  championship: Championship;
}

export async function lockTeam(transaction: QueryRunner, teamId: string): Promise<TeamRow> {
  return getFirstRow(
    await transaction.select().from(teams).where(eq(teams.id, teamId)).for('no key update'),
    'team_not_found',
  );
}

/** Locks every championship that the locked teams entered, plus `additionalChampionshipIds`. */
export async function lockRegistrations(
  transaction: QueryRunner,
  teamIds: string[],
  additionalChampionshipIds: string[] = [],
): Promise<Registration[]> {
  const selectEntries = () =>
    transaction.select().from(entries).where(inArray(entries.teamId, teamIds));
  const championshipIds = [
    ...(await selectEntries()).map(({ championshipId }) => championshipId),
    ...additionalChampionshipIds,
  ];
  if (championshipIds.length === 0) return [];
  const lockedChampionships = await lockChampionships(transaction, championshipIds);
  // Read again: an approval may have committed while this transaction waited for the locks.
  const lockedEntries = await selectEntries();
  return lockedChampionships.flatMap((championship) =>
    lockedEntries
      .filter(({ championshipId }) => championshipId === championship.id)
      .map((entry) => ({ entry, championship })),
  );
}

/** Locks a team on behalf of its manager and marks every view that displays it as changed. */
export async function beginTeamChange(
  { transaction, changedIds }: WriteContext,
  userId: string,
  teamId: string,
): Promise<Registration[]> {
  assertManager(await lockTeam(transaction, teamId), userId);
  const registrations = await lockRegistrations(transaction, [teamId]);
  for (const { entry } of registrations) {
    if (entry.approval === 'approved') changedIds.add(entry.championshipId);
  }
  return registrations;
}

export async function withdrawRegistration(
  context: WriteContext,
  { entry, championship }: Registration,
): Promise<void> {
  const retainedEntry = withdrawEntry(entry, championship);
  if (retainedEntry)
    await context.transaction.update(entries).set(retainedEntry).where(eq(entries.id, entry.id));
  else await context.transaction.delete(entries).where(eq(entries.id, entry.id));
  if (entry.approval === 'approved') await recomputeStatus(context, championship);
}

/** Deletes a locked team, or detaches it from its manager if entries still refer to it. */
export async function deleteOrDetachTeam(transaction: QueryRunner, teamId: string): Promise<void> {
  if ((await transaction.$count(entries, eq(entries.teamId, teamId))) === 0) {
    await transaction.delete(teams).where(eq(teams.id, teamId));
    return;
  }
  await transaction.update(teams).set({ managerId: null }).where(eq(teams.id, teamId));
  const playerIds = transaction
    .select({ id: players.id })
    .from(players)
    .where(eq(players.teamId, teamId));
  await transaction.delete(invites).where(inArray(invites.playerId, playerIds));
}
