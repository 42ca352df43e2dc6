import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  connectIntegration,
  disconnectIntegration,
  type DriveEntryResponse,
  type DriveLocation,
  type IntegrationKind,
  type IntegrationRequest,
  type IntegrationResponse,
  listDriveEntries,
  listIntegrations,
  type NoteRequest,
  saveAttachmentToDrive,
  saveThreadNote,
  uploadFromDrive,
  type UploadResponse,
} from './api/generated';
import { SLOW_REQUEST_OPTIONS } from './httpClient';
import { queryClient } from './queryClient';

const INTEGRATIONS_QUERY_KEY = ['integrations'];

function refetchIntegrations(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: INTEGRATIONS_QUERY_KEY });
}

export function useIntegrationsQuery(
  refetchInterval?: number,
): UseQueryResult<IntegrationResponse[]> {
  return useQuery({
    queryKey: INTEGRATIONS_QUERY_KEY,
    queryFn: async () => (await listIntegrations()).items,
    refetchInterval,
  });
}

export function useIntegration(kind: IntegrationKind): IntegrationResponse | undefined {
  return useIntegrationsQuery().data?.find((integration) => integration.kind === kind);
}

export function useConnectIntegrationMutation(): UseMutationResult<
  IntegrationResponse,
  Error,
  IntegrationRequest
> {
  return useMutation({
    mutationFn: (request) => connectIntegration(request, SLOW_REQUEST_OPTIONS),
    onSuccess: refetchIntegrations,
    meta: { showsOwnError: true },
  });
}

export function useDisconnectIntegrationMutation(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (integrationId) => disconnectIntegration(integrationId),
    onSuccess: refetchIntegrations,
  });
}

export function useSaveNoteMutation(): UseMutationResult<unknown, Error, NoteRequest> {
  return useMutation({
    mutationFn: (request) => saveThreadNote(request, SLOW_REQUEST_OPTIONS),
    onError: refetchIntegrations,
  });
}

export function useSaveToDriveMutation(): UseMutationResult<DriveLocation, Error, string> {
  return useMutation({
    mutationFn: (attachmentId) => saveAttachmentToDrive({ attachmentId }, SLOW_REQUEST_OPTIONS),
    onError: refetchIntegrations,
  });
}

export function useDriveEntriesQuery(path: string): UseQueryResult<DriveEntryResponse[]> {
  return useQuery({
    queryKey: ['driveEntries', path],
    queryFn: async () => (await listDriveEntries({ path }, SLOW_REQUEST_OPTIONS)).items,
    staleTime: 0,
    meta: { isEphemeral: true },
  });
}

export function useUploadFromDriveMutation(): UseMutationResult<UploadResponse, Error, string> {
  return useMutation({
    mutationFn: (path) => uploadFromDrive({ path }, SLOW_REQUEST_OPTIONS),
    meta: { showsOwnError: true },
  });
}
