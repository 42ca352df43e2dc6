import { addDays, format, formatISO, isSameDay, isThisYear, parseISO, subDays } from 'date-fns';
import { t } from 'i18next';
import type { EventResponse } from '../../data/api/generated';
import { formatTime } from '../../i18n/formats';

export type EventTimes = Pick<EventResponse, 'start' | 'end' | 'allDay'>;

export function formatIsoDate(day: Date): string {
  return formatISO(day, { representation: 'date' });
}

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

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Tuesday 12 January", with the year unless it is the current one. */
export function formatLongDay(day: Date): string {
  return capitalizeText(format(day, isThisYear(day) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy'));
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
