import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/kit';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/components/kit/keyboard';
import { colors, sizes, spacing } from '@/theme/tokens';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** The main actions, pinned under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** Set when `children` is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
}

export function ActionBar({
  children,
  bottomInset = 0,
}: {
  children: ReactNode;
  bottomInset?: number;
}) {
  return (
    <View style={[styles.actionBar, { paddingBottom: bottomInset }]}>
      <Column style={styles.actions}>{children}</Column>
    </View>
  );
}

export function Screen({ children, footer, hasOwnScroll, ...header }: ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, !footer && { paddingBottom: bottom }]}>
      <Header {...header} />
      {hasOwnScroll ? (
        children
      ) : (
        <KeyboardAwareScrollView {...SCROLL_PROPS} bottomOffset={footerHeight + spacing.lg}>
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <ActionBar bottomInset={bottom}>{footer}</ActionBar>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    padding: spacing.md,
    gap: spacing.md,
  },
  actionBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  actions: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
});

/** For every vertical scroll view and list: a centred column that is also scrollable by keyboard. */
export const SCROLL_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  tabIndex: 0,
} as const;
