import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getServices } from './services';

export type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', State]]>
>;

/**
 * Creates a store that is saved on every change. Add it to `data/userStores.ts`, which loads it at
 * startup and clears it at sign-out.
 */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
  storageName: 'storage' | 'secureStorage' = 'storage',
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      skipHydration: true,
      storage: createJSONStorage<State>(() => ({
        getItem: (key) => getServices()[storageName].getItem(key),
        setItem: (key, value) => getServices()[storageName].setItem(key, value),
        removeItem: (key) => getServices()[storageName].removeItem(key),
      })),
    }),
  );
}
