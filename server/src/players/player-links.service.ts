import { Inject, Injectable } from '@nestjs/common';
import { buildInvitePath, INVITE_LIFETIME_MS } from '@vilacopa/contract/links';
import type { Invite, PlayerWithTeam } from '@vilacopa/contract/schemas';
import { DomainError } from '@vilacopa/engine/errors';
import { assertManager, assertNotInSquad, assertUnlinked } from '@vilacopa/engine/squad';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { computeSha256, generateToken } from '../auth/secrets';
import { SETTINGS, type ServerSettings } from '../config/settings';
import { Database, type QueryRunner } from '../database/database';
import { getFirstRow } from '../database/query-helpers';
import { mapJoinedTeam } from '../database/row-mappers';
import { invites, players } from '../database/schema';
import { lockTeam } from '../teams/team-rows';
import { getActivePlayer, listSquad } from './player-rows';

async function lockPlayer(transaction: QueryRunner, playerId: string) {
  const { teamId } = await getActivePlayer(transaction, playerId);
  const team = await lockTeam(transaction, teamId);
  return { team, player: await getActivePlayer(transaction, playerId) };
}

/** Links are private, so these writes change no public view. */
@Injectable()
export class PlayerLinksService {
  constructor(
    private readonly database: Database,
    @Inject(SETTINGS) private readonly settings: ServerSettings,
  ) {}

  async listMyPlayers(userId: string): Promise<{ items: PlayerWithTeam[] }> {
    return { items: await this.selectPlayers(eq(players.userId, userId)) };
  }

  /** Replaces the player's previous invite, if any. */
  createInvite(userId: string, playerId: string): Promise<Invite> {
    return this.database.runTransaction(async (transaction) => {
      const { team, player } = await lockPlayer(transaction, playerId);
      assertManager(team, userId);
      assertUnlinked(player);
      const token = generateToken();
      const invite = {
        playerId,
        tokenHash: computeSha256(token),
        expiresAt: new Date(Date.now() + INVITE_LIFETIME_MS),
      };
      await transaction
        .insert(invites)
        .values(invite)
        .onConflictDoUpdate({ target: invites.playerId, set: invite });
      return {
        token,
        url: this.settings.PUBLIC_URL + buildInvitePath(token),
        expiresAt: invite.expiresAt.toISOString(),
      };
    });
  }

  async getInvitedPlayer(token: string): Promise<PlayerWithTeam> {
    const inviteRows = await this.database.runner
      .select()
      .from(invites)
      .where(and(eq(invites.tokenHash, computeSha256(token)), gt(invites.expiresAt, new Date())));
    const { playerId } = getFirstRow(inviteRows, 'invite_not_found');
    return getFirstRow(await this.selectPlayers(eq(players.id, playerId)), 'invite_not_found');
  }

  async acceptInvite(userId: string, token: string): Promise<PlayerWithTeam> {
    const player = await this.getInvitedPlayer(token);
    await this.database.runTransaction(async (transaction) => {
      await lockTeam(transaction, player.teamId);
      const { rowCount } = await transaction
        .delete(invites)
        .where(eq(invites.tokenHash, computeSha256(token)));
      if (rowCount === 0) throw new DomainError('invite_not_found');
      assertNotInSquad(await listSquad(transaction, player.teamId), userId);
      await transaction.update(players).set({ userId }).where(eq(players.id, player.id));
    });
    return player;
  }

  unlinkPlayer(userId: string, playerId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const { team, player } = await lockPlayer(transaction, playerId);
      if (player.userId !== userId) assertManager(team, userId);
      await transaction.update(players).set({ userId: null }).where(eq(players.id, playerId));
    });
  }

  private async selectPlayers(where: SQL): Promise<PlayerWithTeam[]> {
    const rows = await this.database.runner.query.players.findMany({
      where,
      columns: { userId: false },
      with: { team: true },
    });
    return rows.map((row) => mapJoinedTeam(row, this.settings.PUBLIC_URL));
  }
}
