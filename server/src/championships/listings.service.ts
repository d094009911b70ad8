import { Inject, Injectable } from '@nestjs/common';
import { SEARCH_PAGE_SIZE } from '@vilacopa/contract/endpoints';
import type { EndpointResponse, MyChampionships, ParsedRequest } from '@vilacopa/contract/schemas';
import { extractChampionshipCode } from '@vilacopa/engine/lifecycle';
import { splitSearchTerms } from '@vilacopa/engine/text';
import { groupByMembership } from '@vilacopa/engine/view';
import { and, desc, eq, inArray, like, lt, ne, or } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { SETTINGS, type ServerSettings } from '../config/settings';
import { Database } from '../database/database';
import { mapJoinedTeam } from '../database/row-mappers';
import { championships, entries, follows, players, teams } from '../database/schema';
import { PlayerLinksService } from '../players/player-links.service';
import { buildListItems } from './list-items';

function buildSearchCondition(query: string) {
  const terms = splitSearchTerms(query).map((term) => term.replace(/[\\%_]/g, '\\$&'));
  const code = extractChampionshipCode(query);
  return or(
    and(...terms.map((term) => like(championships.searchName, `%${term}%`))),
    code ? eq(championships.code, code) : undefined,
  );
}

@Injectable()
export class ListingsService {
  constructor(
    private readonly database: Database,
    private readonly playerLinks: PlayerLinksService,
    @Inject(SETTINGS) private readonly settings: ServerSettings,
  ) {}

  async searchChampionships({
    q = '',
    cursor,
  }: ParsedRequest<'searchChampionships'>['query']): Promise<
    EndpointResponse<'searchChampionships'>
  > {
    const { runner } = this.database;
    const rows = await runner
      .select()
      .from(championships)
      .where(
        and(
          ne(championships.status, 'draft'),
          buildSearchCondition(q),
          cursor ? lt(championships.sequence, Number(cursor)) : undefined,
        ),
      )
      .orderBy(desc(championships.sequence))
      .limit(SEARCH_PAGE_SIZE + 1);
    const pageRows = rows.slice(0, SEARCH_PAGE_SIZE);
    return {
      items: await buildListItems(runner, pageRows, this.settings.PUBLIC_URL),
      nextCursor: rows.length > SEARCH_PAGE_SIZE ? String(pageRows.at(-1)?.sequence) : null,
    };
  }

  async listMyChampionships(userId: string): Promise<MyChampionships> {
    const { runner } = this.database;
    const ownedIds = runner
      .select({ id: championships.id })
      .from(championships)
      .where(eq(championships.ownerId, userId));
    const managedTeamIds = runner
      .select({ id: teams.id })
      .from(teams)
      .where(eq(teams.managerId, userId));
    const linkedTeamIds = runner
      .select({ id: players.teamId })
      .from(players)
      .where(eq(players.userId, userId));
    const selectEntryIds = () => runner.select({ id: entries.id }).from(entries);
    const relevantEntryIds = union(
      selectEntryIds().where(
        and(inArray(entries.championshipId, ownedIds), ne(entries.approval, 'approved')),
      ),
      selectEntryIds().where(inArray(entries.teamId, managedTeamIds)),
      selectEntryIds().where(inArray(entries.teamId, linkedTeamIds)),
    );

    const [ownedRows, followedRows, entryRows, linkedPlayers] = await Promise.all([
      ownedIds,
      runner.select({ id: follows.championshipId }).from(follows).where(eq(follows.userId, userId)),
      runner
        .select()
        .from(entries)
        .innerJoin(teams, eq(teams.id, entries.teamId))
        .where(inArray(entries.id, relevantEntryIds))
        .orderBy(entries.createdAt),
      this.playerLinks.listMyPlayers(userId),
    ]);
    const followedIds = followedRows.map(({ id }) => id);
    const ids = new Set([
      ...ownedRows.map(({ id }) => id),
      ...followedIds,
      ...entryRows.map((row) => row.entries.championshipId),
    ]);
    const rows = await runner
      .select()
      .from(championships)
      .where(inArray(championships.id, [...ids]))
      .orderBy(desc(championships.sequence));

    return groupByMembership(await buildListItems(runner, rows, this.settings.PUBLIC_URL), {
      userId,
      followedIds,
      managedTeamIds: entryRows
        .filter((row) => row.teams.managerId === userId)
        .map((row) => row.teams.id),
      entries: entryRows.map((row) =>
        mapJoinedTeam({ ...row.entries, team: row.teams }, this.settings.PUBLIC_URL),
      ),
      linkedPlayers: linkedPlayers.items,
    });
  }
}
