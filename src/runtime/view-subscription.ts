import type { Backend } from '@vilacopa/contract/client';
import type { StreamFrame } from '@vilacopa/contract/schemas';
import type { Championship } from '@vilacopa/engine/model';
import { computeBackoffMs } from '@/store/backoff';
import type { ViewCache } from './view-cache';

export const POLL_INTERVAL_MS = 5000;

type ChampionshipReference = Pick<Championship, 'id' | 'code'>;

/** For requests that are repeated on a timer; `ConnectionMonitor` already reports their failure. */
export function ignoreError(): void {}

/** Keeps one cached view current from the stream, and polls while the stream is down. */
class ViewSubscription {
  referenceCount = 0;
  private controller = new AbortController();
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly pollTimer = setInterval(() => this.pollIfNeeded(), POLL_INTERVAL_MS);
  /** The last version that the open stream reported; null while the stream is down. */
  private streamVersion: number | null = null;
  private failureCount = 0;

  constructor(
    private readonly backend: Backend,
    private readonly views: ViewCache,
    private readonly championship: ChampionshipReference,
  ) {
    void this.connectStream();
  }

  /** After a suspension or a network change, the old connection may be dead without an error. */
  restartStream(): void {
    this.disconnectStream();
    this.pollIfNeeded();
    void this.connectStream();
  }

  dispose(): void {
    this.disconnectStream();
    clearInterval(this.pollTimer);
  }

  private disconnectStream(): void {
    clearTimeout(this.reconnectTimer);
    this.controller.abort();
    this.streamVersion = null;
  }

  private async connectStream(): Promise<void> {
    this.controller = new AbortController();
    const { signal } = this.controller;
    await this.backend
      .streamChampionship({
        championshipId: this.championship.id,
        signal,
        onFrame: (frame) => this.handleFrame(frame),
      })
      .catch(ignoreError);
    if (signal.aborted) return;
    this.streamVersion = null;
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(
      () => void this.connectStream(),
      computeBackoffMs(this.failureCount),
    );
  }

  private handleFrame(frame: StreamFrame): void {
    const { code } = this.championship;
    this.failureCount = 0;
    this.streamVersion = frame.version;
    if (frame.type === 'change') this.views.applyChange(code, frame);
    // A cached version above the server's means that its database was restored from a backup.
    const isAhead = frame.type === 'sync' && !this.views.isBehind(code, frame.version + 1);
    (isAhead ? this.views.refreshView(code) : this.views.ensureVersion(code, frame.version)).catch(
      ignoreError,
    );
  }

  private pollIfNeeded(): void {
    const { code } = this.championship;
    if (this.streamVersion === null || this.views.isBehind(code, this.streamVersion))
      this.views.refreshView(code).catch(ignoreError);
  }
}

/** Shares one subscription among the screens that display a championship. */
export class ViewSubscriptions {
  private readonly subscriptionByCode = new Map<string, ViewSubscription>();

  constructor(
    private readonly backend: Backend,
    private readonly views: ViewCache,
  ) {}

  subscribe(championship: ChampionshipReference): () => void {
    const subscription =
      this.subscriptionByCode.get(championship.code) ??
      new ViewSubscription(this.backend, this.views, championship);
    this.subscriptionByCode.set(championship.code, subscription);
    subscription.referenceCount += 1;
    return () => {
      subscription.referenceCount -= 1;
      if (subscription.referenceCount > 0) return;
      subscription.dispose();
      this.subscriptionByCode.delete(championship.code);
    };
  }

  restartStreams(): void {
    for (const subscription of this.subscriptionByCode.values()) subscription.restartStream();
  }
}
