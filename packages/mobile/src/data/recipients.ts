import { type InfiniteData, keepPreviousData, useQuery } from '@tanstack/react-query';
import { foldText } from '../i18n/foldText';
import {
  checkTrackingRecipients,
  listAddressSuggestions,
  type Participant,
  type RecipientCheckResponse,
  type ThreadListItem,
} from './api/generated';
import type { Page } from './pagination';
import { queryClient } from './queryClient';
import { THREAD_LIST_QUERY_KEY } from './threadCache';

const MAX_CACHED_SUGGESTION_COUNT = 6;

function searchCachedParticipants(text: string): Participant[] {
  const matches = queryClient
    .getQueriesData<InfiniteData<Page<ThreadListItem>>>({ queryKey: THREAD_LIST_QUERY_KEY })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .flatMap((thread) => (thread.isNewsletter ? [] : thread.participants))
    .filter(({ name, address }) => foldText(` ${name} ${address}`).includes(foldText(` ${text}`)));
  const matchesByAddress = new Map(matches.map((match) => [match.address, match]));
  return [...matchesByAddress.values()].slice(0, MAX_CACHED_SUGGESTION_COUNT);
}

/** Offline, it suggests the people of the cached threads. */
export function useAddressSuggestions(text: string): Participant[] {
  const q = text.trim();
  const { data, isPaused } = useQuery({
    queryKey: ['addressSuggestions', q],
    queryFn: ({ signal }) => listAddressSuggestions({ q }, { signal }),
    enabled: q !== '',
    placeholderData: q.length > 1 ? keepPreviousData : undefined,
    meta: { isEphemeral: true },
  });
  return isPaused ? searchCachedParticipants(q) : (data?.items ?? []);
}

/** Returns whether the recipients' consent allows tracking, once the server has answered. */
export function useTrackingCheck(addresses: string[]): RecipientCheckResponse | undefined {
  return useQuery({
    queryKey: ['trackingCheck', addresses],
    queryFn: () => checkTrackingRecipients({ addresses }),
    enabled: addresses.length > 0,
    meta: { isEphemeral: true },
  }).data;
}
