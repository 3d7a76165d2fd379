import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { MusterEntry } from '../../api/generated/lanyard.schemas';
import { useAcknowledgementQuery, type RollCall } from '../../api/muster';
import { useGetUserName } from '../../features/users/use-user-options';
import { useIsOnline } from '../../store/connection-store';
import { matchesSearch } from '../../utils/search';
import { useUnsentMusterItems } from './muster-outbox';
import { formatAffiliation } from './muster-wording';
import {
  applyAcknowledgedEntries,
  applyUnsentItems,
  getRollCallOutcome,
  sortByName,
  type RollCallEntry,
} from './roll-call';

/** The roll call as this phone knows it, by name. `muster` is the data of `query`. */
export function useRollCall(muster: RollCall, query: UseQueryResult<RollCall>) {
  const isOnline = useIsOnline();
  const getUserName = useGetUserName();
  const unsentItems = useUnsentMusterItems(muster.id);
  const acknowledgedEntries = useAcknowledgementQuery(muster.id).data?.entries;
  const serverEntries = useMemo(
    () => sortByName(applyAcknowledgedEntries(muster.entries ?? [], acknowledgedEntries ?? [])),
    [muster.entries, acknowledgedEntries],
  );
  const entries = applyUnsentItems(serverEntries, unsentItems, getUserName);
  const isCurrent = isOnline && !query.isError && !query.isStale && unsentItems.length === 0;
  return {
    serverEntries,
    entries,
    unsentItems,
    outcome: getRollCallOutcome({ entries, allClearAt: muster.allClearAt, isCurrent }),
  };
}

function matchesEntry(entry: MusterEntry, search: string): boolean {
  return matchesSearch(`${entry.displayName} ${formatAffiliation(entry)}`, search);
}

/** The `entries` that match `search`. `serverEntries` are searched once for each response. */
export function useMatchingEntries(
  serverEntries: MusterEntry[],
  entries: RollCallEntry[],
  search: string | undefined,
) {
  const matchingIds = useMemo(
    () =>
      new Set(
        serverEntries
          .filter((entry) => search && matchesEntry(entry, search))
          .map((entry) => entry.personId),
      ),
    [serverEntries, search],
  );
  if (!search) return entries;
  return entries.filter((entry) =>
    entry.isUnsent ? matchesEntry(entry, search) : matchingIds.has(entry.personId),
  );
}
