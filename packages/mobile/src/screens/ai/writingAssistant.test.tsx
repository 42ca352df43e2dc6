import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildMailbox } from '../../../dev/testing/fixtures/mailbox';
import { ErrorReply } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type { DraftSuggestionRequest, SuggestedDraft, Translation } from '../../data/api/generated';

const SUGGESTION_ROUTE = 'POST /draft-suggestions';

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  services.server.on('GET /mailboxes', () => ({ items: [buildMailbox()], nextCursor: null }));
  await renderScreen(services, 'Compose', { bodyText: 'Yes for Friday' });
});

it('requests a draft from the typed notes in the chosen tone', async () => {
  services.server.on<SuggestedDraft, DraftSuggestionRequest>(SUGGESTION_ROUTE, ({ body }) => ({
    body: `${body.tone}: ${body.notes}`,
  }));
  await pressButton('Draft with AI');

  await pressButton('Formal');

  expect(await screen.findByText('formal: Yes for Friday')).toBeOnTheScreen();
});

it.each([
  [503, 'ai_unavailable', /AI is unavailable/],
  [503, 'ai_timeout', /took too long/],
  [429, 'ai_daily_limit', /resets at midnight/],
])('explains a %i %s', async (status, code, expectedText) => {
  services.server.on(SUGGESTION_ROUTE, () => new ErrorReply(status, code));

  await pressButton('Draft with AI');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows an Arabic translation from right to left', async () => {
  services.server.on<Translation>('POST /draft-translations', () => ({ text: 'نعم' }));
  await pressButton('Translate');

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Arabic' }));

  expect(await screen.findByText('نعم')).toHaveStyle({ writingDirection: 'rtl' });
});

describe('a draft with a PIN', () => {
  beforeEach(async () => {
    await fireEventAsync.press(await screen.findByRole('switch', { name: /Encrypt/ }));
    await pressButton('Use this PIN');
  });

  it('is not sent for a suggestion', async () => {
    await pressButton('Draft with AI');

    await screen.findByText(/AI never reads/);
    expect(services.server.listRequests(SUGGESTION_ROUTE)).toEqual([]);
  });

  it('cannot be translated', () => {
    expect(screen.queryByRole('button', { name: 'Translate' })).toBeNull();
  });
});
