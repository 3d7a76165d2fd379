import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { getHeadcount, listHeadcountUsers } from './generated';
import type { HeadcountUser, ListHeadcountUsersParams } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';

const POLL_INTERVAL_MS = 15_000;
const MAX_PAGE_SIZE = 100;

/** Polls while `isVisible`. */
export function useHeadcountQuery(siteId: string | undefined, isVisible: boolean) {
  return useQuery({
    queryKey: ['headcount', 'summary', siteId ?? null],
    queryFn: () => getHeadcount({ siteId }),
    refetchInterval: isVisible && POLL_INTERVAL_MS,
  });
}

/** Polls while `isVisible`. */
export function useHeadcountUserListQuery(params: ListHeadcountUsersParams, isVisible: boolean) {
  return useInfiniteQuery({
    ...createListQueryOptions('headcount', listHeadcountUsers, params),
    refetchInterval: isVisible && POLL_INTERVAL_MS,
  });
}

async function listAllOnSiteUsers(siteId: string): Promise<HeadcountUser[]> {
  const users: HeadcountUser[] = [];
  let cursor: string | undefined;
  do {
    const page = await listHeadcountUsers({ siteId, limit: MAX_PAGE_SIZE, cursor });
    users.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return users;
}

/** Every user who is clocked in at `siteId`, in one cache entry, for a muster with no connection. */
export function createOnSiteUsersQueryOptions(siteId: string) {
  return queryOptions({
    queryKey: ['headcount', 'onSiteUsers', siteId],
    queryFn: () => listAllOnSiteUsers(siteId),
  });
}

export function prefetchOnSiteUsers(siteId: string): Promise<void> {
  return queryClient.prefetchQuery(createOnSiteUsersQueryOptions(siteId));
}
