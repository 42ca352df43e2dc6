import { type InfiniteData, useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  askChatQuestion,
  type ChatConversationResponse,
  type ChatMessageResponse,
  type ChatProgressEvent,
  type ChatQuestion,
  deleteChatConversation,
  listChatConversations,
  listChatMessages,
} from './api/generated';
import { type Page, type PagedQuery, usePagedQuery } from './pagination';
import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';

export const CHAT_QUERY_KEY = ['chat'];

/** An answer still arrives while the socket is down. */
const ANSWER_POLL_INTERVAL_MS = 3000;

interface QuestionRequest extends ChatQuestion {
  conversationId: string;
}

export function isUnfinished(message: Pick<ChatMessageResponse, 'state'> | undefined): boolean {
  return message?.state === 'queued' || message?.state === 'streaming';
}

function refetchChat(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: CHAT_QUERY_KEY });
}

export function useConversationsQuery(): PagedQuery<ChatConversationResponse> {
  return usePagedQuery([...CHAT_QUERY_KEY, 'conversations'], (cursor) =>
    listChatConversations({ cursor, limit: 20 }),
  );
}

/** The newest message comes first. */
export function useChatMessagesQuery(conversationId: string): PagedQuery<ChatMessageResponse> {
  return usePagedQuery(
    [...CHAT_QUERY_KEY, conversationId],
    (cursor) => listChatMessages(conversationId, { cursor }),
    {
      refetchInterval: ({ state }) =>
        isUnfinished(state.data?.pages[0]?.items[0]) && ANSWER_POLL_INTERVAL_MS,
    },
  );
}

function showPartialAnswer({ id, conversationId, text }: ChatProgressEvent): void {
  queryClient.setQueryData<InfiniteData<Page<ChatMessageResponse>>>(
    [...CHAT_QUERY_KEY, conversationId],
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((message) =>
            message.id === id && isUnfinished(message) ? { ...message, text } : message,
          ),
        })),
      },
  );
}

export function useChatProgressEvents(): void {
  useRealtimeEvent('chat:progress', (event) =>
    isUnfinished(event) ? showPartialAnswer(event) : refetchChat(),
  );
}

export function useAskMutation(): UseMutationResult<ChatMessageResponse, Error, QuestionRequest> {
  return useMutation({
    mutationFn: ({ conversationId, ...question }) => askChatQuestion(conversationId, question),
    onSuccess: refetchChat,
  });
}

export function useDeleteConversationMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (conversationId) => deleteChatConversation(conversationId),
    onSuccess: refetchChat,
  });
}
