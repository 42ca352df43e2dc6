import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radius, SCREEN_MARGIN, spacing } from '../tokens';
import { Card } from './Card';
import { Column, Row } from './Stack';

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

function SkeletonItem(): ReactNode {
  return (
    <Row gap="md">
      <SkeletonBlock width={40} height={40} />
      <Column flex>
        <SkeletonLines />
      </Column>
    </Row>
  );
}

/** The placeholder of a full-width list. */
export function RowListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / rowCount }]}>
          <SkeletonItem />
        </View>
      ))}
    </Skeleton>
  );
}

/** The placeholder of a screen of cards. */
export function CardListSkeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  return (
    <Skeleton>
      <Column gap="md" style={styles.cards}>
        {Array.from({ length: cardCount }, (_, index) => (
          <Card key={index}>
            <SkeletonItem />
          </Card>
        ))}
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { padding: SCREEN_MARGIN, borderBottomWidth: 1, borderBottomColor: colors.divider },
  cards: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
});
