/** The persisted stores that belong to the signed-in user. */

import type { PersistedStore } from '../runtime/persistedStore';
import { useDraftStore, useSecureDraftStore } from './compose/draftStore';
import { useNotificationOfferStore } from './notifications/permission';
import { useRecentSearchStore } from './recentSearches';
import { useWriteQueueStore } from './writeQueue/store';

interface UserStore {
  load(): unknown;
  reset(): unknown;
  hasUnsentData(): boolean;
}

function describeStore<State>(
  store: PersistedStore<State>,
  hasUnsentData: (state: State) => boolean = () => false,
): UserStore {
  return {
    load: () => store.persist.rehydrate(),
    reset: () => store.setState(store.getInitialState(), true),
    hasUnsentData: () => hasUnsentData(store.getState()),
  };
}

const USER_STORES = [
  describeStore(useDraftStore, (state) => state.drafts.length > 0),
  describeStore(useSecureDraftStore, (state) => state.drafts.length > 0),
  describeStore(useNotificationOfferStore),
  describeStore(useRecentSearchStore),
  describeStore(useWriteQueueStore, (state) => state.writes.length > 0),
];

export async function loadUserStores(): Promise<void> {
  await Promise.all(USER_STORES.map((store) => store.load()));
}

export async function resetUserStores(): Promise<void> {
  await Promise.all(USER_STORES.map((store) => store.reset()));
}

export function hasUnsentData(): boolean {
  return USER_STORES.some((store) => store.hasUnsentData());
}
