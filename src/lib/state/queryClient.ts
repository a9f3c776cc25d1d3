import { MutationCache, QueryClient } from '@tanstack/react-query';

import { showErrorToast } from './toastStore';

/**
 * Every mutation invalidates every query, so no screen can show stale data. Only the focused screen refetches at once
 * (see useScreenQuery). A failed mutation shows a toast unless it sets `meta: { hasInlineError: true }`.
 */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasInlineError) showErrorToast(error);
      },
      onSettled: () => queryClient.invalidateQueries(),
    }),
  });
  return queryClient;
}
