/**
 * A wall-clock time is a Date whose local fields show the time of another zone. A zone that the
 * device's Intl does not know, such as Asia/Kolkata on iOS, is treated as the device's own.
 */

import { fromZonedTime, getTimezoneOffset, toZonedTime } from 'date-fns-tz';

function isTimezoneSupported(timezone: string): boolean {
  return !Number.isNaN(getTimezoneOffset(timezone));
}

export function convertToWallClock(instant: Date | number | string, timezone: string): Date {
  const date = new Date(instant);
  return isTimezoneSupported(timezone) ? toZonedTime(date, timezone) : date;
}

export function convertToInstant(wallClock: Date, timezone: string): Date {
  return isTimezoneSupported(timezone) ? fromZonedTime(wallClock, timezone) : wallClock;
}
