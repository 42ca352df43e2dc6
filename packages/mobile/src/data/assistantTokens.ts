import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  type AssistantTokenCreate,
  type AssistantTokenResponse,
  createAssistantToken,
  type CreatedAssistantToken,
  listAssistantTokens,
  revokeAssistantToken,
  updateAssistantToken,
} from './api/generated';
import { queryClient } from './queryClient';

const TOKENS_QUERY_KEY = ['assistantTokens'];

function refetchTokens(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: TOKENS_QUERY_KEY });
}

export function useAssistantTokensQuery(): UseQueryResult<AssistantTokenResponse[]> {
  return useQuery({
    queryKey: TOKENS_QUERY_KEY,
    queryFn: async () => (await listAssistantTokens({ limit: 200 })).items,
    staleTime: 0,
  });
}

export function useCreateTokenMutation(): UseMutationResult<
  CreatedAssistantToken,
  Error,
  AssistantTokenCreate
> {
  return useMutation({
    mutationFn: (request) => createAssistantToken(request),
    onSuccess: refetchTokens,
    // The result holds the secret.
    gcTime: 0,
  });
}

export function useUpdateTokenMutation(
  tokenId: string,
): UseMutationResult<AssistantTokenResponse, Error, AssistantTokenCreate> {
  return useMutation({
    mutationFn: (changes) => updateAssistantToken(tokenId, changes),
    onSuccess: refetchTokens,
  });
}

export function useRevokeTokenMutation(tokenId: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => revokeAssistantToken(tokenId), onSuccess: refetchTokens });
}
