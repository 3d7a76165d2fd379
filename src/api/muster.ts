import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { endMuster, getMuster, listMusters, startMuster, suspendMusterPermits } from './generated';
import type { ListMustersParams, Muster, MusterEnd, NewMuster } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';

const ROLL_CALL_POLL_INTERVAL_MS = 5000;
/** For a report, which a delayed check-in can change, and for a user who sees only their entry. */
const SLOW_POLL_INTERVAL_MS = 15_000;
/** An older response is stale, and a stale response never shows an all-clear. */
const MAX_RESPONSE_AGE_MS = 20_000;

export const getMusterQueryKey = (id: string) => ['musters', 'detail', id];

function getPollIntervalMs(muster: Muster | undefined): number {
  return muster?.status === 'running' && muster.entries
    ? ROLL_CALL_POLL_INTERVAL_MS
    : SLOW_POLL_INTERVAL_MS;
}

export function useMusterQuery(id: string, { isPolling = false } = {}) {
  return useQuery({
    queryKey: getMusterQueryKey(id),
    queryFn: () => getMuster(id),
    staleTime: MAX_RESPONSE_AGE_MS,
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => isPolling && getPollIntervalMs(state.data),
  });
}

export function useMusterListQuery(
  filters: ListMustersParams,
  { isPolling }: { isPolling: boolean },
) {
  return useInfiniteQuery({
    ...createListQueryOptions('musters', listMusters, filters),
    refetchInterval: isPolling && SLOW_POLL_INTERVAL_MS,
  });
}

function cacheMuster(muster: Muster): void {
  queryClient.setQueryData(getMusterQueryKey(muster.id), muster);
}

export function useStartMusterMutation() {
  return useMutation({
    mutationFn: (muster: NewMuster) => startMuster(muster),
    onSuccess: cacheMuster,
  });
}

export function useSuspendMusterPermitsMutation(id: string) {
  return useMutation({ mutationFn: () => suspendMusterPermits(id), onSuccess: cacheMuster });
}

export function useEndMusterMutation(id: string) {
  return useMutation({
    mutationFn: (input: MusterEnd) => endMuster(id, input),
    onSuccess: cacheMuster,
    // A refusal usually means that more people are unaccounted for than the screen shows.
    onError: () => void queryClient.invalidateQueries({ queryKey: getMusterQueryKey(id) }),
  });
}
