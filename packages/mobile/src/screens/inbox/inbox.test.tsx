import { cleanupAsync, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createMemoryBilling } from '../../../dev/testing/fakeAccountServices';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildExpiredEntitlement } from '../../../dev/testing/fixtures/billing';
import { buildMailbox } from '../../../dev/testing/fixtures/mailbox';
import { buildThreadListItem } from '../../../dev/testing/fixtures/threads';
import { buildUser } from '../../../dev/testing/fixtures/user';
import { NO_RESPONSE } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderSignedInApp } from '../../../dev/testing/renderApp';
import type {
  MailboxResponse,
  ThreadCounts,
  ThreadListItem,
  ThreadPage,
} from '../../data/api/generated';
import { queryClient } from '../../data/queryClient';

const quote = buildThreadListItem({ id: 'quote', subject: 'Quote' });
const invoice = buildThreadListItem({ id: 'invoice', subject: 'Invoice' });

let services: FakeServices;

function serveThreads(items: ThreadListItem[]) {
  services.server.on<ThreadPage>('GET /threads', () => ({
    items: JSON.parse(JSON.stringify(items)),
    nextCursor: null,
  }));
}

function serveMailboxes(items: MailboxResponse[]) {
  services.server.on('GET /mailboxes', () => ({ items, nextCursor: null }));
}

function getLastListQuery() {
  return services.server.listRequests('GET /threads').at(-1)?.query;
}

beforeEach(() => {
  services = createFakeServices();
  serveMailboxes([buildMailbox()]);
  serveThreads([quote, invoice]);
});

it('labels the score, opens and sentiment of a row', async () => {
  const trackingCounts = { openCount: 2, clickCount: 0, attachmentViewCount: 0 };
  serveThreads([{ ...quote, intentScore: 95, sentiment: 'positive', trackingCounts }]);

  await renderSignedInApp(services);

  expect(await screen.findByLabelText('Hot lead, intent score 95')).toBeOnTheScreen();
  expect(screen.getByLabelText('Opened 2 times')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sentiment: Positive')).toBeOnTheScreen();
});

it('invites a user with no mailbox to connect one', async () => {
  serveMailboxes([]);

  await renderSignedInApp(services);

  expect(await screen.findByRole('button', { name: 'Connect a mailbox' })).toBeOnTheScreen();
});

it('leads a user with no name to the profile', async () => {
  services.server.on('GET /user', () => buildUser({ name: '' }));
  await renderSignedInApp(services);

  await pressButton('Add name');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

it('says that sending is paused when the plan has expired', async () => {
  services.billing = createMemoryBilling(buildExpiredEntitlement());

  await renderSignedInApp(services);

  expect(await screen.findByText(/Sending and follow-ups are paused/)).toBeOnTheScreen();
});

it('refetches the list when the socket reconnects', async () => {
  await renderSignedInApp(services);
  await screen.findByText('Quote');
  serveThreads([buildThreadListItem({ subject: 'Missed offer' })]);

  services.realtime.reconnect();

  expect(await screen.findByText('Missed offer')).toBeOnTheScreen();
});

it('renders the empty state when the inbox has no thread', async () => {
  serveThreads([]);

  await renderSignedInApp(services);

  expect(await screen.findByText('Your inbox is clear')).toBeOnTheScreen();
});

it('requests the filter of the pressed chip', async () => {
  await renderSignedInApp(services);

  await pressButton('Awaiting reply');

  await waitFor(() =>
    expect(getLastListQuery()).toMatchObject({ view: 'inbox', filter: 'awaitingReply' }),
  );
});

it('renders a capped count as 99+', async () => {
  services.server.on<ThreadCounts>('GET /thread-counts', () => ({
    unread: 100,
    hot: 0,
    awaitingReply: 0,
    needsReply: 0,
    unreadNewsletters: 0,
  }));

  await renderSignedInApp(services);

  expect(await screen.findByText('99+')).toBeOnTheScreen();
});

it('requests the mailbox chosen in the picker', async () => {
  serveMailboxes([buildMailbox(), buildMailbox({ id: 'sales', address: 'sales@studio.example' })]);
  await renderSignedInApp(services);

  await pressButton(/change mailbox or folder/);
  await pressButton('sales@studio.example');

  await waitFor(() => expect(getLastListQuery()).toMatchObject({ mailboxId: 'sales' }));
});

it('requests the view chosen in the picker', async () => {
  await renderSignedInApp(services);

  await pressButton(/change mailbox or folder/);
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Sent' }));

  await waitFor(() => expect(getLastListQuery()).toMatchObject({ view: 'sent' }));
});

it('loads the next page when the end of the list is visible', async () => {
  services.server.on<ThreadPage>('GET /threads', ({ query }) =>
    query.cursor ? { items: [invoice], nextCursor: null } : { items: [quote], nextCursor: 'next' },
  );

  await renderSignedInApp(services);

  expect(await screen.findByText('Invoice')).toBeOnTheScreen();
});

it('drops the distant pages when the list returns to its top', async () => {
  services.server.on<ThreadPage>('GET /threads', ({ query }) => {
    const pageNumber = Number(query.cursor ?? 1);
    return {
      items: [buildThreadListItem({ id: `${pageNumber}`, subject: `Page ${pageNumber}` })],
      nextCursor: pageNumber < 3 ? `${pageNumber + 1}` : null,
    };
  });
  await renderSignedInApp(services);
  const lastRow = await screen.findByText('Page 3');
  services.server.on('GET /threads', () => NO_RESPONSE);

  await fireEventAsync(lastRow, 'startReached');

  await waitFor(() => expect(screen.getAllByText(/^Page/)).toHaveLength(2));
});

it('renders only the changed row again when an event moves it to the top', async () => {
  await renderSignedInApp(services);
  const expectedProps = (await screen.findByText('Quote')).props;
  serveThreads([{ ...invoice, snippet: 'Paid today.' }, quote]);

  services.realtime.emit('thread:updated', { threadIds: [invoice.id] });

  await screen.findByText('Paid today.');
  expect(screen.getByText('Quote').props === expectedProps).toBe(true);
});

describe('after a restart', () => {
  beforeEach(async () => {
    await renderSignedInApp(services);
    await waitFor(async () =>
      expect((await services.storage.getAllKeys()).join()).toContain('"threads","list"'),
    );
    await cleanupAsync();
    queryClient.clear();
  });

  it('renders the stored threads before any request returns', async () => {
    services.httpAdapter = () => new Promise(() => undefined);

    await renderSignedInApp(services);

    expect(await screen.findByText('Quote')).toBeOnTheScreen();
  });

  it('renders the stored threads under the offline banner', async () => {
    services.setOnline(false);

    await renderSignedInApp(services);

    expect(await screen.findByText('Quote')).toBeOnTheScreen();
    expect(screen.getByText(/You’re offline. Showing mail from/)).toBeOnTheScreen();
  });
});
