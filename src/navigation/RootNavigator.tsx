import { PortalProvider } from '@gorhom/portal';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { cancelConfirmation } from '@/components/kit/Confirmation';
import { useOpenSheetCount } from '@/components/kit/sheet-context';
import { CrashScreen } from '@/components/layout/CrashScreen';
import { PendingScreen } from '@/components/layout/PendingState';
import { useRuntime } from '@/runtime/context';
import { SignInGate, SignInScreen, WelcomeGate } from '@/screens/account/SignInScreen';
import { DashboardScreen } from '@/screens/championship/DashboardScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MatchScreen } from '@/screens/match/MatchScreen';
import { colors } from '@/theme/tokens';
import { DeferWhenHidden } from './DeferWhenHidden';
import { deferComponent, usePreloadedModule } from './deferred';
import { createLinking } from './linking';
import type { RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.surface,
    primary: colors.link,
  },
};
const DOCUMENT_TITLE = { formatter: () => 'Vilacopa' };

const PUBLIC_DEFERRED_SCREENS = ['Account', 'Team', 'Draw', 'Invite'] as const;
const SIGNED_IN_SCREENS = [
  'CreateChampionship',
  'EditChampionship',
  'Registrations',
  'RegisterTeam',
  'Entry',
  'Knockout',
  'Schedule',
  'MyTeams',
  'TeamEditor',
  'PasteSquad',
] as const;

function createDeferredScreen(
  name: (typeof PUBLIC_DEFERRED_SCREENS | typeof SIGNED_IN_SCREENS)[number],
) {
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={deferComponent(`${name}Screen`, PendingScreen) as ComponentType}
    />
  );
}

const publicDeferredScreens = PUBLIC_DEFERRED_SCREENS.map(createDeferredScreen);
const signedInScreens = SIGNED_IN_SCREENS.map(createDeferredScreen);

export function RootNavigator() {
  const { services, session } = useRuntime();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const linking = useMemo(() => createLinking(services.backend.publicUrl), [services]);
  const isSessionExpired = useStore(session.store, ({ isExpired }) => isExpired);
  // TalkBack ignores `aria-modal`, so the screen behind a sheet is hidden explicitly.
  const isHiddenBySheet = useOpenSheetCount((count) => Platform.OS === 'android' && count > 0);
  const [isReady, setIsReady] = useState(false);
  usePreloadedModule();

  useEffect(() => {
    if (isReady && isSessionExpired) navigationRef.navigate('SignIn');
  }, [isReady, isSessionExpired, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <PortalProvider>
        {/* If Android flattened this view, toggling `aria-hidden` would remount the native stack. */}
        <View collapsable={false} aria-hidden={isHiddenBySheet} style={styles.screens}>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenListeners={{ focus: cancelConfirmation }}
            layout={({ children, navigation }) => (
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onReset={() => navigation.reset({ routes: [{ name: 'Home' }] })}
              >
                {children}
              </ErrorBoundary>
            )}
          >
            <Stack.Screen
              name="Home"
              component={HomeScreen}
              layout={({ children }) => (
                <DeferWhenHidden>
                  <WelcomeGate>{children}</WelcomeGate>
                </DeferWhenHidden>
              )}
            />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Championship" component={DashboardScreen} />
            <Stack.Screen name="Match" component={MatchScreen} />
            {publicDeferredScreens}
            <Stack.Group screenLayout={({ children }) => <SignInGate>{children}</SignInGate>}>
              {signedInScreens}
            </Stack.Group>
          </Stack.Navigator>
        </View>
      </PortalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
