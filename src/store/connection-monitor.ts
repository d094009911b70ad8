import { ApiError } from '@vilacopa/contract/errors';
import { createStore } from 'zustand/vanilla';

const SLOW_REQUEST_THRESHOLD_MS = 4000;

interface ConnectionState {
  hasNetwork: boolean;
  isServerResponsive: boolean;
}

export function selectIsOnline({ hasNetwork, isServerResponsive }: ConnectionState): boolean {
  return hasNetwork && isServerResponsive;
}

export class ConnectionMonitor {
  readonly store = createStore<ConnectionState>(() => ({
    hasNetwork: true,
    isServerResponsive: true,
  }));

  /** Marks the server unresponsive while `request` is slow and after it fails without a usable answer. */
  async trackRequest<Response>(request: Promise<Response>): Promise<Response> {
    const setResponsive = (isServerResponsive: boolean) =>
      this.store.setState({ isServerResponsive });
    const slowTimer = setTimeout(() => setResponsive(false), SLOW_REQUEST_THRESHOLD_MS);
    try {
      const response = await request;
      // A response also proves the network: iOS reports no change that happened in the background.
      this.store.setState({ hasNetwork: true, isServerResponsive: true });
      return response;
    } catch (error) {
      setResponsive(error instanceof ApiError && error.code !== 'internal_error');
      throw error;
    } finally {
      clearTimeout(slowTimer);
    }
  }
}
