import type { ChampionshipListItem } from '@vilacopa/contract/schemas';
import { summarizeMatches } from '@vilacopa/engine/view';
import { and, count, eq, isNotNull, or, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { QueryRunner } from '../database/database';
import { defineStatement } from '../database/query-helpers';
import { toChampionship, toTeamSummary, type ChampionshipRow } from '../database/row-mappers';
import { entries, matches, teams } from '../database/schema';

const isAmongIds = (column: PgColumn) => sql`${column} = any(${sql.placeholder('ids')})`;

const getApprovedCountsStatement = defineStatement((runner) =>
  runner
    .select({ championshipId: entries.championshipId, approvedCount: count() })
    .from(entries)
    .where(and(isAmongIds(entries.championshipId), eq(entries.approval, 'approved')))
    .groupBy(entries.championshipId)
    .prepare('select_approved_counts'),
);

// Narrows the rows that `summarizeMatches` chooses from: live matches, the final and the next fixture.
const getCandidateMatchesStatement = defineStatement((runner) => {
  const isListed = isAmongIds(matches.championshipId);
  const nextFixtures = runner
    .selectDistinctOn([matches.championshipId])
    .from(matches)
    .where(
      and(
        isListed,
        eq(matches.status, 'scheduled'),
        isNotNull(matches.homeTeamId),
        isNotNull(matches.awayTeamId),
      ),
    )
    .orderBy(matches.championshipId, matches.kickoff, matches.id);
  return runner
    .select()
    .from(matches)
    .where(and(isListed, or(eq(matches.status, 'in_progress'), eq(matches.stage, 'final'))))
    .unionAll(nextFixtures)
    .prepare('select_candidate_matches');
});

const getTeamsStatement = defineStatement((runner) =>
  runner.select().from(teams).where(isAmongIds(teams.id)).prepare('select_teams'),
);

export async function buildListItems(
  runner: QueryRunner,
  rows: ChampionshipRow[],
  publicUrl: string,
): Promise<ChampionshipListItem[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const [counts, candidateMatches] = await Promise.all([
    getApprovedCountsStatement(runner).execute({ ids }),
    getCandidateMatchesStatement(runner).execute({ ids }),
  ]);
  const teamRows = await getTeamsStatement(runner).execute({
    ids: candidateMatches.flatMap((match) => [match.homeTeamId, match.awayTeamId]),
  });
  const teamSummaries = teamRows.map((team) => toTeamSummary(team, publicUrl));

  return rows.map((row) => ({
    ...toChampionship(row),
    approvedCount:
      counts.find(({ championshipId }) => championshipId === row.id)?.approvedCount ?? 0,
    ...summarizeMatches(
      candidateMatches.filter(({ championshipId }) => championshipId === row.id),
      teamSummaries,
    ),
  }));
}
