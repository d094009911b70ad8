import {
  APPROVALS,
  LIMITS,
  PAYMENT_STATUSES,
  TXID_LENGTH,
  type Entry,
} from '@vilacopa/engine/model';
import { z } from 'zod';
import { createNullableTextSchema, idSchema, instantSchema } from './primitives';
import { teamSummarySchema } from './team';

export const createEntrySchema = z.object({
  championshipId: idSchema,
  teamId: idSchema,
  txid: z
    .string()
    .length(TXID_LENGTH)
    .regex(/^[A-Za-z0-9]*$/),
});

export const updateEntrySchema = z.object({
  paymentStatus: z.enum(PAYMENT_STATUSES).optional(),
  approval: z.enum(APPROVALS).optional(),
  reason: createNullableTextSchema(LIMITS.reasonLength).optional(),
});

export const entryWithTeamSchema = z.object({
  id: idSchema,
  championshipId: idSchema,
  teamId: idSchema,
  paymentStatus: z.enum(PAYMENT_STATUSES),
  approval: z.enum(APPROVALS),
  reason: z.string().nullable(),
  txid: z.string(),
  paidAt: instantSchema.nullable(),
  feeCents: z.int(),
  pixKey: z.string().nullable(),
  pixRecipient: z.string().nullable(),
  createdAt: instantSchema,
  team: teamSummarySchema,
}) satisfies z.ZodType<Entry>;

export type EntryWithTeam = z.output<typeof entryWithTeamSchema>;
