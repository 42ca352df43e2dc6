import { colors, Column, radius, Row, Text } from '@courlis/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getLanguage } from '../../i18n';

const RING_SIZE = 56;
const RING_STROKE_WIDTH = 5;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const COLUMN_CHART_HEIGHT = 96;

interface ChartItem {
  label: string;
  value: number;
  valueText: string;
  fill?: ViewStyle;
}

function getFraction(item: ChartItem, items: ChartItem[]): number {
  return item.value / Math.max(1, ...items.map(({ value }) => value));
}

export function BarChart({ items }: { items: ChartItem[] }): ReactNode {
  return items.map((item) => (
    <Column key={item.label} accessible gap="xs">
      <Row gap="sm">
        <Text variant="bodySmall" color="textSecondary" flex>
          {item.label}
        </Text>
        <Text variant="figure">{item.valueText}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, item.fill, { width: `${getFraction(item, items) * 100}%` }]} />
      </View>
    </Column>
  ));
}

export function ColumnChart({ items }: { items: ChartItem[] }): ReactNode {
  return (
    <Row align="flex-end">
      {items.map((item) => (
        <Column key={item.label} accessible gap="xs" align="center" flex>
          <Text variant="figureSmall" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
            {item.valueText}
          </Text>
          <View
            style={[
              styles.column,
              item.fill,
              { height: getFraction(item, items) * COLUMN_CHART_HEIGHT },
            ]}
          />
          <Text variant="figureSmall" color="textTertiary" numberOfLines={1}>
            {item.label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** Shows `count` of `total` as a percentage, or a dash when `total` is zero. */
export function RateRing({ count, total }: { count: number; total: number }): ReactNode {
  const rate = total > 0 ? count / total : 0;
  const ring = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: RING_STROKE_WIDTH,
  };
  return (
    <Column align="center" justify="center">
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...ring} stroke={colors.border} />
          <Circle
            {...ring}
            stroke={colors.primary}
            strokeDasharray={`${rate * RING_CIRCUMFERENCE} ${RING_CIRCUMFERENCE}`}
          />
        </Svg>
      </View>
      <Text variant="figure" allowFontScaling={false} style={styles.rate}>
        {total > 0 ? rate.toLocaleString(getLanguage(), { style: 'percent' }) : '–'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.divider },
  bar: { height: 6, borderRadius: radius.round },
  column: {
    width: '60%',
    minHeight: 2,
    borderRadius: radius.tag,
    backgroundColor: colors.primaryBorder,
  },
  ring: { transform: [{ rotate: '-90deg' }] },
  rate: { position: 'absolute' },
});
