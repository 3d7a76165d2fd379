import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { getHeadcount, listHeadcountUsers } from './generated';
import type { ListHeadcountUsersParams } from './generated/lanyard.schemas';
import { listAllItems } from './list-all-items';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';

const POLL_INTERVAL_MS = 15_000;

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

/** Every user who is clocked in at `siteId`, in one cache entry, for a muster with no connection. */
export function createOnSiteUsersQueryOptions(siteId: string) {
  return queryOptions({
    queryKey: ['headcount', 'onSiteUsers', siteId],
    queryFn: () => listAllItems(listHeadcountUsers, { siteId }),
  });
}

export function prefetchOnSiteUsers(siteId: string): Promise<void> {
  return queryClient.prefetchQuery(createOnSiteUsersQueryOptions(siteId));
}
