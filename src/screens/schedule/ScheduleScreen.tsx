import type { MatchSummary } from '@vilacopa/engine/model';
import {
  getMatchDate,
  getRoundNumber,
  listMatchDates,
  listVenues,
  planSchedule,
  type ScheduleOptions,
} from '@vilacopa/engine/schedule';
import { compareOptionalStrings, normalizeText } from '@vilacopa/engine/text';
import { splitLocalDateTime } from '@vilacopa/engine/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  EmptyState,
  ListCard,
  ListRow,
  Notice,
  Row,
  SectionTitle,
  showErrorToast,
  Text,
} from '@/components/kit';
import { Screen } from '@/components/layout/Screen';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { formatMatchDay } from '@/i18n/dates';
import { describeMatch, describeStageAndRound, joinDetails } from '@/i18n/football';
import { useRootNavigation } from '@/navigation/types';
import { withChampionship, type ViewProps } from '@/navigation/withChampionship';
import { useScheduleMatches } from '@/queries/championships';
import { ScheduleOptionsFields } from './ScheduleOptionsFields';
import { useEarliestDate } from './useEarliestDate';

const DEFAULT_WEEKDAYS = [0, 6];
const DEFAULT_TIMES = ['09:00', '11:00'];

function SchedulePreview({ view, plan }: ViewProps & { plan: MatchSummary[] }) {
  const { t } = useTranslation();
  const replacedCount = plan.filter(({ kickoff }) => kickoff !== null).length;
  const sortedPlan = [...plan].sort((left, right) =>
    compareOptionalStrings(left.localKickoff, right.localKickoff),
  );
  return (
    <>
      {replacedCount > 0 && (
        <Notice tone="warning" message={t('schedule.replaces', { count: replacedCount })} />
      )}
      {listMatchDates(plan).map((date) => (
        <Column key={date}>
          <SectionTitle>{date && formatMatchDay(date)}</SectionTitle>
          <ListCard>
            {sortedPlan
              .filter((match) => getMatchDate(match) === date)
              .map((match) => (
                <ListRow
                  key={match.id}
                  leading={
                    <Text variant="number" color="link">
                      {match.localKickoff && splitLocalDateTime(match.localKickoff).time}
                    </Text>
                  }
                  title={describeMatch(view, match)}
                  subtitle={joinDetails(describeStageAndRound(view, match), match.venue)}
                />
              ))}
          </ListCard>
        </Column>
      ))}
    </>
  );
}

function Schedule({ view }: ViewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { mutate, isPending } = useScheduleMatches(view.id);
  const [changes, setChanges] = useState<Partial<ScheduleOptions>>({});
  const [plan, setPlan] = useState<MatchSummary[] | null>(null);
  const earliestDate = useEarliestDate(view);
  useDiscardGuard(Object.keys(changes).length > 0 && !isPending);

  const unplayedMatches = view.matches.filter(({ status }) => status === 'scheduled');
  const knownVenues = listVenues(view.matches);
  const options: ScheduleOptions = {
    firstRoundNumber: Math.min(...unplayedMatches.map(getRoundNumber)),
    firstDate: earliestDate,
    weekdays: DEFAULT_WEEKDAYS,
    times: DEFAULT_TIMES,
    venues: knownVenues.length > 0 ? knownVenues : [''],
    ...changes,
  };

  function previewPlan(): void {
    try {
      setPlan(
        planSchedule(view, {
          ...options,
          times: options.times.filter(Boolean),
          venues: options.venues.map(normalizeText).filter(Boolean),
        }),
      );
    } catch (error) {
      showErrorToast(error);
    }
  }

  function savePlan(plannedMatches: MatchSummary[]): void {
    const assignments = plannedMatches.map(({ id, localKickoff, venue }) => ({
      matchId: id,
      kickoff: localKickoff,
      venue,
    }));
    mutate({ assignments }, { onSuccess: () => navigation.goBack() });
  }

  const header = { title: t('schedule.title'), subtitle: view.name };
  if (unplayedMatches.length === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="calendar"
          title={t('schedule.emptyTitle')}
          message={t('schedule.emptyMessage')}
        />
      </Screen>
    );
  }
  if (plan) {
    const footer = (
      <Row>
        <Button
          grow
          variant="secondary"
          label={t('schedule.adjust')}
          onPress={() => setPlan(null)}
        />
        <Button
          grow
          label={t('schedule.saveMatches', { count: plan.length })}
          isLoading={isPending}
          onPress={() => savePlan(plan)}
        />
      </Row>
    );
    return (
      <Screen key="preview" {...header} footer={footer}>
        <SchedulePreview view={view} plan={plan} />
      </Screen>
    );
  }
  return (
    <Screen {...header} footer={<Button label={t('common.preview')} onPress={previewPlan} />}>
      <ScheduleOptionsFields
        unplayedMatches={unplayedMatches}
        options={options}
        onChange={(update) => setChanges({ ...changes, ...update })}
      />
    </Screen>
  );
}

export const ScheduleScreen = withChampionship(Schedule, { isOwnerOnly: true });
