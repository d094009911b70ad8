import { ApiError, NetworkError } from '@vilacopa/contract/errors';
import { applyAutomaticFix, findRejectionFix } from '@/runtime/rejection-fixes';
import { loadQueueItems } from '@/store/queue-storage';
import { createMemoryStorage } from '../../dev/memory/memory-storage';
import { buildCommand } from '../support/match-fixture';
import { createMemoryScenarios } from '../support/memory-scenarios';
import { TestDevice } from '../support/test-device';

let scenarios;
let scenario;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  scenarios = createMemoryScenarios();
  scenario = await scenarios.createLiveMatch();
  device = await TestDevice.create(scenarios.backend, scenario);
});
afterEach(() => jest.clearAllTimers());

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getServerEventIds = async () => (await scenario.getMatch()).events.map(({ id }) => id);

test.each([
  ["a proxy's 502", new NetworkError('502')],
  ['a 429', new ApiError(429, { code: 'rate_limited', message: '' })],
  ['a 500', new ApiError(500, { code: 'internal_error', message: '' })],
])('a command is retried after %s', async (_, error) => {
  device.interceptRequest = jest.fn((name, send) => send()).mockRejectedValueOnce(error);
  const { clientId } = await device.recordGoal();
  await advanceSeconds(2);
  expect(await getServerEventIds()).toEqual([clientId]);
});

test('retries back off', async () => {
  device.interceptRequest = jest
    .fn()
    .mockRejectedValue(new ApiError(429, { code: 'rate_limited', message: '' }));
  await device.recordGoal();
  await advanceSeconds(60);
  device.interceptRequest.mockClear();
  await advanceSeconds(60);
  expect(device.interceptRequest.mock.calls.length).toBeGreaterThanOrEqual(2);
  expect(device.interceptRequest.mock.calls.length).toBeLessThanOrEqual(8);
});

test('a goal is displayed exactly once while the stream echoes it before the response', async () => {
  device.interceptRequest = (name, send) =>
    send().then((result) => new Promise((resolve) => setTimeout(resolve, 1000, result)));
  const displayedScores = new Set();
  const sampleScore = () => displayedScores.add(device.match.homeGoals);
  device.runtime.queue.store.subscribe(sampleScore);
  device.runtime.queryClient.getQueryCache().subscribe(sampleScore);
  await device.recordGoal();
  await advanceSeconds(2);
  expect([[...displayedScores], device.queueState.items]).toEqual([[1], []]);
});

test('killing the app after the server applied a command neither loses nor duplicates it', async () => {
  device.interceptRequest = jest
    .fn((name, send) => send())
    .mockImplementationOnce((name, send) => send().then(() => new Promise(() => undefined)));
  const { clientId } = await device.recordGoal();
  await device.restartApp();
  await advanceSeconds(1);
  expect([await getServerEventIds(), device.queueState.items]).toEqual([[clientId], []]);
});

test('an acknowledged goal is still displayed after an immediate offline restart', async () => {
  await device.recordGoal();
  await advanceSeconds(0);
  device.interceptRequest = device.interceptStream = () =>
    Promise.reject(new NetworkError('offline'));
  await device.restartApp();
  expect([device.match.homeGoals, device.queueState.items]).toEqual([1, []]);
});

test("a browser tab sends a closed tab's commands before its own later ones", async () => {
  const closedTab = Object.assign(new TestDevice(scenarios.backend, scenario), {
    storedValues: device.storedValues,
  });
  await closedTab.startApp();
  await advanceSeconds(1);
  for (const tab of [device, closedTab]) tab.setNetwork(false);
  await closedTab.recordGoal();
  await closedTab.recordGoal();
  closedTab.killApp();
  await advanceSeconds(1);
  await device.recordAction({ kind: 'finishMatch' });
  device.setNetwork(true);
  await advanceSeconds(1);
  expect(await scenario.getMatch()).toMatchObject({ status: 'finished', homeGoals: 2 });
});

