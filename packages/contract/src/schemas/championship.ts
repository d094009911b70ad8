import {
  CHAMPIONSHIP_FORMATS,
  CHAMPIONSHIP_STATUSES,
  LIMITS,
  PIX_KEY_TYPES,
  TEAM_COUNTS,
  type Championship,
  type ChampionshipSettings,
} from '@vilacopa/engine/model';
import { z } from 'zod';
import {
  createIntegerSchema,
  createNullableTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from './primitives';

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const createChampionshipSchema = z.object({
  name: createTextSchema(LIMITS.championshipNameLength),
  city: createTextSchema(LIMITS.cityLength),
  startDate: dateSchema,
  teamCount: z.literal(TEAM_COUNTS),
  format: z.enum(CHAMPIONSHIP_FORMATS),
  feeCents: createIntegerSchema(LIMITS.feeCents),
  pixKey: createNullableTextSchema({ max: 100 }).optional(),
  pixKeyType: z
    .enum(PIX_KEY_TYPES)
    .nullish()
    .describe('Required when `pixKey` is both a valid CPF and a phone number'),
  pixRecipient: createNullableTextSchema(LIMITS.displayNameLength).optional(),
  regDeadline: dateSchema,
  timeZone: z.string().max(64).refine(isTimeZone).optional(),
  halfMinutes: createIntegerSchema(LIMITS.halfMinutes).optional(),
  hasThirdPlace: z.boolean().optional(),
  yellowCardLimit: createIntegerSchema(LIMITS.yellowCardLimit).nullable().optional(),
});

export const updateChampionshipSchema = createChampionshipSchema.omit({ timeZone: true }).partial();

export const codeParamsSchema = z.object({
  code: createTextSchema({ min: 1, max: 100 }).toUpperCase(),
});

export const championshipSchema = z.object({
  id: idSchema,
  code: z.string(),
  name: z.string(),
  city: z.string(),
  startDate: dateSchema,
  teamCount: z.literal(TEAM_COUNTS),
  format: z.enum(CHAMPIONSHIP_FORMATS),
  ownerId: idSchema.nullable(),
  feeCents: z.int(),
  regDeadline: dateSchema,
  timeZone: z.string(),
  halfMinutes: z.int(),
  hasThirdPlace: z.boolean(),
  yellowCardLimit: z.int().nullable(),
  status: z.enum(CHAMPIONSHIP_STATUSES),
  createdAt: instantSchema,
}) satisfies z.ZodType<Championship>;

export const championshipSettingsSchema = championshipSchema.extend({
  pixKey: z.string().nullable(),
  pixRecipient: z.string().nullable(),
}) satisfies z.ZodType<ChampionshipSettings>;
