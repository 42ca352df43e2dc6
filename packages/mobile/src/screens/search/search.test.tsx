import { colors } from '@courlis/ui';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/testing/fakeServices';
import { buildThreadListItem } from '../../../dev/testing/fixtures/threads';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type { ThreadPage } from '../../data/api/generated';

async function typeQuery(text: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Search mail'), text);
}

beforeEach(async () => {
  const services = createFakeServices();
  const result = buildThreadListItem({
    searchMatch: { excerpt: 'Voici le devis signé', words: ['signé'] },
  });
  services.server.on<ThreadPage>('GET /threads', ({ query }) => ({
    items: query.q === 'sign' ? [result] : [],
    nextCursor: null,
  }));
  await renderScreen(services, 'Search');
});

it('highlights the matching word as the user types', async () => {
  await typeQuery('sign');

  expect(await screen.findByText('signé')).toHaveStyle({ color: colors.primary });
});

it('renders the empty state when nothing matches', async () => {
  await typeQuery('facture');

  expect(await screen.findByText(/Nothing matches “facture”/)).toBeOnTheScreen();
});

it('lists a submitted query among the recent searches', async () => {
  await typeQuery('from:camille');
  await fireEventAsync(screen.getByLabelText('Search mail'), 'submitEditing');

  await pressButton('Clear search');

  expect(await screen.findByRole('button', { name: 'from:camille' })).toBeOnTheScreen();
});
