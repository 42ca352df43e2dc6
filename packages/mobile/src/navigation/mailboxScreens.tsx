import { ConnectMailboxScreen } from '../screens/mailboxes/ConnectMailboxScreen';
import { ImapConnectionScreen } from '../screens/mailboxes/ImapConnectionScreen';
import { MailboxDetailScreen } from '../screens/mailboxes/MailboxDetailScreen';
import { MailboxesScreen } from '../screens/mailboxes/MailboxesScreen';
import { MailboxOAuthScreen } from '../screens/mailboxes/MailboxOAuthScreen';
import { Stack } from './stack';

export const mailboxScreens = (
  <Stack.Group>
    <Stack.Screen name="ConnectMailbox" component={ConnectMailboxScreen} />
    <Stack.Screen name="ImapConnection" component={ImapConnectionScreen} />
    <Stack.Screen name="MailboxOAuth" component={MailboxOAuthScreen} />
    <Stack.Screen name="Mailboxes" component={MailboxesScreen} />
    <Stack.Screen name="MailboxDetail" component={MailboxDetailScreen} />
  </Stack.Group>
);
