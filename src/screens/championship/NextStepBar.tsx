import { countUnfinishedGroupMatches } from '@vilacopa/engine/bracket';
import type { Competition } from '@vilacopa/engine/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, requestConfirmation, Row, Text } from '@/components/kit';
import { ActionBar } from '@/components/layout/Screen';
import { useRootNavigation } from '@/navigation/types';
import type { ViewProps } from '@/navigation/withChampionship';
import { useChampionshipAction } from '@/queries/championships';
import { useIsOwner } from '@/runtime/context';

type NextStep =
  'open' | 'approve' | 'drawGroups' | 'drawKnockout' | 'schedule' | 'record' | 'knockout' | 'share';

/** The other steps block the championship, so every tab displays them. */
const MATCHES_TAB_STEPS: NextStep[] = ['schedule', 'record', 'share'];

function getNextStep(competition: Competition): NextStep {
  const { status, format, matches } = competition;
  if (status === 'draft') return 'open';
  if (status === 'registration') return 'approve';
  if (status === 'ready') return format === 'knockout' ? 'drawKnockout' : 'drawGroups';
  if (status === 'finished') return 'share';
  if (status === 'group_stage' && countUnfinishedGroupMatches(competition) === 0) return 'knockout';
  const unfinishedMatches = matches.filter((match) => match.status !== 'finished');
  return unfinishedMatches.every((match) => match.status === 'scheduled' && !match.kickoff)
    ? 'schedule'
    : 'record';
}

export function NextStepBar({ view, isMatchesTab }: ViewProps & { isMatchesTab: boolean }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOwner = useIsOwner(view);
  const { mutate, isPending } = useChampionshipAction(view.id);
  const step = getNextStep(view);
  if (!isOwner || (!isMatchesTab && MATCHES_TAB_STEPS.includes(step))) return null;

  const params = { code: view.code };
  async function confirmDraw(action: 'drawGroups' | 'generateKnockout'): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('draw.confirmTitle'),
      message: t('draw.confirmMessage'),
      confirmLabel: t('draw.confirm'),
    });
    if (!isConfirmed) return;
    // Opened first, because the dashboard would display the result before the reveal.
    navigation.navigate('Draw', params);
    mutate(action, { onError: () => navigation.popTo('Championship', params) });
  }

  const actions: Partial<Record<NextStep, ReactNode>> = {
    open: (
      <Button
        label={t('dashboard.openRegistration')}
        isLoading={isPending}
        onPress={() => mutate('openRegistration')}
      />
    ),
    approve: (
      <Row>
        <Button
          grow
          variant="secondary"
          label={t('dashboard.closeRegistration')}
          isLoading={isPending}
          onPress={() => mutate('closeRegistration')}
        />
        <Button
          grow

          label={t('registrations.title')}
          onPress={() => navigation.navigate('Registrations', params)}
        />
      </Row>
    ),
    drawGroups: (
      <Button
        icon="shuffle"
        label={t('dashboard.drawGroups')}
        isLoading={isPending}
        onPress={() => confirmDraw('drawGroups')}
      />
    ),
    drawKnockout: (
      <Button
        icon="shuffle"
        label={t('knockout.generate')}
        isLoading={isPending}
        onPress={() => confirmDraw('generateKnockout')}
      />
    ),
    schedule: (
      <Button
        icon="calendar"
        label={t('schedule.title')}
        onPress={() => navigation.navigate('Schedule', params)}
      />
    ),
    knockout: (
      <Button
        icon="trophy"
        label={t('knockout.generate')}
        onPress={() => navigation.navigate('Knockout', params)}
      />
    ),
  };
  return (
    <ActionBar>
      <Caption>
        <Text variant="captionStrong" color="link">
          {t('dashboard.nextStep')}
        </Text>{' '}
        {t(`nextStep.${step}`)}
      </Caption>
      {actions[step]}
    </ActionBar>
  );
}
