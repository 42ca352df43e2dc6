import { showSnackbar } from '@courlis/ui';
import { getErrorMessage, hasErrorCode, isTransientError } from '../apiError';
import { type QueuedWrite, removeWrite, useWriteQueueStore, type WriteHandler } from './store';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** The request in flight. It outlives a stopped replay, so a restarted one waits for it. */
let currentAttempt: Promise<boolean> = Promise.resolve(true);

/** Sends `write` and returns whether it left the queue. */
async function attemptWrite(write: QueuedWrite, handler: WriteHandler): Promise<boolean> {
  try {
    await handler.send(write.payload);
  } catch (error) {
    if (isTransientError(error) || hasErrorCode(error, 'unauthorized')) {
      return false;
    }
    if (handler.onRefused) {
      handler.onRefused(write.payload, error);
    } else {
      showSnackbar(getErrorMessage(error));
    }
  }
  removeWrite(write.id);
  handler.onSettled?.(write.payload);
  return true;
}

function getHandler(handlers: WriteHandler[], write: QueuedWrite): WriteHandler {
  const handler = handlers.find(({ kind }) => kind === write.kind);
  if (!handler) {
    throw new Error(`No write handler is registered for kind ${write.kind}`);
  }
  return handler;
}

/** Sends queued writes in order, with backoff, until the returned function is called. */
export function startReplay(handlers: WriteHandler[]): () => void {
  let isStopped = false;
  let isReplaying = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function replayWrites(retryCount = 0): Promise<void> {
    isReplaying = true;
    await currentAttempt;
    const [write] = useWriteQueueStore.getState().writes;
    if (isStopped || !write) {
      isReplaying = false;
      return;
    }
    currentAttempt = attemptWrite(write, getHandler(handlers, write));
    if (await currentAttempt) {
      void replayWrites();
    } else if (!isStopped) {
      const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(() => void replayWrites(retryCount + 1), delayMs);
    }
  }

  const unsubscribe = useWriteQueueStore.subscribe(() => {
    if (!isReplaying) {
      void replayWrites();
    }
  });
  void replayWrites();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
