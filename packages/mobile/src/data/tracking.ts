import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  getTrackingSettings,
  listTrackingEvents,
  type TrackingEventResponse,
  type TrackingSettingsBody,
  updateTrackingEvent,
  updateTrackingSettings,
} from './api/generated';
import { type PagedQuery, usePagedQuery } from './pagination';
import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';
import { type ServerSettings, useServerSettings } from './serverSettings';

const TRACKING_EVENTS_QUERY_KEY = ['trackingEvents'];

function refetchActivity(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: TRACKING_EVENTS_QUERY_KEY });
}

export function useActivityQuery(): PagedQuery<TrackingEventResponse> {
  useRealtimeEvent('tracking:event', refetchActivity);
  return usePagedQuery(TRACKING_EVENTS_QUERY_KEY, (cursor) => listTrackingEvents({ cursor }), {
    staleTime: 0,
  });
}

export function useTrackingSettings(): ServerSettings<TrackingSettingsBody> {
  return useServerSettings('trackingSettings', getTrackingSettings, updateTrackingSettings);
}

/** The thread itself is refreshed by the `thread:updated` event that follows. */
export function useDismissTrackingEventMutation(): UseMutationResult<
  TrackingEventResponse,
  Error,
  Pick<TrackingEventResponse, 'id' | 'isDismissed'>
> {
  return useMutation({
    mutationFn: ({ id, isDismissed }) => updateTrackingEvent(id, { isDismissed }),
    onSuccess: refetchActivity,
  });
}
