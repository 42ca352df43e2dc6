import { ListRow } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMailboxListQuery } from '../../data/mailboxes';
import { MailboxStatusTag } from './MailboxStatusTag';

/** The entry in More. It flags a mailbox that needs reconnecting. */
export function MailboxesRow(): ReactNode {
  const { t } = useTranslation('mailboxes');
  const navigation = useNavigation();
  const refusedMailbox = useMailboxListQuery().data?.find(
    ({ isActive, status }) => isActive && status === 'auth_error',
  );
  return (
    <ListRow
      icon={AtSign}
      label={t('list.title')}
      trailing={refusedMailbox && <MailboxStatusTag mailbox={refusedMailbox} />}
      onPress={() => navigation.navigate('Mailboxes')}
    />
  );
}
