import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  deleteDeviceSession,
  type DeviceSessionResponse,
  listDeviceSessions,
} from './api/generated';
import { queryClient } from './queryClient';

const DEVICE_SESSIONS_QUERY_KEY = ['deviceSessions'];

export function useDeviceSessionListQuery(): UseQueryResult<DeviceSessionResponse[]> {
  return useQuery({
    queryKey: DEVICE_SESSIONS_QUERY_KEY,
    queryFn: async () => (await listDeviceSessions()).items,
    staleTime: 0,
  });
}

export function useSignOutDeviceMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id) => deleteDeviceSession(id),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICE_SESSIONS_QUERY_KEY }),
  });
}
