import { colors, radius, Row, SCREEN_MARGIN, Text } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DealStage, type PipelineDeal } from '../../../data/api/generated';
import { DealCard } from './DealCard';
import { type BoardLayout, CARD_GAP, TRAY_HEIGHT } from './geometry';
import type { CardDrag } from './useCardDrag';

function TrayCell({
  label,
  columnIndex,
  drag,
}: {
  label: string;
  columnIndex: number;
  drag: CardDrag;
}): ReactNode {
  const visibility = useAnimatedStyle(() => {
    const target = drag.target.get();
    return { opacity: target?.isOnTray && target.columnIndex === columnIndex ? 1 : 0 };
  });
  return (
    <View style={styles.cell}>
      <Animated.View style={[styles.highlight, visibility]} />
      <Text variant="caption" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

interface DragOverlayProps {
  card: PipelineDeal;
  layout: BoardLayout;
  drag: CardDrag;
}

/** The card under the finger, and the tray that offers every stage without scrolling. */
export function DragOverlay({ card, layout, drag }: DragOverlayProps): ReactNode {
  const { t } = useTranslation('pipeline');
  const position = useAnimatedStyle(() => {
    const start = drag.start.get();
    const pointer = drag.pointer.get();
    if (!start) {
      return { opacity: 0 };
    }
    const translateX = start.cardOrigin.x + pointer.x - start.pointer.x;
    // The card stops above the tray, so that it never hides the stage under the finger.
    const translateY = Math.min(
      start.cardOrigin.y + pointer.y - start.pointer.y,
      layout.height - TRAY_HEIGHT - layout.cardHeight - CARD_GAP,
    );
    return { opacity: 1, transform: [{ translateX }, { translateY }, { rotate: '-2deg' }] };
  });
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Row testID="stage-tray" wrap style={styles.tray}>
        {Object.values(DealStage).map((stage, index) => (
          <TrayCell key={stage} label={t(`stages.${stage}`)} columnIndex={index} drag={drag} />
        ))}
      </Row>
      <Animated.View style={[{ width: layout.columnWidth }, position]}>
        <DealCard card={card} style={[styles.card, { height: layout.cardHeight }]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  card: {
    borderColor: colors.primaryBorder,
    backgroundColor: colors.surfaceOverlay,
    boxShadow: `0 12px 28px ${colors.scrim}`,
  },
  tray: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: CARD_GAP,
    backgroundColor: colors.background,
  },
  cell: {
    flexBasis: '30%',
    flexGrow: 1,
    height: (TRAY_HEIGHT - 3 * CARD_GAP) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
  highlight: {
    position: 'absolute',
    inset: -1,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radius.control,
    backgroundColor: colors.primaryFill,
  },
});
