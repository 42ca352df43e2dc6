import { addDays } from 'date-fns';
import { type EventTimes, getLocalInterval, isOnDay } from '../eventTimes';

export const DAY_HOUR_HEIGHT = 72;
const WEEK_HOUR_HEIGHT = 52;
export const GUTTER_WIDTH = 56;

const MINUTES_PER_DAY = 24 * 60;
/** A shorter event is drawn at this length, so that it can be read and tapped. */
const MIN_BLOCK_MINUTES = 30;

export interface EventPlacement<Event> {
  event: Event;
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnCount: number;
}

export function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

export function convertMinutesToHeight(minutes: number, isWeek: boolean): number {
  return (minutes * (isWeek ? WEEK_HOUR_HEIGHT : DAY_HOUR_HEIGHT)) / 60;
}

function clipToDay<Event extends EventTimes>(event: Event, day: Date): EventPlacement<Event> {
  const { start, end } = getLocalInterval(event);
  const startMinute = Math.min(
    start < day ? 0 : getMinuteOfDay(start),
    MINUTES_PER_DAY - MIN_BLOCK_MINUTES,
  );
  const endMinute = Math.max(
    end >= addDays(day, 1) ? MINUTES_PER_DAY : getMinuteOfDay(end),
    startMinute + MIN_BLOCK_MINUTES,
  );
  return { event, startMinute, endMinute, columnIndex: 0, columnCount: 1 };
}

/** Places the timed events of `day`. Each cluster of overlapping events shares the width. */
export function layOutDay<Event extends EventTimes>(
  events: Event[],
  day: Date,
): EventPlacement<Event>[] {
  const placements = events
    .filter((event) => !event.allDay && isOnDay(event, day))
    .map((event) => clipToDay(event, day))
    .sort(
      (first, second) =>
        first.startMinute - second.startMinute || second.endMinute - first.endMinute,
    );
  let cluster: EventPlacement<Event>[] = [];
  let columnEnds: number[] = [];
  for (const placement of placements) {
    const isColumnFree = (endMinute: number): boolean => endMinute <= placement.startMinute;
    if (columnEnds.every(isColumnFree)) {
      cluster = [];
      columnEnds = [];
    }
    const freeIndex = columnEnds.findIndex(isColumnFree);
    placement.columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[placement.columnIndex] = placement.endMinute;
    cluster.push(placement);
    for (const member of cluster) {
      member.columnCount = columnEnds.length;
    }
  }
  return placements;
}
