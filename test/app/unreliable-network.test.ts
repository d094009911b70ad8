import { ApiError, NetworkError } from '@vilacopa/contract/errors';
import { DomainError } from '@vilacopa/engine/errors';
import { applyMatchCommand, getMatch } from '@vilacopa/engine/match';
import { createSeededRandom, pickItem } from '../../dev/samples/seeded-random';
import { createMemoryScenarios } from '../support/memory-scenarios';
import { generateAction } from '../support/random-actions';
import { TestDevice } from '../support/test-device';

const MATCHES_PER_TEST = 100;
const ACTIONS_PER_MATCH = 14;
const FAULTS = [
  'none',
  'none',
  'none',
  'none',
  'dropRequest',
  'dropResponse',
  'repeatRequest',
  'deliverAfterTimeout',
  'rateLimit',
];

function createFaultInjector(random) {
  const waitRandomly = (maxMs) =>
    new Promise((resolve) => setTimeout(resolve, random.randomInt(maxMs)));
  return async (name, sendRequest) => {
    const fault = pickItem(FAULTS, random);
    await waitRandomly(2000);
    if (fault === 'repeatRequest' || fault === 'deliverAfterTimeout')
      void waitRandomly(20_000).then(sendRequest);
    if (fault === 'rateLimit') throw new ApiError(429, { code: 'rate_limited', message: '' });
    if (fault === 'dropRequest' || fault === 'deliverAfterTimeout') throw new NetworkError(fault);
    const response = await sendRequest();
    await waitRandomly(2000);
    if (fault === 'dropResponse') throw new NetworkError(fault);
    return response;
  };
}

async function checkRandomMatch(seed) {
  const random = createSeededRandom(seed);
  // The queue's backoff jitter is part of the schedule that the seed must reproduce.
  jest.spyOn(Math, 'random').mockImplementation(() => random.randomInt(1000) / 1000);
  const scenarios = createMemoryScenarios(seed);
  const scenario = await scenarios.createScheduledMatch({ squadSize: 3 });
  const device = await TestDevice.create(scenarios.backend, scenario);
  device.interceptRequest = createFaultInjector(random);
  device.interceptStream = (options) =>
    random.randomInt(2)
      ? scenarios.backend.streamChampionship(options)
      : Promise.reject(new NetworkError('stream'));

  let expected = await scenario.driver.getView();
  for (let index = 0; index < ACTIONS_PER_MATCH; index += 1) {
    const command = await device
      .recordAction(generateAction(expected, device.match, random))
      .catch((error) => {
        if (!(error instanceof DomainError)) throw error;
      });
    if (command) expected = applyMatchCommand(expected, command);
    await jest.advanceTimersByTimeAsync(random.randomInt(4000));
    if (random.randomInt(6) === 0) await device.restartApp();
    device.setNetwork(random.randomInt(5) > 0);
    expect({ seed, match: device.match }).toEqual({
      seed,
      match: getMatch(expected, scenario.match.id),
    });
  }

  device.setNetwork(true);
  do await jest.advanceTimersByTimeAsync(30_000);
  while (device.queueState.items.length > 0 && !device.queueState.rejection);
  const expectedMatch = getMatch(expected, scenario.match.id);
  expect({
    seed,
    server: await scenario.getMatch(),
    phone: device.match,
    ...device.queueState,
  }).toEqual({ seed, server: expectedMatch, phone: expectedMatch, items: [], rejection: null });
  device.killApp();
  jest.clearAllTimers();
  jest.restoreAllMocks();
}

beforeAll(() => jest.useFakeTimers());

test.each(Array.from({ length: 10 }, (_, index) => index * MATCHES_PER_TEST))(
  'nothing is lost, duplicated or reordered in 100 random matches from seed %i',
  async (firstSeed) => {
    for (let seed = firstSeed; seed < firstSeed + MATCHES_PER_TEST; seed += 1)
      await checkRandomMatch(seed);
  },
);
