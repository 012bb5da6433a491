import { useMutation, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';

export function useApiQuery(path, options) {
  return useQuery({ queryKey: [path], ...options });
}

/** Loads lists such as 'sites' and 'users' as one query, whose `data` maps each name to its items. */
export function useLists(...listNames) {
  const queries = useQueries({ queries: listNames.map((name) => ({ queryKey: [`/${name}`] })) });
  const entries = listNames.map((name, index) => [name, queries[index].data?.items]);
  return {
    data: queries.every((query) => query.data) ? Object.fromEntries(entries) : undefined,
    error: queries.find((query) => query.error)?.error,
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}

/** A mutation that completes only after everything on screen has been reloaded. */
export function useChange(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries() });
}
