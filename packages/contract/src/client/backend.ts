import type { Language } from '../errors';
import type { StreamFrame } from '../schemas';
import type { ApiClient } from './api-client';

export interface ClientContext {
  getToken: () => string | null;
  getLanguage: () => Language;
}

export interface StreamOptions {
  championshipId: string;
  onFrame: (frame: StreamFrame) => void;
  signal: AbortSignal;
}

export interface Backend {
  /** The origin of shared links. */
  publicUrl: string;
  createClient(context: ClientContext): ApiClient;
  /** Settles when `signal` aborts or the stream ends, fails or stalls. */
  streamChampionship(options: StreamOptions): Promise<void>;
}
