import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildEvent } from '../../../dev/testing/fixtures/calendar';
import { buildContact } from '../../../dev/testing/fixtures/crm';
import { ErrorReply } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type { EventResponse } from '../../data/api/generated';

let services: FakeServices;

async function openCalendar(items: EventResponse[]) {
  services.server.on('GET /events', () => ({ items: [...items], nextCursor: null }));
  await renderScreen(services, 'Tabs', { screen: 'Calendar', params: { date: '2027-03-04' } });
}

async function saveForm(route: string) {
  await pressButton('Save');
  await waitFor(() => expect(services.server.listRequests(route)).toHaveLength(1));
  return services.server.listRequests(route)[0]?.body;
}

beforeEach(() => {
  services = createFakeServices();
});

it('shows a booking as soon as the server announces it', async () => {
  const events: EventResponse[] = [];
  await openCalendar(events);
  await screen.findByText(/Nothing planned/);

  events.push(buildEvent({ source: 'booking' }));
  await act(async () => services.realtime.emit('calendar:updated', {}));

  expect(
    await screen.findByRole('button', { name: /^Kick-off, Thursday 4 March/ }),
  ).toBeOnTheScreen();
});

it('does not show an all-day event on its exclusive end date', async () => {
  await openCalendar([
    buildEvent({ allDay: true, start: '2027-03-04T00:00:00Z', end: '2027-03-05T00:00:00Z' }),
  ]);
  await screen.findByText('Kick-off');

  await pressButton('Next day');

  expect(screen.queryByText('Kick-off')).toBeNull();
});

it('saves an all-day event as midnight UTC with an exclusive end', async () => {
  await renderScreen(services, 'NewEvent', { date: '2027-03-04' });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Trade fair');
  fireEvent.press(screen.getByRole('switch', { name: 'All day' }));

  expect(await saveForm('POST /events')).toMatchObject({
    allDay: true,
    start: '2027-03-04T00:00:00Z',
    end: '2027-03-05T00:00:00Z',
  });
});

it('invites the contact that the form was opened for', async () => {
  const contact = buildContact();
  await renderScreen(services, 'NewEvent', { contact });

  expect(await saveForm('POST /events')).toMatchObject({
    contactId: contact.id,
    attendeeEmail: contact.email,
  });
});

it('shows an invalid guest address under its field', async () => {
  await renderScreen(services, 'NewEvent', {});
  fireEvent.changeText(screen.getByLabelText('Guest’s email'), 'paul');

  await pressButton('Save');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

it('sends only the edited fields', async () => {
  await renderScreen(services, 'EditEvent', { event: buildEvent() });
  fireEvent.changeText(screen.getByLabelText('Location'), 'Studio');

  expect(await saveForm('PATCH /events/event-1')).toEqual({ location: 'Studio' });
});

it('shows the reply of the guest', async () => {
  services.server.on('GET /events/event-1', () =>
    buildEvent({ attendeeEmail: 'paul@client.example', attendeeStatus: 'declined' }),
  );

  await renderScreen(services, 'Event', { eventId: 'event-1' });

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});

it('offers no edit for a read-only event', async () => {
  services.server.on('GET /events/event-1', () =>
    buildEvent({ source: 'external', calendarKind: 'caldav', isEditable: false }),
  );
  await renderScreen(services, 'Event', { eventId: 'event-1' });

  await screen.findByText(/in the calendar it comes from/);

  expect(screen.queryByRole('button', { name: 'Edit event' })).toBeNull();
});

it('keeps the CalDAV form when the login is refused', async () => {
  services.server.on(
    'POST /calendar-connections',
    () => new ErrorReply(422, 'calendar_login_refused'),
  );
  await renderScreen(services, 'CaldavConnection', { serverUrl: 'dav.example', username: 'alex' });
  fireEvent.changeText(screen.getByLabelText('Password'), 'wrong');

  await pressButton('Connect');

  expect(await screen.findByText(/didn’t accept this username/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('alex');
});
