import type {
  Incident,
  IncidentEdit,
  InjuredPerson,
  InjuredPersonEdit,
} from '../../api/generated/lanyard.schemas';
import { useIncidentQuery } from '../../api/incidents';
import type { QueryState } from '../../features/queries/QueryStatus';
import {
  createUnsentQuery,
  useReferences,
  type References,
} from '../../features/unsent-records/unsent-record';
import { useOperationItems, type OperationItem } from '../../outbox/use-outbox-items';

function createInjuredPerson(
  { userId, visitorName, outcome = null, dayCount = null }: Partial<InjuredPersonEdit>,
  { getUser }: References,
): InjuredPerson {
  return {
    user: userId ? getUser(userId) : null,
    visitorName: visitorName ?? null,
    outcome,
    dayCount,
  };
}

function createUnsentIncident(
  creation: OperationItem<'reportIncident'>,
  references: References,
): Incident {
  const { user, getUser, getSite } = references;
  const [report] = creation.args;
  const { type, severity, description, lat, lng, injured = [], photos = [] } = report;
  return {
    id: creation.recordId,
    number: '',
    type,
    severity,
    description,
    lat,
    lng,
    photos,
    status: 'submitted',
    site: getSite(report.siteId),
    reporter: getUser(user.id),
    occurredAt: report.occurredAt ?? report.capturedAt ?? creation.createdAt,
    injured: injured.map((person) => createInjuredPerson(person, references)),
    injuredCount: injured.length,
    investigator: null,
    investigatorCandidates: [],
    psmTier: null,
    rootCause: null,
    tasks: [],
    taskCount: 0,
    openTaskCount: 0,
    deletedTaskEvents: [],
    closureBlockers: { isRootCauseMissing: true, openTaskIds: [] },
    createdAt: creation.createdAt,
    capturedAt: null,
    closedAt: null,
    version: 1,
    auditEvents: [],
    allowedActions: ['addPhotos', 'comment'],
  };
}

function applyUnsentEdit(
  incident: Incident,
  { injured, rootCause, ...fields }: IncidentEdit,
  references: References,
): Incident {
  return {
    ...incident,
    ...fields,
    ...(rootCause !== undefined && { rootCause: rootCause || null }),
    ...(injured && {
      injured: injured.map((person) => createInjuredPerson(person, references)),
      injuredCount: injured.length,
    }),
    // A second edit would carry the same version as this one, and conflict with it.
    allowedActions: incident.allowedActions.filter((action) => action !== 'edit'),
  };
}

/** The incident `id` with the user's waiting findings, or else as its unsent report gives it. */
export function useIncident(id: string) {
  const references = useReferences();
  const [creation] = useOperationItems(['reportIncident'], id);
  const edit = useOperationItems(['editIncident'], id).find(({ status }) => status !== 'failed');
  const storedQuery = useIncidentQuery(id, { enabled: !creation });

  function getQuery(): QueryState<Incident> {
    if (creation) return createUnsentQuery(createUnsentIncident(creation, references));
    if (!edit || !storedQuery.data) return storedQuery;
    return { ...storedQuery, data: applyUnsentEdit(storedQuery.data, edit.args[1], references) };
  }

  return { query: getQuery(), creation };
}
