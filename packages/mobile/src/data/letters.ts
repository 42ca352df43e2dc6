import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getServices, type LocalFile } from '../runtime/services';
import {
  deleteLetterDraft,
  getLetter,
  type LetterDraft,
  type LetterResponse,
  listLetters,
  saveLetterDraft,
  submitLetter,
  uploadLetterPdf,
} from './api/generated';
import { refetchEntitlement } from './billing';
import { downloadApiFile, SLOW_REQUEST_OPTIONS } from './httpClient';
import { type PagedQuery, usePagedQuery } from './pagination';
import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';

const LETTERS_QUERY_KEY = ['letters'];

export type LetterDocument = 'pdf' | 'acknowledgement';

export interface DraftWithFile {
  draft: LetterDraft;
  pickedFile?: LocalFile;
}

function refetchLetters(): Promise<unknown> {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: LETTERS_QUERY_KEY }),
    refetchEntitlement(),
  ]);
}

export function useLetterEvents(): void {
  useRealtimeEvent('letter:updated', refetchLetters);
}

export function useLetterListQuery(): PagedQuery<LetterResponse> {
  return usePagedQuery([...LETTERS_QUERY_KEY, 'list'], (cursor) => listLetters({ cursor }));
}

export function useLetterQuery(letterId: string): UseQueryResult<LetterResponse> {
  return useQuery({
    queryKey: [...LETTERS_QUERY_KEY, letterId],
    queryFn: () => getLetter(letterId),
  });
}

export function useLetterFileQuery(
  letterId: string,
  document: LetterDocument,
  name: string,
): UseQueryResult<LocalFile> {
  return useQuery({
    queryKey: [...LETTERS_QUERY_KEY, letterId, document, name],
    queryFn: () =>
      downloadApiFile(`/api/v1/letters/${encodeURIComponent(letterId)}/${document}`, {
        name,
        contentType: 'application/pdf',
      }),
    gcTime: 0,
    meta: { isEphemeral: true },
  });
}

export function useSaveLetterDraftMutation(
  letterId: string,
): UseMutationResult<void, Error, DraftWithFile> {
  return useMutation({
    async mutationFn({ draft, pickedFile }) {
      await saveLetterDraft(letterId, draft, SLOW_REQUEST_OPTIONS);
      if (pickedFile) {
        const body = { file: await getServices().files.createUploadPart(pickedFile) };
        await uploadLetterPdf(letterId, body, SLOW_REQUEST_OPTIONS);
      }
    },
    onSettled: refetchLetters,
  });
}

export function useSubmitLetterMutation(
  letter: LetterResponse,
): UseMutationResult<LetterResponse, Error, void> {
  return useMutation({
    mutationFn: () => submitLetter(letter.id, { costCents: letter.costCents }),
    onSettled: refetchLetters,
  });
}

export function useDeleteLetterDraftMutation(
  letterId: string,
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => deleteLetterDraft(letterId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [...LETTERS_QUERY_KEY, 'list'] }),
  });
}
