import { addDays, format, parse } from 'date-fns';
import { convertToInstant, convertToWallClock } from '../../i18n/timezones';
import type { NotificationPreferences } from '../api/generated';

export const TIME_OF_DAY_FORMAT = 'HH:mm';

export interface DeliveryPolicy extends NotificationPreferences {
  timezone: string;
}

/** Returns the end of the quiet period that contains `date`, or null outside quiet hours. */
export function findQuietPeriodEnd(date: Date, policy: DeliveryPolicy): Date | null {
  const { hasQuietHours, quietStart, quietEnd, timezone } = policy;
  const wallClock = convertToWallClock(date, timezone);
  const timeOfDay = format(wallClock, TIME_OF_DAY_FORMAT);
  const isAfterStart = timeOfDay >= quietStart;
  const isBeforeEnd = timeOfDay < quietEnd;
  const isQuiet = quietStart > quietEnd ? isAfterStart || isBeforeEnd : isAfterStart && isBeforeEnd;
  if (!hasQuietHours || !isQuiet) {
    return null;
  }
  const endDay = isBeforeEnd ? wallClock : addDays(wallClock, 1);
  return convertToInstant(parse(quietEnd, TIME_OF_DAY_FORMAT, endDay), timezone);
}
