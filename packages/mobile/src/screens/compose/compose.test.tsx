import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildIntegration } from '../../../dev/testing/fixtures/integrations';
import { buildMailbox } from '../../../dev/testing/fixtures/mailbox';
import { ErrorReply, NO_RESPONSE } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type {
  DriveEntryResponse,
  DriveLocation,
  MessageCreate,
  UploadResponse,
} from '../../data/api/generated';
import { listLocalDrafts } from '../../data/compose/draftStore';
import { navigationRef } from '../../navigation/stack';
import type { KeyValueStorage } from '../../runtime/services';

const PARAMS = { to: 'camille@a.example', subject: 'Quote' };

let services: FakeServices;

async function typeBody(text: string) {
  const event = { type: 'change', body: { html: `<div>${text}</div>`, text } };
  await fireEventAsync(await screen.findByLabelText('Message'), 'message', JSON.stringify(event));
}

function listSendRequests() {
  return services.server.listRequests('POST /messages').map(({ body }) => body as MessageCreate);
}

async function readAllValues(storage: KeyValueStorage) {
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map((key) => storage.getItem(key)))).join();
}

async function sendOffline(text: string) {
  await typeBody(text);
  await act(async () => services.setOnline(false));
  await pressButton('Send');
  await screen.findByText('Will send when you’re back online');
}

