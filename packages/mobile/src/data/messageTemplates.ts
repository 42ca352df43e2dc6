import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  createMessageTemplate,
  deleteMessageTemplate,
  listMessageTemplates,
  type MessageTemplateRequest,
  type MessageTemplateResponse,
  updateMessageTemplate,
} from './api/generated';
import { type PagedQuery, usePagedQuery } from './pagination';
import { queryClient } from './queryClient';

const TEMPLATES_QUERY_KEY = ['messageTemplates'];
const PAGE_SIZE = 200;

function refetchTemplates(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: TEMPLATES_QUERY_KEY });
}

export function useTemplateListQuery(): PagedQuery<MessageTemplateResponse> {
  return usePagedQuery(TEMPLATES_QUERY_KEY, (cursor) =>
    listMessageTemplates({ cursor, limit: PAGE_SIZE }),
  );
}

export function useSaveTemplateMutation(
  templateId: string | undefined,
): UseMutationResult<MessageTemplateResponse, Error, MessageTemplateRequest> {
  return useMutation({
    mutationFn: (request) =>
      templateId ? updateMessageTemplate(templateId, request) : createMessageTemplate(request),
    onSuccess: refetchTemplates,
  });
}

export function useDeleteTemplateMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (templateId) => deleteMessageTemplate(templateId),
    onSuccess: () => void refetchTemplates(),
  });
}
