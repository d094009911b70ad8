import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { NetworkError } from '@vilacopa/contract/errors';
import { createElement, useEffect, type ComponentType } from 'react';
import { showErrorToast } from '@/components/kit';

type DeferredModule = typeof import('./deferred-module');

export interface LoadState {
  error: Error | null;
  refetch: () => unknown;
}

// Leaves the connection to the first screen's own data.
const PRELOAD_DELAY_MS = 1500;

const deferredModuleQuery = queryOptions({
  queryKey: ['deferred-module'],
  queryFn: (): Promise<Record<string, unknown>> =>
    import('./deferred-module').catch((cause: unknown) => {
      throw new NetworkError('Failed to load the deferred module', { cause });
    }),
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
});

export function usePreloadedModule(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(
      () => void queryClient.prefetchQuery(deferredModuleQuery),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [queryClient]);
}

function ToastFallback({ state: { error } }: { state: LoadState }) {
  useEffect(() => {
    if (error) showErrorToast(error);
  }, [error]);
  return null;
}

/** Uses a query instead of `React.lazy`, which caches a failed download permanently. */
export function deferComponent<Name extends keyof DeferredModule>(
  name: Name,
  Fallback: ComponentType<{ state: LoadState }> = ToastFallback,
): DeferredModule[Name] {
  function DeferredComponent(props: object) {
    const { data: components, error, refetch } = useQuery(deferredModuleQuery);
    return components ? (
      createElement(components[name] as ComponentType, props)
    ) : (
      <Fallback state={{ error, refetch }} />
    );
  }
  return DeferredComponent as DeferredModule[Name];
}
