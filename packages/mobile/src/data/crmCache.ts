import { createCoalescedTask } from '../runtime/coalescedTask';
import { queryClient, restartQueries } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';
import { THREAD_DETAIL_QUERY_KEY } from './threadCache';

/** The first element of the key of every contact, deal and pipeline query. */
export const CRM_KEY = 'crm';

/** Contacts, deals and threads embed one another, so a change to one refreshes them all. */
export function refetchCrm(): void {
  void queryClient.invalidateQueries({ queryKey: [CRM_KEY] });
  void queryClient.invalidateQueries({ queryKey: THREAD_DETAIL_QUERY_KEY });
}

const refetchScores = createCoalescedTask(() => restartQueries({ queryKey: [CRM_KEY] }));

export function useCrmEvents(): void {
  useRealtimeEvent('thread:updated', refetchScores);
  useRealtimeEvent('tracking:event', refetchScores);
}
