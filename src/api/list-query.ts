import { infiniteQueryOptions, keepPreviousData } from '@tanstack/react-query';
import { CACHE_MAX_AGE_MS } from './query-client';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const SEARCH_CACHE_MS = 60_000;

/** The server's largest page of a list that is kept whole for offline use. */
const DOWNLOAD_PAGE_SIZE = 500;

/** Fetches a whole list a page at a time, so that no request of it times out on a weak signal. */
export async function fetchAllItems<Item>(
  listPage: (params: { limit: number; cursor?: string }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await listPage({ limit: DOWNLOAD_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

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
