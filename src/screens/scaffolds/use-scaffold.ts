import { addDays } from 'date-fns';
import type { ScaffoldDetail } from '../../api/generated/lanyard.schemas';
import { useScaffoldQuery } from '../../api/scaffolds';
import type { QueryState } from '../../features/queries/QueryStatus';
import {
  createUnsentQuery,
  useReferences,
  type References,
} from '../../features/unsent-records/unsent-record';
import { useOperationItems, type OperationItem } from '../../outbox/use-outbox-items';

function createUnsentScaffold(
  { recordId, args: [request], createdAt, status }: OperationItem<'registerScaffold'>,
  { user, getUser, getSite }: References,
): ScaffoldDetail {
  const { siteId, tag, location, inspection } = request;
  const scaffold: ScaffoldDetail = {
    id: recordId,
    siteId,
    site: getSite(siteId),
    tag,
    location,
    tagStatus: 'red',
    state: 'not_inspected',
    redReason: null,
    lastInspectedAt: null,
    lastInspector: null,
    dueAt: null,
    dismantledAt: null,
    inspections: [],
    permits: [],
    activePermitCount: 0,
    auditEvents: [],
    allowedActions: ['inspect', 'dismantle'],
    version: 1,
    createdAt,
  };
  // A refused registration never shows as safe to use.
  if (!inspection || (inspection.result === 'green' && status === 'failed')) return scaffold;

  const inspectedAt = inspection.capturedAt ?? createdAt;
  const isGreen = inspection.result === 'green';
  const dueTime = addDays(inspectedAt, user.organization.scaffoldValidityDays);
  return {
    ...scaffold,
    tagStatus: inspection.result,
    state: isGreen ? 'in_date' : 'unsafe',
    redReason: isGreen ? null : (inspection.reason ?? null),
    lastInspectedAt: inspectedAt,
    lastInspector: getUser(user.id),
    dueAt: isGreen ? dueTime.toISOString() : null,
  };
}

/** The scaffold `id` from the server or its cached response, else from its unsent registration. */
export function useScaffold(id: string) {
  const references = useReferences();
  const [creation] = useOperationItems(['registerScaffold'], id);
  const storedQuery = useScaffoldQuery(id, { enabled: !creation });
  const query: QueryState<ScaffoldDetail> = creation
    ? createUnsentQuery(createUnsentScaffold(creation, references))
    : storedQuery;
  return { query, creation };
}
