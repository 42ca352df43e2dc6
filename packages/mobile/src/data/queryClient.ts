import { showSnackbar } from '@courlis/ui';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { MutationCache, type Query, QueryClient, type QueryFilters } from '@tanstack/react-query';
import { version as appVersion } from '../../package.json';
import { getServices } from '../runtime/services';
import { useSessionStore } from '../runtime/sessionStore';
import { getErrorMessage, isPlanError, isTransientError } from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isEphemeral` keeps a query out of storage: searches, secrets and temporary files. */
    queryMeta: { isEphemeral?: boolean };
    /** `showsOwnError` replaces the default snackbar with the screen's own message. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

const STALE_TIME_MS = 30_000;
const STORED_QUERY_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 1;

function isPersisted(query: Query): boolean {
  return !query.meta?.isEphemeral;
}

async function listStorageEntries(): Promise<[string, string][]> {
  const { storage } = getServices();
  const keys = await storage.getAllKeys();
  return Promise.all(keys.map(async (key) => [key, (await storage.getItem(key)) ?? '']));
}

/** A response can arrive after signing out has erased the storage. */
async function storeQueryEntry(key: string, value: string): Promise<void> {
  if (useSessionStore.getState().token) {
    await getServices().storage.setItem(key, value);
  }
}

/** Stores each query under its own key, because Android cannot read a value above about 2 MB. */
export const queryPersister = experimental_createQueryPersister({
  storage: {
    getItem: (key) => getServices().storage.getItem(key),
    setItem: storeQueryEntry,
    removeItem: (key) => getServices().storage.removeItem(key),
    entries: listStorageEntries,
  },
  buster: appVersion,
  maxAge: STORED_QUERY_MAX_AGE_MS,
  refetchOnRestore: 'always',
  filters: { predicate: isPersisted },
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: queryPersister.persisterFn,
      staleTime: STALE_TIME_MS,
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // Offline, a mutation fails at once. A write that must wait goes through the write queue.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError(error, _variables, _context, mutation) {
      // The upgrade prompt explains a plan error.
      if (!mutation.meta?.showsOwnError && !isPlanError(error)) {
        showSnackbar(getErrorMessage(error));
      }
    },
  }),
});

/** Refetches after a change. Invalidation alone would keep a first fetch that started before it. */
export async function restartQueries(filters: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

// The persister stores only fetched data; optimistic and realtime updates must survive a restart too.
queryClient.getQueryCache().subscribe((event) => {
  const isManualUpdate =
    event.type === 'updated' && event.action.type === 'success' && event.action.manual;
  if (isManualUpdate && isPersisted(event.query)) {
    void queryPersister.persistQuery(event.query);
  }
});
