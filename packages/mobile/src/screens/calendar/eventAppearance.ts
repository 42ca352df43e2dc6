import { colors, tones } from '@courlis/ui';
import { t } from 'i18next';
import type { ViewStyle } from 'react-native';
import type { EventResponse } from '../../data/api/generated';
import { formatEventDays, formatEventHours } from './eventTimes';

export const SOURCE_TONES = {
  manual: 'primary',
  booking: 'primary',
  receptionist: 'ai',
  external: 'neutral',
} as const;

export function getEventTitle({ title }: { title: string }): string {
  return title || t('calendar:noTitle');
}

export function getSourceLabel({ source, calendarKind }: EventResponse): string {
  return source === 'external' && calendarKind
    ? t(`calendar:kinds.${calendarKind}`)
    : t(`calendar:sources.${source}`);
}

export function getEventLabel(event: EventResponse): string {
  return [getEventTitle(event), formatEventDays(event), formatEventHours(event)].join(', ');
}

export function getEventColors({ source }: EventResponse): ViewStyle {
  const { foreground, background } = tones[SOURCE_TONES[source]];
  return { borderLeftColor: colors[foreground], backgroundColor: colors[background] };
}
