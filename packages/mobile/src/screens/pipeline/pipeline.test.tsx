import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildDeal, buildPipeline } from '../../../dev/testing/fixtures/crm';
import { ErrorReply } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';

let services: FakeServices;

async function openBoard() {
  await renderScreen(services, 'Tabs', { screen: 'Pipeline' });
  await screen.findByText('Spring catalogue');
}

async function moveDealToWon() {
  const card = screen.getByRole('button', { name: /Spring catalogue/ });
  await fireEventAsync(card, 'accessibilityAction', { nativeEvent: { actionName: 'move' } });
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Won' }));
}

beforeEach(() => {
  services = createFakeServices();
  const dollarDeal = buildDeal({ id: 'deal-2', title: 'Logo', value: '500.50', currency: 'USD' });
  services.server.on('GET /pipeline', () => buildPipeline([buildDeal(), dollarDeal]));
});

it('shows one total per currency', async () => {
  await openBoard();

  expect(screen.getAllByText('€8,400 · $500.50')).toHaveLength(2);
});

it('does not re-render a card during the frames of a drag', async () => {
  await openBoard();
  const drag = createGestureController('card-drag');
  await act(async () => {
    drag.begin();
    drag.activate({ x: 50, y: 50 });
  });
  await screen.findByTestId('stage-tray');
  const initialProps = screen.getAllByText('Spring catalogue').map(({ props }) => props);

  for (const x of [100, 200, 300, 400]) {
    await act(async () => drag.update({ x, y: 50 }));
  }

  const renderedTitles = screen
    .getAllByText('Spring catalogue')
    .filter(({ props }) => !initialProps.includes(props));
  expect(renderedTitles.length).toBe(0);
});

it('shows an offline move at once', async () => {
  await openBoard();
  act(() => services.setOnline(false));

  await moveDealToWon();
  expect(await screen.findByText('€8,400 won')).toBeOnTheScreen();
});

it('sends an offline move when the network returns', async () => {
  await openBoard();
  act(() => services.setOnline(false));
  await moveDealToWon();

  act(() => services.setOnline(true));
  await waitFor(() =>
    expect(services.server.listRequests('PATCH /deals/deal-1')).toMatchObject([
      { body: { stage: 'won', position: 0 } },
    ]),
  );
});

it('rolls a refused move back with a message', async () => {
  services.server.on('PATCH /deals/deal-1', () => new ErrorReply(404, 'not_found'));
  await openBoard();

  await moveDealToWon();

  expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
  expect(await screen.findByText('New · 2')).toBeOnTheScreen();
});

it('shows a refused amount under its field', async () => {
  services.server.on(
    'POST /deals',
    () => new ErrorReply(422, 'validation_error', { json: { value: [] } }),
  );
  await renderScreen(services, 'NewDeal', { title: 'Logo' });
  fireEvent.changeText(screen.getByLabelText('Value'), '12k');

  await pressButton('Save');

  expect(await screen.findByText(/Enter an amount/)).toBeOnTheScreen();
});

it('asks before discarding a typed deal', async () => {
  await renderScreen(services, 'NewDeal');
  await fireEventAsync.changeText(screen.getByLabelText('Title'), 'Logo');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
