import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  checkTrackingRecipients,
  listAddressSuggestions,
  type Participant,
  type RecipientCheckResponse,
} from './api/generated';

export function useAddressSuggestions(text: string): Participant[] {
  const q = text.trim();
  const { data, isPaused } = useQuery({
    queryKey: ['addressSuggestions', q],
    queryFn: ({ signal }) => listAddressSuggestions({ q }, { signal }),
    enabled: q !== '',
    placeholderData: q.length > 1 ? keepPreviousData : undefined,
    meta: { isEphemeral: true },
  });
  return data && !isPaused ? data.items : [];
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
