import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import {
  buildPresentation,
  buildThreadDetail,
  buildThreadMessage,
} from '../../../dev/testing/fixtures/threads';
import { ErrorReply } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type {
  InlineImageList,
  ThreadDetail,
  ThreadMessage,
  UnsubscribeResult,
} from '../../data/api/generated';

const UNREAD_ROUTE = 'POST /thread-actions/unread';

let services: FakeServices;

async function renderThread(overrides: Partial<ThreadDetail> = {}) {
  services.server.on('GET /threads/thread-1', () => buildThreadDetail(overrides));
  await renderScreen(services, 'Thread', { threadId: 'thread-1' });
  await screen.findByLabelText('Message text');
}

function renderMessage(overrides: Partial<ThreadMessage>) {
  return renderThread({ messages: [buildThreadMessage(overrides)] });
}

function renderAttachment(name: string, contentType: string) {
  return renderMessage({
    attachments: [{ id: 'file-1', name, contentType, size: 1, isInline: false }],
  });
}

function getPageHtml(): string {
  return screen.getAllByLabelText('Message text')[0]?.props.source.html;
}

async function postPageEvent(event: object) {
  await fireEventAsync(screen.getByLabelText('Message text'), 'message', JSON.stringify(event));
}

function listUnreadRequestBodies() {
  return services.server.listRequests(UNREAD_ROUTE).map(({ body }) => body);
}

beforeEach(() => {
  services = createFakeServices();
  services.server.on(UNREAD_ROUTE, () => undefined);
  jest.mocked(Linking.openURL).mockClear();
});

it('marks an unread thread as read when it opens', async () => {
  await renderThread({ unread: true });

  await waitFor(() =>
    expect(listUnreadRequestBodies()).toEqual([{ threadIds: ['thread-1'], unread: false }]),
  );
});

it('leaves the thread unread after "Mark as unread"', async () => {
  await renderThread();

  await pressButton('More actions');
  await pressButton('Mark as unread');

  await screen.findByRole('button', { name: 'New message' });
  expect(listUnreadRequestBodies()).toEqual([{ threadIds: ['thread-1'], unread: true }]);
});

it('renders one body and hides the middle of a thread of 500 messages', async () => {
  const messages = Array.from({ length: 500 }, (_, index) =>
    buildThreadMessage({ id: `${index}` }),
  );

  await renderThread({ messages });

  expect(screen.getAllByLabelText('Message text')).toHaveLength(1);
  expect(screen.getByText('497 earlier messages')).toBeOnTheScreen();
});

it('loads the body of an older message when it is expanded', async () => {
  const older = buildThreadMessage({ id: 'older', snippet: 'First draft', bodyHtml: 'Older body' });
  services.server.on('GET /messages/older/content', () => older);
  await renderThread({
    messages: [{ ...older, bodyHtml: null, presentation: null }, buildThreadMessage()],
  });

  await pressButton(/First draft/);

  await waitFor(() => expect(getPageHtml()).toContain('Older body'));
});

it('folds quoted text until its button is pressed', async () => {
  await renderMessage({
    bodyHtml: 'Agreed. Old question',
    presentation: buildPresentation({ replyHtml: 'Agreed.' }),
  });
  expect(getPageHtml()).not.toContain('Old question');

  await pressButton('Show quoted text');

  expect(getPageHtml()).toContain('Old question');
});

it('embeds the inline images in the page', async () => {
  services.server.on<InlineImageList>('GET /messages/message-1/inline-images', () => ({
    items: [{ source: 'cid:logo', dataUrl: 'data:image/png;base64,AAAA' }],
  }));

  await renderMessage({
    bodyHtml: '<img src="cid:logo">',
    presentation: buildPresentation({ inlineImageIds: ['logo'] }),
  });

  await waitFor(() => expect(getPageHtml()).toContain('<img src="data:image/png;base64,AAAA">'));
});

it('gives the body the height that its page reports', async () => {
  await renderThread();

  await postPageEvent({ type: 'height', height: 240 });

  expect(screen.getByLabelText('Message text')).toHaveStyle({ height: 240 });
});

it.each([
  ['https://studio.example/work', ['https://studio.example/work']],
  [
    'https://api.courlis.example/t/f/abc',
    ['https://api.courlis.example/t/f/abc?deviceId=device-1'],
  ],
  ['courlis://more', []],
])('opens a tap on %s as %j', async (url, expectedUrls) => {
  await renderThread();

  await postPageEvent({ type: 'link', url });

  expect(jest.mocked(Linking.openURL).mock.calls.flat()).toEqual(expectedUrls);
});

it('previews a PDF attachment', async () => {
  await renderAttachment('Quote.pdf', 'application/octet-stream');

  await pressButton(/Quote.pdf/);

  expect(await screen.findByLabelText('Quote.pdf')).toBeOnTheScreen();
});

it('shares an attachment that has no preview', async () => {
  await renderAttachment('Logos.zip', 'application/zip');

  await pressButton(/Logos.zip/);

  await waitFor(() =>
    expect(services.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Logos.zip' }),
    ),
  );
});

it('offers "Reply all" for a message with several recipients', async () => {
  await renderMessage({ cc: ['paul@lenne.example'] });

  expect(screen.getByRole('button', { name: 'Reply all' })).toBeOnTheScreen();
});

it('confirms an unsubscription', async () => {
  services.server.on<UnsubscribeResult>('POST /messages/message-1/unsubscription', () => ({
    webUrl: null,
  }));
  await renderThread({ subscription: { messageId: 'message-1', isUnsubscribed: false } });

  await pressButton('Unsubscribe');

  expect(await screen.findByText(/^Unsubscribed/)).toBeOnTheScreen();
});

describe('a thread in the trash', () => {
  const ERASE_ROUTE = 'POST /thread-actions/erase';

  beforeEach(async () => {
    await renderThread({ folderRoles: ['trash'] });
    await pressButton('Delete forever');
  });

  it('is not erased before the confirmation', () => {
    expect(screen.getByText('Delete this conversation forever?')).toBeOnTheScreen();
    expect(services.server.listRequests(ERASE_ROUTE)).toEqual([]);
  });

  it('closes once it is erased', async () => {
    services.server.on(ERASE_ROUTE, () => undefined);

    await pressButton('Delete');

    await screen.findByText('Deleted forever');
    expect(screen.queryByLabelText('Message text')).not.toBeOnTheScreen();
  });

  it('stays open when the provider refuses', async () => {
    services.server.on(ERASE_ROUTE, () => new ErrorReply(409, 'provider_refused'));

    await pressButton('Delete');

    await screen.findByText('Your mail provider refused this.');
    expect(await screen.findByLabelText('Message text')).toBeOnTheScreen();
  });
});
