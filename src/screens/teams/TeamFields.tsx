import type { EndpointRequest } from '@vilacopa/contract/schemas';
import { SHORT_NAME_LENGTH } from '@vilacopa/engine/model';
import { suggestShortName } from '@vilacopa/engine/squad';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, Icon, Row, Touchable } from '@/components/kit';
import { FormTextField } from '@/forms/FormFields';
import { getTeamPalette, TEAM_COLOURS } from '@/theme/team-palette';
import { colors, radii } from '@/theme/tokens';

type TeamInput = EndpointRequest<'createTeam'>['body'];

const COLOUR_NAMES = Object.keys(TEAM_COLOURS) as (keyof typeof TEAM_COLOURS)[];

export function TeamFields({ form }: { form: UseFormReturn<TeamInput, unknown, TeamInput> }) {
  const { t } = useTranslation();
  const { control } = form;
  const { field: colour } = useController({ control, name: 'colour' });
  const [name, shortName] = useWatch({ control, name: ['name', 'shortName'] });

  /** The short name follows the name until the user edits it. */
  function updateShortName(newName: string): void {
    if (shortName === suggestShortName(name))
      form.setValue('shortName', suggestShortName(newName), {
        shouldValidate: form.formState.isSubmitted,
      });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('teams.name')}
        autoCapitalize="words"
        onChangeText={updateShortName}
      />
      <FormTextField
        control={control}
        name="shortName"
        label={t('teams.shortName')}
        hint={t('teams.shortNameHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={SHORT_NAME_LENGTH}
      />
      <Field label={t('teams.colour')}>
        <Row wrap role="radiogroup" aria-label={t('teams.colour')}>
          {COLOUR_NAMES.map((colourName) => {
            const value = TEAM_COLOURS[colourName];
            const isSelected = value === colour.value;
            return (
              <Touchable
                key={value}
                role="radio"
                aria-label={t(`colour.${colourName}`)}
                aria-checked={isSelected}
                onPress={() => colour.onChange(value)}
                style={[styles.swatch, { backgroundColor: value }, isSelected && styles.selected]}
              >
                {isSelected && <Icon name="check" color={getTeamPalette(value).textOnFill} />}
              </Touchable>
            );
          })}
        </Row>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 48,
    height: 48,
    alignItems: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  selected: { borderWidth: 3, borderColor: colors.text },
});
