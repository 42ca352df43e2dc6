import { usePanGesture } from 'react-native-gesture-handler';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  type BoardLayout,
  type BoardScroll,
  type DropTarget,
  findDropTarget,
  findSlot,
  getSlotOrigin,
  type Point,
  type Slot,
} from './geometry';

const LONG_PRESS_MS = 250;
const MIN_DRAG_DISTANCE = 12;

interface DragStart {
  slot: Slot;
  pointer: Point;
  cardOrigin: Point;
}

/** Values that change on the UI thread. React renders only when a drag starts and ends. */
export interface CardDrag {
  start: SharedValue<DragStart | null>;
  pointer: SharedValue<Point>;
  scroll: SharedValue<BoardScroll>;
  target: DerivedValue<DropTarget | null>;
}

interface DragCallbacks {
  onDragStart: (slot: Slot) => void;
  /** `target` is null when the card was released without moving. */
  onDrop: (target: DropTarget | null) => void;
  onCancel: () => void;
}

export function useCardDrag(
  layout: BoardLayout,
  { onDragStart, onDrop, onCancel }: DragCallbacks,
): [ReturnType<typeof usePanGesture>, CardDrag] {
  const start = useSharedValue<DragStart | null>(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const scroll = useSharedValue<BoardScroll>({ x: 0, y: layout.cardCounts.map(() => 0) });

  function findTarget(
    dragStart: DragStart | null,
    point: Point,
    offsets: BoardScroll,
  ): DropTarget | null {
    'worklet';
    if (
      !dragStart ||
      Math.hypot(point.x - dragStart.pointer.x, point.y - dragStart.pointer.y) < MIN_DRAG_DISTANCE
    ) {
      return null;
    }
    return findDropTarget(point, dragStart.slot, offsets, layout);
  }

  const target = useDerivedValue(() => findTarget(start.get(), pointer.get(), scroll.get()));

  const gesture = usePanGesture({
    testID: 'card-drag',
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: ({ x, y }) => {
      const slot = findSlot({ x, y }, scroll.get(), layout);
      if (slot.cardIndex >= 0 && slot.cardIndex < (layout.cardCounts[slot.columnIndex] ?? 0)) {
        pointer.set({ x, y });
        start.set({
          slot,
          pointer: { x, y },
          cardOrigin: getSlotOrigin(slot, scroll.get(), layout),
        });
        scheduleOnRN(onDragStart, slot);
      }
    },
    onUpdate: ({ x, y }) => pointer.set({ x, y }),
    onDeactivate: ({ x, y, canceled }) => {
      if (canceled) {
        scheduleOnRN(onCancel);
      } else {
        scheduleOnRN(onDrop, findTarget(start.get(), { x, y }, scroll.get()));
      }
      start.set(null);
    },
  });

  return [gesture, { start, pointer, scroll, target }];
}
