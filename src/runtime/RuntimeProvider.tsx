import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { applyLanguage } from '@/i18n';
import { observeReducedMotion } from '@/motion/reduced-motion';
import { useBundledFonts } from '@/theme/fonts';
import { RuntimeContext } from './context';
import type { Runtime } from './runtime';

function observeAppState(): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

/** Renders its children once the stored state and the fonts are loaded. */
export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const { showBoundary } = useErrorBoundary();
  const [isRestored, setIsRestored] = useState(false);
  const areFontsReady = useBundledFonts();

  useEffect(() => observeAppState(), []);
  useEffect(() => observeReducedMotion(), []);
  useEffect(() => {
    runtime
      .restoreState()
      .then(() => applyLanguage(runtime.preferences.getState().language))
      .then(() => setIsRestored(true), showBoundary)
      .finally(hideSplashScreen);
  }, [runtime, showBoundary]);
  useEffect(() => (isRestored ? runtime.startSync() : undefined), [runtime, isRestored]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        {isRestored && areFontsReady && children}
      </QueryClientProvider>
    </RuntimeContext>
  );
}
