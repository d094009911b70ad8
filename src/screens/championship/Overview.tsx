import { useIsFocused } from '@react-navigation/native';
import { formatMoney } from '@vilacopa/engine/money';
import { findRegistrationError, getEntryState } from '@vilacopa/engine/registration';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Crest } from '@/components/football/Crest';
import { EntryBadge } from '@/components/football/StatusBadges';
import { Button, Icon, ListCard, ListRow, Notice } from '@/components/kit';
import { ActionBar, SCROLL_PROPS } from '@/components/layout/Screen';
import { useCurrentMinute } from '@/hooks/useServerTime';
import { formatFullDate } from '@/i18n/dates';
import { getErrorMessage } from '@/i18n/errors';
import { useRootNavigation } from '@/navigation/types';
import type { ViewProps } from '@/navigation/withChampionship';
import { useEntries } from '@/queries/entries';
import { useIsOwner } from '@/runtime/context';
import { CapacityCard } from '@/screens/registration/CapacityCard';
import { useShareChampionship } from './useShareChampionship';

/** The dashboard's first tab until the draw. */
export function Overview({ view }: ViewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOwner = useIsOwner(view);
  const shareChampionship = useShareChampionship(view);
  const { data: entries = [] } = useEntries(view.id, {
    enabled: !isOwner,
    subscribed: useIsFocused(),
  });
  const registrationError = findRegistrationError(view, useCurrentMinute());
  const { code } = view;

  return (
    <>
      <ScrollView {...SCROLL_PROPS}>
        <CapacityCard view={view} />
        {!isOwner && registrationError && <Notice message={getErrorMessage(registrationError)} />}
        {!isOwner && entries.length > 0 && (
          <ListCard>
            {entries.map((entry) => (
              <ListRow
                key={entry.id}
                leading={<Crest team={entry.team} />}
                title={entry.team.name}
                subtitle={t('entry.yours')}
                trailing={<EntryBadge state={getEntryState(entry, view)} />}
                onPress={() => navigation.navigate('Entry', { code, entryId: entry.id })}
              />
            ))}
          </ListCard>
        )}
        <ListCard>
          <ListRow
            icon="money"
            title={view.feeCents > 0 ? formatMoney(view.feeCents) : t('dashboard.free')}
            subtitle={t('dashboard.feePerTeam')}
          />
          <ListRow
            icon="clock"
            title={formatFullDate(view.regDeadline)}
            subtitle={t('form.regDeadline')}
          />
          <ListRow
            icon="calendar"
            title={formatFullDate(view.startDate)}
            subtitle={t('form.startDate')}
          />
          <ListRow
            icon="trophy"
            title={t(`format.${view.format}`)}
            subtitle={t('dashboard.halves', { minutes: view.halfMinutes })}
          />
          <ListRow
            icon="code"
            title={code}
            subtitle={t('dashboard.code')}
            trailing={<Icon name="share" />}
            onPress={shareChampionship}
          />
        </ListCard>
      </ScrollView>
      {!isOwner && !registrationError && (
        <ActionBar>
          <Button
            icon="shield"
            label={t('register.title')}
            onPress={() => navigation.navigate('RegisterTeam', { code })}
          />
        </ActionBar>
      )}
    </>
  );
}
