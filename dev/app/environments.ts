import { createHttpBackend } from '@vilacopa/contract/client';
import type { Session } from '@vilacopa/contract/schemas';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { showToast } from '@/components/kit';
import { Runtime } from '@/runtime/runtime';
import { createServices } from '@/services/create-services';
import { CodeInbox } from '../code-inbox';
import { createMemoryBackend } from '../memory/memory-backend';
import { createMemoryStorage } from '../memory/memory-storage';
import { createSampleChampionships } from '../samples/sample-championships';
import { createSeededRandom } from '../samples/seeded-random';
import { TEST_LOGIN_PATH, TEST_LOGINS, type TestRole } from '../test-logins';

export interface DevEnvironment {
  runtime: Runtime;
  createTestSession(role: TestRole): Promise<Session>;
}

/** The address at which this browser or phone reached the bundler. */
function getBundlerUrl(): URL {
  return new URL(
    Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`,
  );
}

function createServerEnvironment(apiPort: string): DevEnvironment {
  const serverUrl = `http://${getBundlerUrl().hostname}:${apiPort}`;
  return {
    runtime: new Runtime(createServices(createHttpBackend(serverUrl))),
    createTestSession: async (role) =>
      (await fetch(`${serverUrl}${TEST_LOGIN_PATH}/${role}`, { method: 'POST' })).json(),
  };
}

async function createDemoEnvironment(): Promise<DevEnvironment> {
  const inbox = new CodeInbox();
  const backend = createMemoryBackend({
    random: createSeededRandom(1),
    publicUrl: getBundlerUrl().origin,
    deliverCode(email, code) {
      inbox.receiveMessage(email, code);
      if (!email.endsWith('@vilacopa.test'))
        showToast(`The demo sends no mail. The sign-in code for ${email} is ${code}`, 'info');
    },
  });
  await createSampleChampionships(async (login) => (await inbox.signIn(backend, login)).api);
  // The store is lost on reload, so nothing that refers to it may persist.
  const storage = createMemoryStorage();
  return {
    runtime: new Runtime({ ...createServices(backend), storage, tokenStore: storage }),
    createTestSession: (role) => inbox.signIn(backend, TEST_LOGINS[role]),
  };
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  // Set by `npm run dev` and unset by `npm run demo`.
  const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT;
  return apiPort ? createServerEnvironment(apiPort) : createDemoEnvironment();
}
