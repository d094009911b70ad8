import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@vilacopa/contract/client';
import { ApiError } from '@vilacopa/contract/errors';
import type { ChampionshipView, ViewChange } from '@vilacopa/engine/model';
import { applyViewChange } from '@vilacopa/engine/view';
import { getViewKey } from '@/queries/keys';

/** The server's views, without this device's unsent commands. A null view does not exist on the server. */
export class ViewCache {
  constructor(
    private readonly queryClient: QueryClient,
    private readonly api: ApiClient,
  ) {}

  getQueryOptions(code: string) {
    // Never stale by age: `ViewSubscription` refetches when the server reports another version.
    return queryOptions({
      queryKey: getViewKey(code),
      queryFn: () => this.fetchView(code),
      staleTime: Infinity,
    });
  }

  getView(code: string): ChampionshipView | null | undefined {
    return this.queryClient.getQueryData(this.getQueryOptions(code).queryKey);
  }

  /** Ignores a change that does not start at the cached version. */
  applyChange(code: string, change: ViewChange): void {
    const view = this.getView(code);
    if (view?.version === change.baseVersion)
      this.queryClient.setQueryData(getViewKey(code), applyViewChange(view, change));
  }

  isBehind(code: string, version: number): boolean {
    return (this.getView(code)?.version ?? 0) < version;
  }

  async refreshView(code: string): Promise<void> {
    await this.queryClient.fetchQuery({ ...this.getQueryOptions(code), staleTime: 0 });
  }

  /** Resolves once the cached view includes `version`. */
  async ensureVersion(code: string, version: number): Promise<void> {
    if (this.isBehind(code, version)) await this.refreshView(code);
    // The first call may have joined a request that was sent before `version` existed.
    if (this.isBehind(code, version)) await this.refreshView(code);
  }

  private async fetchView(code: string): Promise<ChampionshipView | null> {
    const viewBeforeRequest = this.getView(code);
    try {
      const fetched = await this.api.getChampionshipView({ params: { code } });
      const cached = this.getView(code);
      // A frame can overtake a slow response. Otherwise the server is authoritative, even after a restore.
      return cached && cached !== viewBeforeRequest && cached.version > fetched.version
        ? cached
        : fetched;
    } catch (error) {
      if (error instanceof ApiError && error.code === 'championship_not_found') return null;
      throw error;
    }
  }
}
