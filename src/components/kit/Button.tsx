import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'text',
  secondary: 'text',
  ghost: 'link',
  danger: 'dangerText',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Shares the free width of a row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  disabled,
  grow,
}: ButtonProps) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => void onPress()}
      style={[styles.button, styles[variant], grow && styles.grow, disabled && styles.disabled]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={colors[color]} />
      )}
      <Text variant="strong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  isActive?: boolean;
}

export function IconButton({ label, icon, onPress, isActive, disabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.iconButton, disabled && styles.disabled]}
    >
      <Icon
        name={icon}
        size={22}
        color={isActive ? colors.warning : colors.text}
        isFilled={isActive}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.action },
  secondary: { borderColor: colors.borderStrong },
  ghost: {},
  danger: { borderColor: colors.danger },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  iconButton: { alignItems: 'center' },
});
