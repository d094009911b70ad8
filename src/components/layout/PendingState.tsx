import { NetworkError } from '@vilacopa/contract/errors';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Skeleton } from '@/components/kit';
import { getErrorMessage } from '@/i18n/errors';
import type { LoadState } from '@/navigation/deferred';
import { useRootNavigation } from '@/navigation/types';
import { Screen } from './Screen';

/** Displayed in place of data that is loading or failed to load. */
export function PendingState({ state: { error, refetch } }: { state: LoadState }) {
  const { t } = useTranslation();
  if (!error) return <Skeleton />;
  return (
    <EmptyState
      icon={error instanceof NetworkError ? 'offline' : 'warning'}
      title={t('errors.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button variant="secondary" icon="retry" label={t('common.retry')} onPress={refetch} />
    </EmptyState>
  );
}

export function PendingScreen({ state }: { state: LoadState }) {
  return (
    <Screen title="Vilacopa">
      <PendingState state={state} />
    </Screen>
  );
}

export function UnavailableScreen({
  reason,
}: {
  reason: 'championship' | 'match' | 'team' | 'entry' | 'notOwner';
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen
      title="Vilacopa"
      footer={<Button label={t('common.home')} onPress={() => navigation.popTo('Home')} />}
    >
      <EmptyState
        icon="search"
        title={t(`unavailable.${reason}`)}
        message={t(reason === 'notOwner' ? 'unavailable.notOwnerHint' : 'unavailable.hint')}
      />
    </Screen>
  );
}
