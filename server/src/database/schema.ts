import {
  ABSENT_SIDES,
  APPROVALS,
  CHAMPIONSHIP_FORMATS,
  CHAMPIONSHIP_STATUSES,
  EVENT_TYPES,
  MATCH_STATUSES,
  PAYMENT_STATUSES,
  POSITIONS,
  STAGES,
  type TeamCount,
} from '@vilacopa/engine/model';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

/** A timestamp exposed as the ISO 8601 string that the engine's model uses. */
const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  photoUrl: text(),
  createdAt: instant()
    .notNull()
    .default(sql`now()`),
});

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    emailHash: text().primaryKey(),
    codeHash: text().notNull(),
    attemptCount: smallint().notNull(),
    requestCount: smallint().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const championships = pgTable(
  'championships',
  {
    id: uuid().primaryKey(),
    /** Creation order; the cursor for search pagination. */
    sequence: integer().notNull().unique().generatedAlwaysAsIdentity(),
    code: text().notNull().unique(),
    name: text().notNull(),
    /** `foldText(name)`. */
    searchName: text().notNull(),
    city: text().notNull(),
    startDate: date().notNull(),
    teamCount: smallint().$type<TeamCount>().notNull(),
    format: text({ enum: CHAMPIONSHIP_FORMATS }).notNull(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    feeCents: integer().notNull(),
    pixKey: text(),
    pixRecipient: text(),
    regDeadline: date().notNull(),
    timeZone: text().notNull(),
    halfMinutes: smallint().notNull(),
    hasThirdPlace: boolean().notNull(),
    yellowCardLimit: smallint(),
    status: text({ enum: CHAMPIONSHIP_STATUSES }).notNull(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index('championships_search_name_index')
      .using('gin', table.searchName.op('gin_trgm_ops'))
      .with({ fastupdate: 'off' }),
  ],
);

const referenceChampionship = () =>
  uuid()
    .notNull()
    .references(() => championships.id, { onDelete: 'cascade' });

export const follows = pgTable(
  'follows',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    championshipId: referenceChampionship(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.championshipId] }),
    index().on(table.championshipId),
  ],
);

export const teams = pgTable(
  'teams',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for a team that is retained only because results or payments refer to it. */
    managerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    shortName: text().notNull(),
    colour: text().notNull(),
    crestId: uuid(),
  },
  (table) => [index().on(table.managerId)],
);

const referenceTeam = () =>
  uuid()
    .notNull()
    .references(() => teams.id, { onDelete: 'cascade' });

export const crests = pgTable(
  'crests',
  { id: uuid().primaryKey(), teamId: referenceTeam(), image: bytes().notNull() },
  (table) => [uniqueIndex().on(table.teamId)],
);

export const players = pgTable(
  'players',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: referenceTeam(),
    name: text().notNull(),
    number: smallint().notNull(),
    position: text({ enum: POSITIONS }).notNull(),
    archived: boolean().notNull().default(false),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [
    index().on(table.teamId),
    index()
      .on(table.userId)
      .where(sql`user_id is not null`),
    uniqueIndex()
      .on(table.teamId, table.number)
      .where(sql`not archived`),
  ],
);

export const invites = pgTable('invites', {
  playerId: uuid()
    .primaryKey()
    .references(() => players.id, { onDelete: 'cascade' }),
  tokenHash: text().notNull().unique('invites_token_hash_unique'),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const entries = pgTable(
  'entries',
  {
    id: uuid().primaryKey(),
    championshipId: referenceChampionship(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    paymentStatus: text({ enum: PAYMENT_STATUSES }).notNull(),
    approval: text({ enum: APPROVALS }).notNull(),
    reason: text(),
    txid: text().notNull(),
    paidAt: instant(),
    feeCents: integer().notNull(),
    pixKey: text(),
    pixRecipient: text(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.championshipId, table.teamId), index().on(table.teamId)],
);

export const groups = pgTable(
  'groups',
  {
    id: uuid().primaryKey(),
    championshipId: referenceChampionship(),
    letter: text().notNull(),
    teamIds: uuid().array().notNull(),
  },
  (table) => [uniqueIndex().on(table.championshipId, table.letter)],
);

export const matches = pgTable(
  'matches',
  {
    id: uuid().primaryKey(),
    championshipId: referenceChampionship(),
    stage: text({ enum: STAGES }).notNull(),
    groupId: uuid().references(() => groups.id),
    round: smallint(),
    bracketSlot: smallint(),
    homeTeamId: uuid().references(() => teams.id),
    awayTeamId: uuid().references(() => teams.id),
    kickoff: instant(),
    localKickoff: text(),
    venue: text(),
    status: text({ enum: MATCH_STATUSES }).notNull(),
    homeGoals: smallint().notNull(),
    awayGoals: smallint().notNull(),
    homePens: smallint(),
    awayPens: smallint(),
    absentSide: text({ enum: ABSENT_SIDES }),
    startedAt: instant(),
    halfTimeAt: instant(),
    secondHalfAt: instant(),
    fullTimeAt: instant(),
  },
  (table) => [
    index().on(table.championshipId),
    index().on(table.homeTeamId),
    index().on(table.awayTeamId),
  ],
);

export const matchEvents = pgTable(
  'match_events',
  {
    /** Chosen by a client, so it is unique only within its match. */
    id: uuid().notNull(),
    matchId: uuid()
      .notNull()
      .references(() => matches.id, { onDelete: 'cascade' }),
    type: text({ enum: EVENT_TYPES }).notNull(),
    teamId: uuid().notNull(),
    playerId: uuid().references(() => players.id),
    playerInId: uuid().references(() => players.id),
    minute: smallint().notNull(),
    stoppage: smallint().notNull(),
    text: text(),
    automatic: boolean().notNull(),
    sequence: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.matchId, table.id] }),
    index().on(table.playerId),
    index().on(table.playerInId),
  ],
);

/** The idempotency keys of applied match commands; they outlive undone events. */
export const appliedCommands = pgTable(
  'applied_commands',
  { championshipId: referenceChampionship(), clientId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.championshipId, table.clientId] })],
);
