import { io } from 'socket.io-client';
import type { RealtimeListener } from '../runtime/services';

const MAX_RECONNECTION_DELAY_MS = 15_000;

export function connectSocket(
  apiUrl: string,
  token: string,
  listener: RealtimeListener,
): () => void {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  socket.on('connect', listener.onConnect);
  socket.onAny(listener.onEvent);
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthorized') {
      listener.onUnauthorized();
    }
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      listener.onUnauthorized();
    }
  });
  return () => socket.disconnect();
}
