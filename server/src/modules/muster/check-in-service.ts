import { randomUUID } from 'node:crypto';
import { requireSitePermission } from '../../access/actor.ts';
import { requireSiteMembers } from '../../access/site-members.ts';
import type { RequestContext } from '../../context.ts';
import { ConflictError } from '../../errors/api-error.ts';
import { resolveCaptureTime, type CaptureTime } from '../../time/capture-time.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import {
  insertUserEntries,
  insertVisitorEntry,
  isUserId,
  selectStoredEntries,
  updateCheckIns,
  upsertSelfReport,
} from './entry-queries.ts';
import { processLateClockIns } from './late-clock-in-service.ts';
import { createReportChangedText } from './messages.ts';
import { requireRunning } from './muster-service.ts';
import { notifyRunners } from './notifications.ts';
import { lockMuster, type LockedMuster } from './queries.ts';
import { getMusterAfterWrite } from './read-service.ts';
import type { MusterSelfReport, NewMusterCheckIn, NewMusterVisitor } from './schemas.ts';

const AUDIT_ACTIONS = {
  safe: 'confirmedSafe',
  off_site: 'confirmedOffSite',
  missing: 'markedMissing',
} as const;

export async function reportSafe(context: RequestContext, id: string, input: MusterSelfReport) {
  const { time } = resolveCaptureTime(context, input.capturedAt);
  requireRunning(await lockMuster(context, id, 'SHARE'), time);
  await upsertSelfReport(context, id, time);
  await insertAuditEvents(context, [
    { recordType: 'muster', recordId: id, action: 'reportedSafe' },
  ]);
  return getMusterAfterWrite(context, id, {
    personIds: [context.actor.id],
    affectedOnly: input.affectedOnly,
  });
}

/** Locks the muster for a supervisor's entry captured at `time`, and stores late clock-ins. */
async function lockMusterForCheckIn(context: RequestContext, id: string, time: Date) {
  const muster = await lockMuster(context, id);
  requireSitePermission(context.actor, 'muster.run', muster.siteId);
  requireRunning(muster, time);
  await processLateClockIns(context, muster);
  return muster;
}

async function applyCheckIn(
  context: RequestContext,
  muster: LockedMuster,
  checkIn: Pick<NewMusterCheckIn, 'personIds' | 'status'> & CaptureTime,
): Promise<void> {
  await updateCheckIns(context, muster.id, checkIn);
  const entries = await selectStoredEntries(context, muster.id, checkIn.personIds);
  await insertAuditEvents(context, [
    {
      recordType: 'muster',
      recordId: muster.id,
      action: AUDIT_ACTIONS[checkIn.status],
      changes: [
        { field: 'people', to: entries.map((entry) => entry.displayName).join(', ') },
        ...(checkIn.recordedOffline
          ? [{ field: 'capturedAt', to: checkIn.time.toISOString() }]
          : []),
      ],
    },
  ]);
  if (muster.endedAt !== null && checkIn.status === 'missing') {
    await notifyRunners(context, muster, createReportChangedText(muster));
  }
}

export async function recordCheckIn(context: RequestContext, id: string, input: NewMusterCheckIn) {
  const captureTime = resolveCaptureTime(context, input.capturedAt);
  const muster = await lockMusterForCheckIn(context, id, captureTime.time);
  const personIds = [...new Set(input.personIds)];
  const entries = await selectStoredEntries(context, id, personIds);
  const userIds = personIds.filter((userId) => !entries.some((entry) => entry.personId === userId));
  if (userIds.length > 0) {
    await requireSiteMembers(context, { siteId: muster.siteId, userIds, field: 'personIds' });
    await insertUserEntries(context, id, userIds);
  }
  await applyCheckIn(context, muster, { personIds, status: input.status, ...captureTime });
  return getMusterAfterWrite(context, id, { personIds, affectedOnly: input.affectedOnly });
}

export async function addVisitor(context: RequestContext, id: string, input: NewMusterVisitor) {
  const captureTime = resolveCaptureTime(context, input.capturedAt);
  const muster = await lockMusterForCheckIn(context, id, captureTime.time);
  const personId = input.id ?? randomUUID();
  // A visitor under a user's id would hide that user's later clock-in.
  if (await isUserId(context, personId)) {
    throw new ConflictError('DUPLICATE_ID', `id (${personId}) is already used by a user`);
  }
  await insertVisitorEntry(context, id, { ...input, id: personId });
  await insertAuditEvents(context, [
    {
      recordType: 'muster',
      recordId: id,
      action: 'visitorAdded',
      changes: [{ field: 'people', to: input.name }],
    },
  ]);
  const status = input.safe ? 'safe' : 'missing';
  await applyCheckIn(context, muster, { personIds: [personId], status, ...captureTime });
  return getMusterAfterWrite(context, id, {
    personIds: [personId],
    affectedOnly: input.affectedOnly,
  });
}
