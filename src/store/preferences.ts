import type { Language } from '@vilacopa/contract/errors';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/services/types';

interface Preferences {
  /** Null follows the device's language. */
  language: Language | null;
  isVisitor: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

export function createPreferencesStore(storage: KeyValueStorage) {
  return createStore<Preferences>()(
    persist((): Preferences => ({ language: null, isVisitor: false, clockOffsetMs: 0 }), {
      name: 'vilacopa.preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
