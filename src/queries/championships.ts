import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { EndpointRequest } from '@vilacopa/contract/schemas';
import type { Championship } from '@vilacopa/engine/model';
import { useEffect } from 'react';
import { useRuntime } from '@/runtime/context';
import {
  useAccountQuery,
  useApiMutation,
  useSilentMutation,
  type RefreshOptions,
} from './api-hooks';

const MAX_PREFETCH_COUNT = 3;
const PREFETCH_STALE_TIME_MS = 5 * 60_000;

type ChampionshipAction =
  | 'openRegistration'
  | 'closeRegistration'
  | 'drawGroups'
  | 'generateKnockout'
  | 'followChampionship'
  | 'unfollowChampionship';

export function useMyChampionships(options?: RefreshOptions) {
  return useAccountQuery(['championships'], (api) => api.listMyChampionships(), options);
}

/** Caches the running championships' squads, so that matches can be recorded without having opened them online. */
export function usePrefetchedViews(championships: readonly Championship[] | undefined): void {
  const { queryClient, views } = useRuntime();
  useEffect(() => {
    const running =
      championships?.filter(({ status }) => status === 'group_stage' || status === 'knockout') ??
      [];
    for (const { code } of running.slice(0, MAX_PREFETCH_COUNT)) {
      void queryClient.prefetchQuery({
        ...views.getQueryOptions(code),
        staleTime: PREFETCH_STALE_TIME_MS,
      });
    }
  }, [championships, queryClient, views]);
}

export function useChampionshipSearch(searchText: string) {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['search', searchText],
    queryFn: ({ pageParam }) =>
      api.searchChampionships({ query: { q: searchText, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
  });
}

/** Never cached: a form initialized with stale settings would save them over newer ones. */
export function useChampionshipSettings(id: string) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['settings', id],
    queryFn: () => api.getChampionshipSettings({ params: { id } }),
    gcTime: 0,
  });
}

export function useCreateChampionship() {
  return useSilentMutation((api, body: EndpointRequest<'createChampionship'>['body']) =>
    api.createChampionship({ body }),
  );
}

export function useUpdateChampionship(id: string) {
  return useSilentMutation((api, body: EndpointRequest<'updateChampionship'>['body']) =>
    api.updateChampionship({ params: { id }, body }),
  );
}

export function useDeleteChampionship(id: string) {
  return useSilentMutation((api) => api.deleteChampionship({ params: { id } }));
}

export function useChampionshipAction(id: string) {
  return useApiMutation<unknown, ChampionshipAction>((api, action) =>
    api[action]({ params: { id } }),
  );
}

export function useScheduleMatches(id: string) {
  return useApiMutation((api, body: EndpointRequest<'scheduleMatches'>['body']) =>
    api.scheduleMatches({ params: { id }, body }),
  );
}
