import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['courlis://'],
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
      Letters: 'letters',
      Letter: 'letters/:letterId',
      Drafts: 'drafts',
      Outbox: 'outbox',
      Templates: 'templates',
    },
  },
};
