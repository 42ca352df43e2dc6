import type { NotificationEvent, NotificationKind } from '../../data/api/generated';

export interface LocalNotification {
  /** `<kind>:<subject id>`. A notification replaces an earlier one with the same id. */
  id: string;
  channel: { id: string; name: string };
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  path: string;
}

export interface ScheduledNotification extends LocalNotification {
  at: Date;
}

/** Each `on…` method returns its unsubscribe function. */
export interface PushService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** With no push vendor, this is the id under which the server knows the device. */
  getToken(): Promise<string>;
  onMessage(listener: (message: NotificationEvent) => void): () => void;
  /** Reports the path of each tapped notification, the one that launched the app included. */
  onOpen(listener: (path: string) => void): () => void;
  showNotification(notification: LocalNotification): Promise<void>;
  replaceScheduled(kind: NotificationKind, notifications: ScheduledNotification[]): Promise<void>;
  cancelAll(): Promise<void>;
}
