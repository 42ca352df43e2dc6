/** Sending through the write queue, and taking a send back. */

import { showSnackbar } from '@courlis/ui';
import { t } from 'i18next';
import { createSerialQueue } from '../../runtime/serialQueue';
import { releaseMessage, sendMessage, withdrawMessage } from '../api/generated';
import { ApiError, getErrorMessage, hasErrorCode } from '../apiError';
import { refreshThreads } from '../threadCache';
import {
  enqueueWrite,
  listQueuedWrites,
  removeWrite,
  type QueuedWrite,
  type WriteHandler,
} from '../writeQueue/store';
import { buildMessageRequest, convertServerDraft } from './draftConversion';
import { type Draft, findLocalDraft, removeLocalDraft, saveLocalDraft } from './draftStore';
import { refreshDraftsAndOutbox } from './queryKeys';
import { deleteLocalFile, ensureUploaded } from './uploads';

export const UNDO_WINDOW_MS = 10_000;
/** Lets an Undo that is pressed at the last moment reach the server in time. */
const UNDO_MARGIN_MS = 1500;
/** The server fetches forwarded files from the provider before it answers. */
const SEND_TIMEOUT_MS = 120_000;

/** It holds no content, so that the content of an encrypted draft stays in secure storage. */
export interface QueuedSend {
  draftId: string;
  threadId: string | null;
  sendAt: string | null;
  undoDeadlineMs: number;
}

const releaseTimers = new Map<string, ReturnType<typeof setTimeout>>();

/** Keeps a send and a withdrawal from overlapping, which could send a withdrawn message. */
const runSerially = createSerialQueue();

export function findQueuedSend(draftId: string): QueuedWrite<QueuedSend> | undefined {
  return listQueuedWrites(sendHandler).find(({ payload }) => payload.draftId === draftId);
}

function cancelScheduledRelease(messageId: string): void {
  clearTimeout(releaseTimers.get(messageId));
  releaseTimers.delete(messageId);
}

/** Ends the undo window of a queued message, so that the server sends it now. */
export function releaseSend(messageId: string): Promise<void> {
  cancelScheduledRelease(messageId);
  return releaseMessage(messageId);
}

/** The server's periodic sweep also sends the message, so a failed release only delays it. */
function scheduleRelease(messageId: string, delayMs: number): void {
  const timer = setTimeout(() => releaseSend(messageId).catch(() => undefined), delayMs);
  releaseTimers.set(messageId, timer);
}

async function submitDraft(draft: Draft, send: QueuedSend): Promise<void> {
  const wasWithdrawn = findQueuedSend(draft.id)?.payload !== send;
  if (wasWithdrawn) {
    return;
  }
  const remainingMs = Math.min(send.undoDeadlineMs - Date.now(), UNDO_WINDOW_MS + UNDO_MARGIN_MS);
  const undoSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  saveLocalDraft({ ...draft, wasSubmitted: true });
  const message = await sendMessage(
    { ...buildMessageRequest(draft), sendAt: send.sendAt, undoSeconds },
    { timeout: SEND_TIMEOUT_MS },
  );
  if (!send.sendAt && undoSeconds > 0) {
    scheduleRelease(draft.id, send.undoDeadlineMs - Date.now());
  }
  removeLocalDraft(draft.id);
  draft.content.attachments.forEach(deleteLocalFile);
  refreshThreads([message.threadId]);
}

export const sendHandler: WriteHandler<QueuedSend> = {
  kind: 'sendMessage',
  async send(send) {
    const draft = findLocalDraft(send.draftId);
    // Without a draft, the app stopped between the server's answer and the write's removal.
    if (draft) {
      await Promise.all(draft.content.attachments.map(ensureUploaded));
      await runSerially(() => submitDraft(draft, send));
    }
  },
  onRefused({ draftId }, error) {
    const draft = findLocalDraft(draftId);
    const { code, details } = error instanceof ApiError ? error : new ApiError(null, 'unknown');
    if (draft) {
      const source = code === 'source_message_not_found' ? null : draft.content.source;
      const content = { ...draft.content, source };
      saveLocalDraft({ ...draft, content, wasSubmitted: false, refusal: { code, details } });
      showSnackbar(t('compose:send.refused', { reason: getErrorMessage(error) }));
    }
  },
  onSettled: refreshDraftsAndOutbox,
};

export function queueSend(draft: Draft, sendAt: Date | null): void {
  const { mode, source } = draft.content;
  saveLocalDraft({ ...draft, refusal: undefined });
  enqueueWrite(sendHandler, {
    draftId: draft.id,
    threadId: source && mode !== 'forward' ? source.threadId : null,
    sendAt: sendAt?.toISOString() ?? null,
    undoDeadlineMs: Date.now() + UNDO_WINDOW_MS + UNDO_MARGIN_MS,
  });
}

async function recoverDraft(messageId: string, knownPin?: string | null): Promise<Draft> {
  const localDraft = findLocalDraft(messageId);
  if (localDraft && !localDraft.wasSubmitted) {
    return localDraft;
  }
  try {
    return convertServerDraft(
      await withdrawMessage(messageId),
      knownPin ?? localDraft?.content.pin,
    );
  } catch (error) {
    if (localDraft && hasErrorCode(error, 'not_found')) {
      return { ...localDraft, wasSubmitted: false };
    }
    throw error;
  }
}

/** Turns an unsent message, on the phone or on the server, back into a draft. */
export function withdrawSend(messageId: string, knownPin?: string | null): Promise<Draft> {
  return runSerially(async () => {
    cancelScheduledRelease(messageId);
    const draft = await recoverDraft(messageId, knownPin);
    saveLocalDraft(draft);
    const write = findQueuedSend(messageId);
    if (write) {
      removeWrite(write.id);
    }
    refreshDraftsAndOutbox();
    return draft;
  });
}
