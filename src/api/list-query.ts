import { infiniteQueryOptions, keepPreviousData } from '@tanstack/react-query';
import { CACHE_MAX_AGE_MS } from './query-client';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const SEARCH_CACHE_MS = 60_000;

/** Options for `useInfiniteQuery` over a generated list function. Searches are not persisted. */
export function createListQueryOptions<Params extends object, Result extends Page<unknown>>(
  resourceKey: string,
  listPage: (params: Params & { cursor?: string }) => Promise<Result>,
  params: Params,
) {
  return infiniteQueryOptions({
    queryKey: [resourceKey, 'list', params],
    queryFn: ({ pageParam }) => listPage({ ...params, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    gcTime: 'search' in params && params.search ? SEARCH_CACHE_MS : CACHE_MAX_AGE_MS,
  });
}
