import { getStateFromPath, useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIncomingNotifications } from '../data/notifications/incoming';
import { useReminders } from '../data/notifications/reminders';
import { getServices } from '../runtime/services';
import { linking } from './linking';

/** Shows and schedules notifications, and opens the screen of a tapped one. */
export function useNotifications(): void {
  useIncomingNotifications();
  useReminders();

  const linkTo = useLinkTo();
  const openPath = useEffectEvent((path: string) => {
    // A newer server can name a screen that this version of the app lacks.
    if (getStateFromPath(path, linking.config)) {
      linkTo(`/${path}`);
    }
  });
  useEffect(() => getServices().push.onOpen((path) => openPath(path)), []);
}
