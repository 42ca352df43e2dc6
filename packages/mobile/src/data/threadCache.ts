/** The keys of the thread queries, and the updates that apply to several of them. */

import type { InfiniteData } from '@tanstack/react-query';
import { createCoalescedTask } from '../runtime/coalescedTask';
import type { ThreadDetail, ThreadListItem, ThreadPage } from './api/generated';
import { queryClient, restartQueries } from './queryClient';

/** The fields that a list row and a thread's detail share. */
export type ThreadFields = Pick<ThreadListItem, keyof ThreadListItem & keyof ThreadDetail>;

const THREADS_QUERY_KEY = ['threads'];
export const THREAD_LIST_QUERY_KEY = [...THREADS_QUERY_KEY, 'list'];
export const THREAD_COUNTS_QUERY_KEY = [...THREADS_QUERY_KEY, 'counts'];
export const THREAD_DETAIL_QUERY_KEY = [...THREADS_QUERY_KEY, 'detail'];

const staleThreadIds = new Set<unknown>();

const refetchStaleThreads = createCoalescedTask(() => {
  const threadIds = new Set(staleThreadIds);
  staleThreadIds.clear();
  return restartQueries({
    queryKey: THREADS_QUERY_KEY,
    predicate: ({ queryKey: [, kind, threadId] }) => kind !== 'detail' || threadIds.has(threadId),
  });
});

/** Refetches the lists and these threads. Calls made during a refetch share the next one. */
export function refreshThreads(threadIds: string[]): void {
  threadIds.forEach((threadId) => staleThreadIds.add(threadId));
  refetchStaleThreads();
}

/** Applies `update` to every cached copy of these threads. */
export async function updateCachedThreads(
  threadIds: string[],
  update: <Thread extends ThreadFields>(thread: Thread) => Thread,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: THREAD_LIST_QUERY_KEY });
  queryClient.setQueriesData<InfiniteData<ThreadPage>>(
    { queryKey: THREAD_LIST_QUERY_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((item) => (threadIds.includes(item.id) ? update(item) : item)),
        })),
      },
  );
  for (const threadId of threadIds) {
    const queryKey = [...THREAD_DETAIL_QUERY_KEY, threadId];
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<ThreadDetail>(queryKey, (thread) => thread && update(thread));
  }
}

/** Returns a function that puts the visible lists back as they are now. */
export function captureThreadLists(): () => void {
  const lists = queryClient.getQueriesData({ queryKey: THREAD_LIST_QUERY_KEY, type: 'active' });
  return () => lists.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
}
