import { useEffect } from 'react';
import { getServices } from '../runtime/services';
import { useSessionStore } from '../runtime/sessionStore';
import { useIsOnline } from './connectivity';
import { queryClient } from './queryClient';
import { dispatchRealtimeEvent } from './realtimeEvents';
import { expireSession } from './session';

export function useRealtimeConnection(): void {
  const token = useSessionStore((state) => state.token);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!token || !isOnline) {
      return undefined;
    }
    return getServices().connectRealtime(token, {
      // Events emitted while the socket was down are not replayed.
      onConnect: () => void queryClient.invalidateQueries(),
      onEvent: dispatchRealtimeEvent,
      onUnauthorized: () => void expireSession(),
    });
  }, [token, isOnline]);
}
