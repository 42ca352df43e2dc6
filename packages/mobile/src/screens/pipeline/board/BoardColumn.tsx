import { colors, Column, radius, Row, spacing, Text, Touchable } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet } from 'react-native';
import Animated, {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
} from 'react-native-reanimated';
import type { DealResponse, PipelineColumn, PipelineDeal } from '../../../data/api/generated';
import { formatTotals } from '../../../i18n/formats';
import { DealCard } from './DealCard';
import {
  type BoardLayout,
  COLUMN_HEADER_HEIGHT,
  CARD_GAP,
  getEdgeDepth,
  getSlotOrigin,
  TRAY_HEIGHT,
} from './geometry';
import { useAutoScroll } from './useAutoScroll';
import type { CardDrag } from './useCardDrag';

interface BoardColumnProps {
  column: PipelineColumn;
  columnIndex: number;
  layout: BoardLayout;
  drag: CardDrag;
  draggedDealId: string | undefined;
  onRequestMove: (deal: DealResponse) => void;
  onLoadMore: () => void;
}

/** The line at which the dragged card will be inserted. */
function InsertionLine({
  columnIndex,
  layout,
  drag,
}: Pick<BoardColumnProps, 'columnIndex' | 'layout' | 'drag'>): ReactNode {
  const position = useAnimatedStyle(() => {
    const target = drag.target.get();
    const source = drag.start.get()?.slot;
    if (!source || target?.columnIndex !== columnIndex || target.isOnTray) {
      return { opacity: 0 };
    }
    const isBelowSource = source.columnIndex === columnIndex && target.cardIndex > source.cardIndex;
    const slot = { columnIndex, cardIndex: target.cardIndex + (isBelowSource ? 1 : 0) };
    return {
      opacity: 1,
      transform: [{ translateY: getSlotOrigin(slot, drag.scroll.get(), layout).y - CARD_GAP / 2 }],
    };
  });
  return <Animated.View style={[styles.insertionLine, position]} />;
}

export function BoardColumn({
  column,
  columnIndex,
  layout,
  drag,
  draggedDealId,
  onRequestMove,
  onLoadMore,
}: BoardColumnProps): ReactNode {
  const { t } = useTranslation('pipeline');
  const navigation = useNavigation();
  const listRef = useAnimatedRef<FlatList<PipelineDeal>>();
  const stageName = t(`stages.${column.stage}`);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const { x, y } = drag.scroll.get();
    drag.scroll.set({
      x,
      y: y.map((offset, index) => (index === columnIndex ? contentOffset.y : offset)),
    });
  });

  useAutoScroll(Boolean(draggedDealId), (maxDistance) => {
    'worklet';
    const target = drag.target.get();
    const depth = getEdgeDepth(drag.pointer.get().y, layout.height - TRAY_HEIGHT);
    if (depth && target?.columnIndex === columnIndex && !target.isOnTray) {
      scrollTo(
        listRef,
        0,
        Math.max(0, (drag.scroll.get().y[columnIndex] ?? 0) + depth * maxDistance),
        false,
      );
    }
  });

  function renderCard({ item: card }: { item: PipelineDeal }): ReactElement {
    const isDragged = card.deal.id === draggedDealId;
    return (
      <Touchable
        disabled={isDragged}
        accessibilityActions={[{ name: 'move', label: t('moveTo') }]}
        onAccessibilityAction={() => onRequestMove(card.deal)}
        onPress={() => navigation.navigate('Deal', { dealId: card.deal.id })}
        style={[{ height: layout.cardHeight }, styles.slot, isDragged && styles.emptySlot]}
      >
        <DealCard card={card} style={[styles.card, isDragged && styles.hidden]} />
      </Touchable>
    );
  }

  return (
    <Column
      role="group"
      aria-label={stageName}
      style={{ width: layout.columnWidth, height: layout.height }}
    >
      <Row gap="sm" style={styles.header}>
        <Text
          role="heading"
          variant="label"
          color={column.stage === 'won' ? 'primary' : 'text'}
        >{`${stageName} · ${column.dealCount}`}</Text>
        <Text variant="figureSmall" color="textTertiary" align="right" numberOfLines={2} flex>
          {formatTotals(column.totals)}
        </Text>
      </Row>
      <Animated.FlatList
        ref={listRef}
        data={column.cards}
        keyExtractor={({ deal }) => deal.id}
        renderItem={renderCard}
        ListEmptyComponent={
          <Column
            justify="center"
            style={[styles.emptySlot, styles.emptyColumn, { height: layout.cardHeight }]}
          >
            <Text variant="caption" color="textTertiary" align="center">
              {t('emptyColumn')}
            </Text>
          </Column>
        }
        onEndReached={column.cards.length < column.dealCount ? onLoadMore : undefined}
        onEndReachedThreshold={0.5}
        onScroll={handleScroll}
        scrollEnabled={!draggedDealId}
        showsVerticalScrollIndicator={false}
        windowSize={3}
        contentContainerStyle={styles.cards}
      />
      <InsertionLine columnIndex={columnIndex} layout={layout} drag={drag} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { height: COLUMN_HEADER_HEIGHT },
  cards: { paddingBottom: TRAY_HEIGHT },
  slot: { marginBottom: CARD_GAP },
  card: { flex: 1 },
  hidden: { opacity: 0 },
  emptySlot: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textDisabled,
    borderRadius: radius.card,
  },
  emptyColumn: { padding: spacing.lg, borderColor: colors.borderStrong },
  insertionLine: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.primary,
  },
});
