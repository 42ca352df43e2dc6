import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  type CaldavConnectionRequest,
  type CalendarConnectionResponse,
  connectCaldavCalendar,
  connectOauthCalendar,
  deleteCalendarConnection,
  listCalendarConnections,
  type OAuthResult,
  requestCalendarSync,
  updateCalendarConnection,
} from './api/generated';
import { CALENDAR_KEY, refetchCalendar } from './events';
import { SLOW_REQUEST_OPTIONS } from './httpClient';

export function useCalendarConnectionListQuery(): UseQueryResult<CalendarConnectionResponse[]> {
  return useQuery({
    queryKey: [CALENDAR_KEY, 'connections'],
    queryFn: async () => (await listCalendarConnections()).items,
  });
}

export async function syncCalendars(): Promise<void> {
  await Promise.all([requestCalendarSync(), refetchCalendar()]);
}

export async function completeCalendarOAuth(result: OAuthResult): Promise<void> {
  await connectOauthCalendar(result, SLOW_REQUEST_OPTIONS);
  await refetchCalendar();
}

export function useConnectCaldavMutation(): UseMutationResult<
  CalendarConnectionResponse,
  Error,
  CaldavConnectionRequest
> {
  return useMutation({
    mutationFn: (request) => connectCaldavCalendar(request, SLOW_REQUEST_OPTIONS),
    onSuccess: refetchCalendar,
    meta: { showsOwnError: true },
  });
}

export function useSetDestinationMutation(): UseMutationResult<
  CalendarConnectionResponse,
  Error,
  string
> {
  return useMutation({
    mutationFn: (connectionId) => updateCalendarConnection(connectionId, { isDestination: true }),
    onSuccess: refetchCalendar,
  });
}

export function useDisconnectCalendarMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (connectionId) => deleteCalendarConnection(connectionId, SLOW_REQUEST_OPTIONS),
    onSuccess: refetchCalendar,
  });
}
