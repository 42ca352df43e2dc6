import { Header, ListGroup, Screen, ScrollContent, Section } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MailboxLimitBanner } from '../../components/billing/MailboxLimitBanner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SellingSettingsRow } from '../followUps/SellingSettingsRow';
import { LettersRow } from '../letters/LettersRow';
import { IntegrationsRow } from '../integrations/IntegrationsRow';
import { MailboxesRow } from '../mailboxes/MailboxesRow';
import { ReceptionistRow } from '../receptionist/ReceptionistRow';
import { TemplatesRow } from '../templates/TemplatesRow';
import { AccountCard } from './AccountCard';
import {
  NotificationsRow,
  PrivacyRow,
  ProfileRow,
  RegionalSettingsRow,
  SecurityRow,
} from './AccountRows';
import { SignOutRow } from './SignOutRow';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen isTab header={<Header title={t('common:tabs.more')} />}>
      <OfflineBanner />
      <ScrollContent>
        <AccountCard />
        <MailboxLimitBanner />
        <Section title={t('sections.tools')}>
          <ListGroup>
            <ReceptionistRow />
            <LettersRow />
            <IntegrationsRow />
            <TemplatesRow />
          </ListGroup>
        </Section>
        <Section title={t('sections.settings')}>
          <ListGroup>
            <MailboxesRow />
            <SellingSettingsRow />
            <NotificationsRow />
            <ProfileRow />
            <RegionalSettingsRow />
            <SecurityRow />
            <PrivacyRow />
          </ListGroup>
        </Section>
        <ListGroup>
          <SignOutRow />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
