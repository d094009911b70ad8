import { useMutation } from '@tanstack/react-query';
import type { EndpointRequest } from '@vilacopa/contract/schemas';
import { showErrorToast } from '@/components/kit/Toast';
import { useRuntime } from '@/runtime/context';

export function useRequestCode() {
  const { services } = useRuntime();
  return useMutation({ mutationFn: (email: string) => services.sessionService.requestCode(email) });
}

export function useSignIn() {
  const { services, session } = useRuntime();
  return useMutation({
    mutationFn: async ({ email, code }: EndpointRequest<'createSession'>['body']) =>
      session.saveSession(await services.sessionService.createSession(email, code)),
  });
}

export function useUpdateAccount() {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async (body: EndpointRequest<'updateAccount'>['body']) =>
      session.updateUser(await api.updateAccount({ body })),
  });
}

export function useEndSession(onSuccess: () => void) {
  const { api, session, preferences, queue } = useRuntime();

  async function deleteAccount(): Promise<void> {
    await api.deleteAccount();
    await queue.discardItems(({ userId }) => userId === session.getUserId());
    await session.clearSession({ isExpired: false });
  }

  return useMutation({
    mutationFn: (action: 'signOut' | 'deleteAccount') =>
      action === 'signOut' ? session.signOut() : deleteAccount(),
    onSuccess() {
      preferences.setState({ isVisitor: false });
      onSuccess();
    },
    onError: showErrorToast,
  });
}
