import type { ApiClient } from '@vilacopa/contract/client';
import type { Services } from '@/services/types';
import type { ConnectionMonitor } from '@/store/connection-monitor';
import type { SessionManager } from '@/store/session-manager';

type ApiMethod = (request?: unknown) => Promise<unknown>;

/** An API client that sends the session's token, ends the session on a 401 and reports connectivity. */
export function createMonitoredClient(
  { backend, getLanguage }: Services,
  session: SessionManager,
  connection: ConnectionMonitor,
): ApiClient {
  const client = backend.createClient({ getToken: () => session.getToken(), getLanguage });

  async function callMethod(name: string, method: ApiMethod, request: unknown): Promise<unknown> {
    const token = session.getToken();
    try {
      // An upload is expected to be slow.
      return await (name === 'uploadCrest'
        ? method(request)
        : connection.trackRequest(method(request)));
    } catch (error) {
      session.handleRequestError(token, error);
      throw error;
    }
  }

  const methods = Object.entries(client).map(([name, method]) => [
    name,
    (request: unknown) => callMethod(name, method as ApiMethod, request),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}
