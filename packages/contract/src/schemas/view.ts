import { RANKING_CRITERIA, type ChampionshipView, type ViewChange } from '@vilacopa/engine/model';
import { z } from 'zod';
import { championshipSchema } from './championship';
import { matchEventSchema, matchSummarySchema } from './match';
import { idSchema } from './primitives';
import { teamSchema } from './team';

const groupSchema = z.object({
  id: idSchema,
  championshipId: idSchema,
  letter: z.string(),
  teamIds: z.array(idSchema),
});

const criterionValueSchema = z.union([z.number(), z.string()]);

const standingRowSchema = z.object({
  teamId: idSchema,
  played: z.int(),
  won: z.int(),
  drawn: z.int(),
  lost: z.int(),
  goalsFor: z.int(),
  goalsAgainst: z.int(),
  goalDifference: z.int(),
  points: z.int(),
  redCards: z.int(),
  yellowCards: z.int(),
  rankReason: z
    .object({
      criterion: z.enum(RANKING_CRITERIA),
      value: criterionValueSchema,
      nextValue: criterionValueSchema,
    })
    .nullable(),
});

const rankedRowSchema = z.object({ rank: z.int(), teamId: idSchema });

export const championshipViewSchema = championshipSchema.extend({
  version: z.int(),
  teams: z.array(teamSchema),
  groups: z.array(groupSchema.extend({ standings: z.array(standingRowSchema) })),
  matches: z.array(matchSummarySchema.extend({ events: z.array(matchEventSchema) })),
  stats: z.object({
    scorers: z.array(rankedRowSchema.extend({ playerId: idSchema, goals: z.int() })),
    cards: z.array(rankedRowSchema.extend({ playerId: idSchema, yellow: z.int(), red: z.int() })),
    fairPlay: z.array(rankedRowSchema.extend({ yellow: z.int(), red: z.int(), points: z.int() })),
  }),
}) satisfies z.ZodType<ChampionshipView>;

function createListPatchSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ upserted: z.array(itemSchema), removedIds: z.array(idSchema) }).optional();
}

const viewChangeSchema = z.object({
  baseVersion: z.int(),
  version: z.int(),
  patch: z.object({
    championship: championshipSchema.partial().optional(),
    teams: createListPatchSchema(teamSchema),
    groups: createListPatchSchema(groupSchema),
    matches: createListPatchSchema(matchSummarySchema),
    events: createListPatchSchema(matchEventSchema),
  }),
}) satisfies z.ZodType<ViewChange>;

export const writeResultSchema = z.object({
  version: z.int().describe('Views with this version or a later one include the write'),
  change: viewChangeSchema.nullable().describe('Null when the write changed nothing'),
});

/** A stream opens with one `sync` frame. Heartbeats are SSE comments, not frames. */
export const streamFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('sync'), version: z.int() }),
  viewChangeSchema.extend({ type: z.literal('change') }),
]);

export type WriteResult = z.output<typeof writeResultSchema>;
export type StreamFrame = z.output<typeof streamFrameSchema>;
