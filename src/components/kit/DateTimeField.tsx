import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform, StyleSheet } from 'react-native';
import { getLanguage } from '@/i18n';
import { formatFullDate, toDeviceDate } from '@/i18n/dates';
import { colors, sizes } from '@/theme/tokens';
import type { DateTimeFieldProps } from './date-time-props';
import { Field, fieldStyles } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps) {
  const isDate = mode === 'date';
  const displayedValue = isDate ? formatFullDate(value) : value;
  const pickerProps = {
    mode,
    value: isDate
      ? toDeviceDate(value)
      : new Date(`${format(new Date(), 'yyyy-MM-dd')}T${value}:00`),
    onValueChange: (_: unknown, selected: Date) =>
      onChange(format(selected, isDate ? 'yyyy-MM-dd' : 'HH:mm')),
  };

  return (
    <Field {...field}>
      {Platform.OS === 'ios' ? (
        <Row style={styles.iosRow}>
          <DateTimePicker
            {...pickerProps}
            accessibilityLabel={field.label}
            display="compact"
            themeVariant="dark"
            accentColor={colors.link}
            locale={getLanguage()}
          />
        </Row>
      ) : (
        <Touchable
          aria-label={`${field.label}, ${displayedValue}`}
          onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
          style={fieldStyles.frame}
        >
          <Row>
            <Text grow>{displayedValue}</Text>
            <Icon name={isDate ? 'calendar' : 'clock'} color={colors.textMuted} />
          </Row>
        </Touchable>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ iosRow: { minHeight: sizes.control } });
