import { getTeam } from '@vilacopa/engine/view';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, showToast } from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { describeEvent, describeMatch } from '@/i18n/football';
import { useSubmitAction } from '@/queries/match-commands';
import { EventFields, toEventFormValues, useEventForm } from './EventForm';
import type { MatchSheetProps } from './match-props';
import { useInitialClockTime } from './MinuteStepper';

/** With `isTranscription`, for a paper match sheet, the form stays open and accepts events in any order. */
export const AddEventSheet = withPortal(function AddEventSheet({
  view,
  match,
  isTranscription = false,
  onClose,
}: MatchSheetProps & { isTranscription?: boolean }) {
  const { t } = useTranslation();
  const submitAction = useSubmitAction(view.code, match.id);
  const [isMissed, setIsMissed] = useState(isTranscription);
  const initialInput = {
    type: 'goal',
    teamId: getTeam(view, match.homeTeamId).id,
    ...useInitialClockTime({ view, match }),
  } as const;
  const { form, submitForm, isDirty } = useEventForm(initialInput, (input) => {
    submitAction({ kind: 'addEvent', ...input, missed: isMissed });
    if (!isTranscription) return onClose();
    showToast(describeEvent(view, input));
    form.reset(toEventFormValues({ ...input, playerId: null, playerInId: null, text: null }));
  });

  return (
    <Sheet
      title={t(isTranscription ? 'pad.transcribe' : 'command.addEvent')}
      subtitle={describeMatch(view, match)}
      isDirty={isDirty}
      scrollResetKey={form.formState.submitCount}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t(isTranscription ? 'common.saveAndAddAnother' : 'common.save')}
          onPress={submitForm}
        />
      }
    >
      <EventFields view={view} match={match} form={form} allowsSentOff={isMissed}>
        {!isTranscription && match.events.some(({ type }) => type === 'red') && (
          <Chip
            role="checkbox"
            label={t('eventForm.missed')}
            isSelected={isMissed}
            onPress={() => setIsMissed(!isMissed)}
          />
        )}
      </EventFields>
    </Sheet>
  );
});
