import { showSnackbar } from '@courlis/ui';
import {
  type InfiniteData,
  keepPreviousData,
  onlineManager,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback, useMemo } from 'react';
import {
  getThread,
  getThreadCounts,
  type GetThreadCountsParams,
  listThreads,
  type ListThreadsParams,
  type ThreadCounts,
  type ThreadDetail,
  type ThreadFilter,
  type ThreadListItem,
  type ThreadPage,
  type ThreadView,
} from './api/generated';
import { type PagedQuery, usePagedQuery } from './pagination';
import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';
import { applyQueuedActions, isStillListed, threadActionHandler } from './threadActions';
import {
  refreshThreads,
  THREAD_COUNTS_QUERY_KEY,
  THREAD_DETAIL_QUERY_KEY,
  THREAD_LIST_QUERY_KEY,
} from './threadCache';
import { useQueuedWrites } from './writeQueue/store';

/** What the Inbox tab lists. A `folderId` takes the place of `view`. */
export interface InboxScope {
  view?: ThreadView;
  mailboxId?: string;
  folderId?: string;
  filter?: ThreadFilter;
}

export interface ThreadList {
  query: PagedQuery<ThreadListItem>;
  /** The query's threads with the queued actions applied. */
  threads: ThreadListItem[];
  /** Call it when the list is at its top. */
  dropDistantPages: () => void;
}

const RETAINED_PAGE_COUNT = 2;
const SEARCH_PAGE_SIZE = 25;

/** A refetch requests every loaded page, so a long scroll would slow each later update. */
function dropDistantPages(queryKey: QueryKey): void {
  const data = queryClient.getQueryData<InfiniteData<ThreadPage>>(queryKey);
  if (onlineManager.isOnline() && data && data.pages.length > RETAINED_PAGE_COUNT) {
    queryClient.setQueryData(queryKey, {
      pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
      pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
    });
    void queryClient.invalidateQueries({ queryKey, exact: true });
  }
}

export function useThreadList(
  params: ListThreadsParams,
  options?: Parameters<typeof usePagedQuery<ThreadListItem>>[2],
): ThreadList {
  const { view, folderId } = params;
  const writes = useQueuedWrites(threadActionHandler);
  const queryKey = [...THREAD_LIST_QUERY_KEY, params];
  const query = usePagedQuery(queryKey, (cursor) => listThreads({ ...params, cursor }), options);
  const threads = useMemo(
    () =>
      (query.data ?? [])
        .map((thread) => applyQueuedActions(thread, writes))
        .filter((thread) => isStillListed(thread, { view, folderId })),
    [query.data, writes, view, folderId],
  );
  return { query, threads, dropDistantPages: () => dropDistantPages(queryKey) };
}

/** Keeps the previous results on screen while the next ones load. */
export function useThreadSearch(searchText: string): ThreadList {
  return useThreadList(
    { q: searchText, limit: SEARCH_PAGE_SIZE },
    { enabled: searchText !== '', meta: { isEphemeral: true }, placeholderData: keepPreviousData },
  );
}

export function useThreadCountsQuery(params: GetThreadCountsParams): UseQueryResult<ThreadCounts> {
  return useQuery({
    queryKey: [...THREAD_COUNTS_QUERY_KEY, params],
    queryFn: () => getThreadCounts(params),
  });
}

export function useThreadQuery(threadId: string): UseQueryResult<ThreadDetail> {
  const writes = useQueuedWrites(threadActionHandler);
  return useQuery({
    queryKey: [...THREAD_DETAIL_QUERY_KEY, threadId],
    queryFn: () => getThread(threadId),
    select: useCallback((thread: ThreadDetail) => applyQueuedActions(thread, writes), [writes]),
  });
}

export function useThreadEvents(): void {
  useRealtimeEvent('thread:updated', ({ threadIds }) => refreshThreads(threadIds));
  useRealtimeEvent('tracking:event', ({ threadId }) => refreshThreads([threadId]));
  useRealtimeEvent('mail:refused', ({ mailboxAddress }) =>
    showSnackbar(t('inbox:actionRefused', { mailboxAddress })),
  );
}
