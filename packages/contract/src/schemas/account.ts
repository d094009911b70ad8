import { LIMITS } from '@vilacopa/engine/model';
import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from './primitives';

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const displayNameSchema = createTextSchema(LIMITS.displayNameLength);

export const requestSignInCodeSchema = z.object({ email: emailSchema });

export const createSessionSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/),
  displayName: displayNameSchema.optional(),
});

export const updateAccountSchema = z.object({ displayName: displayNameSchema });

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string().describe('Empty until the user has entered a name'),
  photoUrl: z.string().nullable(),
  createdAt: instantSchema,
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export type User = z.output<typeof userSchema>;
export type Session = z.output<typeof sessionSchema>;
