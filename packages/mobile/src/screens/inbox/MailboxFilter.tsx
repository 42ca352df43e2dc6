import { Chip, ChipBar } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMailboxListQuery } from '../../data/mailboxes';

interface MailboxFilterProps {
  mailboxId: string | undefined;
  onChange: (mailboxId: string | undefined) => void;
}

/** Renders nothing for a user with one mailbox. */
export function MailboxFilter({ mailboxId, onChange }: MailboxFilterProps): ReactNode {
  const { t } = useTranslation('inbox');
  const { data: mailboxes = [] } = useMailboxListQuery();
  return (
    mailboxes.length > 1 && (
      <ChipBar>
        <Chip
          label={t('picker.allMailboxes')}
          selected={!mailboxId}
          onPress={() => onChange(undefined)}
        />
        {mailboxes.map(({ id, address }) => (
          <Chip key={id} label={address} selected={id === mailboxId} onPress={() => onChange(id)} />
        ))}
      </ChipBar>
    )
  );
}
