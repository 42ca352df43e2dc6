import { ListGroup, ListRow } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callPhoneNumber } from '../../components/callPhoneNumber';
import type { ContactResponse } from '../../data/api/generated';
import { useContactOverviewQuery } from '../../data/contacts';
import { formatDate, formatPhoneNumber } from '../../i18n/formats';

/** Every address, with its owner's answer about tracking, and every phone number. */
export function ContactDetails({ contact }: { contact: ContactResponse }): ReactNode {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { data: overview } = useContactOverviewQuery(contact.id);

  function describeConsent(email: string): string | undefined {
    const consent = overview?.trackingConsents.find(({ address }) => address === email);
    if (!consent) {
      return overview && t('consent.unknown');
    }
    return t(consent.isAllowed ? 'consent.allowed' : 'consent.refused', {
      date: formatDate(consent.answeredAt),
    });
  }

  if (!contact.email && !contact.phone) {
    return null;
  }
  return (
    <ListGroup>
      {contact.emails.map((email) => (
        <ListRow
          key={email}
          icon={Mail}
          label={email}
          description={describeConsent(email)}
          chevron={false}
          onPress={() => navigation.navigate('Compose', { to: email })}
        />
      ))}
      {contact.phones.map((phone) => (
        <ListRow
          key={phone}
          icon={Phone}
          label={formatPhoneNumber(phone)}
          chevron={false}
          onPress={() => callPhoneNumber(phone)}
        />
      ))}
    </ListGroup>
  );
}
