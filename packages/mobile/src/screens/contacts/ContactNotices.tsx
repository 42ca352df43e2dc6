import { Banner } from '@courlis/ui';
import Ban from 'lucide-react-native/icons/ban';
import MailX from 'lucide-react-native/icons/mail-x';
import Merge from 'lucide-react-native/icons/merge';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactResponse, ContactSummary } from '../../data/api/generated';
import { useContactOverviewQuery } from '../../data/contacts';
import { MergeDialog } from './MergeDialog';

export function ContactNotices({ contact }: { contact: ContactResponse }): ReactNode {
  const { t } = useTranslation('contacts');
  const { data: overview } = useContactOverviewQuery(contact.id);
  const [duplicate, setDuplicate] = useState<ContactSummary | null>(null);
  return (
    <>
      {contact.doNotContact && <Banner icon={Ban} message={t('detail.doNotContactNotice')} />}
      {contact.bouncedEmails.map((address) => (
        <Banner
          key={address}
          icon={MailX}
          tone="error"
          message={t('detail.bounced', { address })}
        />
      ))}
      {overview?.possibleDuplicates.map((candidate) => (
        <Banner
          key={candidate.id}
          icon={Merge}
          tone="neutral"
          message={t('merge.suggestion', { duplicate: candidate.email ?? candidate.displayName })}
          action={{ label: t('merge.review'), onPress: () => setDuplicate(candidate) }}
        />
      ))}
      {duplicate && (
        <MergeDialog contact={contact} duplicate={duplicate} onClose={() => setDuplicate(null)} />
      )}
    </>
  );
}
