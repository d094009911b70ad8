import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, spacing } from '@/theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  grow?: boolean;
}

export function Column({ gap = 'sm', grow, style, ...props }: LayoutProps) {
  return <View style={[{ gap: spacing[gap] }, grow && styles.grow, style]} {...props} />;
}

export function Row({ gap = 'sm', grow, wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return (
    <View
      style={[styles.row, { gap: spacing[gap] }, grow && styles.grow, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});
