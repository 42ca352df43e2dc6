import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { getUniqueId } from 'react-native-device-info';
import { subscribeToRealtimeEvent } from '../data/realtimeEvents';
import { createSerialQueue } from '../runtime/serialQueue';
import type { LocalNotification, PushService, ScheduledNotification } from '../runtime/services';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Notifee renders a title and a body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function buildNotification({
  id,
  channel,
  title,
  body,
  path,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { path },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { threadId: channel.id, sound: 'default' },
  };
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  await notifee.createTriggerNotification(await buildNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: notification.at.getTime(),
    // An inexact alarm needs no special permission and still fires in Doze.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

/** Listens from startup, and holds a tap that precedes the signed-in screens until they subscribe. */
function observeTaps(): PushService['onOpen'] {
  let openListener: ((path: string) => void) | undefined;
  let pendingPath: string | undefined;

  function handleTap(notification: Notification | undefined): void {
    const path = notification?.data?.path;
    if (typeof path === 'string') {
      pendingPath = openListener ? undefined : path;
      openListener?.(path);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  void notifee.getInitialNotification().then((initial) => handleTap(initial?.notification));

  return (listener) => {
    openListener = listener;
    if (pendingPath) {
      listener(pendingPath);
      pendingPath = undefined;
    }
    return () => {
      openListener = undefined;
    };
  };
}

export function createPushService(): PushService {
  const runSerially = createSerialQueue();
  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    openSettings: () => Linking.openSettings(),
    getToken: getUniqueId,
    onMessage: (listener) => subscribeToRealtimeEvent('notification', listener),
    onOpen: observeTaps(),
    async showNotification(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    replaceScheduled: (kind, notifications) =>
      runSerially(async () => {
        const ids = await notifee.getTriggerNotificationIds();
        const replacedIds = ids.filter((id) => id.startsWith(`${kind}:`));
        await Promise.all(replacedIds.map((id) => notifee.cancelTriggerNotification(id)));
        await Promise.all(notifications.map(scheduleNotification));
      }),
    cancelAll: () => runSerially(() => notifee.cancelAllNotifications()),
  };
}
