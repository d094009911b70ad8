import { eventInputSchema } from '@vilacopa/contract/schemas';
import { formatMatchTime, parseMatchTime } from '@vilacopa/engine/match';
import { EVENT_TYPES, type EventInput, type EventType } from '@vilacopa/engine/model';
import { SIDES } from '@vilacopa/engine/result';
import { getTeam } from '@vilacopa/engine/view';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { ChipGroup, ChoiceField, Field, FieldError, Row, Text } from '@/components/kit';
import { FormTextField } from '@/forms/FormFields';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { getTeamName } from '@/i18n/football';
import type { MatchProps } from './match-props';
import { MinuteStepper } from './MinuteStepper';
import { ShirtGrid } from './ShirtGrid';

const timeTextSchema = z.string().transform((text, context) => {
  const time = parseMatchTime(text);
  if (!time) context.addIssue(t('eventForm.minuteInvalid'));
  return time ?? z.NEVER;
});

/** Drops the fields that the selected event type does not display. */
const eventFormSchema = eventInputSchema
  .omit({ minute: true, stoppage: true })
  .extend({ time: timeTextSchema })
  .transform(({ type, teamId, time, playerId, playerInId, text }): EventInput => ({
    type,
    teamId,
    ...time,
    playerId,
    playerInId: type === 'sub' ? playerInId : null,
    text: type === 'note' ? text : null,
  }));

export function toEventFormValues({
  type,
  teamId,
  minute,
  stoppage,
  playerId = null,
  playerInId = null,
  text,
}: EventInput) {
  return {
    type,
    teamId,
    playerId,
    playerInId,
    text: text ?? '',
    time: formatMatchTime({ minute, stoppage: stoppage ?? 0 }),
  };
}

export function useEventForm(initialInput: EventInput, onSubmit: (input: EventInput) => void) {
  return useSchemaForm(eventFormSchema, toEventFormValues(initialInput), onSubmit);
}

interface EventFieldsProps extends MatchProps {
  form: ReturnType<typeof useEventForm>['form'];
  allowsSentOff: boolean;
}

interface PlayerFieldProps extends EventFieldsProps {
  name: 'playerId' | 'playerInId';
  label: string;
  teamId: string;
  eventType: EventType;
}

function PlayerField({ form, name, label, ...gridProps }: PlayerFieldProps) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label}>
      {/* Above the grid, whose end may be off screen. */}
      <FieldError message={fieldState.error?.message} />
      <ShirtGrid
        {...gridProps}
        selectedId={field.value}
        onSelect={({ id }) => field.onChange(id === field.value ? null : id)}
      />
    </Field>
  );
}

/** `children` are displayed above the shirts. */
export function EventFields({ children, ...props }: EventFieldsProps & { children?: ReactNode }) {
  const { view, match, form } = props;
  const { control } = form;
  const [type, teamId] = useWatch({ control, name: ['type', 'teamId'] });
  const { field: time, fieldState: timeState } = useController({ control, name: 'time' });

  function selectTeam(selectedTeamId: string): void {
    if (selectedTeamId === teamId) return;
    form.setValue('teamId', selectedTeamId, { shouldDirty: true });
    form.setValue('playerId', null);
    form.setValue('playerInId', null);
  }

  return (
    <>
      <ChipGroup
        label={t('eventForm.type')}
        options={EVENT_TYPES}
        value={type}
        getLabel={(option) => t(`eventShort.${option}`)}
        onChange={(option) => form.setValue('type', option, { shouldDirty: true })}
      />
      {type === 'note' && (
        <FormTextField control={control} name="text" label={t('eventForm.text')} multiline />
      )}
      <ChoiceField
        label={t('eventForm.team')}
        hint={type === 'own_goal' ? t('eventForm.ownGoalHint') : undefined}
        options={SIDES.map((side) => getTeam(view, match[`${side}TeamId`]).id)}
        value={teamId}
        getLabel={(id) => getTeamName(view, id)}
        onChange={selectTeam}
      />
      <Row wrap style={styles.minuteRow}>
        <Text variant="strong">{t('eventForm.minute')}</Text>
        <MinuteStepper text={time.value} onChange={time.onChange} />
      </Row>
      <FieldError message={timeState.error?.message} />

      {children}
      <PlayerField
        {...props}
        name="playerId"
        label={t(`question.${type}`)}
        teamId={teamId}
        eventType={type}
      />
      {type === 'sub' && (
        <PlayerField
          {...props}
          name="playerInId"
          label={t('question.playerIn')}
          teamId={teamId}
          eventType={type}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ minuteRow: { justifyContent: 'space-between' } });
