import type { ReactNode } from 'react';
import { useThreadOutboxItems } from '../../data/outbox';
import { OutboxCard } from './OutboxCard';

/** A thread's unsent mail. The thread already shows the messages that the server has. */
export function ThreadOutbox({ threadId }: { threadId: string }): ReactNode {
  return useThreadOutboxItems(threadId).map((item) => (
    <OutboxCard key={item.messageId} item={item} showsSummary={!item.delivery} />
  ));
}
