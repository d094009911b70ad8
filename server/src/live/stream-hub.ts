import type { Writable } from 'node:stream';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { STREAM_HEARTBEAT_INTERVAL_MS } from '@vilacopa/contract/endpoints';
import { DomainError } from '@vilacopa/engine/errors';
import { logger } from '../config/logger';
import { Channel } from './channel';
import type { Snapshot } from './snapshot';
import { SnapshotCache } from './snapshot-cache';

const MAX_SUBSCRIBER_COUNT = 30_000;

@Injectable()
export class StreamHub implements OnModuleDestroy {
  private readonly channels = new Map<string, Channel>();
  private readonly heartbeatTimer = setInterval(
    () => this.sendHeartbeats(),
    STREAM_HEARTBEAT_INTERVAL_MS,
  ).unref();
  private subscriberCount = 0;
  private isShuttingDown = false;

  constructor(private readonly cache: SnapshotCache) {}

  onModuleDestroy(): void {
    this.isShuttingDown = true;
    clearInterval(this.heartbeatTimer);
    for (const channel of this.channels.values()) channel.disconnectSubscribers();
  }

  assertCapacity(): void {
    if (this.isShuttingDown || this.subscriberCount >= MAX_SUBSCRIBER_COUNT)
      throw new DomainError('rate_limited');
  }

  addSubscriber(snapshot: Snapshot, subscriber: Writable): void {
    const championshipId = snapshot.competition.id;
    const channel = this.channels.get(championshipId) ?? this.openChannel(snapshot);
    channel.publishSnapshot(snapshot);
    channel.addSubscriber(subscriber);
    this.subscriberCount += 1;
    subscriber.on('close', () => {
      this.subscriberCount -= 1;
      channel.subscribers.delete(subscriber);
      if (channel.subscribers.size === 0) this.channels.delete(championshipId);
    });
  }

  publishSnapshot(snapshot: Snapshot): void {
    this.channels.get(snapshot.competition.id)?.publishSnapshot(snapshot);
  }

  /** Publishes the latest stored version. A failed read is retried at the next heartbeat. */
  async refreshChannel(championshipId: string): Promise<void> {
    const channel = this.channels.get(championshipId);
    if (!channel) return;
    const publishedVersion = channel.version;
    try {
      const snapshot = await this.cache.getLatestSnapshot('id', championshipId);
      // A lower version means that the database was restored; reconnecting makes clients refetch.
      if (snapshot.version < publishedVersion) channel.disconnectSubscribers();
      else channel.publishSnapshot(snapshot);
    } catch (error) {
      const isDeleted = error instanceof DomainError;
      if (isDeleted) channel.disconnectSubscribers();
      else logger.warn({ error, championshipId }, 'Channel refresh failed');
    }
  }

  refreshAllChannels(): void {
    for (const championshipId of this.channels.keys()) void this.refreshChannel(championshipId);
  }

  private openChannel(snapshot: Snapshot): Channel {
    const channel = new Channel(snapshot);
    this.channels.set(snapshot.competition.id, channel);
    // A write may have committed between reading `snapshot` and registering the channel.
    void this.refreshChannel(snapshot.competition.id);
    return channel;
  }

  private sendHeartbeats(): void {
    for (const channel of this.channels.values()) channel.sendHeartbeat();
    this.refreshAllChannels();
  }
}
