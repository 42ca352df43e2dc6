import { v4 as generateUuid } from 'uuid';
import { useShallow } from 'zustand/react/shallow';
import { createPersistedStore } from '../../runtime/persistedStore';

export interface QueuedWrite<Payload = unknown> {
  id: string;
  kind: string;
  payload: Payload;
}

/** How to replay one kind of write. List it in `handlers.ts`. */
export interface WriteHandler<Payload = unknown> {
  /** Stored on the device with the payload, so later releases must still read both. */
  kind: string;
  /** Must be idempotent: it runs again when a response is lost. */
  send(payload: Payload): Promise<unknown>;
  /** Called before a refused write leaves the queue. The default shows the error in a snackbar. */
  onRefused?(payload: Payload, error: unknown): void;
  /** Called after the write left the queue, whether accepted or refused. */
  onSettled?(payload: Payload): void;
}

export const useWriteQueueStore = createPersistedStore<{ writes: QueuedWrite[] }>('writeQueue', {
  writes: [],
});

/** Appends a write to the persisted queue and returns its id. */
export function enqueueWrite<Payload>(handler: WriteHandler<Payload>, payload: Payload): string {
  const write = { id: generateUuid(), kind: handler.kind, payload };
  useWriteQueueStore.setState(({ writes }) => ({ writes: [...writes, write] }));
  return write.id;
}

export function removeWrite(writeId: string): void {
  useWriteQueueStore.setState(({ writes }) => ({
    writes: writes.filter(({ id }) => id !== writeId),
  }));
}

function filterWrites<Payload>(
  writes: QueuedWrite[],
  handler: WriteHandler<Payload>,
): QueuedWrite<Payload>[] {
  return writes.filter((write): write is QueuedWrite<Payload> => write.kind === handler.kind);
}

export function listQueuedWrites<Payload>(handler: WriteHandler<Payload>): QueuedWrite<Payload>[] {
  return filterWrites(useWriteQueueStore.getState().writes, handler);
}

export function useQueuedWrites<Payload>(handler: WriteHandler<Payload>): QueuedWrite<Payload>[] {
  return useWriteQueueStore(useShallow(({ writes }) => filterWrites(writes, handler)));
}
