import { queryClient } from '../queryClient';

export const DRAFTS_QUERY_KEY = ['drafts'];
export const OUTBOX_QUERY_KEY = ['outbox'];

export function refreshDraftsAndOutbox(): void {
  void queryClient.invalidateQueries({ queryKey: DRAFTS_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: OUTBOX_QUERY_KEY });
}
