import { useEffect } from 'react';
import { useFrameCallback } from 'react-native-reanimated';

const MAX_POINTS_PER_MS = 0.7;

/** Calls the worklet `scrollBy` on every frame while `isActive`, with that frame's full distance. */
export function useAutoScroll(isActive: boolean, scrollBy: (maxDistance: number) => void): void {
  const frameCallback = useFrameCallback((frame) => {
    'worklet';
    scrollBy((frame.timeSincePreviousFrame ?? 0) * MAX_POINTS_PER_MS);
  }, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}
