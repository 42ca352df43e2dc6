import { SCREEN_MARGIN } from '@courlis/ui';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
} from 'react-native-reanimated';
import type { DealResponse, PipelineColumn, PipelineDeal } from '../../../data/api/generated';
import { getServices } from '../../../runtime/services';
import { MoveDealSheet } from '../MoveDealSheet';
import { moveDealWithUndo } from '../stageChanges';
import { BoardColumn } from './BoardColumn';
import { DragOverlay } from './DragOverlay';
import { type BoardLayout, COLUMN_GAP, type DropTarget, getEdgeDepth, type Slot } from './geometry';
import { useAutoScroll } from './useAutoScroll';
import { useCardDrag } from './useCardDrag';

const MAX_COLUMN_WIDTH = 278;
/** Keeps the start of the next column visible on a narrow screen. */
const NEXT_COLUMN_OFFSET = 60;
const CARD_SPACING_HEIGHT = 40;
const CARD_TEXT_HEIGHT = 70;

interface BoardProps {
  columns: PipelineColumn[];
  /** In a search, a card's index is not its position in the column, so a drop goes to the top. */
  isFiltered: boolean;
  onLoadMore: () => void;
}

export function Board({ columns, isFiltered, onLoadMore }: BoardProps): ReactNode {
  const window = useWindowDimensions();
  const [{ width, height }, setSize] = useState({ width: window.width, height: 0 });
  const [draggedCard, setDraggedCard] = useState<PipelineDeal>();
  const [dealToMove, setDealToMove] = useState<DealResponse>();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const layout: BoardLayout = {
    width,
    height,
    columnWidth: Math.min(MAX_COLUMN_WIDTH, width - NEXT_COLUMN_OFFSET),
    cardHeight: CARD_SPACING_HEIGHT + CARD_TEXT_HEIGHT * Math.max(1, window.fontScale),
    cardCounts: columns.map(({ cards }) => cards.length),
  };

  const firstMatchOffset =
    columns.findIndex(({ dealCount }) => dealCount > 0) * (layout.columnWidth + COLUMN_GAP);
  useEffect(() => {
    if (isFiltered) {
      scrollRef.current?.scrollTo({ x: firstMatchOffset });
    }
  }, [isFiltered, firstMatchOffset, scrollRef]);

  function handleDragStart({ columnIndex, cardIndex }: Slot): void {
    getServices().triggerHaptic('selection');
    setDraggedCard(columns[columnIndex]?.cards[cardIndex]);
  }

  function handleDrop(target: DropTarget | null): void {
    setDraggedCard(undefined);
    const stage = target && columns[target.columnIndex]?.stage;
    if (draggedCard && stage) {
      moveDealWithUndo(draggedCard.deal, stage, isFiltered ? 0 : target.cardIndex);
    } else {
      setDealToMove(draggedCard?.deal);
    }
  }

  const [gesture, drag] = useCardDrag(layout, {
    onDragStart: handleDragStart,
    onDrop: handleDrop,
    onCancel: () => setDraggedCard(undefined),
  });

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    drag.scroll.set({ x: contentOffset.x, y: drag.scroll.get().y });
  });

  useAutoScroll(Boolean(draggedCard), (maxDistance) => {
    'worklet';
    const depth = getEdgeDepth(drag.pointer.get().x, width);
    if (depth && drag.target.get()?.isOnTray === false) {
      scrollTo(scrollRef, Math.max(0, drag.scroll.get().x + depth * maxDistance), 0, false);
    }
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          testID="board"
          style={styles.board}
          onLayout={(event) => setSize(event.nativeEvent.layout)}
        >
          <Animated.ScrollView
            ref={scrollRef}
            horizontal
            decelerationRate="fast"
            snapToInterval={layout.columnWidth + COLUMN_GAP}
            onScroll={handleScroll}
            scrollEnabled={!draggedCard}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.columns}
          >
            {columns.map((column, index) => (
              <BoardColumn
                key={column.stage}
                column={column}
                columnIndex={index}
                layout={layout}
                drag={drag}
                draggedDealId={draggedCard?.deal.id}
                onRequestMove={setDealToMove}
                onLoadMore={onLoadMore}
              />
            ))}
          </Animated.ScrollView>
          {draggedCard && <DragOverlay card={draggedCard} layout={layout} drag={drag} />}
        </View>
      </GestureDetector>
      {dealToMove && <MoveDealSheet deal={dealToMove} onClose={() => setDealToMove(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden' },
  columns: { gap: COLUMN_GAP, paddingHorizontal: SCREEN_MARGIN },
});
