import {
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import {
  activatePermit,
  amendPermit,
  assignPermitStandby,
  getPermit,
  listHeightPermits,
  listJhas,
  listPermits,
  resumePermit,
  withdrawPermit,
} from './generated';
import type {
  CreatedPermit,
  ListPermitsParams,
  Permit,
  PermitAmendment,
  PermitStandby,
  Profile,
} from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';

/** A scaffold, a JHA or another phone can suspend a permit while it is on screen. */
const POLL_INTERVAL_MS = 30_000;
const MAX_PAGE_SIZE = 100;

export const getPermitQueryKey = (id: string) => ['permits', 'detail', id];

/** The outbox stores the response to a request under this key, because only it has `hasApprover`. */
export const getCreatedPermitQueryKey = (id: string) => ['permits', 'created', id];

export function createPermitQueryOptions(id: string) {
  return queryOptions({ queryKey: getPermitQueryKey(id), queryFn: () => getPermit(id) });
}

export function createPermitListQueryOptions(filters: ListPermitsParams) {
  return createListQueryOptions('permits', listPermits, filters);
}

function createLinkableJhaQueryOptions(siteId: string) {
  return queryOptions({
    queryKey: ['permits', 'linkableJhas', siteId],
    queryFn: () => listJhas({ siteId, limit: MAX_PAGE_SIZE }),
  });
}

export function usePermitQuery(id: string, { isPolling = false, enabled = true } = {}) {
  return useQuery({
    ...createPermitQueryOptions(id),
    enabled,
    // However recent the cached copy is, the work may have been stopped since.
    refetchOnMount: 'always',
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

export function useCreatedPermitQuery(id: string) {
  return useQuery<CreatedPermit>({ queryKey: getCreatedPermitQueryKey(id), queryFn: skipToken });
}

export function usePermitListQuery(filters: ListPermitsParams, { isPolling = false } = {}) {
  return useInfiniteQuery({
    ...createPermitListQueryOptions(filters),
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

/** The latest permits as last prefetched or listed. It sends no request of its own. */
export function useCachedPermitListQuery() {
  return useInfiniteQuery({ ...createPermitListQueryOptions({}), enabled: false });
}

export function useHeightPermitListQuery(filters: ListPermitsParams) {
  return useInfiniteQuery(createListQueryOptions('heightPermits', listHeightPermits, filters));
}

export function useLinkableJhaQuery(siteId: string) {
  return useQuery(createLinkableJhaQueryOptions(siteId));
}

export async function prefetchLinkableJhas(user: Profile): Promise<void> {
  if (user.organization.disabledModules.includes('jhas')) return;
  for (const site of user.sites)
    await queryClient.prefetchQuery(createLinkableJhaQueryOptions(site.id));
}

/** A refusal means that the cached permit is out of date, so it is fetched again. */
function usePermitMutation<Input = void>(
  id: string,
  mutationFn: (input: Input) => Promise<Permit>,
) {
  const queryKey = getPermitQueryKey(id);
  return useMutation({
    mutationFn,
    onSuccess: (permit) => void queryClient.setQueryData(queryKey, permit),
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

export function useActivatePermitMutation(id: string) {
  return usePermitMutation(id, () => activatePermit(id));
}

export function useResumePermitMutation(id: string) {
  return usePermitMutation(id, (comment: string) => resumePermit(id, { comment }));
}

export function useWithdrawPermitMutation(id: string) {
  return usePermitMutation(id, (comment: string) => withdrawPermit(id, { comment }));
}

export function useAmendPermitMutation(id: string) {
  return usePermitMutation(id, (amendment: PermitAmendment) => amendPermit(id, amendment));
}

export function useAssignStandbyMutation(id: string) {
  return usePermitMutation(id, (standby: PermitStandby) => assignPermitStandby(id, standby));
}
