import { Suspense, use } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button, Caption, Column, Row, showErrorToast } from '@/components/kit';
import { spacing, tones } from '@/theme/tokens';
import { App } from '../../App';
import { TEST_LOGINS, type TestRole } from '../test-logins';
import { createDevEnvironment, type DevEnvironment } from './environments';

const environmentPromise = createDevEnvironment();

function TestLoginBar({ runtime, createTestSession }: DevEnvironment) {
  const session = useStore(runtime.session.store, (state) => state.session);
  if (session) return null;
  const signIn = (role: TestRole) =>
    createTestSession(role).then(
      ({ token, user }) => runtime.session.saveSession({ token, user }),
      showErrorToast,
    );
  return (
    <Column gap="none" style={styles.bar}>
      <Caption align="center" color="warning">
        Test logins
      </Caption>
      <Row gap="none">
        {(Object.keys(TEST_LOGINS) as TestRole[]).map((role) => (
          <Button key={role} grow variant="ghost" label={role} onPress={() => signIn(role)} />
        ))}
      </Row>
    </Column>
  );
}

function LoadedApp() {
  const environment = use(environmentPromise);
  return (
    <Column gap="none" grow>
      <App runtime={environment.runtime} />
      <TestLoginBar {...environment} />
    </Column>
  );
}

export function DevApp() {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.xs,
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: tones.warning.background,
  },
});
