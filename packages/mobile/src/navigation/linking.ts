import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { parseMailtoUrl } from '../data/compose/mailtoUrl';
import type { RootStackParamList } from './routes';

const APP_LINK_PREFIX = 'courlis://';

/** Converts a `mailto:` URL to the link of Compose, and returns any other URL unchanged. */
function convertToAppLink(url: string): string {
  const fields = parseMailtoUrl(url);
  if (!fields) {
    return url;
  }
  const pairs = Object.entries(fields).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return `${APP_LINK_PREFIX}compose?${pairs.join('&')}`;
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [APP_LINK_PREFIX],
  async getInitialURL() {
    const url = await Linking.getInitialURL();
    return url && convertToAppLink(url);
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(convertToAppLink(url)),
    );
    return () => subscription.remove();
  },
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SellingSettings: 'settings/selling',
      Deal: 'deals/:dealId',
      Contact: 'contacts/:contactId',
      Event: 'events/:eventId',
      CalendarConnections: 'calendar-connections',
      CalendarOAuth: 'oauth/calendar',
      BookingSettings: 'booking-page',
      ConnectMailbox: 'connect',
      MailboxOAuth: 'oauth/mailbox',
      Mailboxes: 'mailboxes',
      Plans: 'plans',
      Profile: 'settings/profile',
      NotificationSettings: 'settings/notifications',
      RegionalSettings: 'settings/region',
      Security: 'settings/security',
      Privacy: 'settings/privacy',
      DeleteAccount: 'settings/privacy/deletion',
      Tabs: {
        screens: {
          Inbox: 'inbox',
          Today: 'today',
          Pipeline: 'pipeline',
          Calendar: 'calendar',
          More: 'more',
        },
      },
      Thread: 'threads/:threadId',
      Search: 'search',
      Chat: 'chat',
      Integrations: 'integrations',
      AiActivity: 'ai-activity',
      Compose: 'compose',
      Receptionist: 'receptionist',
      Call: 'calls/:callId',
      Letters: 'letters',
      Letter: 'letters/:letterId',
      Drafts: 'drafts',
      Outbox: 'outbox',
      Templates: 'templates',
    },
  },
};
