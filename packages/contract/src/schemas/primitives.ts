import { normalizeText } from '@vilacopa/engine/text';
import { z } from 'zod';

interface Bounds {
  min: number;
  max: number;
}

// PostgreSQL rejects NUL and unpaired surrogates; other control characters cannot be displayed.
const PRINTABLE_TEXT = /^[^\p{Cc}\p{Cs}]*$/u;
const supportedYearCheck = z.stringFormat('year', /^(19[7-9]\d|20\d\d)-/);

export function createTextSchema({ min, max }: Bounds) {
  return z.string().overwrite(normalizeText).min(min).max(max).regex(PRINTABLE_TEXT);
}

/** Text that can be cleared: null and blank input both parse to null. */
export function createNullableTextSchema({ max }: Pick<Bounds, 'max'>) {
  return createTextSchema({ min: 0, max })
    .nullable()
    .transform((text) => (text === '' ? null : text));
}

export function createIntegerSchema({ min, max }: Bounds) {
  return z.int().min(min).max(max);
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}

export const idSchema = z.guid().toLowerCase();
export const dateSchema = z.iso.date().check(supportedYearCheck);

/** An ISO 8601 instant with any offset, parsed to UTC. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .check(supportedYearCheck)
  .transform((instant) => new Date(instant).toISOString());

export const kickoffInputSchema = z.iso
  .datetime({ offset: true, local: true })
  .check(supportedYearCheck)
  .describe("An instant, or a date and time without offset in the championship's time zone");

export const instantSchema = z.iso.datetime();
export const idParamsSchema = z.object({ id: idSchema });
export const emptyResponseSchema = z.object({});
