import type { Writable } from 'node:stream';
import type { StreamFrame } from '@vilacopa/contract/schemas';
import { diffCompetitions } from '@vilacopa/engine/view';
import type { Snapshot } from './snapshot';

export const MAX_BUFFERED_BYTES = 256 * 1024;

const HEARTBEAT = Buffer.from(': heartbeat\n\n');

function encodeFrame(frame: StreamFrame): Buffer {
  return Buffer.from(`id: ${frame.version}\ndata: ${JSON.stringify(frame)}\n\n`);
}

/** The subscribers of one championship, all at the version of `snapshot`. */
export class Channel {
  readonly subscribers = new Set<Writable>();

  constructor(private snapshot: Snapshot) {}

  get version(): number {
    return this.snapshot.version;
  }

  addSubscriber(subscriber: Writable): void {
    this.subscribers.add(subscriber);
    subscriber.write(encodeFrame({ type: 'sync', version: this.snapshot.version }));
  }

  publishSnapshot(next: Snapshot): void {
    const previous = this.snapshot;
    if (next.version <= previous.version) return;
    this.snapshot = next;
    const patch = diffCompetitions(previous.competition, next.competition) ?? {};
    this.broadcastBytes(
      encodeFrame({ type: 'change', baseVersion: previous.version, version: next.version, patch }),
    );
  }

  sendHeartbeat(): void {
    this.broadcastBytes(HEARTBEAT);
  }

  disconnectSubscribers(): void {
    for (const subscriber of this.subscribers) subscriber.destroy();
  }

  private broadcastBytes(bytes: Buffer): void {
    for (const subscriber of this.subscribers) {
      if (subscriber.writableLength > MAX_BUFFERED_BYTES) subscriber.destroy();
      else subscriber.write(bytes);
    }
  }
}
