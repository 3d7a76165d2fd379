import type { Observation } from '../../api/generated/lanyard.schemas';
import { useObservationQuery } from '../../api/observations';
import type { QueryState } from '../../features/queries/QueryStatus';
import {
  createUnsentQuery,
  useReferences,
  type References,
} from '../../features/unsent-records/unsent-record';
import { useFormatters } from '../../features/use-formatters';
import { useOperationItems, type OperationItem } from '../../outbox/use-outbox-items';

function createUnsentObservation(
  creation: OperationItem<'reportObservation'>,
  { user, getUser, getSite }: References,
  getLocalDate: (timestamp: string) => string,
): Observation {
  const [{ kind, category, lat, lng, siteId, note = '', photos = [] }] = creation.args;
  return {
    id: creation.recordId,
    kind,
    category,
    note,
    lat,
    lng,
    photos,
    site: getSite(siteId),
    anonymous: false,
    reporter: getUser(user.id),
    observedOn: getLocalDate(creation.createdAt),
    observedAt: creation.createdAt,
    receivedAt: null,
    tasks: [],
    taskCount: 0,
    openTaskCount: 0,
    auditEvents: [],
    allowedActions: ['comment'],
  };
}

/** The observation `id` from the server or its cached response, else from its unsent named report. */
export function useObservation(id: string) {
  const references = useReferences();
  const { getLocalDate } = useFormatters();
  const [creation] = useOperationItems(['reportObservation'], id);
  const storedQuery = useObservationQuery(id, { enabled: !creation });
  const query: QueryState<Observation> = creation
    ? createUnsentQuery(createUnsentObservation(creation, references, getLocalDate))
    : storedQuery;
  return { query, creation };
}
