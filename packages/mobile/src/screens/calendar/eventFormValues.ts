import { addDays, addHours, isToday, parseISO, setHours, startOfHour, subDays } from 'date-fns';
import { t } from 'i18next';
import { z } from 'zod';
import type {
  ContactSummary,
  EventCreate,
  EventResponse,
  EventUpdate,
} from '../../data/api/generated';
import { CreateEventBody } from '../../data/api/generatedSchemas';
import { formatIsoDate } from '../../i18n/formats';
import { type EventTimes, getLocalInterval } from './eventTimes';

const DEFAULT_START_HOUR = 9;

export const eventFormSchema = CreateEventBody.pick({
  title: true,
  description: true,
  location: true,
  isBusy: true,
  hasVideo: true,
})
  .required()
  .extend({
    /** For an all-day event, `end` is on the last day, and the hours are kept for a switch back. */
    times: z.object({ start: z.date(), end: z.date(), allDay: z.boolean() }).refine(
      (times) => {
        const { start, end } = toEventTimes(times);
        return start < end;
      },
      { error: () => t('calendar:errors.event_ends_before_start') },
    ),
    contact: z.custom<ContactSummary | null>(),
    attendeeEmail: z
      .string()
      .trim()
      .pipe(z.email().or(z.literal(''))),
    attendeePhone: z.string().trim(),
  });

export type EventFormValues = z.infer<typeof eventFormSchema>;

function toEventTimes({
  start,
  end,
  allDay,
}: {
  start: Date;
  end: Date;
  allDay: boolean;
}): EventTimes {
  return allDay
    ? {
        allDay,
        start: `${formatIsoDate(start)}T00:00:00Z`,
        end: `${formatIsoDate(addDays(end, 1))}T00:00:00Z`,
      }
    : { allDay, start: start.toISOString(), end: end.toISOString() };
}

/** A phone number triggers an SMS, so it is filled in only when there is no address. */
export function getGuestValues(
  contact: ContactSummary | null,
): Pick<EventFormValues, 'contact' | 'attendeeEmail' | 'attendeePhone'> {
  return {
    contact,
    attendeeEmail: contact?.email ?? '',
    attendeePhone: contact?.email ? '' : (contact?.phone ?? ''),
  };
}

export function getNewEventValues(
  date: string | undefined,
  contact: ContactSummary | null,
): EventFormValues {
  const start =
    date && !isToday(parseISO(date))
      ? setHours(parseISO(date), DEFAULT_START_HOUR)
      : addHours(startOfHour(new Date()), 1);
  return {
    title: contact ? t('calendar:form.meetingWith', { name: contact.displayName }) : '',
    description: '',
    location: '',
    isBusy: true,
    hasVideo: contact !== null,
    times: { start, end: addHours(start, 1), allDay: false },
    ...getGuestValues(contact),
  };
}

export function getEventValues(event: EventResponse): EventFormValues {
  const { start, end } = getLocalInterval(event);
  const interval = event.allDay
    ? {
        start: setHours(start, DEFAULT_START_HOUR),
        end: setHours(subDays(end, 1), DEFAULT_START_HOUR + 1),
      }
    : { start, end };
  return {
    title: event.title,
    description: event.description,
    location: event.location.replace(/\s*\n/g, ', '),
    isBusy: event.isBusy,
    hasVideo: event.videoRoom !== null,
    times: { ...interval, allDay: event.allDay },
    contact: null,
    attendeeEmail: event.attendeeEmail ?? '',
    attendeePhone: event.attendeePhone ?? '',
  };
}

export function buildEventRequest({
  times,
  contact,
  attendeeEmail,
  attendeePhone,
  ...fields
}: EventFormValues): EventCreate {
  const isContactInvited = !contact?.email || contact.email === attendeeEmail;
  return {
    ...fields,
    ...toEventTimes(times),
    contactId: isContactInvited ? contact?.id : undefined,
    attendeeEmail: attendeeEmail || null,
    attendeePhone: attendeePhone || null,
  };
}

/** Returns only the edited fields, so that a concurrent reschedule by the guest is kept. */
export function buildEventChanges(
  initialValues: EventFormValues,
  values: EventFormValues,
): EventUpdate {
  const initialFields = new Map(Object.entries(buildEventRequest(initialValues)));
  const changes = Object.entries(buildEventRequest(values)).filter(
    ([name, value]) => value !== initialFields.get(name),
  );
  const times = toEventTimes(values.times);
  return { ...Object.fromEntries(changes), ...(changes.some(([name]) => name in times) && times) };
}
