import { randomUUID } from 'expo-crypto';
import type { Permit } from '../../api/generated/lanyard.schemas';
import { getPermitQueryKey } from '../../api/permits';
import { useOperationItems } from '../../outbox/use-outbox-items';

/**
 * Outbox options for a report on the permit `permitId`. Each report is its own record, so that a
 * refused one cannot hold back a later suspension or failed check.
 */
export function createReportOptions(permitId: string) {
  return {
    recordId: randomUUID(),
    orderKey: permitId,
    resultQueryKey: getPermitQueryKey(permitId),
  };
}

/** The unsent reports on the permit `permitId`, or on every permit. */
export function useUnsentReports(permitId?: string) {
  return useOperationItems([
    'suspendPermit',
    'recordGasTest',
    'recordHeightCheck',
    'closePermit',
    'confirmPermitClosure',
  ]).filter(({ args: [id] }) => !permitId || id === permitId);
}

/** Removes the closure actions while a closure is in the outbox, because a second one is refused. */
export function applyUnsentClosure(
  permit: Permit,
  unsentReports: ReturnType<typeof useUnsentReports>,
): Permit {
  const hasUnsentClosure = unsentReports.some(
    ({ operation }) => operation === 'closePermit' || operation === 'confirmPermitClosure',
  );
  if (!hasUnsentClosure) return permit;
  const allowedActions = permit.allowedActions.filter(
    (action) => action !== 'close' && action !== 'confirmClosure',
  );
  return { ...permit, allowedActions };
}
