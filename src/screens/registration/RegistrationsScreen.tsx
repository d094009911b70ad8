import { formatMoney } from '@vilacopa/engine/money';
import { ENTRY_STATES, getEntryState, summarizeEntries } from '@vilacopa/engine/registration';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Column, EmptyState, Row, SectionTitle, Text } from '@/components/kit';
import { PendingState } from '@/components/layout/PendingState';
import { Screen } from '@/components/layout/Screen';
import { useRootNavigation } from '@/navigation/types';
import { withChampionship, type ViewProps } from '@/navigation/withChampionship';
import { useChampionshipAction } from '@/queries/championships';
import { useEntries } from '@/queries/entries';
import { useShareChampionship } from '@/screens/championship/useShareChampionship';
import { CapacityCard } from './CapacityCard';
import { EntryCard } from './EntryCard';

function RegistrationActions({ view }: ViewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const shareChampionship = useShareChampionship(view);
  const { mutate, isPending } = useChampionshipAction(view.id);
  if (view.status === 'draft')
    return (
      <Button
        label={t('dashboard.openRegistration')}
        isLoading={isPending}
        onPress={() => mutate('openRegistration')}
      />
    );
  if (view.status !== 'registration')
    return (
      <Button
        label={t(view.status === 'ready' ? 'registrations.goToDraw' : 'common.done')}
        onPress={() => navigation.goBack()}
      />
    );
  return (
    <Row>
      <Button
        grow
        variant="secondary"
        icon="add"
        label={t('registrations.addOwnTeam')}
        onPress={() => navigation.navigate('RegisterTeam', { code: view.code })}
      />
      <Button grow icon="share" label={t('registrations.invite')} onPress={shareChampionship} />
    </Row>
  );
}

function Registrations({ view }: ViewProps) {
  const { t } = useTranslation();
  const query = useEntries(view.id);
  const entries = query.data ?? [];
  const summary = summarizeEntries(entries, view);

  // One flat list, so that a card keeps its open sheet when its entry moves to another section.
  const listItems = ENTRY_STATES.flatMap((state) => {
    const cards = entries
      .filter((entry) => getEntryState(entry, view) === state)
      .map((entry) => <EntryCard key={entry.id} championship={view} entry={entry} />);
    return cards.length > 0
      ? [
          <SectionTitle
            key={state}
          >{`${t(`entrySection.${state}`)} · ${cards.length}`}</SectionTitle>,
          ...cards,
        ]
      : [];
  });

  return (
    <Screen
      title={t('registrations.title')}
      subtitle={view.name}
      footer={<RegistrationActions view={view} />}
    >
      <CapacityCard view={view}>
        {entries.some(({ feeCents }) => feeCents > 0) && (
          <Row wrap gap="lg">
            {(['received', 'outstanding'] as const).map((total) => (
              <Column key={total} gap="none">
                <Caption>{t(`registrations.${total}`)}</Caption>
                <Text variant="numberLarge" color={total === 'received' ? 'success' : 'warning'}>
                  {formatMoney(summary[`${total}Cents`])}
                </Text>
              </Column>
            ))}
          </Row>
        )}
      </CapacityCard>
      {!query.data && <PendingState state={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon="players"
          title={t('registrations.emptyTitle')}
          message={t('registrations.emptyMessage')}
        />
      )}
      {listItems}
    </Screen>
  );
}

export const RegistrationsScreen = withChampionship(Registrations, { isOwnerOnly: true });
