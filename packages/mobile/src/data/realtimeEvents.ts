import { useEffect, useEffectEvent } from 'react';
import type { RealtimeEvents } from './api/generated';

type EventListener = (eventName: string, payload: unknown) => void;

const listeners = new Set<EventListener>();

export function dispatchRealtimeEvent(eventName: string, payload: unknown): void {
  listeners.forEach((listener) => listener(eventName, payload));
}

export function useRealtimeEvent<Name extends keyof RealtimeEvents>(
  eventName: Name,
  handlePayload: (payload: RealtimeEvents[Name]) => void,
): void {
  const handleEvent = useEffectEvent(handlePayload);
  useEffect(() => {
    const listener: EventListener = (receivedName, payload) => {
      if (receivedName === eventName) {
        handleEvent(payload as RealtimeEvents[Name]);
      }
    };
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }, [eventName]);
}
