import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { pressButton, renderScreen, renderSignedInApp } from '../../../dev/testing/renderApp';
import type { NotificationKind, NotificationPreferences } from '../../data/api/generated';
import { signOut } from '../../data/session';

let services: FakeServices;

function emitNotification(kind: NotificationKind) {
  services.realtime.emit('notification', {
    id: `${kind}:1`,
    kind,
    path: 'threads/1',
    name: 'Camille',
    subject: 'Quote',
    time: null,
  });
}

function waitForSchedule() {
  return waitFor(() => expect(services.push.scheduled).not.toEqual([]));
}

beforeEach(() => {
  services = createFakeServices();
  services.server.on<NotificationPreferences>('GET /notification-preferences', () => ({
    mutedCategories: ['new_mail'],
    hasQuietHours: false,
    quietStart: '21:00',
    quietEnd: '07:00',
  }));
  services.server.on('PUT /notification-preferences', ({ body }) => body);
});

it('shows an alert unless its category is muted', async () => {
  await renderSignedInApp(services);
  await waitForSchedule();

  emitNotification('new_mail');
  emitNotification('open');

  await waitFor(() =>
    expect(services.push.shown).toMatchObject([
      { title: 'Camille opened your email', body: 'Quote' },
    ]),
  );
});

it('schedules the briefing at 07:00 in the time zone of the profile', async () => {
  await renderSignedInApp(services);
  await waitForSchedule();

  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/Paris',
    timeStyle: 'short',
  });
  const times = services.push.scheduled.map(({ at }) => formatter.format(at));

  expect(new Set(times)).toEqual(new Set(['07:00']));
});

it('cancels the scheduled briefings when they are switched off', async () => {
  await renderScreen(services, 'NotificationSettings');
  await waitForSchedule();

  await fireEventAsync.press(screen.getByRole('switch', { name: 'Morning briefing' }));

  await waitFor(() => expect(services.push.scheduled).toEqual([]));
});

it('cancels every scheduled notification at sign-out', async () => {
  await renderSignedInApp(services);
  await waitForSchedule();

  await act(signOut);

  expect(services.push.scheduled).toEqual([]);
});

it('requests the permission only after its explanation is accepted', async () => {
  services.push.isGranted = false;
  await renderScreen(services, 'Tabs', { screen: 'Today' });
  await screen.findByText(/Courlis can tell you when/);
  expect(services.push.isGranted).toBe(false);

  await pressButton('Turn on');

  expect(services.push.isGranted).toBe(true);
});

it('points to the system settings after a refusal', async () => {
  services.push.isGranted = false;
  services.push.grantsRequest = false;
  await renderScreen(services, 'NotificationSettings');

  await pressButton('Turn on');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

it('opens the screen of the notification that launched the app', async () => {
  services.push.initialPath = 'plans';

  await renderSignedInApp(services);

  expect(await screen.findByRole('heading', { name: 'Your plan' })).toBeOnTheScreen();
});
