import type { User } from '@vilacopa/contract/schemas';
import type { Championship } from '@vilacopa/engine/model';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { selectIsOnline } from '@/store/connection-monitor';
import { selectPendingItems } from '@/store/pending-view';
import type { QueueItem } from '@/store/queue-storage';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useCurrentUser(): User | null {
  return useStore(useRuntime().session.store, ({ session }) => session?.user ?? null);
}

export function useIsOwner({ ownerId }: Pick<Championship, 'ownerId'>): boolean {
  return useCurrentUser()?.id === ownerId;
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().connection.store, selectIsOnline);
}

/** The current user's unsent commands, optionally of one championship. */
export function usePendingItems(championshipCode?: string): QueueItem[] {
  const userId = useCurrentUser()?.id ?? null;
  return useStore(
    useRuntime().queue.store,
    useShallow(({ items }) => selectPendingItems(items, userId, championshipCode)),
  );
}
