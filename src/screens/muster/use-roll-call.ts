import type { UseQueryResult } from '@tanstack/react-query';
import type { Muster } from '../../api/generated/lanyard.schemas';
import { useGetUserName } from '../../features/users/use-user-options';
import { useIsOnline } from '../../store/connection-store';
import { useUnsentMusterItems } from './muster-outbox';
import { applyUnsentItems, getRollCallOutcome } from './roll-call';

/** The roll call as this phone knows it. `muster` is the data of `query`. */
export function useRollCall(muster: Muster, query: UseQueryResult<Muster>) {
  const isOnline = useIsOnline();
  const getUserName = useGetUserName();
  const unsentItems = useUnsentMusterItems(muster.id);
  const entries = applyUnsentItems(muster.entries ?? [], unsentItems, getUserName);
  const isCurrent = isOnline && !query.isError && !query.isStale && unsentItems.length === 0;
  return {
    entries,
    unsentItems,
    outcome: getRollCallOutcome({ entries, allClearAt: muster.allClearAt, isCurrent }),
  };
}
