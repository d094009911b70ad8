import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/theme/tokens';

/** Decorative: the adjacent text states the value. */
export function ProgressBar({
  fraction,
  color = colors.success,
}: {
  fraction: number;
  color?: string;
}) {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${100 * fraction}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.sm, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: radii.sm },
});
