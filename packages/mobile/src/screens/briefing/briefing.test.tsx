import { screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { BRIEFING, BRIEFING_ITEM } from '../../../dev/testing/fixtures/briefing';
import { buildThreadListItem } from '../../../dev/testing/fixtures/threads';
import { NO_RESPONSE } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type { BriefingResponse } from '../../data/api/generated';

let services: FakeServices;

function renderToday() {
  return renderScreen(services, 'Tabs', { screen: 'Today' });
}

beforeEach(() => {
  services = createFakeServices();
  services.server.on('GET /briefing', () => BRIEFING);
});

it('hides a finished item until Undo', async () => {
  services.server.on('PATCH /briefing-items/1', () => BRIEFING_ITEM);
  await renderToday();
  await pressButton('Done');
  await screen.findByText('Nothing urgent');

  await pressButton('Undo');

  expect(await screen.findByText(BRIEFING_ITEM.action)).toBeOnTheScreen();
});

it('restores an item whose dismissal fails', async () => {
  services.server.on('PATCH /briefing-items/1', () => NO_RESPONSE);
  await renderToday();

  await pressButton('Dismiss');

  await screen.findByText(/can’t be reached/);
  expect(await screen.findByText(BRIEFING_ITEM.action)).toBeOnTheScreen();
});

it('shows unanswered mail in place of the empty state', async () => {
  services.server.on<BriefingResponse>('GET /briefing', () => ({
    ...BRIEFING,
    items: [],
    unansweredThreads: [buildThreadListItem()],
  }));

  await renderToday();

  await screen.findByText('Waiting for your reply');
  expect(screen.queryByText('Nothing urgent')).not.toBeOnTheScreen();
});
