import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '@/theme/tokens';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** `detail` has no padding, for lists and tables that reach its edges. */
  variant?: 'hero' | 'summary' | 'detail';
  borderColor?: string;
  onPress?: () => void;
}

export function Card({
  variant = 'summary',
  borderColor = colors.border,
  onPress,
  style,
  ...props
}: CardProps) {
  const cardStyle = [styles.card, styles[variant], { borderColor }, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  hero: { padding: spacing.md, gap: spacing.sm, backgroundColor: colors.surfaceRaised },
  summary: { padding: spacing.md, gap: spacing.sm },
  detail: {},
});
