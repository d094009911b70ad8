import { useMutation, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { ApiClient } from '@vilacopa/contract/client';
import { showErrorToast } from '@/components/kit/Toast';
import { useCurrentUser, useRuntime } from '@/runtime/context';
import { ACCOUNT_KEY, VIEW_KEY } from './keys';

export type RefreshOptions = Pick<UseQueryOptions, 'subscribed'> & {
  refetchInterval?: number | false;
  enabled?: boolean;
};

/** A query for the signed-in user's private data. It is disabled for visitors. */
export function useAccountQuery<Data>(
  key: readonly string[],
  fetchData: (api: ApiClient) => Promise<Data>,
  options: RefreshOptions = {},
) {
  const { api } = useRuntime();
  const user = useCurrentUser();
  return useQuery({
    ...options,
    queryKey: [...ACCOUNT_KEY, user?.id ?? null, ...key],
    queryFn: () => fetchData(api),
    enabled: user !== null && options.enabled,
  });
}

/** Stays pending until the data on screen is refetched. Displays an error as a toast. */
export function useApiMutation<Result, Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
  { suppressesErrorToast = false } = {},
) {
  const { api, queryClient } = useRuntime();
  async function refetchData(): Promise<void> {
    // Invalidation would join a query's first request, whose response can predate the write.
    await queryClient.cancelQueries({ queryKey: ACCOUNT_KEY });
    await Promise.all(
      [ACCOUNT_KEY, VIEW_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
  }
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess: refetchData,
    onError(error) {
      // The error may come from stale data, or the write may have succeeded with its response lost.
      void refetchData();
      if (!suppressesErrorToast) showErrorToast(error);
    },
  });
}

/** For callers that display the error themselves. */
export function useSilentMutation<Result, Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
) {
  return useApiMutation(sendRequest, { suppressesErrorToast: true });
}
