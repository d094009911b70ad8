import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState } from '@/components/kit';
import { PendingState } from '@/components/layout/PendingState';
import { useChampionshipSearch } from '@/queries/championships';
import { ChampionshipCard } from './ChampionshipCard';

export function SearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const search = useChampionshipSearch(searchText);
  if (!search.data) return <PendingState state={search} />;
  if (search.data.length === 0)
    return (
      <EmptyState
        icon="search"
        title={t('home.noResultsTitle')}
        message={t('home.noResultsMessage')}
      />
    );
  return (
    <Column>
      {search.data.map((championship) => (
        <ChampionshipCard key={championship.id} championship={championship} />
      ))}
      {search.hasNextPage && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          isLoading={search.isFetchingNextPage}
          onPress={search.fetchNextPage}
        />
      )}
    </Column>
  );
}
