import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';
import { Icon, Text, Touchable } from '@/components/kit';
import type { IconName } from '@/components/kit/icon-set';
import { deferComponent } from '@/navigation/deferred';
import { useIsOnline, usePendingItems, useRuntime } from '@/runtime/context';
import { colors, spacing } from '@/theme/tokens';

// A command that is sent promptly must not make the bar flash.
const SENDING_DISPLAY_DELAY_MS = 2000;

const QueueSheet = deferComponent('QueueSheet');

function useSyncStatus(count: number): { icon: IconName; label: string; color: string } | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isRejected = useStore(useRuntime().queue.store, ({ rejection }) => rejection !== null);
  const [isSendingSlowly] = useDebounce(count > 0, SENDING_DISPLAY_DELAY_MS);

  if (isRejected) return { icon: 'warning', label: t('sync.rejected'), color: colors.dangerText };
  if (!isOnline)
    return {
      icon: 'offline',
      label: count > 0 ? t('sync.offlinePending', { count }) : t('sync.offline'),
      color: colors.warning,
    };
  return count > 0 && isSendingSlowly
    ? { icon: 'upload', label: t('sync.sending', { count }), color: colors.warning }
    : null;
}

export function SyncBar() {
  const pendingCount = usePendingItems().length;
  const status = useSyncStatus(pendingCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && pendingCount === 0) setIsSheetOpen(false);
  if (!status) return null;

  const style = [styles.bar, { backgroundColor: status.color }];
  const content = (
    <>
      <Icon name={status.icon} size={16} color={colors.textInverse} />
      <Text variant="captionStrong" color="textInverse">
        {status.label}
      </Text>
    </>
  );
  if (pendingCount === 0)
    return (
      <View aria-live="polite" style={style}>
        {content}
      </View>
    );
  return (
    <>
      <Touchable aria-live="polite" onPress={() => setIsSheetOpen(true)} style={style}>
        {content}
        <Icon name="forward" size={16} color={colors.textInverse} />
      </Touchable>
      {isSheetOpen && <QueueSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
});
