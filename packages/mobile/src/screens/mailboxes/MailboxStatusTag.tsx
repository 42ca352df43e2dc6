import { Tag } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MailboxResponse } from '../../data/api/generated';

const STATUS_TONES = {
  ok: 'primary',
  syncing: 'neutral',
  auth_error: 'error',
  unreachable: 'warning',
  inactive: 'neutral',
} as const;

export function MailboxStatusTag({ mailbox }: { mailbox: MailboxResponse }): ReactNode {
  const { t } = useTranslation('mailboxes');
  const status = mailbox.isActive ? mailbox.status : 'inactive';
  return <Tag label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
