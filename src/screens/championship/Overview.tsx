import { formatMoney } from '@vilacopa/engine/money';
import { findRegistrationError } from '@vilacopa/engine/registration';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, Icon, ListCard, ListRow, Notice } from '@/components/kit';
import { ActionBar, SCROLL_PROPS } from '@/components/layout/Screen';
import { useCurrentMinute } from '@/hooks/useServerTime';
import { formatFullDate } from '@/i18n/dates';
import { getErrorMessage } from '@/i18n/errors';
import { useRootNavigation } from '@/navigation/types';
import type { ViewProps } from '@/navigation/withChampionship';
import { useIsOwner } from '@/runtime/context';
import { CapacityCard } from '@/screens/registration/CapacityCard';
import { MyEntries } from '@/screens/registration/MyEntries';
import { useShareChampionship } from './useShareChampionship';

/** The dashboard's first tab until the draw. */
export function Overview({ view }: ViewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOwner = useIsOwner(view);
  const shareChampionship = useShareChampionship(view);
  const registrationError = findRegistrationError(view, useCurrentMinute());
  const { code } = view;

  return (
    <>
      <ScrollView {...SCROLL_PROPS}>
        <CapacityCard view={view} />
        {!isOwner && registrationError && <Notice message={getErrorMessage(registrationError)} />}
        <MyEntries view={view} />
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
