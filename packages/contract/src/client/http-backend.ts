import { createParser } from 'eventsource-parser';
import { STREAM_HEARTBEAT_INTERVAL_MS } from '../endpoints';
import { NetworkError } from '../errors';
import type { StreamFrame } from '../schemas';
import type { Backend, StreamOptions } from './backend';
import { buildEndpointPath, createHttpClient } from './http-client';

const STALL_TIMEOUT_MS = 1.5 * STREAM_HEARTBEAT_INTERVAL_MS;

async function readStream(
  baseUrl: string,
  { championshipId, onFrame, signal }: StreamOptions,
): Promise<void> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal.addEventListener('abort', abortRequest);
  // A dead mobile connection reports no error; only the missing heartbeat reveals it.
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  try {
    const response = await fetch(
      baseUrl + buildEndpointPath('streamChampionship', { params: { id: championshipId } }),
      {
        headers: { Accept: 'text/event-stream' },
        signal: controller.signal,
      },
    );
    if (!response.ok || !response.body)
      throw new NetworkError(`streamChampionship received status ${response.status}`);

    const parser = createParser({
      onEvent: ({ data }) => onFrame(JSON.parse(data) as StreamFrame),
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortRequest);
    abortRequest();
  }
}

export function createHttpBackend(baseUrl: string): Backend {
  return {
    publicUrl: baseUrl,
    createClient: (context) => createHttpClient({ ...context, baseUrl }),
    streamChampionship: (options) => readStream(baseUrl, options),
  };
}
