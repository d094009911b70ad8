import { listPixKeyCandidates } from '@vilacopa/engine/pix';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/kit';
import { FormTextField } from '@/forms/FormFields';
import type { ChampionshipFormControl } from './championship-form-schema';

/** Displays how the key was understood, and asks for its type when it is ambiguous. */
export function PixKeyField({ control }: { control: ChampionshipFormControl }) {
  const { t } = useTranslation();
  const candidates = listPixKeyCandidates(useWatch({ control, name: 'pixKey' }) ?? '');
  const { field: keyType } = useController({
    control,
    name: 'pixKeyType',
    rules: { deps: 'pixKey' },
  });
  const pixKey =
    candidates.length > 1 ? candidates.find(({ type }) => type === keyType.value) : candidates[0];
  return (
    <>
      <FormTextField
        control={control}
        name="pixKey"
        label={t('form.pixKey')}
        hint={pixKey ? `${t(`pixKeyType.${pixKey.type}`)}: ${pixKey.key}` : t('form.pixKeyHint')}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={() => keyType.onChange(null)}
      />
      {candidates.length > 1 && (
        <ChoiceField
          label={t('form.pixKeyType')}
          options={candidates.map(({ type }) => type)}
          value={keyType.value ?? undefined}
          getLabel={(type) => t(`pixKeyType.${type}`)}
          onChange={(type) => keyType.onChange(type)}
        />
      )}
    </>
  );
}
