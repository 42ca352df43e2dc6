import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from './queryClient';

export interface ServerSettings<Values> {
  query: UseQueryResult<Values>;
  /** Shows `values` at once, and rolls back if the server refuses them. */
  save(values: Values): void;
}

export function useServerSettings<Values>(
  name: string,
  fetchValues: () => Promise<Values>,
  saveValues: (values: Values) => Promise<Values>,
): ServerSettings<Values> {
  const queryKey = [name];
  const query = useQuery({ queryKey, queryFn: () => fetchValues() });
  const mutation = useMutation({
    scope: { id: name },
    mutationFn: (values: Values) => saveValues(values),
    onMutate(values) {
      queryClient.setQueryData(queryKey, values);
      return query.data;
    },
    onError: (_error, _values, previousValues) =>
      queryClient.setQueryData(queryKey, previousValues),
  });
  return { query, save: (values) => mutation.mutate(values) };
}
