import { buildEndpointPath } from '@vilacopa/contract/client';
import type { Championship, ChampionshipSettings, TeamSummary } from '@vilacopa/engine/model';
import type { championships, teams } from './schema';

export type ChampionshipRow = typeof championships.$inferSelect;
export type TeamRow = typeof teams.$inferSelect;

/** An allowlist, so that a new column is private until it is added here. */
export function toChampionship(row: Championship): Championship {
  return {
    id: row.id,
    code: row.code,
    name: row.name,
    city: row.city,
    startDate: row.startDate,
    teamCount: row.teamCount,
    format: row.format,
    ownerId: row.ownerId,
    feeCents: row.feeCents,
    regDeadline: row.regDeadline,
    timeZone: row.timeZone,
    halfMinutes: row.halfMinutes,
    hasThirdPlace: row.hasThirdPlace,
    yellowCardLimit: row.yellowCardLimit,
    status: row.status,
    createdAt: row.createdAt,
  };
}

export function toChampionshipSettings(row: ChampionshipRow): ChampionshipSettings {
  return { ...toChampionship(row), pixKey: row.pixKey, pixRecipient: row.pixRecipient };
}

export function buildCrestUrl(crestId: string, publicUrl: string): string {
  return publicUrl + buildEndpointPath('getCrest', { params: { id: crestId } });
}

export function toTeamSummary(
  { id, name, shortName, colour, crestId }: TeamRow,
  publicUrl: string,
): TeamSummary {
  return { id, name, shortName, colour, crestUrl: crestId && buildCrestUrl(crestId, publicUrl) };
}

/** Replaces the joined team row of an entry or a player with its public fields. */
export function mapJoinedTeam<Row extends { team: TeamRow }>(
  { team, ...row }: Row,
  publicUrl: string,
) {
  return { ...row, team: toTeamSummary(team, publicUrl) };
}
