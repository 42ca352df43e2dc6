import { createPersistedStore } from '../runtime/persistedStore';

const MAX_RECENT_SEARCH_COUNT = 8;

export const useRecentSearchStore = createPersistedStore<{ queries: string[] }>('recentSearches', {
  queries: [],
});

export function addRecentSearch(query: string): void {
  useRecentSearchStore.setState(({ queries }) => ({
    queries: [...new Set([query, ...queries])].filter(Boolean).slice(0, MAX_RECENT_SEARCH_COUNT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ queries: [] });
}
