import { useEffect, useEffectEvent } from 'react';
import type { RealtimeEvents } from './api/generated';

type EventListener = (eventName: string, payload: unknown) => void;

const listeners = new Set<EventListener>();

export function dispatchRealtimeEvent(eventName: string, payload: unknown): void {
  listeners.forEach((listener) => listener(eventName, payload));
}

/** Returns the unsubscribe function. */
export function subscribeToRealtimeEvent<Name extends keyof RealtimeEvents>(
  eventName: Name,
  handlePayload: (payload: RealtimeEvents[Name]) => void,
): () => void {
  const listener: EventListener = (receivedName, payload) => {
    if (receivedName === eventName) {
      handlePayload(payload as RealtimeEvents[Name]);
    }
  };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useRealtimeEvent<Name extends keyof RealtimeEvents>(
  eventName: Name,
  handlePayload: (payload: RealtimeEvents[Name]) => void,
): void {
  const handleEvent = useEffectEvent(handlePayload);
  useEffect(
    () => subscribeToRealtimeEvent(eventName, (payload) => handleEvent(payload)),
    [eventName],
  );
}
