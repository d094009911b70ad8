import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/kit';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="whistle" title={t('errors.crashTitle')} message={t('errors.crashMessage')}>
      <Button label={t('errors.backToHome')} onPress={resetErrorBoundary} />
    </EmptyState>
  );
}
