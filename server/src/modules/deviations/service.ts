import { randomUUID } from 'node:crypto';
import {
  hasSitePermission,
  requireSitePermission,
  requireVisibleRow,
  type Actor,
} from '../../access/actor.ts';
import { requireEnabledSite } from '../../access/enabled-site.ts';
import type { RequestContext } from '../../context.ts';
import { allocateRecordNumber } from '../../database/record-numbers.ts';
import { ConflictError, ForbiddenError, ValidationError } from '../../errors/api-error.ts';
import type { ApprovalDecision } from '../approvals/approval-source.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { createApprovedText, createRejectedText, createRequestedText } from './messages.ts';
import {
  insertDeviation,
  lockDeviation,
  selectDeviation,
  selectDeviationApprovers,
  updateDeviationApprover,
  updateDeviationDecision,
  type DeviationRow,
} from './queries.ts';
import type { Deviation, DeviationAction, DeviationDetail, NewDeviation } from './schemas.ts';

function isApprover(actor: Actor, { approver, site }: Deviation): boolean {
  return approver?.id === actor.id && hasSitePermission(actor, 'deviations.decide', site.id);
}

function isRenewable({ status }: Deviation): boolean {
  return status === 'approved' || status === 'expired';
}

function listAllowedActions(actor: Actor, deviation: DeviationRow): DeviationAction[] {
  const isPending = deviation.status === 'pending';
  const canRequest = hasSitePermission(actor, 'deviations.request', deviation.site.id);
  const actions: DeviationAction[] = [];
  if (isPending && isApprover(actor, deviation)) actions.push('decide');
  if (isPending && canRequest && deviation.requester.id === actor.id)
    actions.push('changeApprover');
  if (canRequest && isRenewable(deviation) && !deviation.renewal) actions.push('renew');
  return actions;
}

export async function getDeviation(context: RequestContext, id: string): Promise<DeviationDetail> {
  const deviation = requireVisibleRow(await selectDeviation(context, id), 'deviation', id);
  return { ...deviation, allowedActions: listAllowedActions(context.actor, deviation) };
}

async function getLockedDeviation(context: RequestContext, id: string) {
  await lockDeviation(context, id);
  return getDeviation(context, id);
}

function createWrongStatusError({ id, status }: Deviation, expected: string): ConflictError {
  return new ConflictError('WRONG_STATUS', `deviation (${id}) is ${status}, not ${expected}`, {
    status,
  });
}

/** Returns the approver `approverId`. Omitting the id is valid only when nobody is eligible. */
async function requireEligibleApprover(
  context: RequestContext,
  { siteId, approverId }: { siteId: string; approverId?: string },
) {
  const approvers = await selectDeviationApprovers(context, siteId);
  if (approverId === undefined) {
    if (approvers.length === 0) return undefined;
    throw new ValidationError(
      'DEVIATION_APPROVER_REQUIRED',
      `approverId is required because siteId (${siteId}) has an eligible approver`,
      { field: 'approverId' },
    );
  }
  const approver = approvers.find((user) => user.id === approverId);
  if (!approver) {
    throw new ValidationError(
      'DEVIATION_APPROVER_NOT_ELIGIBLE',
      `approverId (${approverId}) must be another user with deviations.decide at siteId (${siteId})`,
      { field: 'approverId' },
    );
  }
  return approver;
}

async function requireRenewable(context: RequestContext, previousId: string, siteId: string) {
  const previous = await getLockedDeviation(context, previousId);
  if (previous.site.id !== siteId) {
    throw new ValidationError(
      'DEVIATION_RENEWAL_SITE_MISMATCH',
      `siteId (${siteId}) differs from the site (${previous.site.id}) of previousId`,
      { field: 'siteId' },
    );
  }
  if (!isRenewable(previous)) throw createWrongStatusError(previous, 'approved or expired');
  if (previous.renewal) {
    throw new ConflictError(
      'DEVIATION_ALREADY_RENEWED',
      `previousId (${previousId}) is already renewed by ${previous.renewal.number}`,
      { renewalId: previous.renewal.id, number: previous.renewal.number },
    );
  }
}

