import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactNode } from 'react';
import { DeferWhenHidden } from '@/navigation/DeferWhenHidden';

// The navigator toggles the inherited `pointer-events`, which would restyle every element of two tabs.
const PANEL_STYLE: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  contain: 'strict',
  pointerEvents: 'auto',
};

/** A hidden tab keeps its layout but is neither painted nor reachable by keyboard. */
export function TabPanel({ children }: { children: ReactNode }) {
  return (
    <div style={{ ...PANEL_STYLE, contentVisibility: useIsFocused() ? 'visible' : 'hidden' }}>
      <DeferWhenHidden>{children}</DeferWhenHidden>
    </div>
  );
}
