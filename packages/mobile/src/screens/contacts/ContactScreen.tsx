import {
  Avatar,
  Button,
  Column,
  ListGroup,
  ListRow,
  PersonSkeleton,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callPhoneNumber } from '../../components/callPhoneNumber';
import { HistorySection } from '../../components/crm/HistorySection';
import { IntentCard } from '../../components/crm/IntentCard';
import { RecordNotes } from '../../components/crm/RecordNotes';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { ContactResponse } from '../../data/api/generated';
import { useContactQuery } from '../../data/contacts';
import { useContactDealsQuery } from '../../data/deals';
import { formatMoney } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import { ContactActions } from './ContactActions';
import { ContactDetails } from './ContactDetails';
import { ContactNotices } from './ContactNotices';

function ContactHeading({ contact }: { contact: ContactResponse }): ReactNode {
  const { t } = useTranslation(['contacts', 'calendar']);
  const navigation = useNavigation();
  const { displayName, email, phone } = contact;
  const subtitle = [contact.jobTitle, contact.company].filter(Boolean).join(' · ');
  return (
    <>
      <Row gap="lg">
        <Avatar name={displayName} size={60} />
        <Column flex>
          <Text role="heading" variant={contact.name ? 'title' : 'heading'}>
            {displayName}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textTertiary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Row gap="sm" wrap>
        <Button
          label={t('detail.email')}
          icon={Mail}
          disabled={!email}
          flex
          onPress={() => navigation.navigate('Compose', { to: email ?? undefined })}
        />
        <Button
          label={t('detail.call')}
          icon={Phone}
          disabled={!phone}
          flex
          onPress={() => callPhoneNumber(phone ?? '')}
        />
        <Button
          label={t('calendar:meet')}
          icon={CalendarPlus}
          flex
          onPress={() => navigation.navigate('NewEvent', { contact })}
        />
      </Row>
    </>
  );
}

function ContactDeals({ contact }: { contact: ContactResponse }): ReactNode {
  const { t } = useTranslation('pipeline');
  const navigation = useNavigation();
  const { data: deals } = useContactDealsQuery(contact.id);
  return (
    <ListGroup>
      {deals?.map((deal) => (
        <ListRow
          key={deal.id}
          label={deal.title}
          description={t(`stages.${deal.stage}`)}
          detail={formatMoney(deal.value, deal.currency)}
          onPress={() => navigation.navigate('Deal', { dealId: deal.id })}
        />
      ))}
      <ListRow
        icon={Plus}
        label={t('newDeal')}
        chevron={false}
        onPress={() => navigation.navigate('NewDeal', { contact })}
      />
    </ListGroup>
  );
}

export function ContactScreen({ navigation, route }: RootScreenProps<'Contact'>): ReactNode {
  const query = useContactQuery(route.params.contactId);
  return (
    <Screen
      header={<StackHeader>{query.data && <ContactActions contact={query.data} />}</StackHeader>}
    >
      <OfflineBanner />
      <QueryView query={query} skeleton={<PersonSkeleton />}>
        {(contact) => (
          <ScrollContent>
            <ContactHeading contact={contact} />
            <ContactNotices contact={contact} />
            <IntentCard contact={contact} />
            <ContactDeals contact={contact} />
            <RecordNotes
              record={contact}
              onEdit={() => navigation.navigate('EditContact', { contact })}
            />
            <ContactDetails contact={contact} />
            <HistorySection contactId={contact.id} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
