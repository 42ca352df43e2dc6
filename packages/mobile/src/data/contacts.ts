import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  type ContactCreate,
  type ContactOverview,
  type ContactResponse,
  type ContactSort,
  type ContactUpdate,
  createContact,
  deleteContact,
  getContact,
  getContactOverview,
  type HistoryEntry,
  listContactHistory,
  listContacts,
  mergeContacts,
  updateContact,
} from './api/generated';
import { CRM_KEY, refetchCrm } from './crmCache';
import { type PagedQuery, usePagedQuery } from './pagination';
import { queryClient } from './queryClient';

const CONTACT_QUERY_KEY = [CRM_KEY, 'contact'];

export function useContactListQuery(q: string, sort: ContactSort): PagedQuery<ContactResponse> {
  return usePagedQuery(
    [CRM_KEY, 'contacts', q, sort],
    (cursor) => listContacts({ q, sort, cursor }),
    { placeholderData: keepPreviousData, meta: { isEphemeral: Boolean(q) } },
  );
}

export function useContactQuery(contactId: string): UseQueryResult<ContactResponse> {
  return useQuery({
    queryKey: [...CONTACT_QUERY_KEY, contactId],
    queryFn: () => getContact(contactId),
  });
}

export function useContactOverviewQuery(contactId: string): UseQueryResult<ContactOverview> {
  return useQuery({
    queryKey: [CRM_KEY, 'overview', contactId],
    queryFn: () => getContactOverview(contactId),
  });
}

export function useContactHistoryQuery(contactId: string): PagedQuery<HistoryEntry> {
  return usePagedQuery([CRM_KEY, 'history', contactId], (cursor) =>
    listContactHistory(contactId, { cursor, limit: 20 }),
  );
}

function storeSavedContact(contact: ContactResponse): void {
  queryClient.setQueryData([...CONTACT_QUERY_KEY, contact.id], contact);
  refetchCrm();
}

export function useCreateContactMutation(): UseMutationResult<
  ContactResponse,
  Error,
  ContactCreate
> {
  return useMutation({
    mutationFn: (contact) => createContact(contact),
    onSuccess: storeSavedContact,
  });
}

export function useUpdateContactMutation(
  contactId: string,
): UseMutationResult<ContactResponse, Error, ContactUpdate> {
  return useMutation({
    mutationFn: (changes) => updateContact(contactId, changes),
    onSuccess: storeSavedContact,
  });
}

export function useMergeContactsMutation(
  contactId: string,
): UseMutationResult<ContactResponse, Error, string> {
  return useMutation({
    mutationFn: (duplicateId) => mergeContacts(contactId, { duplicateId }),
    onSuccess: storeSavedContact,
  });
}

export function useDeleteContactMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (contactId) => deleteContact(contactId),
    onSuccess: refetchCrm,
  });
}
