import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  approveFollowUp,
  cancelFollowUp,
  createFollowUp,
  type FollowUpCreate,
  type FollowUpResponse,
  type FollowUpSettingsBody,
  type FollowUpUpdate,
  getFollowUpSettings,
  listFollowUps,
  updateFollowUp,
  updateFollowUpSettings,
} from './api/generated';
import { type PagedQuery, usePagedQuery } from './pagination';
import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';
import { type ServerSettings, useServerSettings } from './serverSettings';
import { refreshThreads } from './threadCache';

export const FOLLOW_UP_DELAYS_DAYS = [3, 5, 7, 14, 30] as const;

const FOLLOW_UPS_QUERY_KEY = ['followUps'];

type FollowUpMutation<Variables> = UseMutationResult<FollowUpResponse, Error, Variables>;

function refetchFollowUps(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: FOLLOW_UPS_QUERY_KEY });
}

/** Pending and approved follow-ups, the next one first. */
export function useOpenFollowUpsQuery(): PagedQuery<FollowUpResponse> {
  return usePagedQuery([...FOLLOW_UPS_QUERY_KEY, 'open'], (cursor) =>
    listFollowUps({ isOpen: true, cursor }),
  );
}

export function useClosedFollowUpsQuery(): PagedQuery<FollowUpResponse> {
  return usePagedQuery([...FOLLOW_UPS_QUERY_KEY, 'closed'], (cursor) =>
    listFollowUps({ isOpen: false, cursor, limit: 20 }),
  );
}

export function useFollowUpEvents(): void {
  useRealtimeEvent('followup:due', refetchFollowUps);
  useRealtimeEvent('thread:updated', refetchFollowUps);
}

function useFollowUpMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<FollowUpResponse>,
): FollowUpMutation<Variables> {
  return useMutation({
    mutationFn,
    onSuccess: ({ threadId }) => refreshThreads([threadId]),
    onSettled: refetchFollowUps,
  });
}

export function useCreateFollowUpMutation(): FollowUpMutation<FollowUpCreate> {
  return useFollowUpMutation((request) => createFollowUp(request));
}

export function useUpdateFollowUpMutation(followUpId: string): FollowUpMutation<FollowUpUpdate> {
  return useFollowUpMutation((changes) => updateFollowUp(followUpId, changes));
}

export function useApproveFollowUpMutation(followUpId: string): FollowUpMutation<void> {
  return useFollowUpMutation(() => approveFollowUp(followUpId));
}

export function useCancelFollowUpMutation(followUpId: string): FollowUpMutation<void> {
  return useFollowUpMutation(() => cancelFollowUp(followUpId));
}

export function useFollowUpSettings(): ServerSettings<FollowUpSettingsBody> {
  return useServerSettings('followUpSettings', getFollowUpSettings, updateFollowUpSettings);
}
