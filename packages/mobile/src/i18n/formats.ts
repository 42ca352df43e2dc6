/** Dates and numbers in the interface language and the device's time zone. */

import {
  differenceInCalendarDays,
  format,
  formatISO,
  isThisYear,
  isToday,
  parseISO,
  setISODay,
} from 'date-fns';
import { t } from 'i18next';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { getLanguage } from '.';
import type { MoneyTotal } from '../data/api/generated';

type DateInput = Date | string;

/** ISO weekday numbers, from Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** parseISO reads a date without a time as local midnight; `new Date` reads it as UTC. */
function toDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : input;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatIsoDate(day: Date): string {
  return formatISO(day, { representation: 'date' });
}

/** "Tuesday 12 January", with the year unless it is the current one. */
export function formatLongDay(day: Date): string {
  return capitalizeText(format(day, isThisYear(day) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy'));
}

export function formatWeekday(weekday: number, pattern: 'EEE' | 'EEEE'): string {
  return capitalizeText(format(setISODay(new Date(), weekday), pattern));
}

/** "09:32" */
export function formatTime(input: DateInput): string {
  return format(toDate(input), 'HH:mm');
}

/** "5 Jan", with the year unless it is the current one. */
export function formatDate(input: DateInput): string {
  const date = toDate(input);
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday", "Tomorrow", a weekday within six days, or the date. */
export function formatRelativeDay(input: DateInput): string {
  const dayOffset = differenceInCalendarDays(toDate(input), new Date());
  switch (dayOffset) {
    case -1:
      return t('yesterday');
    case 0:
      return t('today');
    case 1:
      return t('tomorrow');
    default:
      return Math.abs(dayOffset) < 7 ? format(toDate(input), 'EEE') : formatDate(input);
  }
}

/** The time for today and the relative day otherwise, as in a list row. */
export function formatRelativeTime(input: DateInput): string {
  return isToday(toDate(input)) ? formatTime(input) : formatRelativeDay(input);
}

/** "Thu 09:30" */
export function formatDayAndTime(input: DateInput): string {
  return `${formatRelativeDay(input)} ${formatTime(input)}`;
}

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return value.toLocaleString(getLanguage(), { maximumFractionDigits });
}

/** "€8,400" or "€1,200.50". `amount` is a decimal string from the API. */
export function formatMoney(amount: string, currency: string): string {
  const value = Number(amount);
  const minimumFractionDigits = Number.isInteger(value) ? 0 : 2;
  return value.toLocaleString(getLanguage(), {
    style: 'currency',
    currency,
    minimumFractionDigits,
  });
}

/** "€8,400 · $1,200". Currencies stand side by side and are never converted. */
export function formatTotals(totals: MoneyTotal[]): string {
  return totals
    .filter(({ value }) => Number(value) > 0)
    .map(({ value, currency }) => formatMoney(value, currency))
    .join(' · ');
}

export function formatFileSize(byteCount: number): string {
  if (byteCount >= BYTES_PER_MEGABYTE) {
    return t('fileSize.megabytes', { size: formatNumber(byteCount / BYTES_PER_MEGABYTE, 1) });
  }
  return t('fileSize.kilobytes', { size: formatNumber(Math.ceil(byteCount / BYTES_PER_KILOBYTE)) });
}

/** Groups the digits of an international number, and returns any other text unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  const parsedNumber = parsePhoneNumberFromString(phoneNumber, { extract: false });
  return parsedNumber?.formatInternational() ?? phoneNumber;
}
