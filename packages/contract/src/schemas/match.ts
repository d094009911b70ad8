import {
  ABSENT_SIDES,
  EVENT_TYPES,
  LIMITS,
  MATCH_STATUSES,
  STAGES,
  type MatchEvent,
  type MatchSummary,
} from '@vilacopa/engine/model';
import { z } from 'zod';
import {
  createIntegerSchema,
  createNullableTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  kickoffInputSchema,
} from './primitives';

const MAX_MATCH_COUNT = 64;

export const commandSchema = z.object({ clientId: idSchema, createdAt: instantInputSchema });

export const eventInputSchema = z.object({
  type: z.enum(EVENT_TYPES),
  teamId: idSchema,
  minute: createIntegerSchema(LIMITS.minute),
  stoppage: createIntegerSchema(LIMITS.stoppage).nullish(),
  playerId: idSchema.nullish(),
  playerInId: idSchema.nullish(),
  text: createNullableTextSchema(LIMITS.noteLength).optional(),
});

const eventCommandSchema = commandSchema.extend(eventInputSchema.shape);

export const addEventSchema = eventCommandSchema.extend({ missed: z.boolean().nullish() });
export const editEventSchema = eventCommandSchema.extend({ eventId: idSchema });
export const eventReferenceSchema = commandSchema.extend({ eventId: idSchema });
export const recordWalkoverSchema = commandSchema.extend({ absentSide: z.enum(ABSENT_SIDES) });

export const finishMatchSchema = commandSchema.extend({
  homePens: createIntegerSchema(LIMITS.penalties).nullish(),
  awayPens: createIntegerSchema(LIMITS.penalties).nullish(),
});

export const scheduleMatchSchema = z.object({
  kickoff: kickoffInputSchema.nullish(),
  venue: createNullableTextSchema(LIMITS.venueLength).optional(),
});

export const scheduleMatchesSchema = z.object({
  assignments: z
    .array(scheduleMatchSchema.extend({ matchId: idSchema }))
    .min(1)
    .max(MAX_MATCH_COUNT),
});

export const matchEventSchema = z.object({
  id: idSchema,
  matchId: idSchema,
  type: z.enum(EVENT_TYPES),
  teamId: idSchema,
  playerId: idSchema.nullable(),
  playerInId: idSchema.nullable(),
  minute: z.int(),
  stoppage: z.int(),
  text: z.string().nullable(),
  automatic: z.boolean(),
  sequence: z.int(),
  createdAt: instantSchema,
}) satisfies z.ZodType<MatchEvent>;

export const matchSummarySchema = z.object({
  id: idSchema,
  championshipId: idSchema,
  stage: z.enum(STAGES),
  groupId: idSchema.nullable(),
  round: z.int().nullable(),
  bracketSlot: z.int().nullable(),
  homeTeamId: idSchema.nullable(),
  awayTeamId: idSchema.nullable(),
  kickoff: instantSchema.nullable(),
  localKickoff: z.string().nullable(),
  venue: z.string().nullable(),
  status: z.enum(MATCH_STATUSES),
  homeGoals: z.int(),
  awayGoals: z.int(),
  homePens: z.int().nullable(),
  awayPens: z.int().nullable(),
  absentSide: z.enum(ABSENT_SIDES).nullable(),
  startedAt: instantSchema.nullable(),
  halfTimeAt: instantSchema.nullable(),
  secondHalfAt: instantSchema.nullable(),
  fullTimeAt: instantSchema.nullable(),
}) satisfies z.ZodType<MatchSummary>;
