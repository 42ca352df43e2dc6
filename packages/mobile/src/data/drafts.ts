import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { deleteDraft, type DraftResponse, getDraft, listDrafts } from './api/generated';
import { ApiError, getErrorMessage } from './apiError';
import { convertServerDraft } from './compose/draftConversion';
import { type Draft, removeLocalDraft, useLocalDrafts } from './compose/draftStore';
import { DRAFTS_QUERY_KEY, refreshDraftsAndOutbox } from './compose/queryKeys';
import { sendHandler } from './compose/sending';
import { deleteLocalFile } from './compose/uploads';
import { type PagedQuery, usePagedQuery } from './pagination';
import { enqueueWrite, useQueuedWrites, type WriteHandler } from './writeQueue/store';

// A server draft can hold the content of a secure message, so none is written to the cache.
const DRAFT_QUERY_OPTIONS = { meta: { isEphemeral: true }, staleTime: 0 };

export const draftDeletionHandler: WriteHandler<string> = {
  kind: 'deleteDraft',
  send: (draftId) => deleteDraft(draftId),
  // The only refusal is for a draft that is already gone.
  onRefused: () => undefined,
  onSettled: refreshDraftsAndOutbox,
};

export function discardDraft(draft: Draft): void {
  removeLocalDraft(draft.id);
  draft.content.attachments.forEach(deleteLocalFile);
  if (draft.hasServerCopy) {
    enqueueWrite(draftDeletionHandler, draft.id);
  }
}

export function useServerDraftQuery(draftId: string): UseQueryResult<Draft> {
  return useQuery({
    queryKey: ['draft', draftId],
    queryFn: async () => convertServerDraft(await getDraft(draftId)),
    gcTime: 0,
    ...DRAFT_QUERY_OPTIONS,
  });
}

/** Returns the phone's and the server's drafts, newest first. A local copy hides the server's. */
export function useDraftList(): { drafts: Draft[]; serverQuery: PagedQuery<DraftResponse> } {
  const serverQuery = usePagedQuery(
    DRAFTS_QUERY_KEY,
    (cursor) => listDrafts({ cursor }),
    DRAFT_QUERY_OPTIONS,
  );
  const localDrafts = useLocalDrafts();
  const hiddenIds = [
    ...useQueuedWrites(sendHandler).map(({ payload }) => payload.draftId),
    ...useQueuedWrites(draftDeletionHandler).map(({ payload }) => payload),
  ];
  const serverDrafts = (serverQuery.data ?? [])
    .filter((draft) => !localDrafts.some(({ id }) => id === draft.id))
    .map((draft) => convertServerDraft(draft));
  const drafts = [...localDrafts, ...serverDrafts]
    .filter(({ id }) => !hiddenIds.includes(id))
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
  return { drafts, serverQuery };
}

export function getRefusalMessage({ code, details }: NonNullable<Draft['refusal']>): string {
  return t('compose:drafts.refusal', {
    reason: getErrorMessage(new ApiError(null, code, details)),
  });
}
