import {
  JSON_ENDPOINT_NAMES,
  type ApiClient,
  type Backend,
  type ClientContext,
  type JsonEndpointName,
} from '@vilacopa/contract/client';
import { ENDPOINTS } from '@vilacopa/contract/endpoints';
import { localizeError } from '@vilacopa/contract/errors';
import { parseRequest } from '@vilacopa/contract/schemas';
import { DomainError } from '@vilacopa/engine/errors';
import type { RandomSource } from '@vilacopa/engine/random';
import { fromByteArray } from 'base64-js';
import { createAccountHandlers } from './account-handlers';
import { createChampionshipHandlers } from './championship-handlers';
import { getRecord, MemoryStore, type Handlers } from './memory-store';
import { createPlayerHandlers } from './player-handlers';
import { createTeamHandlers } from './team-handlers';
import { createTransitionHandlers } from './transition-handlers';

interface MemoryBackendOptions {
  random: RandomSource;
  publicUrl: string;
  deliverCode: (email: string, code: string) => void;
}

/** Copies a value the way the network would, so that callers never share the store's objects. */
function cloneAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

function createMemoryClient(
  store: MemoryStore,
  handlers: Handlers,
  context: ClientContext,
): ApiClient {
  function getSession() {
    const token = context.getToken() ?? '';
    return {
      token,
      user: getRecord(store.users, store.userIdByToken.get(token) ?? '', 'unauthenticated'),
    };
  }

  function rethrowLocalized(error: unknown): never {
    throw error instanceof DomainError ? localizeError(error, context.getLanguage()) : error;
  }

  async function handleRequest(name: JsonEndpointName, request: object): Promise<unknown> {
    const session = ENDPOINTS[name].access === 'public' ? null : getSession();
    const handler = handlers[name] as (request: unknown, session: unknown) => unknown;
    return cloneAsJson(
      handler(parseRequest(name, cloneAsJson(request), context.getLanguage()), session),
    );
  }

  const uploadCrest: ApiClient['uploadCrest'] = async ({ params, file }) => {
    const team = store.getManagedTeam(params.id, getSession().user);
    team.crestUrl = `data:image/png;base64,${fromByteArray(new Uint8Array(await file.arrayBuffer()))}`;
    store.publishTeamChanges(team.id);
    return { crestUrl: team.crestUrl };
  };

  const methods = JSON_ENDPOINT_NAMES.map((name) => [
    name,
    (request = {}) => handleRequest(name, request).catch(rethrowLocalized),
  ]);
  return {
    ...Object.fromEntries(methods),
    uploadCrest: (request) => uploadCrest(request).catch(rethrowLocalized),
  } as ApiClient;
}

export function createMemoryBackend({
  random,
  publicUrl,
  deliverCode,
}: MemoryBackendOptions): Backend {
  const store = new MemoryStore(random, publicUrl);
  const handlers: Handlers = {
    ...createAccountHandlers(store, deliverCode),
    ...createChampionshipHandlers(store),
    ...createTransitionHandlers(store),
    ...createTeamHandlers(store),
    ...createPlayerHandlers(store),
  };

  return {
    publicUrl,
    createClient: (context) => createMemoryClient(store, handlers, context),
    async streamChampionship({ championshipId, onFrame, signal }) {
      const { version, listeners } = store.getChampionship(championshipId);
      const listener: Parameters<typeof listeners.add>[0] = (change) =>
        onFrame(cloneAsJson({ type: 'change', ...change }));
      listeners.add(listener);
      onFrame({ type: 'sync', version });
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      listeners.delete(listener);
    },
  };
}
