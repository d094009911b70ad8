import { useIsFocused } from '@react-navigation/native';
import type { ChampionshipListItem, MyChampionships as Lists } from '@vilacopa/contract/schemas';
import { getEntryState, isInDraw } from '@vilacopa/engine/registration';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChampionshipBadge, EntryBadge } from '@/components/football/StatusBadges';
import {
  Caption,
  Column,
  EmptyState,
  ListCard,
  ListRow,
  Row,
  SectionTitle,
  Text,
} from '@/components/kit';
import { PendingState } from '@/components/layout/PendingState';
import { useRootNavigation } from '@/navigation/types';
import { useMyChampionships, usePrefetchedViews } from '@/queries/championships';
import { useRecentViews } from '@/queries/view';
import { useCurrentUser } from '@/runtime/context';
import { ChampionshipCard } from './ChampionshipCard';

const REFRESH_INTERVAL_MS = 10_000;
const EMPTY_LISTS: Lists = { organised: [], joined: [], followed: [] };

function excludeListed<Item extends { id: string }>(
  items: Item[],
  listed: { id: string }[],
): Item[] {
  return items.filter((item) => !listed.some(({ id }) => id === item.id));
}

function Section<Item extends ChampionshipListItem>({
  title,
  items,
  renderDetails,
}: {
  title: string;
  items: Item[];
  renderDetails?: (item: Item) => ReactNode;
}) {
  if (items.length === 0) return null;
  const getPriority = (item: Item) =>
    Number(item.liveMatchCount > 0) - Number(item.status === 'finished');
  return (
    <Column>
      <SectionTitle>{title}</SectionTitle>
      {[...items]
        .sort((left, right) => getPriority(right) - getPriority(left))
        .map((item) => (
          <ChampionshipCard key={item.id} championship={item}>
            {renderDetails?.(item)}
          </ChampionshipCard>
        ))}
    </Column>
  );
}

function OrganiserTasks({
  unconfirmedPaymentCount,
  approvableEntryCount,
}: Lists['organised'][number]) {
  const { t } = useTranslation();
  return (
    <>
      {unconfirmedPaymentCount > 0 && (
        <Text variant="captionStrong" color="warning">
          {t('home.paymentsToConfirm', { count: unconfirmedPaymentCount })}
        </Text>
      )}
      {approvableEntryCount > 0 && (
        <Text variant="captionStrong" color="warning">
          {t('home.teamsToApprove', { count: approvableEntryCount })}
        </Text>
      )}
    </>
  );
}

function Participation({ entries, players, ...championship }: Lists['joined'][number]) {
  const { t } = useTranslation();
  return (
    <>
      {entries.map((entry) => (
        <Row key={entry.id}>
          <Caption grow>{t('home.yourTeam', { team: entry.team.name })}</Caption>
          {!isInDraw(entry, championship) && (
            <EntryBadge state={getEntryState(entry, championship)} />
          )}
        </Row>
      ))}
      {players.map((player) => (
        <Caption key={player.id}>{t('home.youPlayFor', { team: player.team.name })}</Caption>
      ))}
    </>
  );
}

export function MyChampionships() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const { data, error, refetch } = useMyChampionships({
    subscribed: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const { organised, joined, followed } = data ?? EMPTY_LISTS;
  const listed = [...organised, ...joined, ...followed];
  const recentViews = excludeListed(useRecentViews(), listed);
  usePrefetchedViews(data?.organised);

  if (user && !data) return <PendingState state={{ error, refetch }} />;
  return (
    <>
      <Section
        title={t('home.organised')}
        items={organised}
        renderDetails={(item) => <OrganiserTasks {...item} />}
      />
      <Section
        title={t('home.joined')}
        items={excludeListed(joined, organised)}
        renderDetails={(item) => <Participation {...item} />}
      />
      <Section
        title={t('home.followed')}
        items={excludeListed(followed, [...organised, ...joined])}
      />
      {recentViews.length > 0 && (
        <Column>
          <SectionTitle>{t('home.recent')}</SectionTitle>
          <ListCard>
            {recentViews.map(({ code, name, city, status }) => (
              <ListRow
                key={code}
                title={name}
                subtitle={city}
                trailing={<ChampionshipBadge status={status} />}
                onPress={() => navigation.navigate('Championship', { code })}
              />
            ))}
          </ListCard>
        </Column>
      )}
      {listed.length + recentViews.length === 0 && (
        <EmptyState icon="trophy" title={t('home.emptyTitle')} message={t('home.emptyMessage')} />
      )}
    </>
  );
}
