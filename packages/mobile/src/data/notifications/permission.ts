import { useQuery } from '@tanstack/react-query';
import { createPersistedStore } from '../../runtime/persistedStore';
import { getServices } from '../../runtime/services';
import { queryClient } from '../queryClient';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Android reports an unasked permission as denied, so the app records that it has asked. */
export const useNotificationOfferStore = createPersistedStore('notificationOffer', {
  wasRequested: false,
  isDismissed: false,
});

export function useNotificationPermission(): 'granted' | 'denied' | 'undetermined' | undefined {
  const wasRequested = useNotificationOfferStore((state) => state.wasRequested);
  const { data: isGranted } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => getServices().push.hasPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isEphemeral: true },
  });
  if (isGranted === undefined) {
    return undefined;
  }
  if (isGranted) {
    return 'granted';
  }
  return wasRequested ? 'denied' : 'undetermined';
}

export async function requestNotificationPermission(): Promise<void> {
  queryClient.setQueryData(PERMISSION_QUERY_KEY, await getServices().push.requestPermission());
  useNotificationOfferStore.setState({ wasRequested: true });
}

export function dismissNotificationOffer(): void {
  useNotificationOfferStore.setState({ isDismissed: true });
}
