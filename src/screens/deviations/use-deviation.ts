import { useDeviationQuery } from '../../api/deviations';
import type { DeviationDetail } from '../../api/generated/lanyard.schemas';
import type { QueryState } from '../../features/queries/QueryStatus';
import {
  createUnsentQuery,
  useReferences,
  type References,
} from '../../features/unsent-records/unsent-record';
import { useOperationItems, type OperationItem } from '../../outbox/use-outbox-items';

function createUnsentDeviation(
  creation: OperationItem<'createDeviation'>,
  { user, getUser, getSite }: References,
): DeviationDetail {
  const [{ siteId, standard, justification, compensatingControls, expiresAt, approverId }] =
    creation.args;
  return {
    id: creation.recordId,
    number: '',
    site: getSite(siteId),
    standard,
    justification,
    compensatingControls,
    expiresAt,
    expiringSoon: false,
    status: 'pending',
    requester: getUser(user.id),
    approver: approverId ? getUser(approverId) : null,
    hasApprover: approverId !== undefined,
    createdAt: creation.createdAt,
    decidedAt: null,
    comment: null,
    previous: null,
    renewal: null,
    auditEvents: [],
    allowedActions: [],
  };
}

/** The deviation `id` from the server or its cached response, else from its unsent request. */
export function useDeviation(id: string) {
  const references = useReferences();
  const [creation] = useOperationItems(['createDeviation'], id);
  const storedQuery = useDeviationQuery(id, { enabled: !creation });
  const query: QueryState<DeviationDetail> = creation
    ? createUnsentQuery(createUnsentDeviation(creation, references))
    : storedQuery;
  return { query, creation };
}
