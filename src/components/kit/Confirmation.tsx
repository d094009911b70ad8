import { t } from 'i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { colors, spacing } from '@/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

const useConfirmationStore = create<{
  request: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null;
}>(() => ({ request: null }));

function submitAnswer(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

export function cancelConfirmation(): void {
  submitAnswer(false);
}

export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) =>
    useConfirmationStore.setState({ request: { ...request, resolve } }),
  );
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  });
}

export function ConfirmationHost() {
  const { request } = useConfirmationStore();
  if (!request) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={request.title}
      onRequestClose={cancelConfirmation}
    >
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Card variant="hero" testID="confirmation" style={styles.dialog}>
          <Text variant="title" role="heading" aria-level={2}>
            {request.title}
          </Text>
          <Text>{request.message}</Text>
          <Row wrap>
            <Button
              grow
              variant="secondary"
              label={t('common.cancel')}
              onPress={cancelConfirmation}
            />
            <Button
              grow
              variant={request.isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel}
              onPress={() => submitAnswer(true)}
            />
          </Row>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  dialog: { width: '100%', maxWidth: 400, padding: spacing.lg, gap: spacing.md },
});
