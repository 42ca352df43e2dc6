import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';
import { THREAD_DETAIL_QUERY_KEY } from './threadCache';

/** The first element of the key of every contact, deal and pipeline query. */
export const CRM_KEY = 'crm';

/** Contacts, deals and threads embed one another, so a change to one refreshes them all. */
export function refetchCrm(): void {
  void queryClient.invalidateQueries({ queryKey: [CRM_KEY] });
  void queryClient.invalidateQueries({ queryKey: THREAD_DETAIL_QUERY_KEY });
}

export function useCrmEvents(): void {
  const refetchScores = (): void =>
    void queryClient.invalidateQueries({ queryKey: [CRM_KEY] }, { cancelRefetch: false });
  useRealtimeEvent('thread:updated', refetchScores);
  useRealtimeEvent('tracking:event', refetchScores);
}
