import { millisecondsInHour } from 'date-fns/constants';
import { useConnectionStore } from '../store/connection-store';
import { getCurrentUser } from '../store/session-store';
import { isRequestError } from './errors';
import { listPermits } from './generated';
import type {
  ListPermitsParams,
  Permit,
  PermitSummary,
  Profile,
} from './generated/lanyard.schemas';
import { listAllItems } from './list-all-items';
import { createPermitListQueryOptions, createPermitQueryOptions } from './permits';
import { queryClient } from './query-client';

/** In the order of the workflow, so that a permit that advances between two requests is not missed. */
const CURRENT_PERMIT_FILTERS: ListPermitsParams[] = [
  { status: 'approved' },
  { state: 'live' },
  { state: 'awaiting_closure_confirmation' },
];

/** A supervisor can have hundreds of permits, which are too many to fetch on every prefetch. */
const MAX_SITE_PERMIT_AGE_MS = millisecondsInHour;

const COMPARED_FIELDS = ['status', 'suspendedAt', 'end', 'crewCount', 'heightCheckState'] as const;

function isCached(summary: PermitSummary, maxAgeMs: number): boolean {
  const state = queryClient.getQueryState(createPermitQueryOptions(summary.id).queryKey);
  const permit = state?.data;
  if (!permit || Date.now() - state.dataUpdatedAt >= maxAgeMs) return false;
  return COMPARED_FIELDS.every((field) => permit[field] === summary[field]);
}

/** Fetches every page of each list, and caches it for the list screen. */
async function fetchCurrentPermits(
  userId: string,
  scope: ListPermitsParams,
): Promise<PermitSummary[]> {
  const permits: PermitSummary[] = [];
  for (const stateFilters of CURRENT_PERMIT_FILTERS) {
    const filters = { ...stateFilters, ...scope };
    const items = await listAllItems(listPermits, filters);
    // The response can arrive after a sign-out has cleared the cache.
    if (getCurrentUser()?.id !== userId) return [];
    queryClient.setQueryData(createPermitListQueryOptions(filters).queryKey, {
      pages: [{ items, nextCursor: null }],
      pageParams: [undefined],
    });
    permits.push(...items);
  }
  return permits;
}

/** Drops the copies that still show a permit as open after it has left every current list. */
function removeOutdatedPermits(currentPermits: PermitSummary[]): void {
  const currentIds = new Set(currentPermits.map(({ id }) => id));
  const filters = { queryKey: ['permits', 'detail'], type: 'inactive' } as const;
  for (const [queryKey, permit] of queryClient.getQueriesData<Permit>(filters)) {
    if (!permit || currentIds.has(permit.id)) continue;
    if (['approved', 'active'].includes(permit.status) || permit.awaitingClosureConfirmation)
      queryClient.removeQueries({ queryKey });
  }
}

/** Caches every permit that `user` may have to show, check, stop or hand back without a connection. */
export async function prefetchCurrentPermits({ id: userId, permissions }: Profile): Promise<void> {
  const canStopAny = permissions.includes('permits.run') || permissions.includes('permits.decide');
  const isReader = !canStopAny && permissions.includes('safetyRecords.read');
  let permits: PermitSummary[];
  try {
    permits = await fetchCurrentPermits(userId, isReader ? { mine: true } : {});
  } catch (error) {
    // The cache stays as it is until the next prefetch.
    if (isRequestError(error)) return;
    throw error;
  }
  if (!isReader) removeOutdatedPermits(permits);

  const isActive = (permit: PermitSummary) => permit.status === 'active';
  for (const permit of [
    ...permits.filter(isActive),
    ...permits.filter((each) => !isActive(each)),
  ]) {
    if (!useConnectionStore.getState().isOnline) return;
    if (!isCached(permit, canStopAny ? MAX_SITE_PERMIT_AGE_MS : 0))
      await queryClient.prefetchQuery({ ...createPermitQueryOptions(permit.id), staleTime: 0 });
  }
  await queryClient.prefetchInfiniteQuery(createPermitListQueryOptions({}));
}
