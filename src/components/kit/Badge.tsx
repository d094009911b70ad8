import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '@/theme/tokens';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {tone === 'live' && <View style={styles.liveDot} />}
      <Text variant="captionStrong" style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  liveDot: { width: 6, height: 6, borderRadius: 3, backgroundColor: tones.live.foreground },
});
