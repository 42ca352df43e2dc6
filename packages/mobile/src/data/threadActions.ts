/**
 * Mail actions. A queued action is overlaid on the cached threads, so it shows at once, survives a
 * refetch or a restart, and disappears if the server refuses it.
 */

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  eraseThreads,
  type ListThreadsParams,
  moveThreads,
  setThreadsStarred,
  setThreadsUnread,
  snoozeThreads,
} from './api/generated';
import { SLOW_REQUEST_OPTIONS } from './httpClient';
import { refreshThreads, type ThreadFields, updateCachedThreads } from './threadCache';
import { enqueueWrite, type QueuedWrite, type WriteHandler } from './writeQueue/store';

export type DestinationRole = 'inbox' | 'archive' | 'spam' | 'trash';

export type ThreadChange =
  | { type: 'unread'; unread: boolean }
  | { type: 'star'; starred: boolean }
  | { type: 'snooze'; snoozedUntil: string | null }
  | { type: 'moveToRole'; destination: DestinationRole }
  | { type: 'moveToFolder'; destination: string };

type ThreadAction = ThreadChange & { threadIds: string[] };

function sendThreadAction({ threadIds, ...change }: ThreadAction): Promise<void> {
  switch (change.type) {
    case 'unread':
      return setThreadsUnread({ threadIds, unread: change.unread });
    case 'star':
      return setThreadsStarred({ threadIds, starred: change.starred });
    case 'snooze':
      return snoozeThreads({ threadIds, snoozedUntil: change.snoozedUntil });
    case 'moveToRole':
    case 'moveToFolder':
      return moveThreads({ threadIds, destination: change.destination });
  }
}

function getChangedFields(change: ThreadChange): Partial<ThreadFields> {
  switch (change.type) {
    case 'unread':
      return { unread: change.unread };
    case 'star':
      return { starred: change.starred };
    case 'snooze':
      return { snoozedUntil: change.snoozedUntil };
    case 'moveToRole':
      return { folderRoles: [change.destination], folderIds: [], snoozedUntil: null };
    case 'moveToFolder':
      return { folderRoles: [], folderIds: [change.destination], snoozedUntil: null };
  }
}

export const threadActionHandler: WriteHandler<ThreadAction> = {
  kind: 'threadAction',
  async send(action) {
    await sendThreadAction(action);
    await updateCachedThreads(action.threadIds, (thread) => ({
      ...thread,
      ...getChangedFields(action),
    }));
  },
  onSettled: (action) => refreshThreads(action.threadIds),
};

const MAX_ACTION_THREAD_COUNT = 500;

function splitIntoIdBatches(threads: { id: string }[]): string[][] {
  const batches = [];
  for (let index = 0; index < threads.length; index += MAX_ACTION_THREAD_COUNT) {
    batches.push(threads.slice(index, index + MAX_ACTION_THREAD_COUNT).map(({ id }) => id));
  }
  return batches;
}

export function enqueueThreadAction(threads: { id: string }[], change: ThreadChange): void {
  for (const threadIds of splitIntoIdBatches(threads)) {
    enqueueWrite(threadActionHandler, { ...change, threadIds });
  }
}

/** Not queued: erasure is irreversible, so it runs only on the state that the user confirmed. */
export function useEraseThreadsMutation(): UseMutationResult<void, Error, { id: string }[]> {
  return useMutation({
    async mutationFn(threads) {
      for (const threadIds of splitIntoIdBatches(threads)) {
        await eraseThreads({ threadIds }, SLOW_REQUEST_OPTIONS);
      }
    },
    onSettled: (_result, _error, threads) => refreshThreads(threads.map(({ id }) => id)),
  });
}

/** Returns `thread` itself when no write concerns it. */
export function applyQueuedActions<Thread extends ThreadFields>(
  thread: Thread,
  writes: QueuedWrite<ThreadAction>[],
): Thread {
  return writes
    .filter(({ payload }) => payload.threadIds.includes(thread.id))
    .reduce((result, { payload }) => ({ ...result, ...getChangedFields(payload) }), thread);
}

/** Returns whether a listed thread still belongs to the list after an action on this device. */
export function isStillListed(thread: ThreadFields, params: ListThreadsParams): boolean {
  if (params.folderId) {
    return thread.folderIds.includes(params.folderId);
  }
  switch (params.view) {
    case 'inbox':
    case 'newsletters':
      return thread.folderRoles.includes('inbox') && !thread.snoozedUntil;
    case 'snoozed':
      return thread.snoozedUntil !== null;
    case 'starred':
      return thread.starred;
    case 'sent':
    case 'archive':
    case 'spam':
    case 'trash':
      return thread.folderRoles.includes(params.view);
    default:
      return true;
  }
}
