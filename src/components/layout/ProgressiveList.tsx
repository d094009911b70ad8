import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts the first `initialCount` children at once and the rest at low priority. Tabs use it instead of
 * `FlatList`, which stops at its first batch when a browser measures it while hidden.
 */
export function ProgressiveList({
  initialCount,
  children,
}: {
  initialCount: number;
  children: ReactNode[];
}) {
  return children.slice(0, useDeferredValue(Infinity, initialCount));
}
