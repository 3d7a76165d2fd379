import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Muster, MusterEntry } from '../../api/generated/lanyard.schemas';
import { useGetUserName } from '../../features/users/use-user-options';
import { useIsOnline } from '../../store/connection-store';
import { matchesSearch } from '../../utils/search';
import { useUnsentMusterItems } from './muster-outbox';
import { formatAffiliation } from './muster-wording';
import { applyUnsentItems, getRollCallOutcome, sortByName, type RollCallEntry } from './roll-call';

/** The roll call as this phone knows it, by name. `muster` is the data of `query`. */
export function useRollCall(muster: Muster, query: UseQueryResult<Muster>) {
  const isOnline = useIsOnline();
  const getUserName = useGetUserName();
  const unsentItems = useUnsentMusterItems(muster.id);
  const sortedEntries = useMemo(() => sortByName(muster.entries ?? []), [muster.entries]);
  const entries = applyUnsentItems(sortedEntries, unsentItems, getUserName);
  const isCurrent = isOnline && !query.isError && !query.isStale && unsentItems.length === 0;
  return {
    entries,
    unsentItems,
    outcome: getRollCallOutcome({ entries, allClearAt: muster.allClearAt, isCurrent }),
  };
}

function matchesEntry(entry: MusterEntry, search: string): boolean {
  return matchesSearch(`${entry.displayName} ${formatAffiliation(entry)}`, search);
}

/** The `entries` that match `search`. The server's entries are searched once for each response. */
export function useMatchingEntries(
  muster: Muster,
  entries: RollCallEntry[],
  search: string | undefined,
) {
  const matchingIds = useMemo(
    () =>
      new Set(
        muster.entries
          ?.filter((entry) => search && matchesEntry(entry, search))
          .map((entry) => entry.personId),
      ),
    [muster.entries, search],
  );
  if (!search) return entries;
  return entries.filter((entry) =>
    entry.isUnsent ? matchesEntry(entry, search) : matchingIds.has(entry.personId),
  );
}
