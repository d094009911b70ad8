import { finishMatchSchema } from '@vilacopa/contract/schemas';
import { SIDES } from '@vilacopa/engine/result';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Notice } from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { FormTextField } from '@/forms/FormFields';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { describeMatch, getTeamName } from '@/i18n/football';
import type { MatchSheetProps } from './match-props';

const penaltyTextSchema = z
  .string()
  .trim()
  .transform((text): number | null | undefined => (text === '' ? null : Number(text)))
  .pipe(finishMatchSchema.shape.homePens);

const penaltiesFormSchema = z.object({ homePens: penaltyTextSchema, awayPens: penaltyTextSchema });

type Penalties = z.output<typeof penaltiesFormSchema>;

/** For a parent that is already in a portal. */
export function NestedPenaltiesSheet({
  view,
  match,
  onSubmit,
  onClose,
}: MatchSheetProps & { onSubmit: (penalties: Penalties) => void }) {
  const { t } = useTranslation();

  const { control, submitForm, isDirty } = useSchemaForm(
    penaltiesFormSchema,
    { homePens: '', awayPens: '' },
    onSubmit,
  );
  return (
    <Sheet
      title={t('match.penalties')}
      subtitle={describeMatch(view, match)}
      isDirty={isDirty}
      onClose={onClose}
    >
      <Notice message={t('pad.penaltiesExplanation')} />
      {SIDES.map((side) => (
        <FormTextField
          key={side}
          control={control}
          name={`${side}Pens`}
          label={getTeamName(view, match[`${side}TeamId`])}
          inputMode="numeric"
          maxLength={2}
        />
      ))}
      <Button icon="whistle" label={t('command.finishMatch')} onPress={submitForm} />
    </Sheet>
  );
}

export const PenaltiesSheet = withPortal(NestedPenaltiesSheet);
