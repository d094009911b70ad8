import { focusManager } from '@tanstack/react-query';
import { createHttpBackend } from '@vilacopa/contract/client';
import { NetworkError } from '@vilacopa/contract/errors';
import { getViewKey } from '@/queries/keys';
import { MAX_CACHE_LENGTH } from '@/runtime/persistent-cache';
import { POLL_INTERVAL_MS } from '@/runtime/view-subscription';
import { computeBackoffMs } from '@/store/backoff';
import { createMemoryScenarios } from '../support/memory-scenarios';
import { TestDevice } from '../support/test-device';

let scenario;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  const scenarios = createMemoryScenarios();
  scenario = await scenarios.createLiveMatch();
  device = await TestDevice.create(scenarios.backend, scenario);
  device.interceptRequest = jest.fn((name, send) => send());
});

afterEach(() => {
  device.killApp();
  jest.restoreAllMocks();
});

async function blockStream() {
  device.interceptStream = () => Promise.reject(new NetworkError('blocked'));
  device.runtime.subscriptions.restartStreams();
  await jest.advanceTimersByTimeAsync(0);
}

test('a streamed goal needs no request', async () => {
  await scenario.addEvent();
  await jest.advanceTimersByTimeAsync(60_000);
  expect([device.match.homeGoals, device.interceptRequest.mock.calls]).toEqual([1, []]);
});

test('a streamed goal keeps the identity of the other matches, so their cards do not re-render', async () => {
  const matchesBefore = device.runtime.views.getView(device.code).matches;
  await scenario.addEvent();
  expect(
    device.runtime.views
      .getView(device.code)
      .matches.filter((match) => !matchesBefore.includes(match)),
  ).toEqual([device.match]);
});

test('the view is polled every five seconds while the stream is down', async () => {
  await blockStream();
  await scenario.addEvent();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(device.match.homeGoals).toBe(1);
});

test('polling stops once the stream reconnects', async () => {
  const workingStream = device.interceptStream;
  await blockStream();
  device.interceptStream = workingStream;
  await jest.advanceTimersByTimeAsync(30_000);
  device.interceptRequest.mockClear();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(device.interceptRequest).not.toHaveBeenCalled();
});

test('the view catches up immediately when the phone wakes', async () => {
  await blockStream();
  focusManager.setFocused(false);
  await scenario.addEvent();
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(device.match.homeGoals).toBe(1);
});

test('a stream without heartbeats is aborted after 15 seconds', async () => {
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(new ReadableStream()));
  void createHttpBackend('https://vilacopa.test').streamChampionship({
    championshipId: 'id',
    onFrame: jest.fn(),
    signal: new AbortController().signal,
  });
  await jest.advanceTimersByTimeAsync(15_000);
  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(true);
});

test('reconnection delays are spread by jitter', () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);
  expect([computeBackoffMs(1), computeBackoffMs(1)]).toEqual([500, 2000]);
});

test('the stored cache evicts the oldest view but keeps one that has unsent commands', async () => {
  device.setNetwork(false);
  await device.recordGoal();
  for (const code of ['OLDEST', 'NEWEST']) {
    device.runtime.queryClient.setQueryData(getViewKey(code), 'x'.repeat(MAX_CACHE_LENGTH * 0.6));
    await jest.advanceTimersByTimeAsync(1000);
  }
  const storedKeys = [...device.storedValues.keys()].join();
  expect([device.code, 'OLDEST', 'NEWEST'].map((code) => storedKeys.includes(code))).toEqual([
    true,
    false,
    true,
  ]);
});

test("signing out erases the account's stored data", async () => {
  device.runtime.queryClient.setQueryData(
    ['account', scenario.driver.owner.user.id, 'entries'],
    ['private txid'],
  );
  await jest.advanceTimersByTimeAsync(1000);
  await device.runtime.session.signOut();
  expect([...device.storedValues.values()].join()).not.toContain('private txid');
});
