import { showSnackbar } from '@courlis/ui';
import { isFuture } from 'date-fns';
import type { LocalNotification } from '../../src/runtime/services';
import { FakePushService } from '../fakes/push';

const SCHEDULE_CHECK_INTERVAL_MS = 5000;

/** Shows notifications as snackbars. Setting `localStorage.pushPermission` to `denied` refuses them. */
export class BrowserPushService extends FakePushService {
  override isGranted = localStorage.pushPermission === 'granted';
  override grantsRequest = localStorage.pushPermission !== 'denied';

  constructor() {
    super();
    setInterval(() => this.showDueNotifications(), SCHEDULE_CHECK_INTERVAL_MS);
  }

  override async requestPermission(): Promise<boolean> {
    const isGranted = await super.requestPermission();
    localStorage.pushPermission = isGranted ? 'granted' : 'denied';
    console.info(`Push token: ${await this.getToken()}`);
    return isGranted;
  }

  override async showNotification(notification: LocalNotification): Promise<void> {
    showSnackbar(`${notification.title}\n${notification.body}`, {
      action: { label: 'Open', onPress: () => this.tapNotification(notification) },
    });
  }

  private showDueNotifications(): void {
    const dueNotifications = this.scheduled.filter(({ at }) => !isFuture(at));
    this.scheduled = this.scheduled.filter((item) => !dueNotifications.includes(item));
    dueNotifications.forEach((notification) => this.showNotification(notification));
  }
}
