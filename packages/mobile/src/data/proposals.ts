import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getServices } from '../runtime/services';
import { AI_ACTIVITY_QUERY_KEY } from './ai';
import {
  confirmProposals,
  declineProposals,
  listPendingProposals,
  type ProposalResponse,
  type ProposalUpdate,
  updateProposal,
} from './api/generated';
import { CHAT_QUERY_KEY } from './chat';
import { refetchCrm } from './crmCache';
import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';

const PROPOSALS_QUERY_KEY = ['proposals'];

function refetchProposals(): Promise<unknown> {
  return Promise.all(
    [PROPOSALS_QUERY_KEY, CHAT_QUERY_KEY, AI_ACTIVITY_QUERY_KEY].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}

export function useProposalEvents(): void {
  useRealtimeEvent('proposals:updated', refetchProposals);
}

/** The server caps pending proposals at one page. */
export function usePendingProposalsQuery(): UseQueryResult<ProposalResponse[]> {
  return useQuery({
    queryKey: PROPOSALS_QUERY_KEY,
    queryFn: async () => (await listPendingProposals()).items,
  });
}

export function useConfirmProposalsMutation(): UseMutationResult<void, Error, string[]> {
  return useMutation({
    mutationFn: (proposalIds) => confirmProposals({ proposalIds }),
    onSuccess() {
      getServices().triggerHaptic('success');
      refetchCrm();
    },
    onSettled: refetchProposals,
  });
}

export function useDeclineProposalsMutation(): UseMutationResult<void, Error, string[]> {
  return useMutation({
    mutationFn: (proposalIds) => declineProposals({ proposalIds }),
    onSettled: refetchProposals,
  });
}

export function useUpdateProposalMutation(
  proposalId: string,
): UseMutationResult<ProposalResponse, Error, ProposalUpdate> {
  return useMutation({
    mutationFn: (changes) => updateProposal(proposalId, changes),
    onSettled: refetchProposals,
  });
}
