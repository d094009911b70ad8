import { randomUUID } from 'node:crypto';
import { createMatch } from '@vilacopa/engine/draw';
import {
  CHAMPIONSHIP_DEFAULTS,
  type Competition,
  type Match,
  type MatchEvent,
  type Team,
} from '@vilacopa/engine/model';

const CHAMPIONSHIP_ID = '00000000-0000-4000-8000-000000000001';
const CREATED_AT = '2027-01-16T18:00:00.000Z';

/** A team whose players wear shirts 1 to 14. */
export function buildTeam(overrides: Partial<Team> = {}): Team {
  const id = overrides.id ?? randomUUID();
  const players = Array.from({ length: 14 }, (_, index) => ({
    id: randomUUID(),
    teamId: id,
    name: `Player ${index + 1}`,
    number: index + 1,
    position: 'MF' as const,
    archived: false,
  }));
  return {
    id,
    name: 'União da Vila',
    shortName: 'UNI',
    colour: '#e63946',
    crestUrl: null,
    players,
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<Match> = {}): Match {
  return createMatch({
    id: randomUUID(),
    championshipId: CHAMPIONSHIP_ID,
    stage: 'group',
    round: 1,
    ...overrides,
  });
}

export function buildEvent(overrides: Partial<MatchEvent> = {}): MatchEvent {
  return {
    id: randomUUID(),
    matchId: randomUUID(),
    type: 'goal',
    teamId: randomUUID(),
    playerId: null,
    playerInId: null,
    minute: 10,
    stoppage: 0,
    text: null,
    automatic: false,
    sequence: 1,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCompetition(overrides: Partial<Competition> = {}): Competition {
  return {
    ...CHAMPIONSHIP_DEFAULTS,
    id: CHAMPIONSHIP_ID,
    code: 'VKRA27',
    name: 'Copa da Vila',
    city: 'São Paulo',
    startDate: '2027-01-16',
    teamCount: 8,
    format: 'groups_knockout',
    ownerId: randomUUID(),
    feeCents: 0,
    regDeadline: '2027-01-10',
    status: 'group_stage',
    createdAt: CREATED_AT,
    teams: [],
    groups: [],
    matches: [],
    ...overrides,
  };
}
