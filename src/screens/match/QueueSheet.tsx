import { applyMatchCommand, getMatch } from '@vilacopa/engine/match';
import type {
  ChampionshipView,
  EventInput,
  MatchAction,
  MatchCommand,
} from '@vilacopa/engine/model';
import { t } from 'i18next';
import { useState } from 'react';
import { useStore } from 'zustand';
import {
  Button,
  Caption,
  Card,
  ListCard,
  ListRow,
  Notice,
  requestConfirmation,
  Row,
  SectionTitle,
  Text,
} from '@/components/kit';
import { Sheet, withPortal } from '@/components/kit/Sheet';
import { describeEvent, getTeamName, joinDetails } from '@/i18n/football';
import { createCommand, showStorageError } from '@/queries/match-commands';
import { usePendingItems, useRuntime } from '@/runtime/context';
import type { Rejection } from '@/store/command-queue';
import { EventFields, useEventForm } from './EventForm';

/** The command that must precede the rejected one, if the match's status was the cause. */
const PREREQUISITE_BY_ERROR_CODE: Record<string, MatchAction> = {
  match_finished: { kind: 'reopenMatch' },
  match_not_started: { kind: 'startMatch' },
};

function describeCommand(
  view: ChampionshipView | null | undefined,
  command: MatchCommand,
): { title: string; subtitle?: string } {
  const match = view?.matches.find(({ id }) => id === command.matchId);
  if (!view || !match) return { title: t(`command.${command.kind}`) };
  const event =
    'type' in command
      ? command
      : match.events.find(({ id }) => 'eventId' in command && id === command.eventId);
  return {
    title: joinDetails(
      command.kind !== 'addEvent' && t(`command.${command.kind}`),
      event && describeEvent(view, event),
    ),
    subtitle: `${getTeamName(view, match.homeTeamId)} ${t('match.versus')} ${getTeamName(view, match.awayTeamId)}`,
  };
}

function RejectionCard({ rejection, onEdit }: { rejection: Rejection; onEdit: () => void }) {
  const runtime = useRuntime();
  const { command, championshipCode } = rejection.item;
  const { title, subtitle } = describeCommand(runtime.views.getView(championshipCode), command);
  const prerequisite = PREREQUISITE_BY_ERROR_CODE[rejection.error.code];
  const applyFix = (fix: MatchCommand) =>
    runtime.queue.fixRejection(rejection, fix).catch(showStorageError);

  async function confirmDiscard(): Promise<void> {
    const request = {
      title: t('sync.discardTitle'),
      message: title,
      confirmLabel: t('common.discard'),
      isDestructive: true,
    };
    if (await requestConfirmation(request))
      await runtime.queue.discardRejection(rejection).catch(showStorageError);
  }

  return (
    <Card variant="hero">
      <Text variant="heading">{title}</Text>
      <Caption>{subtitle}</Caption>
      <Notice tone="danger" message={rejection.error.message} />
      {prerequisite && (
        <Button
          label={t('sync.fixWith', { action: t(`command.${prerequisite.kind}`) })}
          onPress={() => applyFix(createCommand(runtime, command.matchId, prerequisite))}
        />
      )}
      {!prerequisite && 'type' in command && (
        <Button icon="edit" label={t('sync.fix')} onPress={onEdit} />
      )}
      {command.kind === 'undoEvent' && rejection.error.code === 'event_not_latest' && (
        <Button
          label={t('sync.removeAnyway')}
          onPress={() => applyFix({ ...command, kind: 'removeEvent' })}
        />
      )}
      <Row>
        <Button grow variant="danger" label={t('common.discard')} onPress={confirmDiscard} />
        <Button
          grow
          variant="secondary"
          label={t('common.retry')}
          onPress={() => runtime.queue.clearRejection()}
        />
      </Row>
    </Card>
  );
}

interface FixEventSheetProps {
  view: ChampionshipView;
  rejection: Rejection;
  command: MatchCommand & EventInput;
  onClose: () => void;
}

function FixEventSheet({ view, rejection, command, onClose }: FixEventSheetProps) {
  const { queue } = useRuntime();
  const { form, submitForm, isDirty } = useEventForm(command, (input) => {
    // The event was recorded before this device knew of later red cards.
    const fixedCommand = { ...command, ...input, missed: true };
    applyMatchCommand(view, fixedCommand);
    queue.fixRejection(rejection, fixedCommand).catch(showStorageError);
    onClose();
  });
  return (
    <Sheet
      title={t('command.editEvent')}
      subtitle={rejection.error.message}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button grow label={t('common.save')} onPress={submitForm} />}
    >
      <EventFields view={view} match={getMatch(view, command.matchId)} form={form} allowsSentOff />
    </Sheet>
  );
}

export const QueueSheet = withPortal(function QueueSheet({ onClose }: { onClose: () => void }) {
  const { queue, views } = useRuntime();
  const rejection = useStore(queue.store, (state) => state.rejection);
  const waitingItems = usePendingItems().filter((item) => item !== rejection?.item);
  const [isEditing, setIsEditing] = useState(false);

  const rejectedView = rejection && views.getView(rejection.item.championshipCode);
  if (isEditing && rejectedView && 'type' in rejection.item.command) {
    return (
      <FixEventSheet
        view={rejectedView}
        rejection={rejection}
        command={rejection.item.command}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('sync.title')}
      subtitle={t(rejection ? 'sync.stoppedExplanation' : 'sync.explanation')}
      onClose={onClose}
    >
      {rejection ? (
        <RejectionCard rejection={rejection} onEdit={() => setIsEditing(true)} />
      ) : (
        <Button
          variant="secondary"
          icon="upload"
          label={t('sync.sendNow')}
          onPress={() => queue.resumeSending()}
        />
      )}
      {waitingItems.length > 0 && (
        <>
          <SectionTitle>{t('sync.waiting')}</SectionTitle>
          <ListCard>
            {waitingItems.map(({ command, championshipCode }) => (
              <ListRow
                key={command.clientId}
                {...describeCommand(views.getView(championshipCode), command)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
});
