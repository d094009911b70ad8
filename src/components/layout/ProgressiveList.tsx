import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState, type ReactNode } from 'react';

/**
 * Mounts the first `initialCount` children at once, and the rest at low priority after the first focus.
 * Tabs use it because `FlatList` stops at its first batch when a browser measures it while hidden.
 */
export function ProgressiveList({
  initialCount,
  children,
}: {
  initialCount: number;
  children: ReactNode[];
}) {
  const [isComplete, setIsComplete] = useState(false);
  useFocusEffect(useCallback(() => startTransition(() => setIsComplete(true)), []));
  return isComplete ? children : children.slice(0, initialCount);
}
