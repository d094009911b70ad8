import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { sendMatchCommand, type ApiClient } from '@vilacopa/contract/client';
import { NetworkError } from '@vilacopa/contract/errors';
import { DomainError } from '@vilacopa/engine/errors';
import { applyMatchCommand } from '@vilacopa/engine/match';
import type { ChampionshipView, MatchCommand } from '@vilacopa/engine/model';
import { ACCOUNT_KEY, getViewKey, VIEW_KEY } from '@/queries/keys';
import type { Services } from '@/services/types';
import { CommandQueue } from '@/store/command-queue';
import { ConnectionMonitor, selectIsOnline } from '@/store/connection-monitor';
import { applyPendingCommands, selectPendingItems } from '@/store/pending-view';
import { createPreferencesStore } from '@/store/preferences';
import type { QueueItem } from '@/store/queue-storage';
import { SessionManager } from '@/store/session-manager';
import { createMonitoredClient } from './monitored-client';
import { PersistentCache } from './persistent-cache';
import { ViewCache } from './view-cache';
import { ignoreError, POLL_INTERVAL_MS, ViewSubscriptions } from './view-subscription';

// A longer round trip, as when the app was suspended during it, says little about the server's clock.
const MAX_CLOCK_SAMPLE_MS = 10_000;

function createQueryClient(): QueryClient {
  // Requests fail instead of pausing while offline, so that screens can say so. Reconnection refetches them.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
  for (const persistedKey of [VIEW_KEY, ACCOUNT_KEY])
    queryClient.setQueryDefaults(persistedKey, { gcTime: Infinity });
  return queryClient;
}

/** The app's state and background work, independent of React. */
export class Runtime {
  readonly queryClient = createQueryClient();
  readonly connection = new ConnectionMonitor();
  readonly preferences: ReturnType<typeof createPreferencesStore>;
  readonly session: SessionManager;
  readonly api: ApiClient;
  readonly views: ViewCache;
  readonly subscriptions: ViewSubscriptions;
  readonly queue: CommandQueue;
  private readonly persistentCache: PersistentCache;

  constructor(readonly services: Services) {
    this.preferences = createPreferencesStore(services.storage);
    this.session = new SessionManager(services);
    this.api = createMonitoredClient(services, this.session, this.connection);
    this.views = new ViewCache(this.queryClient, this.api);
    this.subscriptions = new ViewSubscriptions(services.backend, this.views);
    this.queue = new CommandQueue(services.storage, (item) => this.sendQueueItem(item));
    this.persistentCache = new PersistentCache(this.queryClient, services.storage, () =>
      this.queue.store.getState().items.map(({ championshipCode }) => getViewKey(championshipCode)),
    );
  }

  getServerTime(): number {
    return Date.now() + this.preferences.getState().clockOffsetMs;
  }

  /** The cached view with the current user's unsent commands applied. */
  getPendingView(championshipCode: string): ChampionshipView {
    const view = this.views.getView(championshipCode);
    if (!view) throw new DomainError('championship_not_found');
    return applyPendingCommands(
      view,
      selectPendingItems(
        this.queue.store.getState().items,
        this.session.getUserId(),
        championshipCode,
      ),
    );
  }

  /** Throws `DomainError` synchronously if the engine rejects `command`. The promise reports its storage. */
  recordCommand(championshipCode: string, command: MatchCommand): Promise<void> {
    const userId = this.session.getUserId();
    if (!userId) throw new DomainError('unauthenticated');
    applyMatchCommand(this.getPendingView(championshipCode), command);
    return this.queue.enqueueCommand({ userId, championshipCode, command });
  }

  async restoreState(): Promise<void> {
    await Promise.all([
      this.preferences.persist.rehydrate(),
      this.queue.restoreItems(),
      this.persistentCache.restoreQueries(),
      this.session.restoreSession(),
    ]);
  }

  /** Call after `restoreState`. Returns a function that stops the background work. */
  startSync(): () => void {
    const probeTimer = setInterval(() => {
      const { hasNetwork, isServerResponsive } = this.connection.store.getState();
      if (hasNetwork && !isServerResponsive) this.probeServer().catch(ignoreError);
    }, POLL_INTERVAL_MS);

    const cleanups = [
      () => clearInterval(probeTimer),
      () => this.queue.setActiveUser(null),
      this.persistentCache.observeQueries(),
      this.session.store.subscribe((state, previous) => {
        if (state.session?.token !== previous.session?.token) this.handleSessionChange();
      }),
      this.connection.store.subscribe((state, previous) => {
        onlineManager.setOnline(selectIsOnline(state));
        if (state.hasNetwork && !previous.hasNetwork) this.resynchronize();
        else if (state.isServerResponsive && !previous.isServerResponsive)
          this.queue.resumeSending();
      }),
      focusManager.subscribe((isFocused) => {
        if (isFocused) this.resynchronize();
      }),
      this.services.observeNetwork((hasNetwork) => this.connection.store.setState({ hasNetwork })),
    ];
    this.handleSessionChange();
    this.probeServer().catch(ignoreError);
    return () => cleanups.forEach((cleanup) => cleanup());
  }

  private handleSessionChange(): void {
    const userId = this.session.getUserId();
    this.queryClient.removeQueries({
      queryKey: ACCOUNT_KEY,
      predicate: ({ queryKey }) => !queryKey.includes(userId),
    });
    this.queue.setActiveUser(userId);
  }

  private resynchronize(): void {
    void this.queue.restoreItems().finally(() => this.queue.resumeSending());
    this.subscriptions.restartStreams();
    this.probeServer().catch(ignoreError);
  }

  /** Updates the connection state and measures the device clock's offset. */
  private async probeServer(): Promise<void> {
    const sentAt = Date.now();
    const { serverTime } = await this.api.getHealth();
    const roundTripMs = Date.now() - sentAt;
    if (roundTripMs > MAX_CLOCK_SAMPLE_MS) return;
    this.preferences.setState({
      clockOffsetMs: Math.round(Date.parse(serverTime) - sentAt - roundTripMs / 2),
    });
  }

  /** Resolves only when the stored view includes the command, so dequeuing it never hides its effect. */
  private async sendQueueItem({ championshipCode, command }: QueueItem): Promise<void> {
    if (!this.connection.store.getState().hasNetwork)
      throw new NetworkError('The device has no network connection');
    const { version, change } = await sendMatchCommand(this.api, command);
    if (change) this.views.applyChange(championshipCode, change);
    await this.views.ensureVersion(championshipCode, version);
    await this.persistentCache.saveQuery(getViewKey(championshipCode));
  }
}
