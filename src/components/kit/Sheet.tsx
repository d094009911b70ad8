import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetFooterProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackAction } from '@/hooks/useBackAction';
import { colors, durations, radii, sizes, spacing } from '@/theme/tokens';
import { IconButton } from './Button';
import { confirmDiscard } from './Confirmation';
import { Column, Row } from './Layout';
import { DirtyReporterContext, TextInputContext, useOpenSheetCount } from './sheet-context';
import { Caption, Text } from './Text';

const DOUBLE_TAP_TIMEOUT_MS = 350;
const FOOTER_CLEARANCE = 88;
const ANIMATION_CONFIG = { duration: durations.normal };
// BottomSheetTextInput throws on blur in browsers.
const SheetTextInput = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the close button. */
  trailing?: ReactNode;
  /** While true, the sheet asks before it closes. */
  isDirty?: boolean;
  /** The content scrolls to the top when this changes. */
  scrollResetKey?: number;
  /** Actions that stay visible while long content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Absorbs the second tap of a double tap, which would press whatever slid under the finger. */
function DoubleTapBlocker() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

// The footer component must keep its identity, so its content is passed through a context.
const FooterContext = createContext<ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...props}>
      <Row style={[styles.footer, { paddingBottom: bottom + spacing.sm }]}>
        {use(FooterContext)}
      </Row>
    </BottomSheetFooter>
  );
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

/** Open while mounted. Wrap the component that renders it in `withPortal`. */
export function Sheet({
  title,
  subtitle,
  leading,
  trailing,
  isDirty = false,
  scrollResetKey,
  footer,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  useBackAction(requestClose);
  const reportDirty = use(DirtyReporterContext);
  useEffect(() => reportDirty?.(isDirty), [reportDirty, isDirty]);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);
  useEffect(() => {
    // The sheet observes only later keyboard events, so it would open behind a visible keyboard.
    Keyboard.dismiss();
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);

  return (
    <GestureHandlerRootView
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={requestClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        onPress={requestClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View style={styles.column}>
        <FooterContext value={footer}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            footerComponent={footer ? SheetFooter : undefined}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enablePanDownToClose={!isDirty}
            keyboardBlurBehavior="restore"
            maxDynamicContentSize={height - insets.top - spacing.xxl}
            topInset={insets.top}
            onClose={onClose}
            style={styles.sheet}
          >
            <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
              <TextInputContext value={SheetTextInput}>
                <Column
                  gap="md"
                  style={[
                    styles.content,
                    { paddingBottom: insets.bottom + (footer ? FOOTER_CLEARANCE : spacing.md) },
                  ]}
                >
                  <Row>
                    {leading}
                    <Column gap="none" grow>
                      <Text variant="title" role="heading" aria-level={2}>
                        {title}
                      </Text>
                      {subtitle ? <Caption>{subtitle}</Caption> : null}
                    </Column>
                    {trailing ?? (
                      <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
                    )}
                  </Row>
                  {children}
                </Column>
              </TextInputContext>
            </BottomSheetScrollView>
          </BottomSheet>
        </FooterContext>
      </View>
      <DoubleTapBlocker />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.borderStrong,
  },
  footer: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.md },
});
