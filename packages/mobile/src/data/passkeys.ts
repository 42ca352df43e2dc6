import { showSnackbar } from '@courlis/ui';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { getServices, type PasskeyService } from '../runtime/services';
import {
  createPasskey,
  deletePasskey,
  listPasskeys,
  type PasskeyAnswer,
  type PasskeyChallengeResponse,
  type PasskeyResponse,
  signInWithPasskey,
  startPasskeyRegistration,
  startPasskeySignIn,
} from './api/generated';
import { ApiError } from './apiError';
import { queryClient } from './queryClient';
import { describeDevice, startSession } from './session';

const PASSKEYS_QUERY_KEY = ['passkeys'];

function refetchPasskeys(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
}

/** Returns null if the user cancels, and rejects with `errorCode` if the device fails. */
async function answerChallenge(
  { challengeId, options }: PasskeyChallengeResponse,
  runCeremony: PasskeyService['getAssertion'],
  errorCode: string,
): Promise<PasskeyAnswer | null> {
  const credential = await runCeremony(options).catch(() => {
    throw new ApiError(null, errorCode);
  });
  return credential && { challengeId, credential, ...(await describeDevice()) };
}

export function usePasskeyListQuery(): UseQueryResult<PasskeyResponse[]> {
  return useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: async () => (await listPasskeys()).items,
  });
}

export function useAddPasskeyMutation(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const answer = await answerChallenge(
        await startPasskeyRegistration(),
        getServices().passkeys.createCredential,
        'passkey_not_registered',
      );
      if (answer) {
        await createPasskey(answer);
        showSnackbar(t('auth:passkeys.added'));
      }
    },
    onSuccess: refetchPasskeys,
  });
}

export function useRemovePasskeyMutation(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (id) => deletePasskey(id), onSettled: refetchPasskeys });
}

export function usePasskeySignInMutation(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const answer = await answerChallenge(
        await startPasskeySignIn(),
        getServices().passkeys.getAssertion,
        'invalid_passkey',
      );
      if (answer) {
        await startSession(await signInWithPasskey(answer));
      }
    },
    meta: { showsOwnError: true },
  });
}
