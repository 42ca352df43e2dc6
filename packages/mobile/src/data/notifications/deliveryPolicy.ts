import { TZDate } from '@date-fns/tz';
import { addDays, format, parse } from 'date-fns';
import type { NotificationPreferences } from '../api/generated';

export const TIME_OF_DAY_FORMAT = 'HH:mm';

export interface DeliveryPolicy extends NotificationPreferences {
  timezone: string;
}

/** Returns the end of the quiet period that contains `date`, or null outside quiet hours. */
export function findQuietPeriodEnd(date: Date, policy: DeliveryPolicy): Date | null {
  const { hasQuietHours, quietStart, quietEnd, timezone } = policy;
  const localDate = new TZDate(date, timezone);
  const timeOfDay = format(localDate, TIME_OF_DAY_FORMAT);
  const isAfterStart = timeOfDay >= quietStart;
  const isBeforeEnd = timeOfDay < quietEnd;
  const isQuiet = quietStart > quietEnd ? isAfterStart || isBeforeEnd : isAfterStart && isBeforeEnd;
  if (!hasQuietHours || !isQuiet) {
    return null;
  }
  return parse(quietEnd, TIME_OF_DAY_FORMAT, isBeforeEnd ? localDate : addDays(localDate, 1));
}
