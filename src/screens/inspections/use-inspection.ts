import type { InspectionDetail } from '../../api/generated/lanyard.schemas';
import { useInspectionQuery } from '../../api/inspections';
import type { QueryState } from '../../features/queries/QueryStatus';
import {
  createUnsentQuery,
  useReferences,
  type References,
} from '../../features/unsent-records/unsent-record';
import { useOperationItems, type OperationItem } from '../../outbox/use-outbox-items';
import { calculateCompliance, countResults } from './inspection-results';

function createUnsentInspection(
  creation: OperationItem<'submitInspection'>,
  { user, getUser, getSite }: References,
): InspectionDetail {
  const [{ siteId, templateId, templateName = '', location = null, items, answers }] =
    creation.args;
  const counts = countResults(answers);
  return {
    ...counts,
    id: creation.recordId,
    number: '',
    site: getSite(siteId),
    templateId,
    templateName,
    location,
    items,
    answers: answers.map(({ itemId, result, comment = null, photo = null }) => ({
      itemId,
      result,
      comment,
      photo,
      taskId: null,
    })),
    compliancePercent: calculateCompliance(counts),
    status: 'in_review',
    inspector: getUser(user.id),
    submittedAt: creation.createdAt,
    receivedAt: creation.createdAt,
    recordedOffline: false,
    reviewer: null,
    reviewComment: null,
    reviewedAt: null,
    hasReviewer: true,
    tasks: [],
    auditEvents: [],
    allowedActions: [],
  };
}

/** The inspection `id` from the server or its cached response, else from its unsent submission. */
export function useInspection(id: string) {
  const references = useReferences();
  const [creation] = useOperationItems(['submitInspection'], id);
  const storedQuery = useInspectionQuery(id, { enabled: !creation });
  const query: QueryState<InspectionDetail> = creation
    ? createUnsentQuery(createUnsentInspection(creation, references))
    : storedQuery;
  return { query, creation };
}
