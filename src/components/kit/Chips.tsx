import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '@/theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, role = 'radio' }: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="strong" color={isSelected ? 'text' : 'textMuted'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChipGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function ChipGroup<Value extends string | number | boolean | null>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
});
