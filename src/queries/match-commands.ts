import type { MatchAction, MatchCommand } from '@vilacopa/engine/model';
import { t } from 'i18next';
import { showErrorToast, showToast } from '@/components/kit/Toast';
import { playResultHaptic } from '@/motion/haptics';
import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/runtime';
import { randomUUID } from '@/services/uuid';

export function createCommand(
  runtime: Runtime,
  matchId: string,
  action: MatchAction,
): MatchCommand {
  return {
    ...action,
    matchId,
    clientId: randomUUID(),
    createdAt: new Date(runtime.getServerTime()).toISOString(),
  };
}

export function showStorageError(): void {
  showToast(t('sync.storageFailed'), 'danger');
}

/** For forms: the returned function throws `DomainError` if the engine rejects the action. */
export function useSubmitAction(
  championshipCode: string,
  matchId: string,
): (action: MatchAction) => void {
  const runtime = useRuntime();
  return (action) => {
    runtime
      .recordCommand(championshipCode, createCommand(runtime, matchId, action))
      .catch(showStorageError);
    playResultHaptic(true);
  };
}

/** For buttons: the returned function displays a rejection as a toast and reports whether it succeeded. */
export function useRecordAction(
  championshipCode: string,
  matchId: string,
): (action: MatchAction) => boolean {
  const submitAction = useSubmitAction(championshipCode, matchId);
  return (action) => {
    try {
      submitAction(action);
      return true;
    } catch (error) {
      playResultHaptic(false);
      showErrorToast(error);
      return false;
    }
  };
}
