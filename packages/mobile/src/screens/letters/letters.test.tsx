import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { DRAFT_LETTER } from '../../../dev/testing/fixtures/letters';
import { buildThreadDetail, buildThreadMessage } from '../../../dev/testing/fixtures/threads';
import { ErrorReply } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';

const PDF_FILE = { name: 'Invoice.pdf', contentType: 'application/pdf', size: 1 };

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.server.on('GET /letters', () => ({ items: [DRAFT_LETTER], nextCursor: null }));
  services.server.on('GET /letters/1', () => DRAFT_LETTER);
});

it('fills in the sender of the latest letter', async () => {
  await renderScreen(services, 'LetterForm');

  expect(await screen.findByText('14 rue Verte, 75011 Paris')).toBeOnTheScreen();
});

it('refuses a postcode of four digits', async () => {
  await renderScreen(services, 'LetterForm', { letter: DRAFT_LETTER });

  await fireEventAsync.changeText(await screen.findByLabelText('Postcode'), '5900');
  await pressButton('Review');

  expect(await screen.findByText('Check this value.')).toBeOnTheScreen();
});

it('names the cause when the server refuses the PDF', async () => {
  services.server.on('PUT /letters/1', () => new ErrorReply(422, 'pdf_encrypted'));
  await renderScreen(services, 'LetterForm', { letter: DRAFT_LETTER });

  await pressButton('Review');

  expect(await screen.findByText(/protected by a password/)).toBeOnTheScreen();
});

it('uploads a picked PDF in place of the text', async () => {
  services.files.pickFiles = async () => [{ ...PDF_FILE, uri: 'file:///invoice' }];
  services.server.on('PUT /letters/1', () => DRAFT_LETTER);
  services.server.on('PUT /letters/1/pdf', () => DRAFT_LETTER);
  await renderScreen(services, 'LetterForm', { letter: DRAFT_LETTER });

  await pressButton('Use a PDF');
  await pressButton('Choose a PDF');
  await screen.findByRole('radio', { name: PDF_FILE.name, checked: true });
  await pressButton('Review');

  await screen.findByRole('button', { name: 'Send by registered post' });
  expect(services.server.listRequests('PUT /letters/1')).toMatchObject([{ body: { text: '' } }]);
  expect(services.server.listRequests('PUT /letters/1/pdf')).toHaveLength(1);
});

it('offers the PDFs of the thread that starts a letter', async () => {
  const attachments = [{ ...PDF_FILE, id: 'file-1', isInline: false }];
  services.server.on('GET /threads/thread-1', () =>
    buildThreadDetail({ messages: [buildThreadMessage({ attachments })] }),
  );
  await renderScreen(services, 'Thread', { threadId: 'thread-1' });

  await pressButton('More actions');
  await pressButton('Send a registered letter');
  await pressButton('Use a PDF');

  expect(screen.getByRole('radio', { name: PDF_FILE.name })).toBeOnTheScreen();
});

it('saves the chosen PDF of a thread by its attachment id', async () => {
  const threadPdfs = [{ ...PDF_FILE, id: 'file-1' }];
  await renderScreen(services, 'LetterForm', { letter: DRAFT_LETTER, threadPdfs });

  await pressButton('Use a PDF');
  await fireEventAsync.press(screen.getByRole('radio', { name: PDF_FILE.name }));
  await pressButton('Review');

  await waitFor(() =>
    expect(services.server.listRequests('PUT /letters/1')).toMatchObject([
      { body: { attachmentId: 'file-1', text: '' } },
    ]),
  );
});

it('submits nothing until the cost is confirmed', async () => {
  await renderScreen(services, 'Letter', { letterId: '1' });

  await pressButton('Send by registered post');

  expect(screen.getByText(/estimated at €6.03/)).toBeOnTheScreen();
  expect(services.server.listRequests('POST /letters/1/submission')).toEqual([]);
});

it('submits the cost that the user confirmed', async () => {
  await renderScreen(services, 'Letter', { letterId: '1' });

  await pressButton('Send by registered post');
  await pressButton('Send');

  await waitFor(() =>
    expect(services.server.listRequests('POST /letters/1/submission')).toMatchObject([
      { body: { costCents: 603 } },
    ]),
  );
});

it('shows the mailroom’s reason for a returned letter', async () => {
  const returnedLetter = {
    ...DRAFT_LETTER,
    status: 'returned',
    mailroomNote: 'Unknown at this address',
  };
  services.server.on('GET /letters/1', () => returnedLetter);

  await renderScreen(services, 'Letter', { letterId: '1' });

  expect(await screen.findByText('Unknown at this address')).toBeOnTheScreen();
});
