import { getMatchPhase } from '@vilacopa/engine/match';
import { useTranslation } from 'react-i18next';
import { Button, Divider, requestConfirmation } from '@/components/kit';
import { useRecordAction } from '@/queries/match-commands';
import type { MatchProps } from './match-props';

export function ClockButton({ view, match }: MatchProps) {
  const { t } = useTranslation();
  const recordAction = useRecordAction(view.code, match.id);
  const phase = getMatchPhase(match);
  if (phase === 'secondHalf' || phase === 'reopened') return null;

  async function confirmHalfTime(): Promise<void> {
    const request = {
      title: t('pad.halfTimeTitle'),
      message: t('pad.halfTimeMessage'),
      confirmLabel: t('phase.halfTime'),
    };
    if (await requestConfirmation(request)) recordAction({ kind: 'startHalfTime' });
  }

  return (
    <>
      <Divider />
      {phase === 'firstHalf' ? (
        <Button
          variant="ghost"
          icon="pause"
          label={t('phase.halfTime')}
          onPress={confirmHalfTime}
        />
      ) : (
        <Button
          variant="ghost"
          icon="play"
          label={t('command.startSecondHalf')}
          onPress={() => recordAction({ kind: 'startSecondHalf' })}
        />
      )}
    </>
  );
}
