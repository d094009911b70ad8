import type { EndpointRequest } from '@vilacopa/contract/schemas';
import { useAccountQuery, useApiMutation, useSilentMutation } from './api-hooks';

export function useMyTeams() {
  return useAccountQuery(['teams'], async (api) => (await api.listMyTeams()).items);
}

/** Creates a team if `id` is undefined. */
export function useSaveTeam(id: string | undefined) {
  return useSilentMutation((api, body: EndpointRequest<'createTeam'>['body']) =>
    id ? api.updateTeam({ params: { id }, body }) : api.createTeam({ body }),
  );
}

export function useDeleteTeam(id: string) {
  return useApiMutation((api) => api.deleteTeam({ params: { id } }));
}

export function useUploadCrest(id: string) {
  return useSilentMutation((api, file: Blob) => api.uploadCrest({ params: { id }, file }));
}

export function useDeleteCrest(id: string) {
  return useApiMutation((api) => api.deleteCrest({ params: { id } }));
}
