import { randomUUID } from 'node:crypto';
import { requireSitePermission } from '../../access/actor.ts';
import { selectPermissionHolderIds } from '../../access/permission-holders.ts';
import type { RequestContext } from '../../context.ts';
import { allocateRecordNumber } from '../../database/record-numbers.ts';
import { ConflictError, ValidationError } from '../../errors/api-error.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { suspendPermitsOfSite } from '../permits/suspension-service.ts';
import { insertInitialEntries, upsertLateClockIns } from './entry-queries.ts';
import { createEndedText } from './messages.ts';
import { notifyOfMuster, notifyOfStart } from './notifications.ts';
import {
  insertMuster,
  lockMuster,
  selectMuster,
  selectRunningMusterId,
  updateMusterEnd,
  updateSuspendedPermitCount,
  type LockedMuster,
} from './queries.ts';
import { getMuster } from './read-service.ts';
import type { Muster, MusterEnd, NewMuster } from './schemas.ts';

/** Throws 409 unless `muster` is running, or was still running at the capture time `time`. */
export function requireRunning(muster: LockedMuster, time?: Date): void {
  const { id, endedAt } = muster;
  if (endedAt === null || (time && time < new Date(endedAt))) return;
  throw new ConflictError('MUSTER_ENDED', `muster (${id}) ended at (${endedAt})`, { endedAt });
}

async function suspendSitePermits(context: RequestContext, muster: LockedMuster): Promise<void> {
  const permitCount = await suspendPermitsOfSite(context, muster.siteId, muster.number);
  if (permitCount === 0) return;
  await updateSuspendedPermitCount(context, muster.id, permitCount);
  await insertAuditEvents(context, [
    {
      recordType: 'muster',
      recordId: muster.id,
      action: 'permitsSuspended',
      changes: [{ field: 'suspendedPermitCount', to: permitCount }],
    },
  ]);
}

export async function startMuster(context: RequestContext, input: NewMuster): Promise<Muster> {
  const { siteId } = input;
  requireSitePermission(context.actor, 'muster.run', siteId);
  const id = input.id ?? randomUUID();
  const number = await allocateRecordNumber(context, 'MUS');
  if (!(await insertMuster(context, { ...input, id, number }))) {
    throw new ConflictError('MUSTER_ALREADY_RUNNING', `siteId (${siteId}) has a running muster`, {
      musterId: await selectRunningMusterId(context, siteId),
    });
  }

  const muster = await lockMuster(context, id);
  const listedIds = await insertInitialEntries(context, id);
  const runnerIds = await selectPermissionHolderIds(context, 'muster.run', siteId);
  await insertAuditEvents(context, [{ recordType: 'muster', recordId: id, action: 'started' }]);
  await notifyOfStart(context, muster, [...listedIds, ...runnerIds]);
  if (input.suspendPermits) await suspendSitePermits(context, muster);
  return getMuster(context, id);
}

export async function suspendMusterPermits(context: RequestContext, id: string): Promise<Muster> {
  const muster = await lockMuster(context, id);
  requireSitePermission(context.actor, 'muster.run', muster.siteId);
  requireRunning(muster);
  await suspendSitePermits(context, muster);
  return getMuster(context, id);
}

export async function endMuster(context: RequestContext, id: string, input: MusterEnd) {
  const muster = await lockMuster(context, id);
  requireSitePermission(context.actor, 'muster.run', muster.siteId);
  requireRunning(muster);
  await upsertLateClockIns(context, id);

  const { unaccountedCount } = await selectMuster(context, id);
  const { acknowledgedUnaccountedCount: acknowledgedCount } = input;
  const comment = input.comment || null;
  if (unaccountedCount > acknowledgedCount) {
    throw new ConflictError(
      'MUSTER_HAS_UNACCOUNTED',
      `unaccountedCount (${unaccountedCount}) exceeds acknowledgedUnaccountedCount (${acknowledgedCount})`,
      { unaccountedCount },
    );
  }
  if (unaccountedCount > 0 && !comment) {
    throw new ValidationError(
      'MUSTER_COMMENT_REQUIRED',
      `comment is required with unaccountedCount (${unaccountedCount})`,
      { field: 'comment', unaccountedCount },
    );
  }

  await updateMusterEnd(context, id, comment);
  await insertAuditEvents(context, [
    {
      recordType: 'muster',
      recordId: id,
      action: 'ended',
      changes: [{ field: 'unaccountedCount', to: unaccountedCount }],
      comment,
    },
  ]);
  const report = await getMuster(context, id);
  const runnerIds = await selectPermissionHolderIds(context, 'muster.run', muster.siteId);
  const listedIds = (report.entries ?? []).map((entry) => entry.personId);
  await notifyOfMuster(context, muster, {
    userIds: [...listedIds, ...runnerIds],
    text: createEndedText(muster),
  });
  return report;
}
