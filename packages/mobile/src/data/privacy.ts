import { showSnackbar } from '@courlis/ui';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { getServices } from '../runtime/services';
import {
  deleteAccount,
  getDataExport,
  getLegalLinks,
  getPrivacySummary,
  type LatestDataExport,
  type LegalLinks,
  type PrivacySummary,
  sendDeletionCode,
  startDataExport,
} from './api/generated';
import { downloadApiFile } from './httpClient';
import { queryClient } from './queryClient';
import { signOut } from './session';

const DATA_EXPORT_QUERY_KEY = ['dataExport'];
const EXPORT_POLL_INTERVAL_MS = 1500;

export function usePrivacySummaryQuery(): UseQueryResult<PrivacySummary> {
  return useQuery({ queryKey: ['privacySummary'], queryFn: () => getPrivacySummary() });
}

export function useLegalLinksQuery(): UseQueryResult<LegalLinks> {
  return useQuery({ queryKey: ['legalLinks'], queryFn: () => getLegalLinks() });
}

export function useDataExportQuery(): UseQueryResult<LatestDataExport> {
  return useQuery({
    queryKey: DATA_EXPORT_QUERY_KEY,
    queryFn: () => getDataExport(),
    refetchInterval: ({ state }) =>
      state.data?.export?.state === 'building' && EXPORT_POLL_INTERVAL_MS,
  });
}

export function useStartDataExportMutation(): UseMutationResult<LatestDataExport, Error, void> {
  return useMutation({
    mutationFn: () => startDataExport(),
    onSuccess: (latestExport) => queryClient.setQueryData(DATA_EXPORT_QUERY_KEY, latestExport),
  });
}

export function useShareDataExportMutation(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const file = await downloadApiFile('/api/v1/data-export/content', {
        name: 'courlis-export.zip',
        contentType: 'application/zip',
      });
      await getServices().files.shareFile(file);
    },
  });
}

export function useSendDeletionCodeMutation(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => sendDeletionCode() });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (code) => deleteAccount({ code }),
    async onSuccess() {
      await signOut();
      showSnackbar(t('privacy:deletion.done'));
    },
    meta: { showsOwnError: true },
  });
}
