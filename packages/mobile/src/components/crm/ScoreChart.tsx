import { colors, Text } from '@courlis/ui';
import { type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import { HOT_SCORE_THRESHOLD } from '../ScoreBadge';

const HEIGHT = 92;
const DOT_RADIUS = 4;
const MAX_SCORE = 100;

function getY(score: number): number {
  return DOT_RADIUS + (HEIGHT - 2 * DOT_RADIUS) * (1 - score / MAX_SCORE);
}

/** `scores` has one value a day, oldest first. */
export function ScoreChart({ scores }: { scores: number[] }): ReactNode {
  const { t } = useTranslation('contacts');
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const lastX = width - DOT_RADIUS;
  const lastScore = scores.at(-1) ?? 0;
  const points = scores
    .map((score, index) => `${(lastX * index) / Math.max(1, scores.length - 1)},${getY(score)}`)
    .join(' ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('intent.chart', { first: scores[0], last: lastScore })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} stopOpacity={0.3} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Line
          x2={width}
          y1={getY(HOT_SCORE_THRESHOLD)}
          y2={getY(HOT_SCORE_THRESHOLD)}
          stroke={colors.borderStrong}
          strokeDasharray="3 3"
        />
        <Polygon points={`0,${HEIGHT} ${points} ${lastX},${HEIGHT}`} fill={`url(#${gradientId})`} />
        <Polyline
          points={points}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={lastX} cy={getY(lastScore)} r={DOT_RADIUS} fill={colors.primary} />
      </Svg>
      <Text variant="figureSmall" color="textTertiary" style={styles.threshold}>
        {t('intent.threshold', { score: HOT_SCORE_THRESHOLD })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  threshold: { position: 'absolute', bottom: HEIGHT - getY(HOT_SCORE_THRESHOLD) + 2 },
});
