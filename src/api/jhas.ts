import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { UnreachableError } from './errors';
import { getJha, listJhas } from './generated';
import type { Jha, ListJhasParams } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';

const MAX_PREFETCHED_JHA_COUNT = 10;

export function getJhaQueryKey(id: string) {
  return ['jhas', 'detail', id] as const;
}

function createJhaQueryOptions(id: string) {
  return queryOptions({ queryKey: getJhaQueryKey(id), queryFn: () => getJha(id) });
}

export function useJhaListQuery(params: ListJhasParams) {
  return useInfiniteQuery(createListQueryOptions('jhas', listJhas, params));
}

export function useJhaQuery(id: string, { enabled = true } = {}) {
  return useQuery({ ...createJhaQueryOptions(id), enabled });
}

/** Resolves the current JHA, or its cached copy when the server is unreachable. */
export async function fetchJha(id: string): Promise<Jha> {
  const options = createJhaQueryOptions(id);
  try {
    return await queryClient.fetchQuery({ ...options, staleTime: 0 });
  } catch (error) {
    const cachedJha = queryClient.getQueryData(options.queryKey);
    if (error instanceof UnreachableError && cachedJha) return cachedJha;
    throw error;
  }
}

/** Caches the list, and the JHAs that wait for the user's signature, so that they can be signed offline. */
export async function prefetchJhas(): Promise<void> {
  const unsignedOptions = createListQueryOptions('jhas', listJhas, { awaitingMySignature: true });
  await queryClient.prefetchInfiniteQuery(createListQueryOptions('jhas', listJhas, {}));
  await queryClient.prefetchInfiniteQuery(unsignedOptions);
  const unsignedJhas = queryClient.getQueryData(unsignedOptions.queryKey)?.pages[0]?.items ?? [];
  for (const { id } of unsignedJhas.slice(0, MAX_PREFETCHED_JHA_COUNT)) {
    await queryClient.prefetchQuery(createJhaQueryOptions(id));
  }
}
