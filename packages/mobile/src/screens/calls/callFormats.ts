import { t } from 'i18next';
import type { CallResponse } from '../../data/api/generated';

export function formatDuration(totalSeconds: number): string {
  const seconds = Math.floor(totalSeconds % 60);
  return `${Math.floor(totalSeconds / 60)}:${String(seconds).padStart(2, '0')}`;
}

export function formatCallDuration({ durationSec }: CallResponse): string {
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  return minutes > 0
    ? t('receptionist:calls.duration', { minutes, seconds: String(seconds).padStart(2, '0') })
    : t('receptionist:calls.shortDuration', { seconds });
}

export function getCallerName({ contact, fromNumber, displayNumber }: CallResponse): string {
  const contactName = contact?.displayName === fromNumber ? undefined : contact?.displayName;
  return contactName || displayNumber || t('receptionist:calls.withheld');
}
