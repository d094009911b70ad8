import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { BrandMark } from '@/components/BrandMark';
import { Button, Column, Icon, Notice, PitchArt, Row, Text } from '@/components/kit';
import { PendingScreen } from '@/components/layout/PendingState';
import { ActionBar, SCROLL_PROPS } from '@/components/layout/Screen';
import { deferComponent } from '@/navigation/deferred';
import { useRootNavigation, type ScreenProps } from '@/navigation/types';
import { useCurrentUser, useRuntime } from '@/runtime/context';
import { colors } from '@/theme/tokens';

const SignInForm = deferComponent('SignInForm', PendingScreen);

const FEATURES = [
  { icon: 'money', textKey: 'signIn.featureRegistration' },
  { icon: 'ball', textKey: 'signIn.featureRecording' },
  { icon: 'standings', textKey: 'signIn.featureFollowing' },
] as const;

function SignInFlow({ onContinueAsVisitor }: { onContinueAsVisitor?: () => void }) {
  const { t } = useTranslation();
  const { session, preferences } = useRuntime();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const isExpired = useStore(session.store, (state) => state.isExpired);
  const [isFormOpen, setIsFormOpen] = useState(false);
  // Several gates can be in the stack; a hidden one must not take the keyboard or the Back button.
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  if (isFormOpen || user) return <SignInForm onCancel={() => setIsFormOpen(false)} />;

  const continueAsVisitor = () => {
    preferences.setState({ isVisitor: true });
    onContinueAsVisitor?.();
  };
  return (
    <Column gap="none" grow style={{ paddingTop: insets.top }}>
      <ScrollView {...SCROLL_PROPS}>
        {isExpired && <Notice tone="warning" message={t('signIn.expired')} />}
        <Column gap="lg" style={styles.hero}>
          <PitchArt width={280}>
            <BrandMark size={60} />
          </PitchArt>
          <Column gap="xs">
            <Text variant="headline" align="center" role="heading" style={styles.name}>
              Vilacopa
            </Text>
            <Text variant="heading" color="textMuted" align="center">
              {t('tagline')}
            </Text>
          </Column>
          <Column style={styles.features}>
            {FEATURES.map(({ icon, textKey }) => (
              <Row key={icon}>
                <Icon name={icon} color={colors.link} />
                <Text>{t(textKey)}</Text>
              </Row>
            ))}
          </Column>
        </Column>
      </ScrollView>
      <ActionBar bottomInset={insets.bottom}>
        <Button icon="mail" label={t('signIn.withEmail')} onPress={() => setIsFormOpen(true)} />
        <Button variant="ghost" label={t('signIn.asVisitor')} onPress={continueAsVisitor} />
      </ActionBar>
    </Column>
  );
}

/** Sign-in is complete once the account also has a name. */
function useIsSignedIn(): boolean {
  return Boolean(useCurrentUser()?.displayName);
}

/** Replaces Home until the user signs in or chooses to be a visitor. */
export function WelcomeGate({ children }: { children: ReactNode }) {
  const isVisitor = useStore(useRuntime().preferences, (state) => state.isVisitor);
  return useIsSignedIn() || isVisitor ? children : <SignInFlow />;
}

/** Replaces a screen that requires an account, so that signing in ends on that screen. */
export function SignInGate({ children }: { children: ReactNode }) {
  const navigation = useRootNavigation();
  return useIsSignedIn() ? (
    children
  ) : (
    <SignInFlow onContinueAsVisitor={() => navigation.goBack()} />
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const isSignedIn = useIsSignedIn();
  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);
  return <SignInGate>{null}</SignInGate>;
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  name: { fontSize: 36, lineHeight: 44 },
  features: { maxWidth: '100%' },
});
