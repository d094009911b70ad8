import { randomUUID } from 'node:crypto';
import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Client } from 'pg';
import { logger } from '../config/logger';
import { SETTINGS, type ServerSettings } from '../config/settings';
import { buildConnectionConfig } from '../database/connection-config';
import { SnapshotCache } from './snapshot-cache';
import { StreamHub } from './stream-hub';

/** Payloads are `<championshipId>:<senderId>`. */
export const NOTIFICATION_CHANNEL = 'championship_changed';

const RECONNECT_DELAY_MS = 500;

/** Relays the writes of other server processes to this process's subscribers. */
@Injectable()
export class ChangeListener implements OnApplicationBootstrap, OnModuleDestroy {
  readonly senderId = randomUUID();
  private client: Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly cache: SnapshotCache,
    private readonly hub: StreamHub,
    @Inject(SETTINGS) private readonly settings: ServerSettings,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.startListening();
  }

  async onModuleDestroy(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private async startListening(): Promise<void> {
    const client = new Client(buildConnectionConfig(this.settings.DATABASE_URL));
    this.client = client;
    const closeAfterError = (error: unknown) => {
      logger.warn({ error }, 'Notification connection lost');
      void client.end();
    };
    client.on('error', closeAfterError);
    client.on('notification', ({ payload = '' }) => this.handleNotification(payload));
    client.once('end', () => this.scheduleReconnect());
    try {
      await client.connect();
      await client.query(`listen ${NOTIFICATION_CHANNEL}`);
      // Notifications are lost while disconnected, and the database may have been restored meanwhile.
      this.cache.clearSnapshots();
      this.hub.refreshAllChannels();
    } catch (error) {
      closeAfterError(error);
    }
  }

  private scheduleReconnect(): void {
    if (!this.isStopped)
      this.reconnectTimer = setTimeout(() => void this.startListening(), RECONNECT_DELAY_MS);
  }

  private handleNotification(payload: string): void {
    const [championshipId = '', senderId] = payload.split(':');
    if (senderId !== this.senderId) void this.hub.refreshChannel(championshipId);
  }
}
