import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  type BookingPageResponse,
  type BookingPageUpdate,
  getBookingPage,
  listOwnSlots,
  type Slot,
  updateBookingPage,
} from './api/generated';
import { queryClient } from './queryClient';

const bookingPageQuery = queryOptions({
  queryKey: ['bookingPage'],
  queryFn: () => getBookingPage(),
});
const { queryKey } = bookingPageQuery;

export function useBookingPageQuery(): UseQueryResult<BookingPageResponse> {
  return useQuery(bookingPageQuery);
}

/** Shows the change at once, and restores the previous settings if the server refuses it. */
export function useUpdateBookingPageMutation({ showsOwnError = false } = {}): UseMutationResult<
  BookingPageResponse,
  Error,
  BookingPageUpdate
> {
  return useMutation({
    mutationFn: (changes) => updateBookingPage(changes),
    scope: { id: 'bookingPage' },
    async onMutate(changes) {
      await queryClient.cancelQueries({ queryKey });
      const previousPage = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, (page) => page && { ...page, ...changes });
      return previousPage;
    },
    onSuccess: (page) => queryClient.setQueryData(queryKey, page),
    onError: (_error, _changes, previousPage) => queryClient.setQueryData(queryKey, previousPage),
    meta: { showsOwnError },
  });
}

/** A mutation, because times that go into a mail must never come from the cache. */
export function useFetchFreeSlotsMutation(): UseMutationResult<Slot[], Error, void> {
  return useMutation({ mutationFn: async () => (await listOwnSlots()).items });
}
