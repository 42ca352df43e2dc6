import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  type AiActivityResponse,
  type DraftSuggestionRequest,
  type DraftTranslationRequest,
  listAiActivities,
  suggestDraft,
  type SuggestedDraft,
  summarizeThread,
  type ThreadDetail,
  type ThreadSummary,
  translateDraft,
  translateMessage,
  type Translation,
  type TranslationLanguage,
} from './api/generated';
import { type PagedQuery, usePagedQuery } from './pagination';

export const AI_ACTIVITY_QUERY_KEY = ['aiActivities'];

/** Longer than the server's own model timeout, whose error says more. */
const MODEL_REQUEST_OPTIONS = { timeout: 180_000 };

/** Each request counts towards the daily limit, so only an explicit `refetch` repeats it. */
function useModelQuery<Answer>(
  queryKey: QueryKey,
  queryFn: () => Promise<Answer>,
  enabled = true,
): UseQueryResult<Answer> {
  return useQuery({
    queryKey: ['model', ...queryKey],
    queryFn,
    enabled,
    staleTime: 'static',
    retry: false,
    networkMode: 'always',
    meta: { isEphemeral: true },
  });
}

/** Fetches on `refetch` only. A new message discards the summary. */
export function useSummaryQuery({ id, messages }: ThreadDetail): UseQueryResult<ThreadSummary> {
  return useModelQuery(
    ['summary', id, messages.length],
    () => summarizeThread(id, MODEL_REQUEST_OPTIONS),
    false,
  );
}

export function useMessageTranslationQuery(
  messageId: string,
  language: TranslationLanguage,
): UseQueryResult<Translation> {
  return useModelQuery(['translation', messageId, language], () =>
    translateMessage(messageId, { language }, MODEL_REQUEST_OPTIONS),
  );
}

export function useDraftTranslationQuery(
  request: DraftTranslationRequest,
): UseQueryResult<Translation> {
  return useModelQuery(['draftTranslation', request], () =>
    translateDraft(request, MODEL_REQUEST_OPTIONS),
  );
}

export function useDraftSuggestionQuery(
  request: DraftSuggestionRequest,
  attemptNumber: number,
): UseQueryResult<SuggestedDraft> {
  return useModelQuery(['draft', request, attemptNumber], () =>
    suggestDraft(request, MODEL_REQUEST_OPTIONS),
  );
}

export function useAiActivityQuery(): PagedQuery<AiActivityResponse> {
  return usePagedQuery(AI_ACTIVITY_QUERY_KEY, (cursor) => listAiActivities({ cursor }), {
    staleTime: 0,
  });
}
