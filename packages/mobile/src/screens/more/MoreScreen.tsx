import { Header, ListGroup, Screen, ScrollContent } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { MailboxesRow } from '../mailboxes/MailboxesRow';
import { TemplatesRow } from '../templates/TemplatesRow';
import { SignOutRow } from './SignOutRow';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<Header title={t('tabs.more')} />}>
      <OfflineBanner />
      <ScrollContent>
        <ListGroup>
          <MailboxesRow />
          <TemplatesRow />
          <SignOutRow />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
