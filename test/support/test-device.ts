import { getMatch } from '@vilacopa/engine/match';
import { Runtime } from '@/runtime/runtime';
import { createMemoryStorage } from '../../dev/memory/memory-storage';
import { createFakeSessionService } from './fake-session-service';
import { buildCommand } from './match-fixture';

const createPendingPromise = () => new Promise(() => undefined);

function wrapMethods(target, callMethod) {
  return Object.fromEntries(
    Object.entries(target).map(([name, method]) => [
      name,
      (...args) => callMethod(name, () => method(...args), args),
    ]),
  );
}

/** The app's runtime without React, with storage that survives restarts and an interceptable network. */
export class TestDevice {
  storedValues = new Map();
  runtime;
  setNetwork;
  killApp;

  /** Replace to inject faults. */
  interceptRequest = (name, sendRequest) => sendRequest();
  interceptStream = (options) => this.backend.streamChampionship(options);

  constructor(
    readonly backend,
    readonly scenario,
  ) {}

  /** A signed-in device that has the championship cached. */
  static async create(backend, scenario) {
    const device = new TestDevice(backend, scenario);
    await device.startApp();
    await device.signIn(scenario.driver.owner);
    await device.runtime.views.refreshView(device.code);
    await jest.advanceTimersByTimeAsync(1000);
    return device;
  }

  get code() {
    return this.scenario.driver.settings.code;
  }

  get queueState() {
    return this.runtime.queue.store.getState();
  }

  /** The match as the screen displays it. */
  get match() {
    return getMatch(this.runtime.getPendingView(this.code), this.scenario.match.id);
  }

  async startApp() {
    let isRunning = true;
    const runUnlessKilled = (operation) => (isRunning ? operation() : createPendingPromise());
    const storage = wrapMethods(createMemoryStorage(this.storedValues), (_, operation) =>
      runUnlessKilled(operation),
    );
    this.runtime = new Runtime({
      storage,
      tokenStore: storage,
      sessionService: createFakeSessionService(this.scenario.driver.owner),
      getLanguage: () => 'en',
      backend: {
        createClient: (context) =>
          wrapMethods(this.backend.createClient(context), (name, send, [request]) =>
            runUnlessKilled(async () => this.interceptRequest(name, send, request)),
          ),
        streamChampionship: (options) => this.interceptStream(options),
      },
      observeNetwork: (onChange) => {
        this.setNetwork = onChange;
        return () => undefined;
      },
    });
    await this.runtime.restoreState();
    const stopSync = this.runtime.startSync();
    const unsubscribe = this.runtime.subscriptions.subscribe(this.scenario.driver.settings);
    this.killApp = () => {
      isRunning = false;
      unsubscribe();
      stopSync();
    };
  }

  async restartApp() {
    this.killApp();
    await this.startApp();
  }

  signIn({ token, user }) {
    return this.runtime.session.saveSession({ token, user });
  }

  async recordAction(action) {
    const command = buildCommand(this.scenario.match.id, action);
    await this.runtime.recordCommand(this.code, command);
    return command;
  }

  recordGoal(fields = {}) {
    return this.recordAction({
      kind: 'addEvent',
      type: 'goal',
      teamId: this.scenario.match.homeTeamId,
      minute: 1,
      ...fields,
    });
  }
}
