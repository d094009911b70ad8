import { gzipSync } from 'node:zlib';
import { compareEvents } from '@vilacopa/engine/match';
import type { Competition } from '@vilacopa/engine/model';
import { buildView } from '@vilacopa/engine/view';
import { eq, sql } from 'drizzle-orm';
import { computeSha256 } from '../auth/secrets';
import type { QueryRunner } from '../database/database';
import { defineStatement, getFirstRow } from '../database/query-helpers';
import { toChampionship, toTeamSummary } from '../database/row-mappers';
import { championships, entries, players } from '../database/schema';

interface EncodedView {
  json: Buffer;
  gzip: Buffer;
  etag: string;
}

/** A championship's immutable public state at one version. */
export class Snapshot {
  private encodedView: EncodedView | undefined;

  constructor(
    readonly competition: Competition,
    readonly version: number,
  ) {}

  /** Encodes on the first read, so a burst of writes does not pay for unread versions. */
  getEncodedView(): EncodedView {
    if (!this.encodedView) {
      const json = JSON.stringify(buildView(this.competition, this.version));
      this.encodedView = {
        json: Buffer.from(json),
        gzip: gzipSync(json),
        etag: `W/"${computeSha256(json)}"`,
      };
    }
    return this.encodedView;
  }
}

// A single statement, so the rows and the version come from one database snapshot.
const getCompetitionStatement = defineStatement((runner) =>
  runner.query.championships
    .findMany({
      where: eq(championships.id, sql.placeholder('championshipId')),
      with: {
        entries: {
          columns: { id: true },
          where: eq(entries.approval, 'approved'),
          with: {
            team: {
              with: {
                players: { columns: { userId: false }, orderBy: [players.number, players.id] },
              },
            },
          },
        },
        groups: true,
        matches: { with: { events: true } },
      },
    })
    .prepare('select_competition'),
);

export async function loadSnapshot(
  runner: QueryRunner,
  championshipId: string,
  publicUrl: string,
): Promise<Snapshot> {
  const row = getFirstRow(
    await getCompetitionStatement(runner).execute({ championshipId }),
    'championship_not_found',
  );
  const competition: Competition = {
    ...toChampionship(row),
    teams: row.entries.map(({ team }) => ({
      ...toTeamSummary(team, publicUrl),
      players: team.players,
    })),
    groups: row.groups,
    matches: row.matches.map((match) => ({ ...match, events: match.events.sort(compareEvents) })),
  };
  return new Snapshot(competition, row.version);
}
