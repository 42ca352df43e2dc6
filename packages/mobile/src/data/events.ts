import { showSnackbar } from '@courlis/ui';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { addDays, addWeeks } from 'date-fns';
import { t } from 'i18next';
import {
  createEvent,
  deleteEvent,
  type EventCreate,
  type EventResponse,
  type EventUpdate,
  getEvent,
  listEvents,
  updateEvent,
} from './api/generated';
import { CRM_KEY } from './crmCache';
import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';

/** The first element of the key of every event, invitation and calendar connection query. */
export const CALENDAR_KEY = 'calendar';

const UPCOMING_DAY_COUNT = 7;

export function refetchCalendar(): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: [CRM_KEY] });
  return queryClient.invalidateQueries({ queryKey: [CALENDAR_KEY] });
}

export function useCalendarUpdates(): void {
  useRealtimeEvent('calendar:updated', () => void refetchCalendar());
  useRealtimeEvent('calendar:refused', ({ title }) => {
    showSnackbar(t('calendar:exportRefused.notice', { title }));
    void refetchCalendar();
  });
}

async function fetchEvents(start: Date, end: Date): Promise<EventResponse[]> {
  return (await listEvents({ start: start.toISOString(), end: end.toISOString() })).items;
}

export function useWeekEventsQuery(weekStart: Date): UseQueryResult<EventResponse[]> {
  return useQuery({
    queryKey: [CALENDAR_KEY, 'events', weekStart.toISOString()],
    queryFn: () => fetchEvents(weekStart, addWeeks(weekStart, 1)),
  });
}

/** The events of the next seven days, in order, from those in progress when it was fetched. */
export function useUpcomingEventsQuery(): UseQueryResult<EventResponse[]> {
  return useQuery({
    queryKey: [CALENDAR_KEY, 'events', 'upcoming'],
    queryFn: () => fetchEvents(new Date(), addDays(new Date(), UPCOMING_DAY_COUNT)),
  });
}

function findListedEvent(eventId: string): EventResponse | undefined {
  return queryClient
    .getQueriesData<EventResponse[]>({ queryKey: [CALENDAR_KEY, 'events'] })
    .flatMap(([, events]) => events ?? [])
    .find(({ id }) => id === eventId);
}

export function useEventQuery(eventId: string): UseQueryResult<EventResponse> {
  return useQuery({
    queryKey: [CALENDAR_KEY, 'event', eventId],
    queryFn: () => getEvent(eventId),
    placeholderData: () => findListedEvent(eventId),
  });
}

export function useCreateEventMutation(): UseMutationResult<EventResponse, Error, EventCreate> {
  return useMutation({
    mutationFn: (event) => createEvent(event),
    onSuccess: () => void refetchCalendar(),
  });
}

export function useUpdateEventMutation(
  eventId: string,
): UseMutationResult<EventResponse, Error, EventUpdate> {
  return useMutation({
    mutationFn: (changes) => updateEvent(eventId, changes),
    onSuccess: () => void refetchCalendar(),
  });
}

export function useDeleteEventMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (eventId) => deleteEvent(eventId),
    onSuccess: () => void refetchCalendar(),
  });
}
