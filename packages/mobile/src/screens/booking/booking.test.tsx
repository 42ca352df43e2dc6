import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildBookingPage } from '../../../dev/testing/fixtures/calendar';
import { ErrorReply, NO_RESPONSE } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  services.server.on('GET /booking-page', buildBookingPage);
  await renderScreen(services, 'BookingSettings');
});

it('restores a setting that could not be saved', async () => {
  services.server.on('PATCH /booking-page', () => NO_RESPONSE);

  fireEvent.press(await screen.findByRole('switch', { name: /Take bookings/ }));

  await screen.findByText(/can’t be reached/);
  await waitFor(() => expect(screen.getByRole('switch', { name: /Take bookings/ })).toBeChecked());
});

it('shows that an address is taken', async () => {
  services.server.on('PATCH /booking-page', () => new ErrorReply(409, 'slug_taken'));
  await pressButton(/Page address/);
  fireEvent.changeText(screen.getByLabelText('End of the link'), 'alex');

  await pressButton('Save');

  expect(await screen.findByText(/Someone already uses this address/)).toBeOnTheScreen();
});

it('opens a new weekday with the default hours', async () => {
  await pressButton(/Weekly hours/);
  fireEvent.press(screen.getByRole('switch', { name: 'Saturday' }));

  await pressButton('Save');

  const weeklyHours = [
    ...buildBookingPage().weeklyHours,
    { weekday: 6, start: '09:00', end: '18:00' },
  ];
  await waitFor(() =>
    expect(services.server.listRequests('PATCH /booking-page')).toMatchObject([
      { body: { weeklyHours } },
    ]),
  );
});
