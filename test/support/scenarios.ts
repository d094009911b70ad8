import crypto from 'node:crypto';
import { createClientWithToken } from '../../dev/code-inbox';
import { ChampionshipDriver } from '../../dev/samples/championship-driver';
import { createSeededRandom } from '../../dev/samples/seeded-random';

/** Scenario builders over any `Backend` whose sign-in codes arrive in `inbox`. */
export function createScenarios(backend, inbox, seed = 1) {
  const random = { ...createSeededRandom(seed), randomUUID: crypto.randomUUID };
  const signUp = (displayName = 'Marta Ribeiro') =>
    inbox.signIn(backend, { email: `${crypto.randomUUID()}@example.com`, displayName });

  async function createDraft({ owner = undefined, ...input } = {}) {
    const account = owner ?? (await signUp());
    return Object.assign(await ChampionshipDriver.createDraft(account.api, random, input), {
      owner: account,
    });
  }

  async function createOpenChampionship(input?) {
    const driver = await createDraft(input);
    await driver.openRegistration();
    return driver;
  }

  async function createReadyChampionship({ squadSize = undefined, ...input } = {}) {
    const driver = await createOpenChampionship(input);
    await driver.addApprovedTeams(driver.settings.teamCount, { squadSize });
    return driver;
  }

  async function createDrawnChampionship(input?) {
    const driver = await createReadyChampionship(input);
    await driver.drawFixtures();
    return driver;
  }

  async function createScheduledMatch(input?) {
    const driver = await createDrawnChampionship(input);
    const { matches, teams } = await driver.getView();
    const [match] = matches;
    const [home, away] = [match.homeTeamId, match.awayTeamId].map((teamId) =>
      teams.find(({ id }) => id === teamId),
    );
    return {
      driver,
      match,
      home,
      away,
      getMatch: async () => (await driver.getView()).matches.find(({ id }) => id === match.id),
      addEvent: (fields = {}) =>
        driver.sendCommand(match.id, {
          kind: 'addEvent',
          type: 'goal',
          teamId: home.id,
          minute: 1,
          ...fields,
        }),
    };
  }

  async function createLiveMatch(input?) {
    const scenario = await createScheduledMatch(input);
    await scenario.driver.sendCommand(scenario.match.id, { kind: 'startMatch' });
    return scenario;
  }

  /** Collects frames until `close` is called. Resolves after the first frame. */
  function openStream(championshipId) {
    const frames = [];
    const controller = new AbortController();
    return new Promise((resolve, reject) => {
      const stream = { frames, isOpen: true, close: () => controller.abort() };
      const onFrame = (frame) => {
        frames.push(frame);
        resolve(stream);
      };
      backend
        .streamChampionship({ championshipId, onFrame, signal: controller.signal })
        .catch(reject)
        .finally(() => (stream.isOpen = false));
    });
  }

  const visitor = createClientWithToken(backend, null);
  return {
    backend,
    inbox,
    visitor,
    signUp,
    createDraft,
    createOpenChampionship,
    createReadyChampionship,
    createDrawnChampionship,
    createScheduledMatch,
    createLiveMatch,
    openStream,
  };
}

export const PAID_CHAMPIONSHIP = { feeCents: 35_000, pixKey: '529.982.247-25' };
