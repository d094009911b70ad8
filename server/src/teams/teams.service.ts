import { isDeepStrictEqual } from 'node:util';
import { Inject, Injectable } from '@nestjs/common';
import type { ManagedTeam, ParsedRequest } from '@vilacopa/contract/schemas';
import { compareNames } from '@vilacopa/engine/text';
import { eq, type SQL } from 'drizzle-orm';
import { SETTINGS, type ServerSettings } from '../config/settings';
import { Database, type QueryRunner } from '../database/database';
import { getFirstRow } from '../database/query-helpers';
import { toTeamSummary } from '../database/row-mappers';
import { players, teams } from '../database/schema';
import { ChampionshipWriter } from '../live/championship-writer';
import { beginTeamChange, deleteOrDetachTeam, withdrawRegistration } from './team-rows';

@Injectable()
export class TeamsService {
  constructor(
    private readonly database: Database,
    private readonly writer: ChampionshipWriter,
    @Inject(SETTINGS) private readonly settings: ServerSettings,
  ) {}

  async listMyTeams(userId: string): Promise<{ items: ManagedTeam[] }> {
    const managedTeams = await this.selectTeams(
      this.database.runner,
      userId,
      eq(teams.managerId, userId),
    );
    return { items: managedTeams.sort((left, right) => compareNames(left.name, right.name)) };
  }

  async createTeam(
    managerId: string,
    input: ParsedRequest<'createTeam'>['body'],
  ): Promise<ManagedTeam> {
    const rows = await this.database.runner
      .insert(teams)
      .values({ ...input, managerId })
      .returning();
    return {
      ...toTeamSummary(getFirstRow(rows, 'internal_error'), this.settings.PUBLIC_URL),
      managerId,
      players: [],
    };
  }

  updateTeam(
    userId: string,
    id: string,
    changes: ParsedRequest<'updateTeam'>['body'],
  ): Promise<ManagedTeam> {
    return this.writer.runWrite(async (context) => {
      await beginTeamChange(context, userId, id);
      const current = getFirstRow(
        await this.selectTeams(context.transaction, userId, eq(teams.id, id)),
        'team_not_found',
      );
      const updated = { ...current, ...changes };
      if (isDeepStrictEqual(current, updated)) context.changedIds.clear();
      else await context.transaction.update(teams).set(changes).where(eq(teams.id, id));
      return updated;
    });
  }

  deleteTeam(userId: string, id: string): Promise<void> {
    return this.writer.runWrite(async (context) => {
      for (const registration of await beginTeamChange(context, userId, id))
        await withdrawRegistration(context, registration);
      await deleteOrDetachTeam(context.transaction, id);
    });
  }

  private async selectTeams(
    runner: QueryRunner,
    managerId: string,
    where: SQL,
  ): Promise<ManagedTeam[]> {
    const rows = await runner.query.teams.findMany({
      where,
      with: { players: { where: eq(players.archived, false), orderBy: players.number } },
    });
    return rows.map((row) => ({
      ...toTeamSummary(row, this.settings.PUBLIC_URL),
      managerId,
      players: row.players,
    }));
  }
}
