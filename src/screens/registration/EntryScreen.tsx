import type { EntryWithTeam } from '@vilacopa/contract/schemas';
import { getEntryState, isFeeSettled, isInDraw } from '@vilacopa/engine/registration';
import { useTranslation } from 'react-i18next';
import { HighlightCard } from '@/components/football/HighlightCard';
import {
  Button,
  Caption,
  ListCard,
  ListRow,
  Notice,
  requestConfirmation,
  Text,
} from '@/components/kit';
import { PendingScreen, UnavailableScreen } from '@/components/layout/PendingState';
import { Screen } from '@/components/layout/Screen';
import { joinDetails } from '@/i18n/football';
import { useRootNavigation } from '@/navigation/types';
import { withChampionship, type ViewProps } from '@/navigation/withChampionship';
import { useEntries, useUpdateEntry, useWithdrawEntry } from '@/queries/entries';
import { colors } from '@/theme/tokens';
import { describeRejectedEntry } from './describe-rejected-entry';
import { PixPayment } from './PixPayment';
import { RegistrationSteps, type RegistrationStep } from './RegistrationSteps';

function getCurrentStep(entry: EntryWithTeam): RegistrationStep {
  if (entry.approval === 'approved') return 'done';
  return isFeeSettled(entry) ? 'approval' : 'payment';
}

function EntryDetail({
  view,
  entry,
  onWithdraw,
}: ViewProps & { entry: EntryWithTeam; onWithdraw: () => void }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { mutate, isPending } = useUpdateEntry(entry.id);
  const state = getEntryState(entry, view);
  const isPayable = state === 'awaitingPayment';
  // Also offered once the championship is full: the transfer may have been made just before.
  const canReportPayment =
    !isFeeSettled(entry) && entry.approval === 'pending' && state !== 'awaitingConfirmation';

  const footer = canReportPayment ? (
    <Button
      variant="secondary"
      icon="check"
      label={t('pix.paid')}
      isLoading={isPending}
      onPress={() => mutate({ paymentStatus: 'awaiting_confirmation' })}
    />
  ) : (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  );
  return (
    <Screen title={t(isPayable ? 'pix.title' : 'entry.yours')} subtitle={view.name} footer={footer}>
      <RegistrationSteps currentStep={getCurrentStep(entry)} hasFee={entry.feeCents > 0} />
      {entry.approval === 'rejected' && (
        <Notice tone="danger" message={describeRejectedEntry(entry)} />
      )}
      {isPayable && entry.paymentStatus === 'rejected' && (
        <Notice tone="danger" message={joinDetails(t('entry.paymentRejected'), entry.reason)} />
      )}
      {isPayable && entry.pixKey ? (
        <PixPayment entry={entry} pixKey={entry.pixKey} city={view.city} />
      ) : (
        <>
          <HighlightCard
            team={entry.team}
            label={t(`entryState.${state}`)}
            borderColor={state === 'approved' ? colors.success : colors.border}
            title={entry.team.name}
            subtitle={view.name}
          />
          <Text>{t(`entryExplanation.${state}`)}</Text>
        </>
      )}
      {entry.feeCents > 0 && <Caption selectable>{t('entry.txid', { txid: entry.txid })}</Caption>}
      <ListCard>
        <ListRow
          icon="players"
          title={t('teams.editTeamAndSquad')}
          onPress={() => navigation.navigate('TeamEditor', { teamId: entry.teamId })}
        />
        {entry.approval !== 'rejected' && !isInDraw(entry, view) && (
          <ListRow icon="signOut" isDestructive title={t('entry.withdraw')} onPress={onWithdraw} />
        )}
      </ListCard>
    </Screen>
  );
}

export const EntryScreen = withChampionship<{ entryId: string }>(function EntryRoute({
  view,
  entryId,
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useEntries(view.id);
  const withdrawEntry = useWithdrawEntry(entryId);

  async function confirmWithdrawal(): Promise<void> {
    const request = {
      title: t('entry.withdrawTitle'),
      message: t('entry.withdrawMessage'),
      confirmLabel: t('entry.withdraw'),
      isDestructive: true,
    };
    if (await requestConfirmation(request))
      withdrawEntry.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  if (!query.data || withdrawEntry.isPending) return <PendingScreen state={query} />;
  const entry = query.data.find(({ id }) => id === entryId);
  return entry ? (
    <EntryDetail view={view} entry={entry} onWithdraw={confirmWithdrawal} />
  ) : (
    <UnavailableScreen reason="entry" />
  );
});
