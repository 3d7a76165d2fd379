import sql from 'sql-template-tag';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { ValidationError } from '../../errors/api-error.ts';
import { resolveCaptureTime } from '../../time/capture-time.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { requireAction, requireCapturedAction } from './actions.ts';
import { lockPermit, lockPermitWithLinks } from './detail-queries.ts';
import {
  createActivatedText,
  createAwaitingClosureConfirmationText,
  createClosedText,
  createDelayedSuspensionText,
  createResumedText,
  createWithdrawnText,
} from './messages.ts';
import { notifyPermitRecipients } from './notifications.ts';
import {
  createNotifiablePermit,
  getPermit,
  recordPermitEvent,
  type PermitEvent,
} from './permit-service.ts';
import { listReadiness } from './readiness.ts';
import type { NewPermitSuspension, PermitComment, StoredPermit } from './schemas.ts';
import { suspendLockedPermits } from './suspension-service.ts';
import { updateExpiredPermits, updatePermit, type PermitColumns } from './write-queries.ts';

function requireReadiness(context: RequestContext, permit: StoredPermit): void {
  const unmetItems = listReadiness(permit, context).filter((item) => item.state !== 'met');
  if (unmetItems.length === 0) return;
  const description = unmetItems.map(({ kind, state }) => `${kind}: ${state}`).join(', ');
  throw new ValidationError('PERMIT_NOT_READY', `readiness (${description}) is not met`, {
    readiness: unmetItems,
  });
}

async function applyTransition(
  context: RequestContext,
  permit: StoredPermit,
  columns: PermitColumns,
  event: PermitEvent,
) {
  await updatePermit(context, permit.id, columns);
  await recordPermitEvent(context, permit, event);
  return getPermit(context, permit.id);
}

function getClosureConfirmationColumns({ actor, now }: RequestContext): PermitColumns {
  return { closure_confirmed_at: now, closure_confirmer_id: actor.id };
}

export async function withdrawPermit(context: RequestContext, id: string, input: PermitComment) {
  const permit = await lockPermit(context, id);
  requireAction(context, permit, 'withdraw');
  return applyTransition(
    context,
    permit,
    { status: 'closed', closure_reason: 'withdrawn', closed_at: context.now },
    { action: 'withdrawn', comment: input.comment, notificationText: createWithdrawnText(permit) },
  );
}

export async function activatePermit(context: RequestContext, id: string) {
  const permit = await lockPermitWithLinks(context, id);
  requireAction(context, permit, 'activate');
  requireReadiness(context, permit);
  return applyTransition(
    context,
    permit,
    { status: 'active', activated_at: context.now },
    { action: 'activated', notificationText: createActivatedText(permit) },
  );
}

export async function suspendPermit(
  context: RequestContext,
  id: string,
  { reason, capturedAt }: NewPermitSuspension,
) {
  const { time } = resolveCaptureTime(context, capturedAt);
  const permit = await lockPermit(context, id);
  requireCapturedAction(context, permit, 'suspend', time);
  // An online suspension can wait on the lock of a resumption whose time is slightly later.
  const isResumedSince =
    time < context.now && permit.resumedAt !== null && time < new Date(permit.resumedAt);
  if (permit.status === 'active' && !isResumedSince) {
    const suspension = { cause: 'manual', reason, time } as const;
    await suspendLockedPermits(context, [createNotifiablePermit(permit)], suspension);
  } else {
    await recordPermitEvent(context, permit, {
      action: 'suspensionSuperseded',
      changes: [{ field: 'capturedAt', to: time.toISOString() }],
      comment: reason,
      notificationText: createDelayedSuspensionText(permit, reason),
    });
  }
  return getPermit(context, id);
}

export async function resumePermit(context: RequestContext, id: string, input: PermitComment) {
  const permit = await lockPermitWithLinks(context, id);
  requireAction(context, permit, 'resume');
  requireReadiness(context, permit);
  return applyTransition(
    context,
    permit,
    {
      resumed_at: context.now,
      suspended_at: null,
      suspension_cause: null,
      suspension_reason: null,
      suspender_id: null,
    },
    { action: 'resumed', comment: input.comment, notificationText: createResumedText(permit) },
  );
}

export async function closePermit(context: RequestContext, id: string, input: PermitComment) {
  const permit = await lockPermit(context, id);
  requireAction(context, permit, 'close');
  return applyTransition(
    context,
    permit,
    {
      status: 'closed',
      closure_reason: 'completed',
      closed_at: context.now,
      ...getClosureConfirmationColumns(context),
    },
    { action: 'closed', comment: input.comment, notificationText: createClosedText(permit) },
  );
}

/** Stores what reads already derive for the matching permits past their end, and returns them. */
async function storeExpiry(context: ServiceContext, condition = sql`true`) {
  const permits = await updateExpiredPermits(context, condition);
  await insertAuditEvents(
    { ...context, actor: null },
    permits.map(({ id }) => ({ recordType: 'permit', recordId: id, action: 'expired' })),
  );
  return permits;
}

export async function closeExpiredPermits(context: ServiceContext): Promise<void> {
  for (const permit of await storeExpiry(context)) {
    const createText = permit.wasActivated
      ? createAwaitingClosureConfirmationText
      : createClosedText;
    await notifyPermitRecipients(context, permit, createText(permit));
  }
}

export async function confirmClosure(context: RequestContext, id: string, input: PermitComment) {
  const permit = await lockPermit(context, id);
  requireAction(context, permit, 'confirmClosure');
  await storeExpiry(context, sql`p.id = ${id}`);
  return applyTransition(context, permit, getClosureConfirmationColumns(context), {
    action: 'closureConfirmed',
    comment: input.comment,
  });
}
