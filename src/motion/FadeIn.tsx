import { useEffect, useState, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { durations } from '@/theme/tokens';
import { createTiming } from './reduced-motion';

export function FadeIn({ children }: { children: ReactNode }) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = createTiming(progress, 1, durations.slow);
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [12, 0] });
  return (
    <Animated.View style={{ opacity: progress, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
