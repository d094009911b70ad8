import type { MatchAction, MatchCommand } from '@vilacopa/engine/model';
import { t } from 'i18next';
import { showErrorToast, showToast } from '@/components/kit/Toast';
import { playResultHaptic } from '@/motion/haptics';
import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/runtime';
import { randomUUID } from '@/services/uuid';

/** `createdAt` defaults to the current time. */
type TimedAction = MatchAction & { createdAt?: string };

export function createCommand(
  runtime: Runtime,
  matchId: string,
  action: TimedAction,
): MatchCommand {
  return {
    createdAt: new Date(runtime.getServerTime()).toISOString(),
    ...action,
    matchId,
    clientId: randomUUID(),
  };
}

export function showStorageError(): void {
  showToast(t('sync.storageFailed'), 'danger');
}

/** For forms: the returned function throws `DomainError` if the engine rejects the action. */
export function useSubmitAction(
  championshipCode: string,
  matchId: string,
): (action: TimedAction) => void {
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
): (action: TimedAction) => boolean {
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
