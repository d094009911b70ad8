import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

/** Mounts and updates a hidden screen or tab at low priority: it delays no tap, and is ready when opened. */
export function DeferWhenHidden({ children }: { children: ReactNode }) {
  const deferredChildren = useDeferredValue(children, null);
  return useIsFocused() ? children : deferredChildren;
}
