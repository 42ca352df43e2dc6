import { compareAsc, isAfter, isFuture } from 'date-fns';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getServices, type ScheduledNotification } from '../../runtime/services';
import type { NotificationKind } from '../api/generated';
import { buildLocalNotification } from './content';
import { type DeliveryPolicy, findQuietPeriodEnd } from './deliveryPolicy';
import { isKindMuted, useDeliveryPolicy } from './preferences';

/** iOS keeps 64 pending notifications, and three kinds are scheduled. */
const MAX_SCHEDULED_COUNT = 20;

export interface Reminder {
  subjectId: string;
  at: Date;
  path: string;
  name?: string;
  subject?: string;
  /** The time of what it announces. Quiet hours never postpone the reminder past it. */
  time?: string;
}

export function buildSchedule(
  kind: NotificationKind,
  reminders: Reminder[],
  policy: DeliveryPolicy,
): ScheduledNotification[] {
  if (isKindMuted(kind, policy)) {
    return [];
  }
  return reminders
    .map((reminder) => ({
      ...reminder,
      at: findQuietPeriodEnd(reminder.at, policy) ?? reminder.at,
    }))
    .filter(({ at, time }) => isFuture(at) && !(time && isAfter(at, time)))
    .sort((first, second) => compareAsc(first.at, second.at))
    .slice(0, MAX_SCHEDULED_COUNT)
    .map(({ subjectId, at, path, name = '', subject = '', time = null }) => ({
      ...buildLocalNotification({ id: `${kind}:${subjectId}`, kind, path, name, subject, time }),
      at,
    }));
}

/** Replaces the device's scheduled notifications of `kind`, unless `reminders` is undefined. */
export function useScheduledNotifications(
  kind: NotificationKind,
  reminders: Reminder[] | undefined,
): void {
  const { language } = useTranslation().i18n;
  const policy = useDeliveryPolicy();
  const replaceSchedule = useEffectEvent(() => {
    const { push, reportError } = getServices();
    if (policy && reminders) {
      push.replaceScheduled(kind, buildSchedule(kind, reminders, policy)).catch(reportError);
    }
  });
  const serializedInputs = JSON.stringify([reminders, policy, language]);
  useEffect(() => replaceSchedule(), [serializedInputs]);
}
