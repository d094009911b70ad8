import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationHost } from '@/components/kit/Confirmation';
import { KeyboardProvider } from '@/components/kit/keyboard';
import { ToastHost } from '@/components/kit/Toast';
import { CrashScreen } from '@/components/layout/CrashScreen';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Runtime } from '@/runtime/runtime';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';
import { colors } from '@/theme/tokens';

export function App({ runtime }: { runtime: Runtime }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
      <StatusBar style="light" />
      <KeyboardProvider>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <RuntimeProvider runtime={runtime}>
            <RootNavigator />
            <ConfirmationHost />
            <ToastHost />
          </RuntimeProvider>
        </ErrorBoundary>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { backgroundColor: colors.background } });
