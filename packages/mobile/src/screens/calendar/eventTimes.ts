import { addDays, isSameDay, parseISO, subDays } from 'date-fns';
import { t } from 'i18next';
import type { EventResponse } from '../../data/api/generated';
import { formatLongDay, formatTime } from '../../i18n/formats';

export type EventTimes = Pick<EventResponse, 'start' | 'end' | 'allDay'>;

/** The API writes the dates of an all-day event as midnight UTC; here they are local midnights. */
export function getLocalInterval({ start, end, allDay }: EventTimes): { start: Date; end: Date } {
  const parseTime = (time: string): Date =>
    parseISO(allDay ? time.slice(0, time.indexOf('T')) : time);
  return { start: parseTime(start), end: parseTime(end) };
}

/** `day` is a local midnight. */
export function isOnDay(event: EventTimes, day: Date): boolean {
  const { start, end } = getLocalInterval(event);
  return isSameDay(start, day) || (start < addDays(day, 1) && end > day);
}

export function formatEventDays(event: EventTimes): string {
  const { start, end } = getLocalInterval(event);
  const lastDay = event.allDay ? subDays(end, 1) : end;
  return lastDay < start || isSameDay(start, lastDay)
    ? formatLongDay(start)
    : `${formatLongDay(start)} – ${formatLongDay(lastDay)}`;
}

export function formatEventHours({ start, end, allDay }: EventTimes): string {
  return allDay ? t('calendar:allDay') : `${formatTime(start)} – ${formatTime(end)}`;
}
