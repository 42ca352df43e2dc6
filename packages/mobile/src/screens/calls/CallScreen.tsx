import {
  Button,
  Card,
  ConversationSkeleton,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Section,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callPhoneNumber } from '../../components/callPhoneNumber';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { CallResponse } from '../../data/api/generated';
import { useCallQuery } from '../../data/calls';
import { formatDayAndTime } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import { CallSummary } from './CallCard';
import { formatCallDuration } from './callFormats';
import { Conversation } from './Conversation';
import { Voicemail } from './Voicemail';

function CallDetails({ call }: { call: CallResponse }): ReactNode {
  const { t } = useTranslation('receptionist');
  const navigation = useNavigation();
  const { contact, appointment } = call;
  const duration = formatCallDuration(call);
  return (
    <ScrollContent>
      <CallSummary call={call} detail={`${formatDayAndTime(call.startedAt)} · ${duration}`} />
      {call.voicemailSeconds > 0 && (
        <Card>
          <Voicemail call={call} />
        </Card>
      )}
      {(contact || appointment) && (
        <ListGroup>
          {contact && (
            <ListRow
              icon={User}
              label={t('calls.contact')}
              description={call.displayNumber || undefined}
              onPress={() => navigation.navigate('Contact', { contactId: contact.id })}
            />
          )}
          {appointment && (
            <ListRow
              icon={Calendar}
              label={t('calls.appointment')}
              description={formatDayAndTime(appointment.start)}
              onPress={() => navigation.navigate('Event', { eventId: appointment.id })}
            />
          )}
        </ListGroup>
      )}
      <Section title={t('calls.transcript')}>
        <Conversation turns={call.turns} />
      </Section>
    </ScrollContent>
  );
}

export function CallScreen({ route }: RootScreenProps<'Call'>): ReactNode {
  const { t } = useTranslation('receptionist');
  const query = useCallQuery(route.params.callId);
  const number = query.data?.fromNumber;
  const callBackButton = number ? (
    <Button
      label={t('calls.callBack')}
      icon={Phone}
      variant="primary"
      onPress={() => callPhoneNumber(number)}
    />
  ) : undefined;
  return (
    <Screen header={<StackHeader title={t('calls.title')} />} footer={callBackButton}>
      <OfflineBanner />
      <QueryView query={query} skeleton={<ConversationSkeleton />}>
        {(call) => <CallDetails call={call} />}
      </QueryView>
    </Screen>
  );
}
