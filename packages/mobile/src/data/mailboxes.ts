import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  connectMailbox,
  connectOauthMailbox,
  deleteMailbox,
  findMailProvider,
  listMailboxes,
  type MailboxConnectionRequest,
  type MailboxResponse,
  type MailboxUpdate,
  type MailProviderResponse,
  type OAuthResult,
  requestMailboxSync,
  updateMailbox,
} from './api/generated';
import { SLOW_REQUEST_OPTIONS } from './httpClient';
import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';

const mailboxListQuery = queryOptions({
  queryKey: ['mailboxes'],
  queryFn: async () => (await listMailboxes()).items,
});

function refetchMailboxes(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: mailboxListQuery.queryKey });
}

export function useMailboxListQuery(): UseQueryResult<MailboxResponse[]> {
  return useQuery(mailboxListQuery);
}

export function useSyncProgressUpdates(): void {
  useRealtimeEvent('sync:progress', ({ mailboxId, ...progress }) => {
    queryClient.setQueryData(mailboxListQuery.queryKey, (mailboxes) =>
      mailboxes?.map((mailbox) =>
        mailbox.id === mailboxId ? { ...mailbox, ...progress } : mailbox,
      ),
    );
    // A response in flight can be older than this last event.
    if (progress.status !== 'syncing') {
      void refetchMailboxes();
    }
  });
}

export async function syncAllMailboxes(): Promise<void> {
  const mailboxes = await queryClient.ensureQueryData(mailboxListQuery);
  await Promise.all(
    mailboxes.filter(({ isActive }) => isActive).map(({ id }) => requestMailboxSync(id)),
  );
}

export function fetchMailProvider(address: string): Promise<MailProviderResponse> {
  return queryClient.fetchQuery({
    queryKey: ['mailProvider', address],
    queryFn: () => findMailProvider({ address }),
    networkMode: 'always',
    meta: { isEphemeral: true },
  });
}

export function useConnectMailboxMutation(): UseMutationResult<
  MailboxResponse,
  Error,
  MailboxConnectionRequest
> {
  return useMutation({
    mutationFn: (request) => connectMailbox(request, SLOW_REQUEST_OPTIONS),
    onSuccess: refetchMailboxes,
    meta: { showsOwnError: true },
  });
}

export async function completeMailboxOAuth(result: OAuthResult): Promise<void> {
  await connectOauthMailbox(result, SLOW_REQUEST_OPTIONS);
  await refetchMailboxes();
}

export function useUpdateMailboxMutation(
  mailboxId: string,
): UseMutationResult<MailboxResponse, Error, MailboxUpdate> {
  return useMutation({
    mutationFn: (changes) => updateMailbox(mailboxId, changes),
    onSuccess: refetchMailboxes,
  });
}

export function useRemoveMailboxMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (mailboxId) => deleteMailbox(mailboxId, SLOW_REQUEST_OPTIONS),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
