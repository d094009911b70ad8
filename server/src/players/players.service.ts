import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { ManagedPlayer, ParsedRequest } from '@vilacopa/contract/schemas';
import { assertValidSquad } from '@vilacopa/engine/squad';
import { eq, or } from 'drizzle-orm';
import { getFirstRow } from '../database/query-helpers';
import { invites, matchEvents, players } from '../database/schema';
import { ChampionshipWriter, type WriteContext } from '../live/championship-writer';
import { beginTeamChange } from '../teams/team-rows';
import { getActivePlayer, listSquad } from './player-rows';

type PlayerInput = ParsedRequest<'createPlayer'>['body'];

async function beginPlayerChange(
  context: WriteContext,
  userId: string,
  playerId: string,
): Promise<ManagedPlayer> {
  const { teamId } = await getActivePlayer(context.transaction, playerId);
  await beginTeamChange(context, userId, teamId);
  // Read again: the row may have changed while this transaction waited for the team's lock.
  return getActivePlayer(context.transaction, playerId);
}

@Injectable()
export class PlayersService {
  constructor(private readonly writer: ChampionshipWriter) {}

  async createPlayer(userId: string, teamId: string, input: PlayerInput): Promise<ManagedPlayer> {
    const { items } = await this.importPlayers(userId, teamId, [input]);
    return getFirstRow(items, 'internal_error');
  }

  importPlayers(
    userId: string,
    teamId: string,
    inputs: PlayerInput[],
  ): Promise<{ items: ManagedPlayer[] }> {
    return this.writer.runWrite(async (context) => {
      await beginTeamChange(context, userId, teamId);
      assertValidSquad([...(await listSquad(context.transaction, teamId)), ...inputs]);
      return {
        items: await context.transaction
          .insert(players)
          .values(inputs.map((input) => ({ ...input, teamId })))
          .returning(),
      };
    });
  }

  updatePlayer(
    userId: string,
    playerId: string,
    changes: Partial<PlayerInput>,
  ): Promise<ManagedPlayer> {
    return this.writer.runWrite(async (context) => {
      const current = await beginPlayerChange(context, userId, playerId);
      const updated = { ...current, ...changes };
      const teammates = (await listSquad(context.transaction, updated.teamId)).filter(
        ({ id }) => id !== playerId,
      );
      assertValidSquad([...teammates, updated]);
      if (isDeepStrictEqual(current, updated)) context.changedIds.clear();
      else await context.transaction.update(players).set(changes).where(eq(players.id, playerId));
      return updated;
    });
  }

  deletePlayer(userId: string, playerId: string): Promise<void> {
    return this.writer.runWrite(async (context) => {
      const { transaction } = context;
      await beginPlayerChange(context, userId, playerId);
      const eventCount = await transaction.$count(
        matchEvents,
        or(eq(matchEvents.playerId, playerId), eq(matchEvents.playerInId, playerId)),
      );
      if (eventCount === 0) {
        await transaction.delete(players).where(eq(players.id, playerId));
        return;
      }
      await transaction
        .update(players)
        .set({ archived: true, userId: null })
        .where(eq(players.id, playerId));
      await transaction.delete(invites).where(eq(invites.playerId, playerId));
    });
  }
}
