import { useMailboxListQuery } from '../../data/mailboxes';
import type { InboxScope } from '../../data/threads';

/** Returns the scope that the route's parameters select. A removed mailbox no longer filters. */
export function useInboxScope(params: InboxScope = {}): InboxScope {
  const { view = 'inbox', mailboxId, folderId, filter } = params;
  const { data: mailboxes } = useMailboxListQuery();
  return {
    view: folderId ? undefined : view,
    mailboxId: mailboxes?.every(({ id }) => id !== mailboxId) ? undefined : mailboxId,
    folderId,
    filter,
  };
}
