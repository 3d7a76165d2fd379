import { randomUUID } from 'node:crypto';
import { hasSitePermission, requireSitePermission, requireVisibleRow } from '../../access/actor.ts';
import { selectApproverIds } from '../../access/permission-holders.ts';
import type { RequestContext } from '../../context.ts';
import { mapConstraintErrors } from '../../database/database.ts';
import { lockUsers } from '../../database/user-locks.ts';
import { ConflictError, ForbiddenError } from '../../errors/api-error.ts';
import type { ApprovalDecision } from '../approvals/approval-source.ts';
import { markMissedClockOut } from '../attendance/clock-service.ts';
import { replaceAttendanceRecords } from '../attendance/correction-service.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { createDecidedText, createRequestedText } from './messages.ts';
import {
  insertRegularization,
  selectDefaultSiteId,
  selectRegularization,
  selectReplacedRecords,
  updateRegularizationDecision,
} from './queries.ts';
import type { NewRegularization, Regularization, RegularizationDetail } from './schemas.ts';
import {
  requireNoOverlap,
  resolveCorrectedShift,
  validateCorrectedDay,
} from './validation-service.ts';

const RECORD_TYPE = 'regularizationRequest';

function normalizeTimestamp(timestamp: string): string {
  return new Date(timestamp).toISOString();
}

function listApproverIds(context: RequestContext, siteId: string, requesterId: string) {
  return selectApproverIds(context, 'regularizations.decide', { siteId, requesterId });
}

export async function getRegularization(
  context: RequestContext,
  id: string,
): Promise<RegularizationDetail> {
  const { actor } = context;
  const request = requireVisibleRow(await selectRegularization(context, id), RECORD_TYPE, id);
  if (request.status !== 'pending') return { ...request, hasApprover: true, allowedActions: [] };
  const canDecide =
    request.userId !== actor.id &&
    hasSitePermission(actor, 'regularizations.decide', request.siteId);
  const hasApprover =
    canDecide || (await listApproverIds(context, request.siteId, request.userId)).length > 0;
  return { ...request, hasApprover, allowedActions: canDecide ? ['approve', 'reject'] : [] };
}

async function resolveRequestedSiteId(context: RequestContext, input: NewRegularization) {
  const siteId = input.siteId ?? (await selectDefaultSiteId(context, input.date));
  if (!siteId) throw new ForbiddenError('NOT_PERMITTED', 'The caller belongs to no site');
  requireSitePermission(context.actor, 'regularizations.request', siteId);
  return siteId;
}

export async function createRegularization(
  context: RequestContext,
  input: NewRegularization,
): Promise<RegularizationDetail> {
  const { actor } = context;
  const { id = randomUUID(), date, reason } = input;
  const day = {
    userId: actor.id,
    date,
    requestedIn: normalizeTimestamp(input.requestedIn),
    requestedOut: normalizeTimestamp(input.requestedOut),
  };
  const requestedSiteId = await resolveRequestedSiteId(context, input);
  await lockUsers(context, [actor.id]);
  await validateCorrectedDay(context, day);

  const replacedRecords = await selectReplacedRecords(context, day);
  // The site that holds the record decides its correction.
  const siteId = replacedRecords[0]?.siteId ?? requestedSiteId;
  await mapConstraintErrors(insertRegularization(context, { ...day, id, siteId, reason }), {
    regularization_requests_one_pending: () =>
      new ConflictError('REGULARIZATION_ALREADY_PENDING', `date (${date}) has a pending request`, {
        field: 'date',
      }),
  });
  // The user says that they have left, so they drop out of the headcount before any decision.
  const openRecord = replacedRecords.find((record) => record.isInOpenIndex);
  if (openRecord) await markMissedClockOut(context, openRecord.id);

  await insertAuditEvents(context, [
    { recordType: RECORD_TYPE, recordId: id, action: 'requested' },
  ]);
  await notifyUsers(context, {
    userIds: await listApproverIds(context, siteId, actor.id),
    kind: 'approvals',
    text: createRequestedText(actor.displayName, date),
    recordType: RECORD_TYPE,
    recordId: id,
  });
  return getRegularization(context, id);
}

async function applyCorrection(context: RequestContext, request: Regularization): Promise<void> {
  const { userId, siteId, date, requestedIn, requestedOut, recordedTimes } = request;
  await requireNoOverlap(context, request);
  const { shift } = await resolveCorrectedShift(context, request);
  const originalRecords = recordedTimes
    .filter((record) => record.isReplaced)
    .map(({ id, clockIn, clockOut }) => ({
      id,
      clockIn: normalizeTimestamp(clockIn),
      clockOut: clockOut && normalizeTimestamp(clockOut),
    }));
  await replaceAttendanceRecords(context, originalRecords, {
    userId,
    siteId,
    date,
    shift,
    clockIn: requestedIn,
    clockOut: requestedOut,
  });
}

export async function decideRegularization(
  context: RequestContext,
  id: string,
  input: ApprovalDecision,
): Promise<void> {
  const { actor } = context;
  const request = requireVisibleRow(await selectRegularization(context, id), RECORD_TYPE, id);
  requireSitePermission(actor, 'regularizations.decide', request.siteId);
  if (request.userId === actor.id) {
    throw new ForbiddenError('OWN_RECORD', `${RECORD_TYPE} (${id}) is the caller's own`);
  }

  await lockUsers(context, [request.userId]);
  const status = input.decision === 'approve' ? 'approved' : 'rejected';
  const comment = input.comment || null;
  const decidedFields = await updateRegularizationDecision(context, { id, status, comment });
  if (!decidedFields)
    throw new ConflictError('WRONG_STATUS', `${RECORD_TYPE} (${id}) is not pending`);
  if (status === 'approved') await applyCorrection(context, { ...request, ...decidedFields });

  await insertAuditEvents(context, [
    {
      recordType: RECORD_TYPE,
      recordId: id,
      action: status,
      changes: [{ field: 'status', from: 'pending', to: status }],
      comment,
    },
  ]);
  await notifyUsers(context, {
    userIds: [request.userId],
    kind: 'approvals',
    text: createDecidedText(status, actor.displayName, request.date),
    recordType: RECORD_TYPE,
    recordId: id,
  });
}
