import { z } from 'zod';
import { championshipSchema } from './championship';
import { entryWithTeamSchema } from './entry';
import { matchSummarySchema } from './match';
import { createTextSchema } from './primitives';
import { playerWithTeamSchema, teamSummarySchema } from './team';

export const searchQuerySchema = z.object({
  q: createTextSchema({ min: 0, max: 100 }).optional(),
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional()
    .describe('`nextCursor` of the previous page'),
});

const championshipListItemSchema = championshipSchema.extend({
  approvedCount: z.int(),
  liveMatchCount: z.int(),
  featuredMatch: matchSummarySchema
    .extend({ homeTeam: teamSummarySchema, awayTeam: teamSummarySchema })
    .nullable()
    .describe('A match in progress, otherwise the earliest scheduled match with a kickoff'),
  champion: teamSummarySchema.nullable(),
});

export const searchPageSchema = z.object({
  items: z.array(championshipListItemSchema),
  nextCursor: z.string().nullable(),
});

/** A championship appears in every list that applies to the user. */
export const myChampionshipsSchema = z.object({
  organised: z.array(
    championshipListItemSchema.extend({
      unconfirmedPaymentCount: z.int(),
      approvableEntryCount: z.int(),
    }),
  ),
  joined: z.array(
    championshipListItemSchema.extend({
      entries: z.array(entryWithTeamSchema).describe('Entries of the teams that the user manages'),
      players: z.array(playerWithTeamSchema).describe('Players linked to the user'),
    }),
  ),
  followed: z.array(championshipListItemSchema),
});

export type ChampionshipListItem = z.output<typeof championshipListItemSchema>;
export type MyChampionships = z.output<typeof myChampionshipsSchema>;
