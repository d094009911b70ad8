import { hasKnockout, isDrawn } from '@vilacopa/engine/lifecycle';
import { CHAMPIONSHIP_FORMATS, TEAM_COUNTS, type ChampionshipStatus } from '@vilacopa/engine/model';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Icon, ListCard, ListRow, Notice } from '@/components/kit';
import { Screen } from '@/components/layout/Screen';
import { FormChoiceField, FormDateField, FormTextField } from '@/forms/FormFields';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { useSchemaForm } from '@/forms/useSchemaForm';
import {
  championshipFormSchema,
  type ChampionshipFormControl,
  type ChampionshipFormInput,
  type ChampionshipFormOutput,
} from './championship-form-schema';
import { PixKeyField } from './PixKeyField';

const YELLOW_CARD_LIMITS = [2, 3, 4, 5, null];

interface SectionProps {
  control: ChampionshipFormControl;
  status: ChampionshipStatus;
  isPixVisible: boolean;
}

function RegistrationFields({ control, status, isPixVisible }: SectionProps) {
  const { t } = useTranslation();
  if (isDrawn({ status })) return <Notice message={t('form.lockedByDraw')} />;
  return (
    <>
      <FormChoiceField
        control={control}
        name="teamCount"
        label={t('form.teamCount')}
        options={TEAM_COUNTS}
        getLabel={(count) => t('teams.count', { count })}
      />
      <FormChoiceField
        control={control}
        name="format"
        label={t('form.format')}
        options={CHAMPIONSHIP_FORMATS}
        getLabel={(format) => t(`format.${format}`)}
      />
      <FormDateField control={control} name="regDeadline" label={t('form.regDeadline')} />
      <FormTextField
        control={control}
        name="feeCents"
        label={t('form.fee')}
        hint={t('form.feeHint')}
        placeholder="R$ 0,00"
        inputMode="decimal"
      />
      {isPixVisible && <PixKeyField control={control} />}
    </>
  );
}

function AdvancedFields({ control, status, isPixVisible }: SectionProps) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && (errors.halfMinutes || errors.pixRecipient)) setIsExpanded(true);
  return (
    <>
      <ListCard>
        <ListRow
          title={t('form.moreOptions')}
          subtitle={t('form.moreOptionsHint')}
          trailing={<Icon name={isExpanded ? 'collapse' : 'expand'} />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListCard>
      {isExpanded && (
        <>
          <FormTextField
            control={control}
            name="halfMinutes"
            label={t('form.halfMinutes')}
            inputMode="numeric"
          />
          {!hasKnockout({ status }) && (
            <FormChoiceField
              control={control}
              name="hasThirdPlace"
              label={t('form.thirdPlace')}
              options={[true, false]}
              getLabel={(isEnabled) => t(isEnabled ? 'common.yes' : 'common.no')}
            />
          )}
          <FormChoiceField
            control={control}
            name="yellowCardLimit"
            label={t('form.yellowCardLimit')}
            options={YELLOW_CARD_LIMITS}
            getLabel={(limit) => String(limit ?? t('form.noLimit'))}
          />
          {isPixVisible && (
            <FormTextField
              control={control}
              name="pixRecipient"
              label={t('form.pixRecipient')}
              hint={t('form.pixRecipientHint')}
              autoCapitalize="words"
            />
          )}
        </>
      )}
    </>
  );
}

interface ChampionshipFormProps {
  title: string;
  status: ChampionshipStatus;
  defaultValues: ChampionshipFormInput;
  onSubmit: (values: ChampionshipFormOutput) => Promise<void>;
}

export function ChampionshipForm({
  title,
  status,
  defaultValues,
  onSubmit,
}: ChampionshipFormProps) {
  const { t } = useTranslation();
  const { control, submitForm, isDirty, isSubmitting } = useSchemaForm(
    championshipFormSchema,
    defaultValues,
    onSubmit,
  );
  const [feeText, pixKey] = useWatch({ control, name: ['feeCents', 'pixKey'] });
  const sectionProps = { control, status, isPixVisible: /[1-9]/.test(feeText) || Boolean(pixKey) };
  useDiscardGuard(isDirty && !isSubmitting);

  return (
    <Screen
      title={title}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label={t('form.name')} autoCapitalize="words" />
      <FormTextField control={control} name="city" label={t('form.city')} autoCapitalize="words" />
      <FormDateField control={control} name="startDate" label={t('form.startDate')} />
      <RegistrationFields {...sectionProps} />
      <AdvancedFields {...sectionProps} />
    </Screen>
  );
}
