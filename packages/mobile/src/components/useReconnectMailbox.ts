import { useNavigation } from '@react-navigation/native';
import type { MailboxResponse } from '../data/api/generated';
import { useStartOAuthMutation } from '../data/oauth';

export function useReconnectMailbox(mailbox: MailboxResponse): () => void {
  const navigation = useNavigation();
  const startOAuth = useStartOAuthMutation();
  return () => {
    if (mailbox.kind === 'imap') {
      navigation.navigate('ImapConnection', { mailboxId: mailbox.id });
    } else {
      startOAuth.mutate({ provider: mailbox.kind, purpose: 'mailbox', loginHint: mailbox.address });
    }
  };
}
