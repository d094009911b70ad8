import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const DRAIN_TIMEOUT_MS = 10_000;

/** Delays closing the connections until the writes in progress have been answered. */
export function registerGracefulShutdown(fastify: FastifyInstance): void {
  const pendingWrites = new Set<Promise<void>>();

  fastify.addHook('onRequest', (request, reply, done) => {
    if (request.method !== 'GET') {
      const write = new Promise<void>((resolve) => reply.raw.once('close', resolve));
      pendingWrites.add(write);
      void write.then(() => pendingWrites.delete(write));
    }
    done();
  });

  fastify.addHook('preClose', async () => {
    await Promise.race([
      Promise.all(pendingWrites),
      sleep(DRAIN_TIMEOUT_MS, undefined, { ref: false }),
    ]);
  });
}
