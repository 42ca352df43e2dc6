import { t } from 'i18next';
import { formatDayAndTime, formatTime } from '../../i18n/formats';
import type { LocalNotification } from '../../runtime/services';
import type { NotificationCategory, NotificationEvent, NotificationKind } from '../api/generated';

export const CATEGORIES_BY_KIND: Record<NotificationKind, NotificationCategory> = {
  new_mail: 'new_mail',
  open: 'opens',
  click: 'opens',
  attachment_view: 'opens',
  hot_lead: 'hot_leads',
  follow_up: 'follow_ups',
  briefing: 'briefing',
  call: 'calls',
  voicemail: 'calls',
  booking: 'bookings',
  booking_rescheduled: 'bookings',
  booking_cancelled: 'bookings',
  meeting: 'meetings',
};

export function buildLocalNotification({
  id,
  kind,
  path,
  name,
  subject,
  time,
}: NotificationEvent): LocalNotification {
  const category = CATEGORIES_BY_KIND[kind];
  // A meeting's reminder is written days ahead, so "Tomorrow" would be wrong when it fires.
  const formatEventTime = kind === 'meeting' ? formatTime : formatDayAndTime;
  const values = {
    name: name || t('notifications:unknownName'),
    subject: subject || t('notifications:noSubject'),
    time: time ? formatEventTime(time) : '',
  };
  return {
    id,
    path,
    channel: { id: category, name: t(`notifications:categories.${category}`) },
    title: t(`notifications:kinds.${kind}.title`, values),
    body: t(`notifications:kinds.${kind}.body`, values),
  };
}
