import { skipToken, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import {
  endMuster,
  getMuster,
  getMusterChanges,
  listMusters,
  startMuster,
  suspendMusterPermits,
} from './generated';
import type {
  ListMustersParams,
  Muster,
  MusterEnd,
  MusterEntry,
  NewMuster,
} from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';

/** A muster without its timeline, which has thousands of events at a large site. */
export type RollCall = Omit<Muster, 'auditEvents'>;

const ROLL_CALL_POLL_INTERVAL_MS = 5000;
/** For a report, which a delayed check-in can change, and for a user who sees only their entry. */
const SLOW_POLL_INTERVAL_MS = 15_000;
/** An older response is stale, and a stale response never shows an all-clear. */
const MAX_RESPONSE_AGE_MS = 20_000;

const getMusterQueryKey = (id: string) => ['musters', 'detail', id];

/** The outbox stores the response to a check-in under this key. It holds only that person. */
export const getAcknowledgementQueryKey = (id: string) => ['musterAcknowledgements', id];

type Acknowledgement = Pick<Muster, 'entries' | 'ownEntry'>;

// Adds each response to the earlier ones, which it would otherwise replace.
queryClient.setQueryDefaults(['musterAcknowledgements'], {
  structuralSharing(previous, next): Acknowledgement {
    const { entries, ownEntry } = next as Acknowledgement;
    const previousEntries = (previous as Acknowledgement | undefined)?.entries ?? [];
    return { entries: mergeEntries(previousEntries, entries ?? []), ownEntry };
  },
});

function getPollIntervalMs(muster: RollCall | undefined): number {
  return muster?.status === 'running' && muster.entries
    ? ROLL_CALL_POLL_INTERVAL_MS
    : SLOW_POLL_INTERVAL_MS;
}

function mergeEntries(entries: MusterEntry[], changedEntries: MusterEntry[]): MusterEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.personId, entry]));
  for (const entry of changedEntries) entriesById.set(entry.personId, entry);
  return [...entriesById.values()];
}

/** Downloads only the changes to the cached roll call, unless their checksum shows a gap. */
async function fetchRollCall(id: string): Promise<RollCall> {
  const cached = queryClient.getQueryData<RollCall>(getMusterQueryKey(id));
  if (!cached?.entries || !cached.rollCallCursor) return getMusterChanges(id);

  const changes = await getMusterChanges(id, { since: cached.rollCallCursor });
  if (!changes.entries) return changes;
  const entries = mergeEntries(cached.entries, changes.entries);
  const checksum = entries.reduce((sum, entry) => sum + entry.checksum, 0);
  return checksum === changes.rollCallChecksum ? { ...changes, entries } : getMusterChanges(id);
}

export function useRollCallQuery(id: string, { isPolling }: { isPolling: boolean }) {
  return useQuery({
    queryKey: getMusterQueryKey(id),
    queryFn: () => fetchRollCall(id),
    staleTime: MAX_RESPONSE_AGE_MS,
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => isPolling && getPollIntervalMs(state.data),
  });
}

/** What the server has returned for this phone's check-ins, which can be ahead of the last poll. */
export function useAcknowledgementQuery(id: string) {
  return useQuery<Acknowledgement>({
    queryKey: getAcknowledgementQueryKey(id),
    queryFn: skipToken,
  });
}

export function useMusterTimelineQuery(id: string, { enabled = true } = {}) {
  return useQuery({
    queryKey: ['musters', 'timeline', id],
    queryFn: async () => {
      const { number, auditEvents } = await getMuster(id);
      return { number, auditEvents };
    },
    enabled,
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
