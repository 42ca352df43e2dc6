import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radius } from '../tokens';
import { Column } from './Stack';

const PULSE_DURATION_MS = 900;

/** Pulses its placeholder shapes and announces them as loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={{ opacity }}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 11,
  borderRadius = radius.round,
}: SkeletonBlockProps): ReactNode {
  return <View style={{ width, height, borderRadius, backgroundColor: colors.divider }} />;
}

export function SkeletonLines(): ReactNode {
  return (
    <Column gap="sm">
      <SkeletonBlock width="40%" />
      <SkeletonBlock width="75%" />
      <SkeletonBlock width="90%" />
    </Column>
  );
}
