import { queryOptions, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import {
  createFolder,
  type FolderCreate,
  type FolderPage,
  type FolderResponse,
  listFolders,
} from './api/generated';
import { SLOW_REQUEST_OPTIONS } from './httpClient';
import { queryClient } from './queryClient';

const FOLDER_LIST_QUERY = queryOptions({
  queryKey: ['folders'],
  queryFn: () => listFolders(),
  // No event announces a new folder, so each picker refetches when it opens.
  staleTime: 0,
});

function selectCustomFolders(page: FolderPage | undefined): FolderResponse[] {
  return page?.items.filter((folder) => folder.role === null) ?? [];
}

/** Returns the folders that the user created. A folder with a role is shown as a view. */
export function useCustomFolders(): FolderResponse[] {
  return selectCustomFolders(useQuery(FOLDER_LIST_QUERY).data);
}

export function getCachedCustomFolders(): FolderResponse[] {
  return selectCustomFolders(queryClient.getQueryData(FOLDER_LIST_QUERY.queryKey));
}

export function useCreateFolderMutation(): UseMutationResult<FolderResponse, Error, FolderCreate> {
  return useMutation({
    mutationFn: (request) => createFolder(request, SLOW_REQUEST_OPTIONS),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FOLDER_LIST_QUERY.queryKey }),
    meta: { showsOwnError: true },
  });
}
