import {
  getNotificationPreferences,
  type NotificationKind,
  type NotificationPreferences,
  updateNotificationPreferences,
} from '../api/generated';
import { type ServerSettings, useServerSettings } from '../serverSettings';
import { useUserQuery } from '../user';
import { CATEGORIES_BY_KIND } from './content';
import type { DeliveryPolicy } from './deliveryPolicy';
import { useNotificationPermission } from './permission';

export function useNotificationPreferences(): ServerSettings<NotificationPreferences> {
  return useServerSettings(
    'notificationPreferences',
    getNotificationPreferences,
    updateNotificationPreferences,
  );
}

export function isKindMuted(kind: NotificationKind, preferences: NotificationPreferences): boolean {
  return preferences.mutedCategories.includes(CATEGORIES_BY_KIND[kind]);
}

/** Returns null without the permission, and until the preferences have loaded. */
export function useDeliveryPolicy(): DeliveryPolicy | null {
  const permission = useNotificationPermission();
  const preferences = useNotificationPreferences().query.data;
  const timezone = useUserQuery().data?.timezone;
  return permission === 'granted' && preferences && timezone ? { ...preferences, timezone } : null;
}
