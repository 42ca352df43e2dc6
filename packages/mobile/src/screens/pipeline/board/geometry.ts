/** Hit testing on the board. Cards have one height, so the UI thread needs no measuring. */

import { SCREEN_MARGIN, spacing } from '@courlis/ui';

export const CARD_GAP = spacing.sm;
export const COLUMN_GAP = spacing.md;
export const COLUMN_HEADER_HEIGHT = 32;
export const TRAY_HEIGHT = 108;
const TRAY_COLUMN_COUNT = 3;

const EDGE_SIZE = 44;

export interface Point {
  x: number;
  y: number;
}

export interface BoardLayout {
  width: number;
  height: number;
  columnWidth: number;
  cardHeight: number;
  cardCounts: number[];
}

export interface BoardScroll {
  x: number;
  /** The vertical offset of each column. */
  y: number[];
}

export interface Slot {
  columnIndex: number;
  cardIndex: number;
}

export interface DropTarget extends Slot {
  isOnTray: boolean;
}

function clamp(value: number, maximum: number): number {
  'worklet';
  return Math.max(0, Math.min(value, maximum));
}

/** Returns the slot under `point`. Its `cardIndex` can be outside the column's cards. */
export function findSlot(point: Point, scroll: BoardScroll, layout: BoardLayout): Slot {
  'worklet';
  const columnOffset = (point.x + scroll.x - SCREEN_MARGIN) / (layout.columnWidth + COLUMN_GAP);
  const columnIndex = clamp(Math.floor(columnOffset), layout.cardCounts.length - 1);
  const contentY = point.y + (scroll.y[columnIndex] ?? 0) - COLUMN_HEADER_HEIGHT;
  return { columnIndex, cardIndex: Math.floor(contentY / (layout.cardHeight + CARD_GAP)) };
}

export function getSlotOrigin(slot: Slot, scroll: BoardScroll, layout: BoardLayout): Point {
  'worklet';
  return {
    x: SCREEN_MARGIN + slot.columnIndex * (layout.columnWidth + COLUMN_GAP) - scroll.x,
    y:
      COLUMN_HEADER_HEIGHT +
      slot.cardIndex * (layout.cardHeight + CARD_GAP) -
      (scroll.y[slot.columnIndex] ?? 0),
  };
}

export function findDropTarget(
  point: Point,
  source: Slot,
  scroll: BoardScroll,
  layout: BoardLayout,
): DropTarget {
  'worklet';
  const trayY = point.y - (layout.height - TRAY_HEIGHT);
  if (trayY >= 0) {
    const trayRow = trayY < TRAY_HEIGHT / 2 ? 0 : 1;
    const trayColumn = clamp(
      Math.floor((point.x / layout.width) * TRAY_COLUMN_COUNT),
      TRAY_COLUMN_COUNT - 1,
    );
    return { columnIndex: trayRow * TRAY_COLUMN_COUNT + trayColumn, cardIndex: 0, isOnTray: true };
  }
  const { columnIndex, cardIndex } = findSlot(point, scroll, layout);
  const otherCardCount =
    (layout.cardCounts[columnIndex] ?? 0) - (columnIndex === source.columnIndex ? 1 : 0);
  return { columnIndex, cardIndex: clamp(cardIndex, otherCardCount), isOnTray: false };
}

/** Returns -1 to 1: how far `position` is into the start or end edge of a range of `length`. */
export function getEdgeDepth(position: number, length: number): number {
  'worklet';
  return (
    (clamp(position - (length - EDGE_SIZE), EDGE_SIZE) - clamp(EDGE_SIZE - position, EDGE_SIZE)) /
    EDGE_SIZE
  );
}
