import { randomUUID } from 'expo-crypto';
import { getScaffoldQueryKey } from '../../api/scaffolds';
import { useOperationItems } from '../../outbox/use-outbox-items';

/**
 * Outbox options for an inspection or dismantling of the scaffold `scaffoldId`. Each is its own
 * record, so that a refused one cannot hold back a later red tag, unless it must wait for the
 * scaffold's registration.
 */
export function createReportOptions(scaffoldId: string, { isUnsent }: { isUnsent: boolean }) {
  return {
    recordId: isUnsent ? scaffoldId : randomUUID(),
    orderKey: scaffoldId,
    resultQueryKey: getScaffoldQueryKey(scaffoldId),
  };
}

export function useUnsentReports(scaffoldId: string) {
  return useOperationItems(['inspectScaffold', 'dismantleScaffold']).filter(
    ({ args: [id] }) => id === scaffoldId,
  );
}
