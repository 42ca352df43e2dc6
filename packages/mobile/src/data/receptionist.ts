import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createTrialTurn,
  getReceptionist,
  listFreePhoneNumbers,
  type PhoneNumberResponse,
  type ReceptionistResponse,
  type ReceptionistUpdate,
  type TrialTurnRequest,
  type TrialTurnResponse,
  updateReceptionist,
} from './api/generated';
import { queryClient } from './queryClient';

const RECEPTIONIST_QUERY_KEY = ['receptionist'];
const FREE_NUMBERS_QUERY_KEY = ['freePhoneNumbers'];

export function useReceptionistQuery(): UseQueryResult<ReceptionistResponse> {
  return useQuery({ queryKey: RECEPTIONIST_QUERY_KEY, queryFn: () => getReceptionist() });
}

export function useUpdateReceptionistMutation(): UseMutationResult<
  ReceptionistResponse,
  Error,
  ReceptionistUpdate
> {
  return useMutation({
    mutationFn: (changes) => updateReceptionist(changes),
    onSuccess: (receptionist) => queryClient.setQueryData(RECEPTIONIST_QUERY_KEY, receptionist),
    onError: () => queryClient.invalidateQueries({ queryKey: FREE_NUMBERS_QUERY_KEY }),
  });
}

export function useFreeNumbersQuery(): UseQueryResult<PhoneNumberResponse[]> {
  return useQuery({
    queryKey: FREE_NUMBERS_QUERY_KEY,
    queryFn: async () => (await listFreePhoneNumbers()).items,
    gcTime: 0,
    meta: { isEphemeral: true },
  });
}

export function useTrialOpeningQuery(): UseQueryResult<TrialTurnResponse> {
  return useQuery({
    queryKey: ['trialOpening'],
    queryFn: () => createTrialTurn({}),
    gcTime: 0,
    meta: { isEphemeral: true },
  });
}

export function useTrialTurnMutation(): UseMutationResult<
  TrialTurnResponse,
  Error,
  TrialTurnRequest
> {
  return useMutation({ mutationFn: (request) => createTrialTurn(request) });
}
