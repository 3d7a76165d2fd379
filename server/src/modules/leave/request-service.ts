import { randomUUID } from 'node:crypto';
import {
  hasSitePermission,
  requireSitePermission,
  requireVisibleRow,
  type Actor,
} from '../../access/actor.ts';
import { createSiteDisabledError } from '../../access/enabled-site.ts';
import { selectApproverIds } from '../../access/permission-holders.ts';
import type { RequestContext } from '../../context.ts';
import { lockUsers } from '../../database/user-locks.ts';
import { ConflictError, ForbiddenError, ValidationError } from '../../errors/api-error.ts';
import type { ApprovalDecision } from '../approvals/approval-source.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { upsertLeaveBalances } from './balance-queries.ts';
import {
  createLeaveApprovedText,
  createLeaveRejectedText,
  createLeaveRequestedText,
} from './messages.ts';
import {
  insertLeaveRequest,
  lockRequester,
  selectLeaveApprovalSummaries,
  selectLeaveCost,
  selectLeaveRequest,
  selectRequestSite,
  updateLeaveRequestOutcome,
  type LeaveOutcome,
  type LeaveRequestRow,
} from './request-queries.ts';
import { requireDeductibleDays, requireValidPeriod } from './rules.ts';
import type {
  CreatedLeaveRequest,
  LeaveCost,
  LeaveCostQuery,
  LeaveRequest,
  NewLeaveRequest,
} from './schemas.ts';
import { requireEnabledLeaveType } from './type-service.ts';
import { redactLeaveRequest } from './visibility.ts';

function listAllowedActions(
  actor: Actor,
  request: LeaveRequestRow,
): LeaveRequest['allowedActions'] {
  if (request.status !== 'pending') return [];
  if (request.user.id === actor.id) return ['cancel'];
  return hasSitePermission(actor, 'leave.decide', request.site.id) ? ['decide'] : [];
}

export async function getLeaveRequest(context: RequestContext, id: string): Promise<LeaveRequest> {
  const request = requireVisibleRow(await selectLeaveRequest(context, id), 'leaveRequest', id);
  const allowedActions = listAllowedActions(context.actor, request);
  const [approvalSummary = null] = allowedActions.includes('decide')
    ? await selectLeaveApprovalSummaries(context, [id])
    : [];
  return redactLeaveRequest(context.actor, { ...request, allowedActions, approvalSummary });
}

export async function getLeaveCost(
  context: RequestContext,
  query: LeaveCostQuery,
): Promise<LeaveCost> {
  requireValidPeriod(query);
  await requireEnabledLeaveType(context, query.leaveTypeId);
  return selectLeaveCost(context, query);
}

async function resolveSiteId(context: RequestContext, input: NewLeaveRequest): Promise<string> {
  if (input.siteId) requireSitePermission(context.actor, 'leave.request', input.siteId);
  const site = await selectRequestSite(context, input);
  if (site) return site.id;
  throw input.siteId
    ? createSiteDisabledError(input.siteId)
    : new ValidationError(
        'LEAVE_SITE_REQUIRED',
        `userId (${context.actor.id}) has no enabled site`,
      );
}

export async function createLeaveRequest(
  context: RequestContext,
  input: NewLeaveRequest,
): Promise<CreatedLeaveRequest> {
  const { actor } = context;
  const { id = randomUUID(), from, to } = input;
  const siteId = await resolveSiteId(context, input);
  await lockUsers(context, [actor.id]);
  const { days, remainingDays, hasOverlap } = await getLeaveCost(context, input);
  if (hasOverlap) {
    throw new ValidationError(
      'LEAVE_OVERLAP',
      `from (${from}) to (${to}) overlaps a pending or approved request`,
      { field: 'from' },
    );
  }
  requireDeductibleDays(days, remainingDays);

  await insertLeaveRequest(context, { ...input, id, siteId, days });
  const record = { recordType: 'leaveRequest', recordId: id } as const;
  await insertAuditEvents(context, [
    { ...record, action: 'requested', changes: [{ field: 'days', to: days }, { field: 'reason' }] },
  ]);
  const request = await getLeaveRequest(context, id);
  const userIds = await selectApproverIds(context, 'leave.decide', {
    siteId,
    requesterId: actor.id,
  });
  const text = createLeaveRequestedText(request);
  await notifyUsers(context, { ...record, userIds, kind: 'approvals', text });
  return { ...request, hasApprover: userIds.length > 0 };
}

/** Reads the request after taking its user's lock, so its status and balance are current. */
async function lockLeaveRequest(context: RequestContext, id: string): Promise<LeaveRequestRow> {
  await lockRequester(context, id);
  return requireVisibleRow(await selectLeaveRequest(context, id), 'leaveRequest', id);
}

async function recordOutcome(
  context: RequestContext,
  request: LeaveRequestRow,
  outcome: LeaveOutcome,
): Promise<void> {
  const { id, status } = request;
  if (!(await updateLeaveRequestOutcome(context, request, outcome))) {
    throw new ConflictError('WRONG_STATUS', `status (${status}) of id (${id}) must be pending`, {
      status,
    });
  }
  // The comment can quote the private reason, so it stays out of the audit log.
  const changes = [{ field: 'status', from: status, to: outcome.status }];
  await insertAuditEvents(context, [
    { recordType: 'leaveRequest', recordId: id, action: outcome.status, changes },
  ]);
}

export async function cancelLeaveRequest(context: RequestContext, id: string) {
  const request = await lockLeaveRequest(context, id);
  if (request.user.id !== context.actor.id) {
    throw new ForbiddenError('NOT_PERMITTED', `Only the requester can cancel leaveRequest (${id})`);
  }
  await recordOutcome(context, request, { status: 'cancelled' });
  return getLeaveRequest(context, id);
}

async function deductLeaveDays(context: RequestContext, request: LeaveRequestRow): Promise<void> {
  requireDeductibleDays(request.days, request.remainingDays);
  const balance = {
    userId: request.user.id,
    leaveTypeId: request.leaveType.id,
    remainingDays: request.remainingDays - request.days,
  };
  await upsertLeaveBalances(context, [balance], { leaveRequestId: request.id });
}

export async function decideLeaveRequest(
  context: RequestContext,
  id: string,
  { decision, comment }: ApprovalDecision,
): Promise<void> {
  const { actor } = context;
  const request = await lockLeaveRequest(context, id);
  if (request.user.id === actor.id) {
    throw new ForbiddenError('OWN_RECORD', `The requester cannot decide leaveRequest (${id})`);
  }
  requireSitePermission(actor, 'leave.decide', request.site.id);

  const isApproved = decision === 'approve';
  const status = isApproved ? 'approved' : 'rejected';
  await recordOutcome(context, request, { status, approverId: actor.id, comment });
  if (isApproved) await deductLeaveDays(context, request);
  await notifyUsers(context, {
    userIds: [request.user.id],
    kind: 'approvals',
    text: isApproved ? createLeaveApprovedText(request) : createLeaveRejectedText(request),
    recordType: 'leaveRequest',
    recordId: id,
  });
}
