import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

/** Mounts and updates a hidden screen or tab at low priority: it delays no tap, and is ready when opened. */
export function DeferWhenHidden({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  // An initial null would unmount a focused screen that is hidden before the deferred render commits.
  const deferredChildren = useDeferredValue(children, isFocused ? children : null);
  return isFocused ? children : deferredChildren;
}