beforeEach(() => {
  services = createFakeServices();
  services.server.on('GET /mailboxes', () => ({
    items: [buildMailbox({ signature: 'Alex & Co' })],
    nextCursor: null,
  }));
  services.server.on('POST /messages', () => NO_RESPONSE);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it('sends to an address that is typed but not yet a chip', async () => {
  await renderScreen(services, 'Compose', { subject: 'Quote' });

  fireEvent.changeText(await screen.findByLabelText('To'), 'Paul@b.example');
  await pressButton('Send');

  await waitFor(() => expect(listSendRequests()[0]?.to).toEqual(['paul@b.example']));
});

it('appends the signature to the body', async () => {
  await renderScreen(services, 'Compose', PARAMS);

  await typeBody('Hello');
  await pressButton('Send');

  await waitFor(() =>
    expect(listSendRequests()[0]?.bodyHtml).toBe('<div>Hello</div><br><div>Alex &amp; Co</div>'),
  );
});

it('sends the chosen follow-up delay', async () => {
  await renderScreen(services, 'Compose', PARAMS);
  await fireEventAsync.press(await screen.findByRole('switch', { name: 'Follow up if no reply' }));

  await pressButton(/Follow up after/);
  await fireEventAsync.press(screen.getByRole('radio', { name: '7 days' }));
  await pressButton('Send');

  await waitFor(() =>
    expect(listSendRequests()[0]).toMatchObject({ scheduleFollowUp: true, followUpDelayDays: 7 }),
  );
});

it.each([
  ['', 'Add at least one recipient.'],
  ['camille@', 'Correct or remove the marked address.'],
])('shows the field error for the recipient "%s"', async (to, expectedError) => {
  await renderScreen(services, 'Compose', { ...PARAMS, to });

  await pressButton('Send');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(listSendRequests()).toEqual([]);
});

it.each(['The quote is attached', 'Veuillez trouver ci-joint le devis'])(
  'warns that no file goes with "%s"',
  async (text) => {
    await renderScreen(services, 'Compose', PARAMS);

    await typeBody(text);
    await pressButton('Send');

    expect(await screen.findByText('Forgot the attachment?')).toBeOnTheScreen();
    expect(listSendRequests()).toEqual([]);
  },
);

it('refuses a file above the limit and names the limit', async () => {
  services.files.pickFiles = async () => [
    { uri: 'file:///a', name: 'Film.mov', contentType: 'video/quicktime', size: 26 * 1024 * 1024 },
  ];
  await renderScreen(services, 'Compose', PARAMS);

  await pressButton('Attach a file');

  expect(await screen.findByText(/Film.mov wasn’t attached.*25 MB/)).toBeOnTheScreen();
});

it('attaches a file from a directory of the drive', async () => {
  const entriesByPath: Record<string, DriveEntryResponse[]> = {
    '': [{ name: 'Quotes', isDirectory: true, size: 0 }],
    Quotes: [{ name: 'Spring.pdf', isDirectory: false, size: 1 }],
  };
  services.server.on('GET /integrations', () => ({ items: [buildIntegration('drive')] }));
  services.server.on('GET /drive-files', ({ query }) => ({
    items: entriesByPath[`${query.path}`],
  }));
  services.server.on<UploadResponse, DriveLocation>('POST /drive-uploads', ({ body }) => ({
    id: body.path,
    name: 'Spring.pdf',
    contentType: 'application/pdf',
    size: 1,
    isLink: false,
  }));
  await renderScreen(services, 'Compose', PARAMS);

  await pressButton('Attach from drive');
  await pressButton('Quotes');
  await pressButton(/Spring.pdf/);
  await screen.findByRole('button', { name: 'Remove Spring.pdf' });
  await pressButton('Send');

  await waitFor(() =>
    expect(listSendRequests()[0]?.attachments).toEqual([
      { id: 'Quotes/Spring.pdf', isLink: false },
    ]),
  );
});

it('saves no draft when nothing was changed', async () => {
  await renderScreen(services, 'Compose', PARAMS);
  await screen.findByLabelText('Subject');

  await pressButton('Close');

  expect(listLocalDrafts()).toEqual([]);
});

it('repeats a send whose response was lost with the same id', async () => {
  await renderScreen(services, 'Compose', PARAMS);

  await pressButton('Send');

  await waitFor(() => expect(listSendRequests()).toHaveLength(2));
  expect(new Set(listSendRequests().map(({ id }) => id)).size).toBe(1);
});

it('erases the draft once the server has accepted the message', async () => {
  services.server.on('POST /messages', () => ({ threadId: 'thread-1' }));
  await renderScreen(services, 'Compose', PARAMS);
  await typeBody('Hello');

  await pressButton('Send');

  await waitFor(() => expect(listLocalDrafts()).toEqual([]));
});

it('returns a refused send to Drafts with its reason', async () => {
  services.server.on('POST /messages', () => new ErrorReply(403, 'plan_expired'));
  await renderScreen(services, 'Compose', PARAMS);
  await pressButton('Send');
  await screen.findByText(/Your message is in Drafts/);

  await act(async () => navigationRef.navigate('Drafts'));

  expect(
    await screen.findByText('Not sent. Your plan has ended. Choose one to continue.'),
  ).toBeOnTheScreen();
});

it('sends nothing after an offline send is undone', async () => {
  await renderScreen(services, 'Compose', PARAMS);
  await sendOffline('Hello');

  await pressButton('Undo');
  await act(async () => services.setOnline(true));

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Quote');
  expect(listSendRequests()).toEqual([]);
});

it('keeps a queued encrypted message in secure storage only', async () => {
  await renderScreen(services, 'Compose', PARAMS);
  await typeBody('IBAN FR76');
  await fireEventAsync.press(screen.getByRole('switch', { name: 'Encrypt with a PIN' }));
  await pressButton('Use this PIN');

  await sendOffline('IBAN FR76 3000');

  expect(await readAllValues(services.storage)).not.toContain('FR76');
  expect(await readAllValues(services.secureStorage)).toContain('FR76 3000');
});

it('says why a message goes untracked', async () => {
  services.server.on('POST /tracking/recipient-checks', () => ({
    canTrack: false,
    refusedAddresses: [PARAMS.to],
    unconfirmedAddresses: [],
  }));

  await renderScreen(services, 'Compose', PARAMS);

  expect(await screen.findByText('camille@a.example has refused tracking.')).toBeOnTheScreen();
});

it('sends from the chosen mailbox with its signature', async () => {
  const otherMailbox = buildMailbox({
    id: 'mailbox-2',
    address: 'hello@studio.example',
    isPrimary: false,
    signature: 'The studio',
  });
  services.server.on('GET /mailboxes', () => ({
    items: [buildMailbox(), otherMailbox],
    nextCursor: null,
  }));
  await renderScreen(services, 'Compose', PARAMS);

  await pressButton(buildMailbox().address);
  await fireEventAsync.press(screen.getByRole('radio', { name: otherMailbox.address }));
  await pressButton('Send');

  await waitFor(() => expect(listSendRequests()[0]?.mailboxId).toBe('mailbox-2'));
  expect(listSendRequests()[0]?.bodyHtml).toContain('The studio');
});

it('asks the server before undoing a send whose response was lost', async () => {
  await renderScreen(services, 'Compose', PARAMS);
  await pressButton('Send');
  await waitFor(() => expect(listSendRequests()).not.toEqual([]));
  const route = `POST /outbox/${listSendRequests()[0]?.id}/withdrawal`;
  services.server.on(route, () => new ErrorReply(409, 'already_sent'));

  await pressButton('Undo');

  expect(await screen.findByText(/already gone out/)).toBeOnTheScreen();
});