async function notifyApprover(context: RequestContext, deviation: Deviation) {
  if (!deviation.approver) return;
  await notifyUsers(context, {
    userIds: [deviation.approver.id],
    kind: 'approvals',
    text: createRequestedText(deviation),
    recordType: 'deviation',
    recordId: deviation.id,
  });
}

export async function createDeviation(context: RequestContext, input: NewDeviation) {
  const { id = randomUUID(), siteId, expiresAt, previousId } = input;
  requireSitePermission(context.actor, 'deviations.request', siteId);
  await requireEnabledSite(context, siteId);
  if (expiresAt <= context.today) {
    throw new ValidationError(
      'DEVIATION_EXPIRY_NOT_IN_FUTURE',
      `expiresAt (${expiresAt}) must be later than today (${context.today})`,
      { field: 'expiresAt' },
    );
  }
  await requireEligibleApprover(context, input);
  if (previousId) await requireRenewable(context, previousId, siteId);

  const number = await allocateRecordNumber(context, 'DEV');
  await insertDeviation(context, { ...input, id, number });
  await insertAuditEvents(context, [
    { recordType: 'deviation', recordId: id, action: 'requested' },
  ]);
  if (previousId) {
    await insertAuditEvents(context, [
      {
        recordType: 'deviation',
        recordId: previousId,
        action: 'renewalRequested',
        changes: [{ field: 'renewal', to: number }],
      },
    ]);
  }
  const deviation = await getDeviation(context, id);
  await notifyApprover(context, deviation);
  return deviation;
}

export async function changeDeviationApprover(
  context: RequestContext,
  id: string,
  approverId: string,
) {
  const deviation = await getLockedDeviation(context, id);
  const siteId = deviation.site.id;
  requireSitePermission(context.actor, 'deviations.request', siteId);
  if (deviation.requester.id !== context.actor.id) {
    throw new ForbiddenError('NOT_PERMITTED', `Only the requester may change deviation (${id})`);
  }
  if (deviation.status !== 'pending') throw createWrongStatusError(deviation, 'pending');
  const approver = await requireEligibleApprover(context, { siteId, approverId });
  if (approverId === deviation.approver?.id) return deviation;

  await updateDeviationApprover(context, id, approverId);
  const from = deviation.approver?.displayName ?? null;
  await insertAuditEvents(context, [
    {
      recordType: 'deviation',
      recordId: id,
      action: 'approverChanged',
      changes: [{ field: 'approver', from, to: approver?.displayName }],
    },
  ]);
  const changedDeviation = await getDeviation(context, id);
  await notifyApprover(context, changedDeviation);
  return changedDeviation;
}

export async function decideDeviation(
  context: RequestContext,
  id: string,
  { decision, comment }: ApprovalDecision,
): Promise<void> {
  const deviation = await getLockedDeviation(context, id);
  if (deviation.requester.id === context.actor.id) {
    throw new ForbiddenError('OWN_RECORD', `The requester may not decide deviation (${id})`);
  }
  if (!isApprover(context.actor, deviation)) {
    throw new ForbiddenError('NOT_PERMITTED', `Only its approver may decide deviation (${id})`);
  }
  if (deviation.status !== 'pending') throw createWrongStatusError(deviation, 'pending');

  const status = decision === 'approve' ? 'approved' : 'rejected';
  await updateDeviationDecision(context, id, { status, comment: comment || null });
  await insertAuditEvents(context, [
    { recordType: 'deviation', recordId: id, action: status, comment: comment || null },
  ]);
  await notifyUsers(context, {
    userIds: [deviation.requester.id],
    kind: 'approvals',
    text: status === 'approved' ? createApprovedText(deviation) : createRejectedText(deviation),
    recordType: 'deviation',
    recordId: id,
  });
}
