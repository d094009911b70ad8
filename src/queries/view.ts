import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type QueryCache } from '@tanstack/react-query';
import type { ChampionshipView } from '@vilacopa/engine/model';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { usePendingItems, useRuntime } from '@/runtime/context';
import { applyPendingCommands } from '@/store/pending-view';
import { VIEW_KEY } from './keys';

const MAX_RECENT_VIEW_COUNT = 5;

/** The live view, including this device's unsent commands. `data` is null for an unknown code. */
export function useChampionshipView(code: string) {
  const { views, subscriptions } = useRuntime();
  const { data: serverView, error, refetch } = useQuery(views.getQueryOptions(code));
  const pendingItems = usePendingItems(code);

  const id = serverView?.id;
  useEffect(
    () => (id ? subscriptions.subscribe({ id, code }) : undefined),
    [subscriptions, id, code],
  );

  const data = useMemo(
    () => serverView && applyPendingCommands(serverView, pendingItems),
    [serverView, pendingItems],
  );
  return { data, error, refetch };
}

function listRecentViews(queryCache: QueryCache): ChampionshipView[] {
  return queryCache
    .findAll({ queryKey: VIEW_KEY })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data ? [state.data as ChampionshipView] : []))
    .slice(0, MAX_RECENT_VIEW_COUNT);
}

/** The championships cached on this device when the screen last gained focus, newest first. */
export function useRecentViews(): ChampionshipView[] {
  const queryCache = useRuntime().queryClient.getQueryCache();
  const [views, setViews] = useState(() => listRecentViews(queryCache));
  useFocusEffect(useCallback(() => setViews(listRecentViews(queryCache)), [queryCache]));
  return views;
}
