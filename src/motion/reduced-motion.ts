import { AccessibilityInfo, Animated, Platform } from 'react-native';

let isMotionReduced = false;

function setMotionReduced(isEnabled: boolean): void {
  isMotionReduced = isEnabled;
}

export function observeReducedMotion(): () => void {
  void AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setMotionReduced);
  return () => subscription.remove();
}

/** A timing animation that jumps to its end when the system's reduce-motion setting is on. */
export function createTiming(value: Animated.Value, toValue: number, durationMs: number) {
  return Animated.timing(value, {
    toValue,
    duration: isMotionReduced ? 0 : durationMs,
    useNativeDriver: Platform.OS !== 'web',
  });
}

export function isReducedMotionEnabled(): boolean {
  return isMotionReduced;
}
