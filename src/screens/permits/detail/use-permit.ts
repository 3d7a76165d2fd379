import type { Permit } from '../../../api/generated/lanyard.schemas';
import { usePermitQuery } from '../../../api/permits';
import type { QueryState } from '../../../features/queries/QueryStatus';
import {
  createUnsentQuery,
  useReferences,
  type References,
} from '../../../features/unsent-records/unsent-record';
import { useOperationItems, type OperationItem } from '../../../outbox/use-outbox-items';

function createUnsentPermit(
  { recordId, args: [request], createdAt }: OperationItem<'createPermit'>,
  { user, getUser, getSite }: References,
): Permit {
  const { attendantId, fireWatchId, crewIds, siteId } = request;
  return {
    ...request,
    id: recordId,
    number: '',
    additionalTypes: request.additionalTypes ?? [],
    description: request.description ?? '',
    site: getSite(siteId),
    status: 'requested',
    requester: getUser(user.id),
    crew: crewIds.map(getUser),
    crewCount: crewIds.length,
    attendant: attendantId ? getUser(attendantId) : null,
    fireWatch: fireWatchId ? getUser(fireWatchId) : null,
    jha: null,
    scaffolds: [],
    approver: null,
    decidedAt: null,
    decisionComment: null,
    gasTestWaived: false,
    activatedAt: null,
    suspendedAt: null,
    suspensionCause: null,
    suspensionReason: null,
    suspender: null,
    resumedAt: null,
    closedAt: null,
    closureReason: null,
    awaitingClosureConfirmation: false,
    closureConfirmedAt: null,
    closureConfirmer: null,
    gasLimits: user.organization.gasLimits,
    gasTests: [],
    gasTestDueAt: null,
    heightChecks: [],
    heightCheckState: null,
    crewWithoutFitness: [],
    crewNotClockedIn: [],
    nearbyPermits: [],
    readiness: [],
    auditEvents: [],
    allowedActions: [],
    version: 1,
    createdAt,
  };
}

/** The permit `id` from the server or its cached response, else from its unsent request. */
export function usePermit(id: string, { isPolling }: { isPolling: boolean }) {
  const references = useReferences();
  const [creation] = useOperationItems(['createPermit'], id);
  const storedQuery = usePermitQuery(id, { isPolling, enabled: !creation });
  const query: QueryState<Permit> = creation
    ? createUnsentQuery(createUnsentPermit(creation, references))
    : storedQuery;
  return { query, creation };
}
