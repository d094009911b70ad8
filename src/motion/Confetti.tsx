import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors } from '@/theme/tokens';
import { createTiming } from './reduced-motion';

const PARTICLE_COUNT = 14;
const DURATION_MS = 900;

/** Plays one burst from the centre of its parent when mounted. */
export function Confetti({ color }: { color: string }) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = createTiming(progress, 1, DURATION_MS);
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const interpolateTo = (endValue: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [0, endValue] });
  const opacity = progress.interpolate({
    inputRange: [0, 0.05, 0.7, 1],
    outputRange: [0, 1, 1, 0],
  });
  const particleColors = [color, colors.warning, colors.text];
  return (
    <View style={styles.origin}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => {
        const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
        const transform = [
          { rotate: `${angle}rad` },
          { translateX: interpolateTo(index % 2 === 0 ? 160 : 90) },
        ];
        return (
          <Animated.View
            key={index}
            style={[
              styles.particle,
              { backgroundColor: particleColors[index % 3], opacity, transform },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 12, height: 6, borderRadius: 2 },
});
