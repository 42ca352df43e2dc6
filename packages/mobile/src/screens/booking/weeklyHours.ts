import { t } from 'i18next';
import type { AvailabilityPeriod } from '../../data/api/generated';
import { formatWeekday, WEEKDAYS } from '../../i18n/formats';

export const END_OF_DAY = '24:00';

/** "Mon–Fri · 09:00 – 18:00". The hours appear only if every period has the same ones. */
export function summarizeWeeklyHours(periods: AvailabilityPeriod[]): string {
  const weekdays = WEEKDAYS.filter((weekday) =>
    periods.some((period) => period.weekday === weekday),
  );
  if (weekdays.length === 0) {
    return t('booking:hours.none');
  }
  const names = weekdays.map((weekday) => formatWeekday(weekday, 'EEE'));
  const isRange =
    weekdays.length > 2 && Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  const days = isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
  const hours = [...new Set(periods.map(({ start, end }) => `${start} – ${end}`))];
  return hours.length === 1 ? `${days} · ${hours[0]}` : days;
}

/** Returns the default hours, or a one-hour period after `previous`, or null if none fits. */
export function buildNextPeriod(
  weekday: number,
  previous: AvailabilityPeriod | undefined,
): AvailabilityPeriod | null {
  if (!previous) {
    return { weekday, start: '09:00', end: '18:00' };
  }
  const formatHour = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;
  const startHour = Number.parseInt(previous.end, 10) + 1;
  return startHour < 24
    ? { weekday, start: formatHour(startHour), end: formatHour(startHour + 1) }
    : null;
}

export function arePeriodsOrdered(dayPeriods: AvailabilityPeriod[]): boolean {
  return dayPeriods.every(
    ({ start, end }, index) => start < end && end <= (dayPeriods[index + 1]?.start ?? END_OF_DAY),
  );
}
