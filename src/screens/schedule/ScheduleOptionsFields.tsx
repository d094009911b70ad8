import { LIMITS, type MatchSummary } from '@vilacopa/engine/model';
import { getRoundNumber, type ScheduleOptions } from '@vilacopa/engine/schedule';
import { addDays } from '@vilacopa/engine/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  ChoiceField,
  Column,
  Field,
  IconButton,
  Row,
  TextField,
} from '@/components/kit';
import { DateTimeField } from '@/components/kit/DateTimeField';
import { formatWeekday } from '@/i18n/dates';
import { describeRound } from '@/i18n/football';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const REFERENCE_SUNDAY = '2023-01-01';
const HOURS_BETWEEN_KICKOFFS = 2;

interface ListEditorProps {
  values: readonly string[];
  newValue: string;
  addLabel: string;
  itemLabel: string;
  renderField: (props: {
    label: string;
    value: string;
    onChange: (value: string) => void;
  }) => ReactNode;
  onChange: (values: string[]) => void;
}

function ListEditor({
  values,
  newValue,
  addLabel,
  itemLabel,
  renderField,
  onChange,
}: ListEditorProps) {
  const { t } = useTranslation();
  return (
    <Column>
      {values.map((value, index) => {
        const label = `${itemLabel} ${index + 1}`;
        const replaceValue = (replacement: string) =>
          onChange(values.map((other, otherIndex) => (otherIndex === index ? replacement : other)));
        return (
          <Row key={index} style={styles.item}>
            <Column grow>{renderField({ label, value, onChange: replaceValue })}</Column>
            {values.length > 1 && (
              <IconButton
                icon="close"
                label={`${t('common.remove')}: ${label}`}
                onPress={() => onChange(values.filter((_, otherIndex) => otherIndex !== index))}
              />
            )}
          </Row>
        );
      })}
      <Button
        variant="ghost"
        icon="add"
        label={addLabel}
        onPress={() => onChange([...values, newValue])}
      />
    </Column>
  );
}

function suggestNextTime(times: readonly string[]): string {
  const [hour = '0', minute = '00'] = (times.at(-1) ?? '').split(':');
  return `${String((Number(hour) + HOURS_BETWEEN_KICKOFFS) % 24).padStart(2, '0')}:${minute}`;
}

interface ScheduleOptionsFieldsProps {
  unplayedMatches: MatchSummary[];
  options: ScheduleOptions;
  onChange: (changes: Partial<ScheduleOptions>) => void;
}

export function ScheduleOptionsFields({
  unplayedMatches,
  options,
  onChange,
}: ScheduleOptionsFieldsProps) {
  const { t } = useTranslation();
  const { weekdays } = options;
  const roundLabels = new Map(
    unplayedMatches.map((match) => [getRoundNumber(match), describeRound(match)]),
  );
  const toggleWeekday = (weekday: number) =>
    onChange({
      weekdays: weekdays.includes(weekday)
        ? weekdays.filter((other) => other !== weekday)
        : [...weekdays, weekday],
    });

  return (
    <>
      <ChoiceField
        label={t('schedule.firstRound')}
        hint={t('schedule.firstRoundHint')}
        options={[...roundLabels.keys()]}
        value={options.firstRoundNumber}
        getLabel={(roundNumber) => roundLabels.get(roundNumber) ?? ''}
        onChange={(firstRoundNumber) => onChange({ firstRoundNumber })}
      />
      <DateTimeField
        mode="date"
        label={t('schedule.firstDate')}
        value={options.firstDate}
        onChange={(firstDate) => onChange({ firstDate })}
      />
      <Field label={t('schedule.weekdays')}>
        <Row wrap>
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(addDays(REFERENCE_SUNDAY, weekday))}
              isSelected={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </Row>
      </Field>
      <ListEditor
        values={options.venues}
        newValue=""
        itemLabel={t('schedule.venue')}
        addLabel={t('schedule.addVenue')}
        renderField={({ onChange: onChangeText, ...props }) => (
          <TextField
            {...props}
            autoCapitalize="words"
            maxLength={LIMITS.venueLength.max}
            onChangeText={onChangeText}
          />
        )}
        onChange={(venues) => onChange({ venues })}
      />
      <ListEditor
        values={options.times}
        newValue={suggestNextTime(options.times)}
        itemLabel={t('schedule.time')}
        addLabel={t('schedule.addTime')}
        renderField={(props) => <DateTimeField mode="time" {...props} />}
        onChange={(times) => onChange({ times })}
      />
    </>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-end' } });
