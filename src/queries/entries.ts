import { useIsFocused } from '@react-navigation/native';
import type { EndpointRequest } from '@vilacopa/contract/schemas';
import { generateTxid } from '@vilacopa/engine/pix';
import { randomUUID } from '@/services/uuid';
import {
  useAccountQuery,
  useApiMutation,
  useSilentMutation,
  type RefreshOptions,
} from './api-hooks';

// Entries are private, so they are polled instead of streamed.
const ENTRY_POLL_INTERVAL_MS = 3000;

export function useEntries(championshipId: string, options?: RefreshOptions) {
  return useAccountQuery(
    ['entries', championshipId],
    async (api) => (await api.listEntries({ params: { id: championshipId } })).items,
    {
      refetchInterval: ENTRY_POLL_INTERVAL_MS,
      subscribed: useIsFocused(),
      ...options,
    },
  );
}

export function useCreateEntry(championshipId: string) {
  return useApiMutation((api, teamId: string) =>
    api.createEntry({ body: { championshipId, teamId, txid: generateTxid({ randomUUID }) } }),
  );
}

export function useUpdateEntry(id: string) {
  return useApiMutation((api, body: EndpointRequest<'updateEntry'>['body']) =>
    api.updateEntry({ params: { id }, body }),
  );
}

export function useRejectEntry(id: string) {
  return useSilentMutation((api, reason: string | null | undefined) =>
    api.updateEntry({ params: { id }, body: { approval: 'rejected', reason } }),
  );
}

export function useWithdrawEntry(id: string) {
  return useApiMutation((api) => api.deleteEntry({ params: { id } }));
}
