import { MutationCache, QueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

export const CACHE_MAX_AGE_MS = 14 * millisecondsInDay;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // NetInfo is only a hint, so requests are attempted whatever it says.
    queries: { networkMode: 'always', retry: false, staleTime: 15_000, gcTime: CACHE_MAX_AGE_MS },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  mutationCache: new MutationCache({ onSuccess: () => void refreshQueries() }),
});

/**
 * Refetches the queries on screen and marks the others stale. Every write calls it, because one
 * write can change several modules. The directory is too large for that and has its own schedule.
 */
export function refreshQueries(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] !== 'directory',
  });
}
