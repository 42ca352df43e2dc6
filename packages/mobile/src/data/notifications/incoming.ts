import { useEffect, useEffectEvent } from 'react';
import { getServices } from '../../runtime/services';
import type { NotificationEvent } from '../api/generated';
import { buildLocalNotification } from './content';
import { findQuietPeriodEnd } from './deliveryPolicy';
import { isKindMuted, useDeliveryPolicy } from './preferences';

/** Shows the server's alerts, except muted ones and those that arrive during quiet hours. */
export function useIncomingNotifications(): void {
  const policy = useDeliveryPolicy();
  const handleMessage = useEffectEvent((message: NotificationEvent) => {
    const { push, reportError } = getServices();
    if (policy && !isKindMuted(message.kind, policy) && !findQuietPeriodEnd(new Date(), policy)) {
      push.showNotification(buildLocalNotification(message)).catch(reportError);
    }
  });
  useEffect(() => getServices().push.onMessage((message) => handleMessage(message)), []);
}
