import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { type TrackingEventResponse, updateTrackingEvent } from './api/generated';
import { queryClient } from './queryClient';

export const TRACKING_EVENTS_QUERY_KEY = ['trackingEvents'];

/** The thread itself is refreshed by the `thread:updated` event that follows. */
export function useDismissTrackingEventMutation(): UseMutationResult<
  TrackingEventResponse,
  Error,
  Pick<TrackingEventResponse, 'id' | 'isDismissed'>
> {
  return useMutation({
    mutationFn: ({ id, isDismissed }) => updateTrackingEvent(id, { isDismissed }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: TRACKING_EVENTS_QUERY_KEY }),
  });
}
