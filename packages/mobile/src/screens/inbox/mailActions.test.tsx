import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildThreadListItem } from '../../../dev/testing/fixtures/threads';
import { ErrorReply } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderSignedInApp } from '../../../dev/testing/renderApp';
import type {
  FolderCreate,
  FolderPage,
  FolderResponse,
  ThreadPage,
} from '../../data/api/generated';

const MOVE_ROUTE = 'POST /thread-actions/move';

let services: FakeServices;

async function runRowAction(subject: string, actionName: string) {
  await fireEventAsync(screen.getByText(subject), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function selectRow(subject: string) {
  await fireEventAsync(screen.getByText(subject), 'longPress');
}

async function setOnline(isOnline: boolean) {
  await act(async () => services.setOnline(isOnline));
}

async function expectRequestBodies(route: string, expectedBodies: unknown[]) {
  await waitFor(() =>
    expect(services.server.listRequests(route).map(({ body }) => body)).toEqual(expectedBodies),
  );
}

beforeEach(async () => {
  services = createFakeServices();
  services.server.on(MOVE_ROUTE, () => undefined);
  services.server.on<ThreadPage>('GET /threads', () => ({
    items: [
      buildThreadListItem({ id: 'quote', subject: 'Quote' }),
      buildThreadListItem({ id: 'invoice', subject: 'Invoice' }),
    ],
    nextCursor: null,
  }));
  services.server.on<FolderPage>('GET /folders', () => ({
    items: [{ id: 'clients', mailboxId: 'mailbox-1', name: 'Clients', role: null }],
    nextCursor: null,
  }));
  await renderSignedInApp(services);
  await screen.findByText('Invoice');
});

it('removes a row that is archived while offline', async () => {
  await setOnline(false);

  await runRowAction('Quote', 'Archive');

  expect(screen.queryByText('Quote')).not.toBeOnTheScreen();
});

it('sends a queued action when the network returns', async () => {
  await setOnline(false);
  await runRowAction('Quote', 'Archive');

  await setOnline(true);

  await expectRequestBodies(MOVE_ROUTE, [{ threadIds: ['quote'], destination: 'archive' }]);
});

it('restores the row on Undo while offline', async () => {
  await setOnline(false);
  await runRowAction('Quote', 'Delete');

  await pressButton('Undo');

  expect(screen.getByText('Quote')).toBeOnTheScreen();
});

it('restores the row and shows the error when the server refuses the action', async () => {
  services.server.on(MOVE_ROUTE, () => new ErrorReply(422, 'folder_in_other_mailbox'));

  await runRowAction('Quote', 'Archive');

  expect(await screen.findByText('That folder belongs to another mailbox.')).toBeOnTheScreen();
  expect(screen.getByText('Quote')).toBeOnTheScreen();
});

it('moves every selected thread in one request', async () => {
  await selectRow('Quote');
  await fireEventAsync.press(screen.getByText('Invoice'));

  await pressButton('Delete');

  await expectRequestBodies(MOVE_ROUTE, [
    { threadIds: ['quote', 'invoice'], destination: 'trash' },
  ]);
});

it('moves a selection to the chosen folder', async () => {
  await selectRow('Quote');

  await pressButton('More actions');
  await pressButton('Move to…');
  await pressButton('Clients');

  await expectRequestBodies(MOVE_ROUTE, [{ threadIds: ['quote'], destination: 'clients' }]);
});

it('moves a selection to a folder that it creates', async () => {
  services.server.on<FolderResponse, FolderCreate>('POST /folders', ({ body }) => ({
    ...body,
    id: 'suppliers',
    role: null,
  }));
  await selectRow('Quote');
  await pressButton('More actions');
  await pressButton('Move to…');

  await pressButton('New folder');
  await fireEventAsync.changeText(screen.getByLabelText('Folder name'), 'Suppliers');
  await pressButton('Create and move');

  await expectRequestBodies(MOVE_ROUTE, [{ threadIds: ['quote'], destination: 'suppliers' }]);
});

it('snoozes a selection until the picked time', async () => {
  const snoozedUntil = '2099-01-05T08:00:00.000Z';
  await selectRow('Quote');

  await pressButton('More actions');
  await pressButton('Snooze');
  await pressButton('Pick a date and time');
  await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', new Date(snoozedUntil));

  await expectRequestBodies('POST /thread-actions/snooze', [
    { threadIds: ['quote'], snoozedUntil },
  ]);
});
