import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { v4 as generateUuid } from 'uuid';
import { getServices } from '../runtime/services';
import {
  getSecureMessage,
  type SecureAttachmentResponse,
  type QueuedMessageResponse,
  resendSecureMessage,
  revokeSecureMessage,
  type SecureMessageResend,
  type SecureMessageResponse,
} from './api/generated';
import { downloadApiFile } from './httpClient';
import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';

export const PIN_LENGTH = 6;

export function generatePin(): string {
  // The last 48 bits of a version 4 UUID come from the system's secure random source.
  const randomNumber = parseInt(generateUuid().slice(-12), 16);
  return String(randomNumber % 10 ** PIN_LENGTH).padStart(PIN_LENGTH, '0');
}

function getQueryKey(messageId: string): string[] {
  return ['secureMessage', messageId];
}

function refetchSecureMessage(messageId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getQueryKey(messageId) });
}

export function useSecureMessageQuery(
  messageId: string,
  threadId: string,
): UseQueryResult<SecureMessageResponse> {
  useRealtimeEvent('thread:updated', ({ threadIds }) => {
    if (threadIds.includes(threadId)) {
      void refetchSecureMessage(messageId);
    }
  });
  return useQuery({
    queryKey: getQueryKey(messageId),
    queryFn: () => getSecureMessage(messageId),
    staleTime: 0,
    meta: { isEphemeral: true },
  });
}

export function useRevokeMutation(messageId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => revokeSecureMessage(messageId),
    onSuccess: () => refetchSecureMessage(messageId),
  });
}

export function useResendMutation(
  messageId: string,
): UseMutationResult<QueuedMessageResponse, Error, SecureMessageResend> {
  return useMutation({
    mutationFn: (request) => resendSecureMessage(messageId, request),
    onSuccess: () => refetchSecureMessage(messageId),
  });
}

export function useShareSecureFileMutation(
  messageId: string,
): UseMutationResult<void, Error, SecureAttachmentResponse & { index: number }> {
  return useMutation({
    async mutationFn({ index, name, contentType }) {
      const path = `/api/v1/secure-messages/${messageId}/attachments/${index}`;
      await getServices().files.shareFile(await downloadApiFile(path, { name, contentType }));
    },
  });
}
