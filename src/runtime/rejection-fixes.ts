import { getMatch } from '@vilacopa/engine/match';
import type { MatchAction, MatchCommand } from '@vilacopa/engine/model';
import type { Rejection } from '@/store/command-queue';
import type { Runtime } from './runtime';

export type AutomaticFix = 'startFirst' | 'reopenFirst' | 'removeInstead' | 'omitPenalties';
export type RejectionFix = AutomaticFix | 'enterPenalties' | 'editEvent';

const FIX_BY_ERROR_CODE: Record<string, RejectionFix> = {
  match_not_started: 'startFirst',
  match_finished: 'reopenFirst',
  event_not_latest: 'removeInstead',
  unexpected_penalties: 'omitPenalties',
  penalties_required: 'enterPenalties',
};

/** Returns null if the command can only be discarded or retried. */
export function findRejectionFix({ item, error }: Rejection): RejectionFix | null {
  return FIX_BY_ERROR_CODE[error.code] ?? ('type' in item.command ? 'editEvent' : null);
}

export async function applyAutomaticFix(
  runtime: Runtime,
  rejection: Rejection,
  fix: AutomaticFix,
  createCommand: (action: MatchAction) => MatchCommand,
): Promise<void> {
  const { queue } = runtime;
  const { command, championshipCode } = rejection.item;
  const getPendingMatch = () => getMatch(runtime.getPendingView(championshipCode), command.matchId);

  if (fix === 'startFirst')
    await queue.fixRejection(rejection, createCommand({ kind: 'startMatch' }));
  if (fix === 'omitPenalties')
    await queue.fixRejection(rejection, {
      ...command,
      kind: 'finishMatch',
      homePens: null,
      awayPens: null,
    });
  if (fix === 'removeInstead' && command.kind === 'undoEvent')
    await queue.fixRejection(rejection, { ...command, kind: 'removeEvent' });
  if (fix === 'reopenFirst') {
    const { homePens, awayPens } = getPendingMatch();
    await queue.fixRejection(rejection, createCommand({ kind: 'reopenMatch' }));
    // The other device's result must not stay revoked.
    if (getPendingMatch().status === 'in_progress')
      await runtime.recordCommand(
        championshipCode,
        createCommand({ kind: 'finishMatch', homePens, awayPens }),
      );
  }
}
