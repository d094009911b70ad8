import { applyMatchCommand, getMatch } from '@vilacopa/engine/match';
import type { ChampionshipView, EventInput, MatchCommand } from '@vilacopa/engine/model';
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
  showErrorToast,
  Text,
} from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { describeEvent, getTeamName, joinDetails } from '@/i18n/football';
import { createCommand, showStorageError } from '@/queries/match-commands';
import { usePendingItems, useRuntime } from '@/runtime/context';
import { applyAutomaticFix, findRejectionFix, type RejectionFix } from '@/runtime/rejection-fixes';
import type { Rejection } from '@/store/command-queue';
import { EventFields, useEventForm } from './EventForm';
import type { MatchSheetProps } from './match-props';
import { NestedPenaltiesSheet } from './PenaltiesSheet';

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
  const fix = findRejectionFix(rejection);

  function applyFix(selectedFix: RejectionFix): void {
    if (selectedFix === 'editEvent' || selectedFix === 'enterPenalties') return onEdit();
    applyAutomaticFix(runtime, rejection, selectedFix, (action) =>
      createCommand(runtime, command.matchId, action),
    ).catch(showErrorToast);
  }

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
      {fix && <Button label={t(`rejectionFix.${fix}`)} onPress={() => applyFix(fix)} />}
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

interface FixEventSheetProps extends MatchSheetProps {
  input: EventInput;
  message: string;
  onSubmit: (input: EventInput) => void;
}

function FixEventSheet({ view, match, input, message, onSubmit, onClose }: FixEventSheetProps) {
  const { form, submitForm, isDirty } = useEventForm(input, onSubmit);
  return (
    <Sheet
      title={t('command.editEvent')}
      subtitle={message}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button grow label={t('common.save')} onPress={submitForm} />}
    >
      <EventFields view={view} match={match} form={form} allowsSentOff />
    </Sheet>
  );
}

/** Edits the rejected event, or the penalties of a rejected finish, against the server's view. */
function RejectionEditor({
  view,
  rejection,
  onClose,
}: {
  view: ChampionshipView;
  rejection: Rejection;
  onClose: () => void;
}) {
  const { queue } = useRuntime();
  const { command } = rejection.item;
  const sheetProps = { view, match: getMatch(view, command.matchId), onClose };

  function submitChanges(changes: object): void {
    const fixedCommand = { ...command, ...changes };
    applyMatchCommand(view, fixedCommand);
    queue.fixRejection(rejection, fixedCommand).catch(showStorageError);
    onClose();
  }

  if (!('type' in command))
    return <NestedPenaltiesSheet {...sheetProps} onSubmit={submitChanges} />;
  // `missed`, because the event was recorded before this device knew of later red cards.
  return (
    <FixEventSheet
      {...sheetProps}
      input={command}
      message={rejection.error.message}
      onSubmit={(input) => submitChanges({ ...input, missed: true })}
    />
  );
}

export const QueueSheet = withPortal(function QueueSheet({ onClose }: { onClose: () => void }) {
  const { queue, views } = useRuntime();
  const rejection = useStore(queue.store, (state) => state.rejection);
  const waitingItems = usePendingItems().filter((item) => item !== rejection?.item);
  const [isEditing, setIsEditing] = useState(false);

  const rejectedView = rejection && views.getView(rejection.item.championshipCode);
  if (isEditing && rejectedView)
    return <RejectionEditor view={rejectedView} rejection={rejection} onClose={onClose} />;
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
