import { LIMITS, POSITIONS, SHORT_NAME_LENGTH, type Team } from '@vilacopa/engine/model';
import { normalizeText, removeAccents } from '@vilacopa/engine/text';
import { z } from 'zod';
import { createIntegerSchema, createTextSchema, idSchema, instantSchema } from './primitives';

export const createTeamSchema = z.object({
  name: createTextSchema(LIMITS.teamNameLength),
  shortName: z
    .string()
    .overwrite((shortName) => removeAccents(normalizeText(shortName)).toUpperCase())
    .length(SHORT_NAME_LENGTH)
    .regex(/^[A-Z]*$/),
  colour: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^#[0-9a-f]{6}$/),
});

export const createPlayerSchema = z.object({
  name: createTextSchema(LIMITS.playerNameLength),
  number: createIntegerSchema(LIMITS.shirtNumber),
  position: z.enum(POSITIONS),
});

export const importPlayersSchema = z.object({
  players: z.array(createPlayerSchema).min(1).max(LIMITS.squadSize.max),
});

export const teamSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  shortName: z.string(),
  colour: z.string(),
  crestUrl: z.string().nullable().describe('Absolute URL of an immutable image'),
});

const playerSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  name: z.string(),
  number: z.int(),
  position: z.enum(POSITIONS),
  archived: z.boolean(),
});

export const teamSchema = teamSummarySchema.extend({
  players: z.array(playerSchema),
}) satisfies z.ZodType<Team>;

export const managedPlayerSchema = playerSchema.extend({ userId: idSchema.nullable() });

export const managedTeamSchema = teamSummarySchema.extend({
  managerId: idSchema,
  players: z.array(managedPlayerSchema).describe('The current squad, by shirt number'),
});

export const playerWithTeamSchema = playerSchema.extend({ team: teamSummarySchema });

export const inviteParamsSchema = z.object({ token: z.string().regex(/^[\w-]{1,100}$/) });
export const inviteSchema = z.object({
  token: z.string(),
  url: z.string(),
  expiresAt: instantSchema,
});

export type ManagedPlayer = z.output<typeof managedPlayerSchema>;
export type ManagedTeam = z.output<typeof managedTeamSchema>;
export type PlayerWithTeam = z.output<typeof playerWithTeamSchema>;
export type Invite = z.output<typeof inviteSchema>;
