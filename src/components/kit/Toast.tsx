import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { getErrorMessage } from '@/i18n/errors';
import { radii, sizes, spacing, tones, type Tone } from '@/theme/tokens';
import { Notice } from './Notice';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 50;

const useToastStore = create<{ toast: { message: string; tone: Tone } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, tone: Tone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'danger');
}

/** Displayed at the top and transparent to touches, so that it never blocks the match pad. */
export function ToastHost() {
  const { toast } = useToastStore();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToastStore.setState({ toast: null }),
      BASE_DURATION_MS + DURATION_PER_CHARACTER_MS * toast.message.length,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: top + spacing.sm }]}>
      <View style={[styles.toast, { borderColor: tones[toast.tone].foreground }]}>
        <Notice {...toast} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    borderWidth: 1,
    borderRadius: radii.md + 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.5)',
  },
});
