import type { ManagedPlayer } from '@vilacopa/contract/schemas';
import { and, eq } from 'drizzle-orm';
import type { QueryRunner } from '../database/database';
import { getFirstRow } from '../database/query-helpers';
import { players } from '../database/schema';

export async function getActivePlayer(
  runner: QueryRunner,
  playerId: string,
): Promise<ManagedPlayer> {
  const rows = await runner
    .select()
    .from(players)
    .where(and(eq(players.id, playerId), eq(players.archived, false)));
  return getFirstRow(rows, 'player_not_found');
}

export function listSquad(runner: QueryRunner, teamId: string): Promise<ManagedPlayer[]> {
  return runner
    .select()
    .from(players)
    .where(and(eq(players.teamId, teamId), eq(players.archived, false)));
}
