import { Easing } from 'react-native-reanimated';

const easing = Easing.bezier(0.16, 1, 0.3, 1);

/** Configurations for `withTiming`, which skips the animation under Reduce Motion. */
export const motion = {
  fast: { duration: 120, easing },
  normal: { duration: 220, easing },
  slow: { duration: 400, easing },
} as const;
