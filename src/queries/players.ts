import { useQuery } from '@tanstack/react-query';
import type { EndpointRequest } from '@vilacopa/contract/schemas';
import { useRuntime } from '@/runtime/context';
import { useAccountQuery, useApiMutation, useSilentMutation } from './api-hooks';

type PlayerInput = EndpointRequest<'createPlayer'>['body'];

export function useMyPlayers() {
  return useAccountQuery(['players'], async (api) => (await api.listMyPlayers()).items);
}

/** Creates a player if `playerId` is undefined. */
export function useSavePlayer(teamId: string, playerId: string | undefined) {
  return useSilentMutation((api, body: PlayerInput) =>
    playerId
      ? api.updatePlayer({ params: { id: playerId }, body })
      : api.createPlayer({ params: { id: teamId }, body }),
  );
}

export function useImportPlayers(teamId: string) {
  return useApiMutation((api, players: PlayerInput[]) =>
    api.importPlayers({ params: { id: teamId }, body: { players } }),
  );
}

export function useDeletePlayer(id: string) {
  return useApiMutation((api) => api.deletePlayer({ params: { id } }));
}

export function useUnlinkPlayer(id: string) {
  return useApiMutation((api) => api.unlinkPlayer({ params: { id } }));
}

export function useCreateInvite(playerId: string) {
  return useApiMutation((api) => api.createInvite({ params: { id: playerId } }));
}

export function useInvite(token: string) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['invite', token],
    queryFn: () => api.getInvite({ params: { token } }),
    gcTime: 0,
  });
}

export function useAcceptInvite(token: string) {
  return useApiMutation((api) => api.acceptInvite({ params: { token } }));
}
