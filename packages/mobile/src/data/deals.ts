import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createDeal,
  createThreadDeal,
  type DealCreate,
  type DealResponse,
  type DealUpdate,
  deleteDeal,
  getDeal,
  getInsights,
  getPipeline,
  type GetPipelineParams,
  type InsightsResponse,
  listDeals,
  type PipelineResponse,
  updateDeal,
} from './api/generated';
import { CRM_KEY, refetchCrm } from './crmCache';
import { applyMove, type DealMove } from './pipelineMoves';
import { queryClient } from './queryClient';
import { enqueueWrite, listQueuedWrites, type WriteHandler } from './writeQueue/store';

const PIPELINE_QUERY_KEY = [CRM_KEY, 'pipeline'];
const DEAL_QUERY_KEY = [CRM_KEY, 'deal'];

export const dealMoveHandler: WriteHandler<DealMove> = {
  kind: 'moveDeal',
  send: ({ dealId, ...destination }) => updateDeal(dealId, destination),
  onSettled: refetchCrm,
};

export function moveDeal(move: DealMove): void {
  queryClient.setQueriesData<PipelineResponse>(
    { queryKey: PIPELINE_QUERY_KEY },
    (pipeline) => pipeline && applyMove(pipeline, move),
  );
  queryClient.setQueryData<DealResponse>(
    [...DEAL_QUERY_KEY, move.dealId],
    (deal) => deal && { ...deal, stage: move.stage },
  );
  enqueueWrite(dealMoveHandler, move);
}

export function usePipelineQuery(params: GetPipelineParams): UseQueryResult<PipelineResponse> {
  return useQuery({
    queryKey: [...PIPELINE_QUERY_KEY, params],
    async queryFn() {
      const pipeline = await getPipeline(params);
      return listQueuedWrites(dealMoveHandler)
        .map(({ payload }) => payload)
        .reduce(applyMove, pipeline);
    },
    placeholderData: keepPreviousData,
    meta: { isEphemeral: Boolean(params.q) },
  });
}

function findDealOnBoard(dealId: string): DealResponse | undefined {
  return queryClient
    .getQueriesData<PipelineResponse>({ queryKey: PIPELINE_QUERY_KEY })
    .flatMap(([, pipeline]) => pipeline?.columns ?? [])
    .flatMap(({ cards }) => cards)
    .find(({ deal }) => deal.id === dealId)?.deal;
}

export function useDealQuery(dealId: string): UseQueryResult<DealResponse> {
  return useQuery({
    queryKey: [...DEAL_QUERY_KEY, dealId],
    queryFn: () => getDeal(dealId),
    initialData: () => findDealOnBoard(dealId),
    initialDataUpdatedAt: 0,
  });
}

export function useContactDealsQuery(contactId: string): UseQueryResult<DealResponse[]> {
  return useQuery({
    queryKey: [CRM_KEY, 'contactDeals', contactId],
    queryFn: async () => (await listDeals({ contactId })).items,
  });
}

export function useInsightsQuery(): UseQueryResult<InsightsResponse> {
  return useQuery({ queryKey: [CRM_KEY, 'insights'], queryFn: () => getInsights() });
}

function storeSavedDeal(deal: DealResponse): void {
  queryClient.setQueryData([...DEAL_QUERY_KEY, deal.id], deal);
  refetchCrm();
}

export function useCreateDealMutation(
  threadId?: string,
): UseMutationResult<DealResponse, Error, DealCreate> {
  return useMutation({
    mutationFn: (deal) => (threadId ? createThreadDeal(threadId, deal) : createDeal(deal)),
    onSuccess: storeSavedDeal,
  });
}

export function useUpdateDealMutation(
  dealId: string,
): UseMutationResult<DealResponse, Error, DealUpdate> {
  return useMutation({
    mutationFn: (changes) => updateDeal(dealId, changes),
    onSuccess: storeSavedDeal,
  });
}

export function useDeleteDealMutation(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (dealId) => deleteDeal(dealId), onSuccess: refetchCrm });
}
