import type { MatchEvent } from '@vilacopa/engine/model';
import { useTranslation } from 'react-i18next';
import { Button, requestConfirmation } from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { describeEvent } from '@/i18n/football';
import { useRecordAction, useSubmitAction } from '@/queries/match-commands';
import { EventFields, useEventForm } from './EventForm';
import type { MatchSheetProps } from './match-props';

export const EditEventSheet = withPortal(function EditEventSheet({
  view,
  match,
  event,
  onClose,
}: MatchSheetProps & { event: MatchEvent }) {
  const { t } = useTranslation();
  const submitAction = useSubmitAction(view.code, match.id);
  const recordAction = useRecordAction(view.code, match.id);
  const { form, submitForm, isDirty } = useEventForm(event, (input) => {
    submitAction({ kind: 'editEvent', eventId: event.id, ...input });
    onClose();
  });

  async function confirmRemoval(): Promise<void> {
    const request = {
      title: t('eventForm.removeTitle'),
      message: describeEvent(view, event),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (
      (await requestConfirmation(request)) &&
      recordAction({ kind: 'removeEvent', eventId: event.id })
    )
      onClose();
  }

  // The shirts must not reflect the event that is being changed.
  const otherEvents = match.events.filter(({ sequence }) => sequence !== event.sequence);
  return (
    <Sheet
      title={t('command.editEvent')}
      subtitle={describeEvent(view, event)}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            variant="danger"
            icon="delete"
            label={t('common.remove')}
            onPress={confirmRemoval}
          />
          <Button grow label={t('common.save')} onPress={submitForm} />
        </>
      }
    >
      <EventFields
        view={view}
        match={{ ...match, events: otherEvents }}
        form={form}
        allowsSentOff
      />
    </Sheet>
  );
});
