import { randomUUID } from 'node:crypto';
import { requireSitePermission } from '../../access/actor.ts';
import { createSiteDisabledError } from '../../access/enabled-site.ts';
import { selectApproverIds } from '../../access/permission-holders.ts';
import { requireSiteMembers } from '../../access/site-members.ts';
import type { RequestContext } from '../../context.ts';
import { allocateRecordNumber } from '../../database/record-numbers.ts';
import { requireCurrentVersion, ValidationError } from '../../errors/api-error.ts';
import type { ApprovalDecision } from '../approvals/approval-source.ts';
import { listFieldChanges } from '../audit/changes.ts';
import { listParticipantIds, requireAction } from './actions.ts';
import { lockPermit, selectPermit } from './detail-queries.ts';
import { createApprovedText, createRejectedText, createRequestedText } from './messages.ts';
import { getPermit, recordPermitEvent } from './permit-service.ts';
import { getScaffoldReadiness, isGasTestWaivable } from './readiness.ts';
import type { NewPermit, PermitStandby } from './schemas.ts';
import {
  insertPermit,
  lockSiteScaffolds,
  selectRequestState,
  updatePermit,
} from './write-queries.ts';

export function requireValidPeriod({ now }: RequestContext, start: string, end: string): void {
  if (new Date(end) <= new Date(start)) {
    const message = `end (${end}) must be later than start (${start})`;
    throw new ValidationError('PERMIT_END_BEFORE_START', message, { field: 'end' });
  }
  if (new Date(end) <= now) {
    const message = `end (${end}) must be later than now (${now.toISOString()})`;
    throw new ValidationError('PERMIT_END_PASSED', message, { field: 'end' });
  }
}

export async function requireStandbyAtSite(
  context: RequestContext,
  siteId: string,
  input: PermitStandby,
) {
  for (const field of ['attendantId', 'fireWatchId'] as const) {
    const userId = input[field];
    if (userId) await requireSiteMembers(context, { siteId, userIds: [userId], field });
  }
}

async function requireUsableScaffolds(context: RequestContext, siteId: string, ids: string[]) {
  const scaffolds = await lockSiteScaffolds(context, siteId, ids);
  for (const scaffoldId of ids) {
    const scaffold = scaffolds.find(({ id }) => id === scaffoldId);
    const state = scaffold ? getScaffoldReadiness(scaffold) : 'missing';
    if (state === 'met') continue;
    throw new ValidationError(
      'PERMIT_SCAFFOLD_UNAVAILABLE',
      `scaffoldId (${scaffoldId}) has state (${state}) at siteId (${siteId})`,
      { field: 'scaffoldIds', scaffoldId, tag: scaffold?.tag, state },
    );
  }
}

export async function createPermit(context: RequestContext, input: NewPermit) {
  const { actor } = context;
  const { siteId, jhaId } = input;
  requireSitePermission(actor, 'permits.request', siteId);
  requireValidPeriod(context, input.start, input.end);
  const { isSiteDisabled, isJhaAvailable } = await selectRequestState(context, input);
  if (isSiteDisabled) throw createSiteDisabledError(siteId);
  if (jhaId && !isJhaAvailable) {
    const message = `jhaId (${jhaId}) must be a visible JHA of siteId (${siteId})`;
    throw new ValidationError('PERMIT_JHA_UNAVAILABLE', message, { field: 'jhaId' });
  }
  await requireSiteMembers(context, { siteId, userIds: input.crewIds, field: 'crewIds' });
  await requireStandbyAtSite(context, siteId, input);
  await requireUsableScaffolds(context, siteId, input.scaffoldIds ?? []);

  const id = input.id ?? randomUUID();
  await insertPermit(context, { ...input, id, number: await allocateRecordNumber(context, 'PTW') });
  const permit = await selectPermit(context, id);
  const approverIds = await selectApproverIds(context, 'permits.decide', {
    siteId,
    requesterId: actor.id,
  });
  await recordPermitEvent(context, permit, {
    action: 'requested',
    notificationText: createRequestedText(permit, actor.displayName),
    recipientIds: approverIds,
  });
  return { ...(await getPermit(context, id)), hasApprover: approverIds.length > 0 };
}

export async function decidePermit(context: RequestContext, id: string, input: ApprovalDecision) {
  const permit = await lockPermit(context, id);
  requireAction(context, permit, 'decide');
  if (input.version !== undefined) requireCurrentVersion(input.version, permit.version);
  const { comment = '' } = input;
  const isApproved = input.decision === 'approve';
  const status = isApproved ? 'approved' : 'rejected';
  const gasTestWaived = isApproved && input.gasTestWaived === true && isGasTestWaivable(permit);
  await updatePermit(context, id, {
    status,
    approver_id: context.actor.id,
    decided_at: context.now,
    decision_comment: comment || null,
    gas_test_waived: gasTestWaived,
  });
  await recordPermitEvent(context, permit, {
    action: status,
    changes: listFieldChanges({ gasTestWaived: false }, { gasTestWaived }),
    comment,
    notificationText: isApproved ? createApprovedText(permit) : createRejectedText(permit, comment),
    recipientIds: isApproved ? listParticipantIds(permit) : [permit.requester.id],
  });
}
