import { memo, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { colors } from '@/theme/tokens';
import { createTiming } from './reduced-motion';

const DIAMETER = 320;
const DURATION_MS = 800;

// Each dash of a ring is one particle, so the entire burst is a single animated view.
const Particles = memo(function Particles({ color }: { color: string }) {
  return (
    <Svg
      width={DIAMETER}
      height={DIAMETER}
      viewBox="-160 -160 320 320"
      fill="none"
      strokeWidth={14}
    >
      <Circle r={150} stroke={color} strokeDasharray="7 36" />
      <Circle r={112} stroke={colors.warning} strokeDasharray="6 44" />
      <Circle r={74} stroke={colors.text} strokeDasharray="5 41" />
    </Svg>
  );
});

/** Plays one burst from the centre of its parent when mounted. */
export function Confetti({ color }: { color: string }) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = createTiming(progress, 1, DURATION_MS);
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const opacity = progress.interpolate({ inputRange: [0, 0.7, 1], outputRange: [1, 1, 0] });
  return (
    <Animated.View
      aria-hidden
      style={[styles.burst, { opacity, transform: [{ scale: progress }] }]}
    >
      <Particles color={color} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    margin: -DIAMETER / 2,
    pointerEvents: 'none',
  },
});
