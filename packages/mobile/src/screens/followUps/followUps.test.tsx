import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { PENDING_FOLLOW_UP } from '../../../dev/testing/fixtures/followUps';
import { NO_RESPONSE } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type { FollowUpPage } from '../../data/api/generated';

let services: FakeServices;

async function expectRequest(route: string, body?: unknown) {
  await waitFor(() => expect(services.server.listRequests(route)).toMatchObject([{ body }]));
}

beforeEach(() => {
  services = createFakeServices();
  services.server.on<FollowUpPage>('GET /follow-ups', ({ query }) => ({
    items: query.isOpen ? [PENDING_FOLLOW_UP] : [],
    nextCursor: null,
  }));
});

describe('a pending follow-up', () => {
  beforeEach(() =>
    renderScreen(services, 'Tabs', { screen: 'Today', params: { section: 'followUps' } }),
  );

  it('is approved with one tap', async () => {
    await pressButton('Approve');

    await expectRequest('POST /follow-ups/1/approval');
  });

  it('is snoozed to the picked time', async () => {
    await pressButton('Snooze');
    await fireEventAsync(
      screen.getByTestId('date-time-picker'),
      'confirm',
      new Date('2027-02-01T10:00:00Z'),
    );

    await expectRequest('PATCH /follow-ups/1', { dueAt: '2027-02-01T10:00:00.000Z' });
  });

  it('saves its edited draft', async () => {
    await pressButton('Edit');
    await fireEventAsync.changeText(screen.getByLabelText('To Lucía Romero'), 'Still interested?');
    await pressButton('Save');

    await expectRequest('PATCH /follow-ups/1', { draftBody: 'Still interested?' });
  });

  it('is cancelled after confirmation', async () => {
    await pressButton('Cancel follow-up');
    await pressButton('Don’t follow up');

    await expectRequest('POST /follow-ups/1/cancellation');
  });
});

it('switches auto-send back off when saving fails', async () => {
  services.server.on('GET /follow-up-settings', () => ({ autoSend: false }));
  services.server.on('GET /tracking/settings', () => ({ requiresConsent: false }));
  services.server.on('PUT /follow-up-settings', () => NO_RESPONSE);
  await renderScreen(services, 'SellingSettings');

  await fireEventAsync.press(await screen.findByRole('switch', { name: 'Send without asking me' }));

  await screen.findByText(/can’t be reached/);
  expect(
    await screen.findByRole('switch', { name: 'Send without asking me', checked: false }),
  ).toBeOnTheScreen();
});
