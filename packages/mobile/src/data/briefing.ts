import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  type BriefingItemResponse,
  type BriefingItemState,
  type BriefingResponse,
  getBriefing,
  updateBriefingItem,
} from './api/generated';
import { CRM_KEY } from './crmCache';
import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';

/** Under CRM_KEY, because its lists follow deals, contacts and threads. */
const BRIEFING_QUERY_KEY = [CRM_KEY, 'briefing'];

interface ItemStateChange {
  item: BriefingItemResponse;
  state: BriefingItemState;
}

export function useBriefingQuery(): UseQueryResult<BriefingResponse> {
  return useQuery({ queryKey: BRIEFING_QUERY_KEY, queryFn: () => getBriefing() });
}

export function useBriefingEvents(): void {
  useRealtimeEvent('briefing:updated', () =>
    queryClient.invalidateQueries({ queryKey: BRIEFING_QUERY_KEY }),
  );
}

function setCachedItemState(itemId: string, state: BriefingItemState): void {
  queryClient.setQueryData<BriefingResponse>(
    BRIEFING_QUERY_KEY,
    (briefing) =>
      briefing && {
        ...briefing,
        items: briefing.items.map((item) => (item.id === itemId ? { ...item, state } : item)),
      },
  );
}

export function useBriefingItemMutation(): UseMutationResult<
  BriefingItemResponse,
  Error,
  ItemStateChange
> {
  return useMutation({
    mutationFn: ({ item, state }) => updateBriefingItem(item.id, { state }),
    async onMutate({ item, state }) {
      await queryClient.cancelQueries({ queryKey: BRIEFING_QUERY_KEY });
      setCachedItemState(item.id, state);
    },
    onError: (_error, { item }) => setCachedItemState(item.id, item.state),
  });
}
