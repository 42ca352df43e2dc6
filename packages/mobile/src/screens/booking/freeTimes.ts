import { t } from 'i18next';
import type { Slot } from '../../data/api/generated';
import { formatIsoDate, formatLongDay, formatTime } from '../../i18n/formats';
import { convertToWallClock } from '../../i18n/timezones';

/** The earliest hour to suggest on each of the next free days, so that the three times differ. */
const PREFERRED_HOURS = [10, 14, 16];

export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Picks one start on each of the next free days, and more on those days if there are too few. */
function selectStarts(starts: Date[]): Date[] {
  const days = [...new Set(starts.map(formatIsoDate))];
  const preferredStarts = PREFERRED_HOURS.flatMap((hour, index) => {
    const dayStarts = starts.filter((start) => formatIsoDate(start) === days[index]);
    return dayStarts.find((start) => start.getHours() >= hour) ?? dayStarts.slice(-1);
  });
  const selectedStarts = [...new Set([...preferredStarts, ...starts])].slice(
    0,
    PREFERRED_HOURS.length,
  );
  return starts.filter((start) => selectedStarts.includes(start));
}

export function buildFreeTimesText(slots: Slot[], timezone: string): string {
  const starts = selectStarts(slots.map(({ start }) => convertToWallClock(start, timezone)));
  return [
    t('booking:compose.freeTimesIntroduction', { city: getTimezoneCity(timezone) }),
    ...starts.map((start) => `• ${formatLongDay(start)}, ${formatTime(start)}`),
  ].join('\n');
}
