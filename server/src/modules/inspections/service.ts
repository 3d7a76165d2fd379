import { randomUUID } from 'node:crypto';
import {
  hasSitePermission,
  requireSitePermission,
  requireVisibleRow,
  type Actor,
} from '../../access/actor.ts';
import { requireEnabledSite } from '../../access/enabled-site.ts';
import { selectApproverIds, selectPermissionHolderIds } from '../../access/permission-holders.ts';
import type { RequestContext } from '../../context.ts';
import { allocateRecordNumber } from '../../database/record-numbers.ts';
import { ConflictError, ForbiddenError, NotFoundError } from '../../errors/api-error.ts';
import { resolveCaptureTime } from '../../time/capture-time.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import type { FieldChange } from '../audit/schemas.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { saveAnswers } from './answer-service.ts';
import { selectChecklistTemplate } from './checklist-queries.ts';
import { createAcceptedText, createReturnedText, createReviewRequestText } from './messages.ts';
import {
  insertInspection,
  lockInspection,
  selectInspection,
  updateInspectionReview,
} from './queries.ts';
import type {
  Inspection,
  InspectionAction,
  InspectionDetail,
  InspectionResubmission,
  InspectionStatus,
  NewInspection,
  NewInspectionAnswer,
} from './schemas.ts';

function listAllowedActions(
  actor: Actor,
  { status, inspector, site }: Inspection,
): InspectionAction[] {
  if (inspector.id === actor.id) {
    const canRun = hasSitePermission(actor, 'inspections.run', site.id);
    return status === 'returned' && canRun ? ['resubmit'] : [];
  }
  const canReview = hasSitePermission(actor, 'inspections.review', site.id);
  return status === 'in_review' && canReview ? ['accept', 'return'] : [];
}

export async function getInspection(
  context: RequestContext,
  id: string,
): Promise<InspectionDetail> {
  const inspection = requireVisibleRow(await selectInspection(context, id), 'inspection', id);
  return { ...inspection, allowedActions: listAllowedActions(context.actor, inspection) };
}

async function getLockedInspection(context: RequestContext, id: string) {
  await lockInspection(context, id);
  return getInspection(context, id);
}

function requireStatus({ id, status }: Inspection, expectedStatus: InspectionStatus): void {
  if (status !== expectedStatus) {
    const message = `inspection (${id}) is ${status}, not ${expectedStatus}`;
    throw new ConflictError('WRONG_STATUS', message, { status });
  }
}

/** The user who returned the inspection, if they may still review it; otherwise the site's. */
async function selectReviewerIds(
  context: RequestContext,
  siteId: string,
  previousReviewerId: string | undefined,
): Promise<string[]> {
  if (previousReviewerId) {
    const holderIds = await selectPermissionHolderIds(context, 'inspections.review', siteId);
    if (holderIds.includes(previousReviewerId)) return [previousReviewerId];
  }
  return selectApproverIds(context, 'inspections.review', {
    siteId,
    requesterId: context.actor.id,
  });
}

async function requestReview(
  context: RequestContext,
  inspection: Inspection,
  previousReviewerId?: string,
) {
  await notifyUsers(context, {
    userIds: await selectReviewerIds(context, inspection.site.id, previousReviewerId),
    kind: 'safety',
    text: createReviewRequestText(inspection),
    recordType: 'inspection',
    recordId: inspection.id,
  });
}

/** The checklist may have been edited or archived since the inspection started offline. */
export async function submitInspection(context: RequestContext, input: NewInspection) {
  const { id = randomUUID(), siteId, templateId, items } = input;
  requireSitePermission(context.actor, 'inspections.run', siteId);
  await requireEnabledSite(context, siteId);
  const captureTime = resolveCaptureTime(context, input.capturedAt);
  const template = await selectChecklistTemplate(context, templateId);
  if (!template) throw new NotFoundError('checklistTemplate', templateId);

  const number = await allocateRecordNumber(context, 'INS');
  const templateName = input.templateName ?? template.name;
  await insertInspection(context, { ...input, id, number, templateName, captureTime });
  await insertAuditEvents(context, [
    { recordType: 'inspection', recordId: id, action: 'submitted' },
  ]);
  await saveAnswers(context, { id, siteId, items, taskIdsByItemId: new Map() }, input.answers);

  const inspection = await getInspection(context, id);
  await requestReview(context, inspection);
  return inspection;
}

/** One change for each item whose result differs, named by the item's number in the checklist. */
function listResultChanges(inspection: InspectionDetail, newAnswers: NewInspectionAnswer[]) {
  return inspection.answers.flatMap(({ itemId, result }, index): FieldChange[] => {
    const newResult = newAnswers.find((answer) => answer.itemId === itemId)?.result;
    return newResult === result
      ? []
      : [{ field: `item.${index + 1}`, from: result, to: newResult }];
  });
}

function mapTaskIdsByItemId({ answers, tasks }: InspectionDetail): Map<string, string> {
  const taskIdsByItemId = new Map<string, string>();
  for (const { itemId, taskId } of answers) {
    if (taskId && tasks.some((task) => task.id === taskId)) taskIdsByItemId.set(itemId, taskId);
  }
  return taskIdsByItemId;
}

export async function resubmitInspection(
  context: RequestContext,
  id: string,
  { answers, comment }: InspectionResubmission,
) {
  const returned = await getLockedInspection(context, id);
  const siteId = returned.site.id;
  requireSitePermission(context.actor, 'inspections.run', siteId);
  if (returned.inspector.id !== context.actor.id) {
    throw new ForbiddenError('NOT_PERMITTED', `Only its inspector may resubmit inspection (${id})`);
  }
  requireStatus(returned, 'returned');

  await insertAuditEvents(context, [
    {
      recordType: 'inspection',
      recordId: id,
      action: 'resubmitted',
      changes: listResultChanges(returned, answers),
      comment: comment || null,
    },
  ]);
  const taskIdsByItemId = mapTaskIdsByItemId(returned);
  await saveAnswers(context, { id, siteId, items: returned.items, taskIdsByItemId }, answers);

  const inspection = await getInspection(context, id);
  await requestReview(context, inspection, returned.reviewer?.id);
  return inspection;
}

export async function reviewInspection(
  context: RequestContext,
  id: string,
  { status, comment }: { status: 'accepted' | 'returned'; comment?: string },
) {
  const inspection = await getLockedInspection(context, id);
  requireSitePermission(context.actor, 'inspections.review', inspection.site.id);
  if (inspection.inspector.id === context.actor.id) {
    throw new ForbiddenError('OWN_RECORD', `The inspector may not review inspection (${id})`);
  }
  requireStatus(inspection, 'in_review');

  await updateInspectionReview(context, id, { status, comment: comment || null });
  await insertAuditEvents(context, [
    { recordType: 'inspection', recordId: id, action: status, comment: comment || null },
  ]);
  const createText = status === 'accepted' ? createAcceptedText : createReturnedText;
  await notifyUsers(context, {
    userIds: [inspection.inspector.id],
    kind: 'safety',
    text: createText(inspection, context.actor.displayName),
    recordType: 'inspection',
    recordId: id,
  });
  return getInspection(context, id);
}
