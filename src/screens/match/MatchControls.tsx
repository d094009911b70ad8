import { findResultLockError } from '@vilacopa/engine/bracket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, requestConfirmation, Row } from '@/components/kit';
import { useRecordAction } from '@/queries/match-commands';
import { useRuntime } from '@/runtime/context';
import { AddEventSheet } from './AddEventSheet';
import type { MatchProps } from './match-props';
import { MatchPad } from './MatchPad';
import { ResultPictureSheet } from './ResultPictureSheet';

function FinishedControls({ view, match }: MatchProps) {
  const { t } = useTranslation();
  const recordAction = useRecordAction(view.code, match.id);
  const [isPictureOpen, setIsPictureOpen] = useState(false);

  async function confirmReopening(): Promise<void> {
    const request = {
      title: t('pad.reopenTitle'),
      message: t('pad.reopenMessage'),
      confirmLabel: t('pad.reopen'),
    };
    if (await requestConfirmation(request)) recordAction({ kind: 'reopenMatch' });
  }

  return (
    <Row>
      {!findResultLockError(view, match) && (
        <Button
          grow
          variant="secondary"
          icon="edit"
          label={t('pad.reopen')}
          onPress={confirmReopening}
        />
      )}
      <Button grow icon="share" label={t('share.result')} onPress={() => setIsPictureOpen(true)} />
      {isPictureOpen && (
        <ResultPictureSheet view={view} match={match} onClose={() => setIsPictureOpen(false)} />
      )}
    </Row>
  );
}

/** The organiser's controls for the match's status. */
export function MatchControls({ view, match }: MatchProps) {
  const { t } = useTranslation();
  const recordAction = useRecordAction(view.code, match.id);
  const runtime = useRuntime();
  const [isTranscribing, setIsTranscribing] = useState(false);

  function startTranscription(): void {
    // Dated at the kickoff, because suspensions follow the order in which matches were played.
    const startedAtMs = Math.min(
      runtime.getServerTime(),
      match.kickoff ? Date.parse(match.kickoff) : Infinity,
    );
    setIsTranscribing(
      recordAction({ kind: 'startMatch', createdAt: new Date(startedAtMs).toISOString() }),
    );
  }

  if (match.status === 'finished') return <FinishedControls view={view} match={match} />;
  if (match.status === 'in_progress') {
    return (
      <>
        <MatchPad view={view} match={match} />
        {isTranscribing && (
          <AddEventSheet
            view={view}
            match={match}
            isTranscription
            onClose={() => setIsTranscribing(false)}
          />
        )}
      </>
    );
  }
  if (!match.homeTeamId || !match.awayTeamId)
    return <Caption align="center">{t('pad.awaitingTeams')}</Caption>;
  return (
    <Row>
      <Button
        grow
        variant="secondary"
        icon="paste"
        label={t('pad.transcribe')}
        onPress={startTranscription}
      />
      <Button
        grow
        icon="whistle"
        label={t('command.startMatch')}
        onPress={() => recordAction({ kind: 'startMatch' })}
      />
    </Row>
  );
}
