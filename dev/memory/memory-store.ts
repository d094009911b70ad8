import type { JsonEndpointName } from '@vilacopa/contract/client';
import type {
  EndpointResponse,
  ManagedPlayer,
  ParsedRequest,
  User,
  WriteResult,
} from '@vilacopa/contract/schemas';
import { DomainError, type ErrorCode } from '@vilacopa/engine/errors';
import { assertOwner, deriveStatus } from '@vilacopa/engine/lifecycle';
import type {
  ChampionshipSettings,
  Competition,
  Entry,
  Group,
  Match,
  Player,
  TeamSummary,
  ViewChange,
} from '@vilacopa/engine/model';
import type { RandomSource } from '@vilacopa/engine/random';
import { withdrawEntry } from '@vilacopa/engine/registration';
import { assertManager } from '@vilacopa/engine/squad';
import { diffCompetitions } from '@vilacopa/engine/view';

export interface StoredChampionship {
  settings: ChampionshipSettings;
  groups: Group[];
  matches: Match[];
  appliedClientIds: Set<string>;
  followerIds: Set<string>;
  listeners: Set<(change: ViewChange) => void>;
  version: number;
  /** The state that `version` refers to. */
  published: Competition | null;
}

export interface StoredTeam extends TeamSummary {
  managerId: string | null;
}

export type Handlers = {
  [Name in JsonEndpointName]: (
    request: ParsedRequest<Name>,
    session: { user: User; token: string },
  ) => EndpointResponse<Name>;
};

export function getRecord<Item>(
  records: Map<string, Item>,
  key: string,
  missingCode: ErrorCode,
): Item {
  const record = records.get(key);
  if (record === undefined) throw new DomainError(missingCode);
  return record;
}

export function toPublicPlayer({ userId, ...player }: ManagedPlayer): Player {
  return player;
}

/** The tables of the in-memory backend. Like the server, it leaves the football rules to the engine. */
export class MemoryStore {
  readonly users = new Map<string, User>();
  readonly userIdByToken = new Map<string, string>();
  readonly championships = new Map<string, StoredChampionship>();
  readonly teams = new Map<string, StoredTeam>();
  readonly players = new Map<string, ManagedPlayer>();
  readonly entries = new Map<string, Entry>();
  readonly invitesByPlayerId = new Map<string, { token: string; expiresAt: string }>();

  constructor(
    readonly random: RandomSource,
    readonly publicUrl: string,
  ) {}

  getChampionship(id: string): StoredChampionship {
    return getRecord(this.championships, id, 'championship_not_found');
  }

  getOwnedChampionship(id: string, user: User): StoredChampionship {
    const championship = this.getChampionship(id);
    assertOwner(championship.settings, user.id);
    return championship;
  }

  getManagedTeam(id: string, user: User): StoredTeam {
    const team = getRecord(this.teams, id, 'team_not_found');
    assertManager(team, user.id);
    return team;
  }

  listManagedTeams(user: User): StoredTeam[] {
    return [...this.teams.values()].filter(({ managerId }) => managerId === user.id);
  }

  attachTeam<Item extends { teamId: string }>(item: Item): Item & { team: TeamSummary } {
    const { managerId, ...team } = getRecord(this.teams, item.teamId, 'team_not_found');
    return { ...item, team };
  }

  listPlayers(teamId: string): ManagedPlayer[] {
    return [...this.players.values()]
      .filter((player) => player.teamId === teamId)
      .sort((left, right) => left.number - right.number);
  }

  listSquad(teamId: string): ManagedPlayer[] {
    return this.listPlayers(teamId).filter(({ archived }) => !archived);
  }

  listEntries(key: 'championshipId' | 'teamId', id: string): Entry[] {
    return [...this.entries.values()].filter((entry) => entry[key] === id);
  }

  buildCompetition({ settings, groups, matches }: StoredChampionship): Competition {
    const { pixKey, pixRecipient, ...championship } = settings;
    const teams = this.listEntries('championshipId', settings.id)
      .filter(({ approval }) => approval === 'approved')
      .map((entry) => ({
        ...this.attachTeam(entry).team,
        players: this.listPlayers(entry.teamId).map(toPublicPlayer),
      }));
    return {
      ...championship,
      status: deriveStatus(championship, teams.length),
      teams,
      groups,
      matches,
    };
  }

  /** Increments the version and emits a change event if the public state differs from the published one. */
  publishChanges(championship: StoredChampionship): WriteResult {
    const competition = this.buildCompetition(championship);
    const patch = championship.published && diffCompetitions(championship.published, competition);
    championship.settings.status = competition.status;
    championship.published = competition;
    if (!patch) return { version: championship.version, change: null };
    championship.version += 1;
    const change = { baseVersion: championship.version - 1, version: championship.version, patch };
    for (const listener of championship.listeners) listener(change);
    return { version: championship.version, change };
  }

  publishTeamChanges(teamId: string): void {
    for (const entry of this.listEntries('teamId', teamId))
      this.publishChanges(this.getChampionship(entry.championshipId));
  }

  withdrawEntries(entries: Entry[]): void {
    // Validates every entry before the first mutation, since there is no rollback.
    const withdrawals = entries.map((entry) => ({
      entry,
      retained: withdrawEntry(entry, this.getChampionship(entry.championshipId).settings),
    }));
    for (const { entry, retained } of withdrawals) {
      if (retained) this.entries.set(entry.id, retained);
      else this.entries.delete(entry.id);
      this.publishChanges(this.getChampionship(entry.championshipId));
    }
  }
}
