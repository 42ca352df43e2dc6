/** Unsent mail: sends that wait on the phone, and the server's deliveries. */

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  acknowledgeDelivery,
  type DeliveryResponse,
  listDeliveries,
  type Participant,
  retryMessage,
} from './api/generated';
import { type Draft, findLocalDraft, listRecipients } from './compose/draftStore';
import { OUTBOX_QUERY_KEY, refreshDraftsAndOutbox } from './compose/queryKeys';
import { type QueuedSend, releaseSend, sendHandler, withdrawSend } from './compose/sending';
import { type PagedQuery, usePagedQuery } from './pagination';
import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';
import { useQueuedWrites } from './writeQueue/store';

export type OutboxStatus =
  'queued' | 'scheduled' | 'sending' | 'retrying' | 'failed' | 'unconfirmed' | 'partlyRefused';

export interface OutboxItem {
  messageId: string;
  threadId: string | null;
  status: OutboxStatus;
  dueAt: string | null;
  recipients: Participant[];
  subject: string;
  snippet: string;
  encrypted: boolean;
  /** Null while the message is only on the phone. */
  delivery: DeliveryResponse | null;
}

const DELIVERY_REQUESTS = {
  release: releaseSend,
  retry: retryMessage,
  acknowledge: acknowledgeDelivery,
};

type DeliveryAction = keyof typeof DELIVERY_REQUESTS;

function getDeliveryStatus({
  message,
  failureReason,
  isScheduled,
}: DeliveryResponse): OutboxStatus {
  switch (message.sendState) {
    case 'sent':
      return 'partlyRefused';
    case 'failed':
      return failureReason === 'unconfirmed' ? 'unconfirmed' : 'failed';
    case 'sending':
      return 'sending';
    case 'queued':
      if (failureReason) {
        return 'retrying';
      }
      return isScheduled ? 'scheduled' : 'queued';
  }
}

function convertDelivery(delivery: DeliveryResponse): OutboxItem {
  const { id, threadId, subject, snippet, encrypted } = delivery.message;
  return {
    messageId: id,
    threadId,
    status: getDeliveryStatus(delivery),
    dueAt: delivery.dueAt,
    recipients: listRecipients(delivery.message),
    subject,
    snippet,
    encrypted,
    delivery,
  };
}

function convertQueuedSend(send: QueuedSend, { content }: Draft): OutboxItem {
  return {
    messageId: send.draftId,
    threadId: send.threadId,
    status: 'queued',
    dueAt: send.sendAt,
    recipients: listRecipients(content),
    subject: content.subject,
    snippet: content.body.text,
    encrypted: content.pin !== null,
    delivery: null,
  };
}

export function needsAttention({ status }: OutboxItem): boolean {
  return status === 'failed' || status === 'unconfirmed' || status === 'partlyRefused';
}

export function useOutbox(): { items: OutboxItem[]; serverQuery: PagedQuery<DeliveryResponse> } {
  const serverQuery = usePagedQuery(OUTBOX_QUERY_KEY, (cursor) => listDeliveries({ cursor }));
  const localItems = useQueuedWrites(sendHandler).flatMap(({ payload }) => {
    const draft = findLocalDraft(payload.draftId);
    return draft ? [convertQueuedSend(payload, draft)] : [];
  });
  const serverItems = (serverQuery.data ?? [])
    .filter(({ message }) => !localItems.some(({ messageId }) => messageId === message.id))
    .map(convertDelivery);
  return { items: [...localItems, ...serverItems], serverQuery };
}

export function useThreadOutboxItems(threadId: string): OutboxItem[] {
  return useOutbox().items.filter((item) => item.threadId === threadId);
}

/** Returns the most pressing status among the thread's unsent messages. */
export function useThreadSendStatus(threadId: string): OutboxStatus | undefined {
  const items = useThreadOutboxItems(threadId);
  return (items.find(needsAttention) ?? items[0])?.status;
}

export function useOutboxUpdates(): void {
  useRealtimeEvent('outbox:updated', refreshDraftsAndOutbox);
}

export function useDeliveryMutation(
  messageId: string,
): UseMutationResult<void, Error, DeliveryAction> {
  return useMutation({
    mutationFn: (action) => DELIVERY_REQUESTS[action](messageId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: OUTBOX_QUERY_KEY }),
  });
}

/** `onSuccess` also runs when the item's card has unmounted, which a withdrawal causes. */
export function useWithdrawMutation(
  messageId: string,
  onSuccess: (draft: Draft) => void,
): UseMutationResult<Draft, Error, void> {
  return useMutation({ mutationFn: () => withdrawSend(messageId), onSuccess });
}
