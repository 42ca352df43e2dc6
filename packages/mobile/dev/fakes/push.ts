import type { NotificationEvent, NotificationKind } from '../../src/data/api/generated';
import { subscribeToRealtimeEvent } from '../../src/data/realtimeEvents';
import type {
  LocalNotification,
  PushService,
  ScheduledNotification,
} from '../../src/runtime/services';

/** Keeps notifications in memory. */
export class FakePushService implements PushService {
  isGranted = true;
  /** The user's answer to the system's permission dialog. */
  grantsRequest = true;
  shown: LocalNotification[] = [];
  scheduled: ScheduledNotification[] = [];
  /** The path of the notification that launched the app. */
  initialPath: string | undefined;
  private openListener: ((path: string) => void) | undefined;

  async hasPermission(): Promise<boolean> {
    return this.isGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.isGranted = this.grantsRequest;
    return this.isGranted;
  }

  async openSettings(): Promise<void> {
    this.isGranted = true;
  }

  async getToken(): Promise<string> {
    return 'fake-push-token';
  }

  onMessage(listener: (message: NotificationEvent) => void): () => void {
    return subscribeToRealtimeEvent('notification', listener);
  }

  onOpen(listener: (path: string) => void): () => void {
    this.openListener = listener;
    if (this.initialPath) {
      listener(this.initialPath);
    }
    return () => {
      this.openListener = undefined;
    };
  }

  tapNotification({ path }: Pick<LocalNotification, 'path'>): void {
    this.openListener?.(path);
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shown.push(notification);
  }

  async replaceScheduled(
    kind: NotificationKind,
    notifications: ScheduledNotification[],
  ): Promise<void> {
    const otherKinds = this.scheduled.filter(({ id }) => !id.startsWith(`${kind}:`));
    this.scheduled = [...otherKinds, ...notifications];
  }

  async cancelAll(): Promise<void> {
    this.shown = [];
    this.scheduled = [];
  }
}
