import { createChampionshipSchema } from '@vilacopa/contract/schemas';
import { LIMITS } from '@vilacopa/engine/model';
import { formatMoney, parseCents } from '@vilacopa/engine/money';
import { t } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { createParsedTextSchema } from '@/forms/useSchemaForm';

/** The contract's schema, with its numbers entered as text. */
export const championshipFormSchema = createChampionshipSchema.extend({
  feeCents: createParsedTextSchema((text) => parseCents(text.trim() || '0')).refine(
    (cents) => cents <= LIMITS.feeCents.max,
    {
      error: () => t('form.feeTooHigh', { amount: formatMoney(LIMITS.feeCents.max) }),
    },
  ),
  halfMinutes: z
    .string()
    .transform(Number)
    .pipe(createChampionshipSchema.shape.halfMinutes.unwrap()),
});

export type ChampionshipFormInput = z.input<typeof championshipFormSchema>;
export type ChampionshipFormOutput = z.output<typeof championshipFormSchema>;
export type ChampionshipFormControl = Control<
  ChampionshipFormInput,
  unknown,
  ChampionshipFormOutput
>;
