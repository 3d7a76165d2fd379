import type {
  InspectionAnswer,
  InspectionDetail,
  NewInspectionAnswer,
} from '../../api/generated/lanyard.schemas';
import { useInspectionQuery } from '../../api/inspections';
import type { QueryState } from '../../features/queries/QueryStatus';
import {
  createUnsentQuery,
  useReferences,
  type References,
} from '../../features/unsent-records/unsent-record';
import { useOperationItems, type OperationItem } from '../../outbox/use-outbox-items';
import { calculateCompliance, countResults } from './inspection-results';

/** The fields that follow from `newAnswers`. An item keeps the task of its stored answer. */
function buildAnswerFields(
  newAnswers: NewInspectionAnswer[],
  storedAnswers: InspectionAnswer[] = [],
) {
  const counts = countResults(newAnswers);
  const answers = newAnswers.map(({ itemId, result, comment = null, photo = null }) => {
    const taskId = storedAnswers.find((answer) => answer.itemId === itemId)?.taskId ?? null;
    return { itemId, result, comment, photo, taskId };
  });
  return { ...counts, answers, compliancePercent: calculateCompliance(counts) };
}

function createUnsentInspection(
  creation: OperationItem<'submitInspection'>,
  { user, getUser, getSite }: References,
): InspectionDetail {
  const [{ siteId, templateId, templateName = '', location = null, items, answers }] =
    creation.args;
  return {
    ...buildAnswerFields(answers),
    id: creation.recordId,
    number: '',
    site: getSite(siteId),
    templateId,
    templateName,
    location,
    items,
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

/** The inspection `id` with the user's waiting corrections, or else as its unsent submission gives it. */
export function useInspection(id: string) {
  const references = useReferences();
  const [creation] = useOperationItems(['submitInspection'], id);
  const resubmission = useOperationItems(['resubmitInspection'], id).find(
    ({ status }) => status !== 'failed',
  );
  const storedQuery = useInspectionQuery(id, { enabled: !creation });

  function getQuery(): QueryState<InspectionDetail> {
    if (creation) return createUnsentQuery(createUnsentInspection(creation, references));
    const { data } = storedQuery;
    if (!resubmission || !data) return storedQuery;
    return {
      ...storedQuery,
      data: { ...data, ...buildAnswerFields(resubmission.args[1].answers, data.answers) },
    };
  }

  return { query: getQuery(), creation };
}
