import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { assertManager } from '@vilacopa/engine/squad';
import { eq } from 'drizzle-orm';
import { SETTINGS, type ServerSettings } from '../config/settings';
import { Database } from '../database/database';
import { getFirstRow } from '../database/query-helpers';
import { buildCrestUrl } from '../database/row-mappers';
import { crests, teams } from '../database/schema';
import { ChampionshipWriter } from '../live/championship-writer';
import { encodeCrest } from './crest-image';
import { beginTeamChange } from './team-rows';

@Injectable()
export class CrestsService {
  constructor(
    private readonly database: Database,
    private readonly writer: ChampionshipWriter,
    @Inject(SETTINGS) private readonly settings: ServerSettings,
  ) {}

  async getImage(crestId: string): Promise<Buffer> {
    return getFirstRow(
      await this.database.runner.select().from(crests).where(eq(crests.id, crestId)),
      'crest_not_found',
    ).image;
  }

  /** Every upload gets a new id, so its URL can be cached indefinitely. */
  async uploadCrest(
    userId: string,
    teamId: string,
    readUpload: () => Promise<Buffer>,
  ): Promise<{ crestUrl: string }> {
    // Checked before decoding, which is expensive and must not run inside the transaction.
    const teamRows = await this.database.runner.select().from(teams).where(eq(teams.id, teamId));
    assertManager(getFirstRow(teamRows, 'team_not_found'), userId);
    const crest = { id: randomUUID(), teamId, image: await encodeCrest(await readUpload()) };
    await this.replaceCrest(userId, teamId, crest);
    return { crestUrl: buildCrestUrl(crest.id, this.settings.PUBLIC_URL) };
  }

  deleteCrest(userId: string, teamId: string): Promise<void> {
    return this.replaceCrest(userId, teamId, null);
  }

  private replaceCrest(
    userId: string,
    teamId: string,
    crest: typeof crests.$inferInsert | null,
  ): Promise<void> {
    return this.writer.runWrite(async (context) => {
      await beginTeamChange(context, userId, teamId);
      const { rowCount } = await context.transaction
        .delete(crests)
        .where(eq(crests.teamId, teamId));
      if (!crest && rowCount === 0) context.changedIds.clear();
      if (crest) await context.transaction.insert(crests).values(crest);
      await context.transaction
        .update(teams)
        .set({ crestId: crest?.id ?? null })
        .where(eq(teams.id, teamId));
    });
  }
}
