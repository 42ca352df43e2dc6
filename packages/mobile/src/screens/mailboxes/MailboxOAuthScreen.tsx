import type { ReactNode } from 'react';
import { OAuthResultView } from '../../components/OAuthResultView';
import { completeMailboxOAuth } from '../../data/mailboxes';
import type { RootScreenProps } from '../../navigation/routes';

export function MailboxOAuthScreen({
  navigation,
  route,
}: RootScreenProps<'MailboxOAuth'>): ReactNode {
  return (
    <OAuthResultView
      params={route.params}
      completeFlow={completeMailboxOAuth}
      onConnected={() => navigation.popTo('Tabs', { screen: 'Inbox' })}
    />
  );
}
