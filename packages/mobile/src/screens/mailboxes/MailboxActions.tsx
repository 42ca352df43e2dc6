import { ConfirmDialog, ListGroup, ListRow, ToggleRow } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReconnectMailbox } from '../../components/useReconnectMailbox';
import type { MailboxResponse } from '../../data/api/generated';
import { useRemoveMailboxMutation, useUpdateMailboxMutation } from '../../data/mailboxes';

export function MailboxActions({ mailbox }: { mailbox: MailboxResponse }): ReactNode {
  const { t } = useTranslation(['mailboxes', 'common']);
  const navigation = useNavigation();
  const update = useUpdateMailboxMutation(mailbox.id);
  const removal = useRemoveMailboxMutation();
  const reconnectMailbox = useReconnectMailbox(mailbox);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { isActive, isPrimary } = { ...mailbox, ...(update.isPending ? update.variables : {}) };
  return (
    <>
      <ListGroup>
        <ToggleRow
          icon={RefreshCw}
          label={t('detail.active')}
          description={t('detail.activeDescription')}
          value={isActive}
          onChange={(value) => update.mutate({ isActive: value })}
        />
        {isActive && !isPrimary && (
          <ListRow
            icon={Star}
            label={t('detail.makePrimary')}
            description={t('detail.primaryDescription')}
            chevron={false}
            onPress={() => update.mutate({ isPrimary: true })}
          />
        )}
        <ListRow icon={KeyRound} label={t('reconnect')} onPress={reconnectMailbox} />
        <ListRow
          icon={Trash}
          label={t('detail.remove')}
          destructive
          chevron={false}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </ListGroup>
      <ConfirmDialog
        visible={isConfirmingRemoval}
        title={t('detail.removeTitle')}
        message={t('detail.removeMessage', { address: mailbox.address })}
        confirmLabel={t('common:remove')}
        loading={removal.isPending}
        onConfirm={() => removal.mutate(mailbox.id, { onSuccess: () => navigation.goBack() })}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
