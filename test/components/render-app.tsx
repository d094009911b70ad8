import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';
// Loaded up front, so that compiling it does not count towards the first test's timeout.
import '@/navigation/deferred-module';
import { Runtime } from '@/runtime/runtime';
import { createServices } from '@/services/create-services';
import { App } from '../../App';
import { createMemoryStorage } from '../../dev/memory/memory-storage';
import { createFakeSessionService } from '../support/fake-session-service';

configure({ asyncUtilTimeout: 5000 });

export const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));

/** Starts the app from `url` on the in-memory backend. */
export async function renderApp({
  backend,
  session,
  url = null,
  isSignedIn = true,
  services = {},
}) {
  getInitialURL.mockResolvedValue(url);
  const storage = createMemoryStorage();
  const runtime = new Runtime({
    ...createServices(backend),
    storage,
    tokenStore: storage,
    sessionService: createFakeSessionService(session),
    ...services,
  });
  if (isSignedIn) await runtime.session.saveSession({ token: session.token, user: session.user });
  render(<App runtime={runtime} />);
  await flushUpdates();
  await flushUpdates();
  return runtime;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
