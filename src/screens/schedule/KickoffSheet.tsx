import { LIMITS } from '@vilacopa/engine/model';
import { findScheduleConflicts, listVenues } from '@vilacopa/engine/schedule';
import { splitLocalDateTime } from '@vilacopa/engine/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, Column, Notice, Row, TextField } from '@/components/kit';
import { DateTimeField } from '@/components/kit/DateTimeField';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { describeMatch } from '@/i18n/football';
import { useScheduleMatches } from '@/queries/championships';
import type { MatchSheetProps } from '@/screens/match/match-props';
import { useEarliestDate } from './useEarliestDate';

const DEFAULT_KICKOFF_TIME = '15:00';

export const KickoffSheet = withPortal(function KickoffSheet({
  view,
  match,
  onClose,
}: MatchSheetProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useScheduleMatches(view.id);
  const earliestDate = useEarliestDate(view);
  const [changes, setChanges] = useState<{ date?: string; time?: string; venue?: string }>({});
  const { date, time, venue } = {
    ...splitLocalDateTime(match.localKickoff ?? `${earliestDate}T${DEFAULT_KICKOFF_TIME}`),
    venue: match.venue ?? '',
    ...changes,
  };
  const localKickoff = date && time ? `${date}T${time}` : null;
  const conflicts = findScheduleConflicts(
    { ...match, localKickoff, venue },
    view.matches,
    view.halfMinutes,
  );
  const knownVenues = listVenues(view.matches);

  const createSetter = (field: keyof typeof changes) => (value: string) =>
    setChanges({ ...changes, [field]: value });
  const saveKickoff = (kickoff: string | null) =>
    mutate({ assignments: [{ matchId: match.id, kickoff, venue }] }, { onSuccess: onClose });

  return (
    <Sheet
      title={t('schedule.kickoffTitle')}
      subtitle={describeMatch(view, match)}
      isDirty={Object.keys(changes).length > 0}
      onClose={onClose}
    >
      <Row>
        <Column grow>
          <DateTimeField
            mode="date"
            label={t('schedule.date')}
            value={date}
            onChange={createSetter('date')}
          />
        </Column>
        <Column grow>
          <DateTimeField
            mode="time"
            label={t('schedule.time')}
            value={time}
            onChange={createSetter('time')}
          />
        </Column>
      </Row>
      <TextField
        label={t('schedule.venue')}
        autoCapitalize="words"
        maxLength={LIMITS.venueLength.max}
        value={venue}
        onChangeText={createSetter('venue')}
      />
      {knownVenues.length > 0 && (
        <ChipGroup
          label={t('schedule.venues')}
          options={knownVenues}
          value={venue}
          getLabel={String}
          onChange={createSetter('venue')}
        />
      )}
      {conflicts.map((conflict) => (
        <Notice
          key={conflict.type + conflict.match.id}
          tone="warning"
          message={t(`schedule.${conflict.type}Conflict`, {
            match: describeMatch(view, conflict.match),
          })}
        />
      ))}
      <Row>
        {match.kickoff !== null && (
          <Button
            grow
            variant="secondary"
            label={t('schedule.clearDate')}
            disabled={isPending}
            onPress={() => saveKickoff(null)}
          />
        )}
        <Button
          grow
          label={t(conflicts.length > 0 ? 'schedule.saveAnyway' : 'common.save')}
          disabled={!localKickoff}
          isLoading={isPending}
          onPress={() => saveKickoff(localKickoff)}
        />
      </Row>
    </Sheet>
  );
});
