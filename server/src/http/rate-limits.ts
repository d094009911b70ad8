import type { ExecutionContext } from '@nestjs/common';
import type { ThrottlerOptions } from '@nestjs/throttler';
import type { EndpointName } from '@vilacopa/contract/endpoints';
import { getEndpointName, getRequest } from './decorators';

const WINDOW_MS = 60_000;
const DEFAULT_REQUESTS_PER_MINUTE = 3000;

// Anonymous limits are per IP address, which a mobile carrier shares among many clients.
const REQUESTS_PER_MINUTE: Partial<Record<EndpointName, number>> = {
  requestSignInCode: 300,
  createSession: 600,
  createChampionship: 120,
  uploadCrest: 120,
};

// Served from memory or by primary key: counting these requests would cost more than answering them.
const UNLIMITED_ENDPOINTS = new Set<EndpointName>([
  'getHealth',
  'getChampionshipView',
  'streamChampionship',
  'getCrest',
]);

export function createThrottlerOptions(scale: number): ThrottlerOptions {
  return {
    ttl: WINDOW_MS,
    limit: (context: ExecutionContext) =>
      Math.ceil(
        (REQUESTS_PER_MINUTE[getEndpointName(context)] ?? DEFAULT_REQUESTS_PER_MINUTE) * scale,
      ),
    skipIf: (context) => UNLIMITED_ENDPOINTS.has(getEndpointName(context)),
    getTracker: (_, context) => getRequest(context).user?.id ?? getRequest(context).ip,
    generateKey: (context, tracker) => `${getEndpointName(context)}:${tracker}`,
  };
}
