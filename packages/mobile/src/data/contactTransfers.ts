import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getServices, type LocalFile } from '../runtime/services';
import { type ContactField, type ContactImportReport, importContacts } from './api/generated';
import { refetchCrm } from './crmCache';
import { downloadApiFile } from './httpClient';

const UPLOAD_TIMEOUT_MS = 180_000;

async function uploadContactFile(
  file: LocalFile,
  columnFields: ContactField[],
  dryRun: boolean,
): Promise<ContactImportReport> {
  const body = { file: await getServices().files.createUploadPart(file) };
  return importContacts(
    body,
    { dryRun, columnFields: columnFields.join() },
    { timeout: UPLOAD_TIMEOUT_MS },
  );
}

export function useImportPreviewQuery(
  file: LocalFile,
  columnFields: ContactField[],
): UseQueryResult<ContactImportReport> {
  return useQuery({
    queryKey: ['importPreview', file.uri, columnFields],
    queryFn: () => uploadContactFile(file, columnFields, true),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    meta: { isEphemeral: true },
  });
}

export function useImportContactsMutation(
  file: LocalFile,
): UseMutationResult<ContactImportReport, Error, ContactField[]> {
  return useMutation({
    mutationFn: (columnFields) => uploadContactFile(file, columnFields, false),
    onSuccess: refetchCrm,
  });
}

export function useExportContactsMutation(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const file = await downloadApiFile('/api/v1/contact-export', {
        name: 'contacts.csv',
        contentType: 'text/csv',
      });
      await getServices().files.shareFile(file);
    },
  });
}
