import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { NO_RESPONSE } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type { ChatMessagePage, ChatMessageResponse } from '../../data/api/generated';

const MESSAGES_PATH = '/chat-conversations/1/messages';
const QUESTION: ChatMessageResponse = {
  id: 'question',
  role: 'user',
  state: 'complete',
  errorCode: null,
  text: 'Any news from Camille?',
  citations: [],
  proposal: null,
  at: '2027-01-11T08:00:00Z',
};

let services: FakeServices;

async function renderConversation(answer: Partial<ChatMessageResponse>) {
  services = createFakeServices();
  services.server.on<ChatMessagePage>(`GET ${MESSAGES_PATH}`, () => ({
    items: [{ ...QUESTION, id: 'answer', role: 'assistant', text: '', ...answer }, QUESTION],
    nextCursor: null,
  }));
  await renderScreen(services, 'Chat', { conversationId: '1' });
  await screen.findByText(QUESTION.text);
}

it('shows the text of an answer while it streams', async () => {
  await renderConversation({ state: 'queued' });

  services.realtime.emit('chat:progress', {
    id: 'answer',
    conversationId: '1',
    state: 'streaming',
    text: 'Camille accepts',
  });

  expect(await screen.findByText('Camille accepts')).toBeOnTheScreen();
});

it('asks the same question again after a failed answer', async () => {
  await renderConversation({ state: 'failed', errorCode: 'ai_timeout' });
  await screen.findByText('The AI took too long to answer.');

  await pressButton('Retry');

  await waitFor(() =>
    expect(services.server.listRequests(`POST ${MESSAGES_PATH}`)).toMatchObject([
      { body: { text: QUESTION.text } },
    ]),
  );
});

it('keeps a question that could not be sent', async () => {
  await renderConversation({ text: 'None yet.' });
  services.server.on(`POST ${MESSAGES_PATH}`, () => NO_RESPONSE);
  await fireEventAsync.changeText(screen.getByLabelText('Ask about your mail'), 'And Yanis?');

  await pressButton('Ask');

  await screen.findByText(/can’t be reached/);
  expect(screen.getByLabelText('Ask about your mail')).toHaveDisplayValue('And Yanis?');
});
