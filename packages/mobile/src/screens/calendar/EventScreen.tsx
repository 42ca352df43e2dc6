import {
  Avatar,
  Banner,
  Card,
  Column,
  DetailSkeleton,
  EmptyState,
  ListGroup,
  ListRow,
  Row,
  Screen,
  ScrollContent,
  Section,
  Tag,
  Text,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callPhoneNumber } from '../../components/callPhoneNumber';
import { Footnote } from '../../components/Footnote';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { EventResponse } from '../../data/api/generated';
import { hasErrorCode } from '../../data/apiError';
import { useDeleteEventMutation, useEventQuery } from '../../data/events';
import { formatPhoneNumber } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import { getServices } from '../../runtime/services';
import { EventActions } from './EventActions';
import { getEventTitle, getSourceLabel, SOURCE_TONES } from './eventAppearance';
import { formatEventDays, formatEventHours } from './eventTimes';
import { JoinButton } from './JoinButton';

const REPLY_TONES = { accepted: 'primary', declined: 'error', tentative: 'warning' } as const;

function GuestSection({ event }: { event: EventResponse }): ReactNode {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { contactId, attendeeName, attendeeEmail, attendeePhone, attendeeStatus } = event;
  const name = attendeeName || attendeeEmail || attendeePhone;
  return (
    name && (
      <Section
        title={t('guest')}
        accessory={
          attendeeStatus && (
            <Tag label={t(`guestReplies.${attendeeStatus}`)} tone={REPLY_TONES[attendeeStatus]} />
          )
        }
      >
        <ListGroup>
          <ListRow
            leading={<Avatar name={name} size={36} />}
            label={name}
            description={contactId ? t('viewContact') : undefined}
            onPress={contactId ? () => navigation.navigate('Contact', { contactId }) : undefined}
          />
          {attendeeEmail && (
            <ListRow
              icon={Mail}
              label={attendeeEmail}
              onPress={() =>
                navigation.navigate('Compose', { to: attendeeEmail, subject: event.title })
              }
            />
          )}
          {attendeePhone && (
            <ListRow
              icon={Phone}
              label={formatPhoneNumber(attendeePhone)}
              onPress={() => callPhoneNumber(attendeePhone)}
            />
          )}
        </ListGroup>
      </Section>
    )
  );
}

function EventDetails({ event }: { event: EventResponse }): ReactNode {
  const { t } = useTranslation('calendar');
  const { videoRoom } = event;
  return (
    <ScrollContent>
      <Column gap="sm">
        <Text role="heading" variant="title" selectable>
          {getEventTitle(event)}
        </Text>
        <Row gap="sm" wrap>
          <Tag label={getSourceLabel(event)} tone={SOURCE_TONES[event.source]} />
          {event.isRecurring && <Tag icon={Repeat} label={t('recurring')} />}
          {!event.isBusy && <Tag label={t('free')} />}
        </Row>
      </Column>
      {event.isExportRefused && <Banner icon={CalendarX} message={t('exportRefused.banner')} />}
      <ListGroup>
        <ListRow
          icon={Clock}
          label={formatEventDays(event)}
          description={formatEventHours(event)}
        />
        {event.location ? <ListRow icon={MapPin} label={event.location} /> : null}
        {videoRoom && (
          <ListRow
            icon={Share}
            label={t('shareVideoLink')}
            chevron={false}
            onPress={() => void getServices().shareText(videoRoom)}
          />
        )}
      </ListGroup>
      <GuestSection event={event} />
      {event.description ? (
        <Section title={t('notes')}>
          <Card>
            <Text color="textBody" selectable>
              {event.description}
            </Text>
          </Card>
        </Section>
      ) : null}
      {!event.isEditable && (
        <Footnote icon={Lock} text={t(event.calendarKind ? 'readOnly' : 'organizerOnly')} />
      )}
    </ScrollContent>
  );
}

export function EventScreen({ route }: RootScreenProps<'Event'>): ReactNode {
  const { t } = useTranslation('calendar');
  const query = useEventQuery(route.params.eventId);
  const deletion = useDeleteEventMutation();
  const isRemoved = hasErrorCode(query.error, 'not_found');
  const event = isRemoved ? undefined : query.data;
  return (
    <Screen
      header={
        <StackHeader>{event && <EventActions event={event} deletion={deletion} />}</StackHeader>
      }
      footer={
        event?.videoRoom && <JoinButton event={event} label={t('joinCall')} variant="primary" />
      }
    >
      <OfflineBanner />
      {isRemoved ? (
        <EmptyState
          icon={CalendarX}
          tone="neutral"
          title={t('removedTitle')}
          message={t('removedMessage')}
        />
      ) : (
        <QueryView query={query} skeleton={<DetailSkeleton />}>
          {(loadedEvent) => <EventDetails event={loadedEvent} />}
        </QueryView>
      )}
    </Screen>
  );
}