test('the queue advances when storage fails to delete a sent command', async () => {
  device.runtime.services.storage.removeItem = () => Promise.reject(new Error('Disk failure'));
  await device.recordGoal();
  await device.recordGoal();
  await advanceSeconds(5);
  expect(await getServerEventIds()).toHaveLength(2);
});

describe('after the session expires', () => {
  beforeEach(async () => {
    await scenario.driver.api.deleteSession();
    await device.recordGoal();
    await advanceSeconds(1);
  });

  test('the queue is never sent as another user', async () => {
    const otherSession = await scenarios.signUp();
    device.interceptRequest = jest.fn((name, send) => send());
    await device.signIn(otherSession);
    await advanceSeconds(60);
    expect(device.interceptRequest).not.toHaveBeenCalled();
    expect(device.queueState.items).toHaveLength(1);
  });

  test('the queue resumes when the same user signs in', async () => {
    await device.signIn(
      await scenarios.inbox.signIn(scenarios.backend, scenario.driver.owner.user),
    );
    await advanceSeconds(1);
    expect(await getServerEventIds()).toHaveLength(1);
  });
});

describe('with a second phone', () => {
  let secondDevice;
  beforeEach(async () => {
    secondDevice = await TestDevice.create(scenarios.backend, scenario);
  });

  test('both end with the same log', async () => {
    for (const phone of [device, secondDevice]) phone.setNetwork(false);
    for (const minute of [30, 10])
      await Promise.all([device.recordGoal({ minute }), secondDevice.recordGoal({ minute })]);
    for (const phone of [device, secondDevice]) phone.setNetwork(true);
    await advanceSeconds(1);
    const expectedMatch = await scenario.getMatch();
    expect([device.match, secondDevice.match, expectedMatch.homeGoals]).toEqual([
      expectedMatch,
      expectedMatch,
      4,
    ]);
  });

  test('an undo never removes an event that its phone did not name', async () => {
    const firstDeviceGoal = await device.recordGoal();
    await advanceSeconds(1);
    device.setNetwork(false);
    await device.recordAction({ kind: 'undoEvent', eventId: firstDeviceGoal.clientId });
    const secondDeviceGoal = await secondDevice.recordGoal();
    device.setNetwork(true);
    await advanceSeconds(1);
    expect(await getServerEventIds()).toEqual([
      firstDeviceGoal.clientId,
      secondDeviceGoal.clientId,
    ]);
    expect(device.queueState.rejection.error.code).toBe('event_not_latest');
  });

  test('an event for a match that the other phone finished is added and the match is finished again', async () => {
    device.setNetwork(false);
    await device.recordGoal();
    await secondDevice.recordAction({ kind: 'finishMatch' });
    device.setNetwork(true);
    await advanceSeconds(1);
    const { rejection } = device.queueState;
    await applyAutomaticFix(device.runtime, rejection, findRejectionFix(rejection), (action) =>
      buildCommand(scenario.match.id, action),
    );
    await advanceSeconds(1);
    expect(await scenario.getMatch()).toMatchObject({ status: 'finished', homeGoals: 1 });
  });

  test('discarding a rejected event also discards its corrections', async () => {
    device.setNetwork(false);
    await device.recordAction({ kind: 'undoEvent', eventId: (await device.recordGoal()).clientId });
    await secondDevice.recordAction({ kind: 'finishMatch' });
    device.setNetwork(true);
    await advanceSeconds(1);
    await device.runtime.queue.discardRejection(device.queueState.rejection);
    expect(device.queueState).toEqual({ items: [], rejection: null });
  });
});

test('a queue stored in format version 1 is restored in order', async () => {
  const storedItem = (sequence) =>
    `{"version":1,"item":{"sequence":${sequence},"userId":"user","championshipCode":"VKRA27","command":{"kind":"startMatch","matchId":"match","clientId":"id-${sequence}","createdAt":"2027-01-16T18:00:00.000Z"}}}`;
  const storage = createMemoryStorage(
    new Map([10, 9].map((sequence) => [`vilacopa.queue.id-${sequence}`, storedItem(sequence)])),
  );
  expect((await loadQueueItems(storage)).map(({ command }) => command.clientId)).toEqual([
    'id-9',
    'id-10',
  ]);
});
