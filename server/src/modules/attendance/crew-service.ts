import sql from 'sql-template-tag';
import { requireSitePermission } from '../../access/actor.ts';
import { requireSiteMembers } from '../../access/site-members.ts';
import type { RequestContext } from '../../context.ts';
import { lockUsers } from '../../database/user-locks.ts';
import { ApiError, ForbiddenError } from '../../errors/api-error.ts';
import { getLocalDateTime } from '../../time/dates.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { applyClockAction, resolveClockTime } from './clock-service.ts';
import { createCrewClockText } from './messages.ts';
import { lockClockState } from './queries.ts';
import {
  CrewClockSkipCodeSchema,
  type ClockEvidence,
  type CrewClockEvent,
  type CrewClockResult,
} from './schemas.ts';
import { redactAttendanceRecord } from './visibility.ts';

function findSkipCode(error: unknown) {
  return CrewClockSkipCodeSchema.options.find(
    (code) => error instanceof ApiError && error.code === code,
  );
}

/** Clocks each user in turn. A user in the wrong state is skipped and does not fail the others. */
export async function recordCrewClockEvent(
  context: RequestContext,
  { direction, siteId, userIds, capturedAt }: CrewClockEvent,
): Promise<CrewClockResult> {
  const { database, organization, actor, now } = context;
  requireSitePermission(actor, 'attendance.supervise', siteId);
  // Crew clocking takes no position, so it would let a supervisor avoid the geofence.
  if (userIds.includes(actor.id)) {
    throw new ForbiddenError('OWN_RECORD', `userIds must not include the caller (${actor.id})`, {
      field: 'userIds',
    });
  }
  await requireSiteMembers(context, { siteId, userIds, field: 'userIds' });

  const { time, recordedOffline } = resolveClockTime(context, capturedAt);
  const evidence: ClockEvidence = {
    position: null,
    reason: null,
    recordedOffline,
    receivedAt: now.toISOString(),
    recordedBy: { id: actor.id, displayName: actor.displayName },
  };
  const localDateTime = getLocalDateTime(time, organization.timezone);
  const text = createCrewClockText(direction, actor.displayName, localDateTime);

  async function clockUser(userId: string) {
    const state = await lockClockState(context, { userId, siteId, time });
    const record = await applyClockAction(context, direction, { userId, time, state, evidence });
    await notifyUsers(context, {
      userIds: [userId],
      kind: 'attendance',
      text,
      recordType: 'attendanceRecord',
      recordId: record.id,
    });
    return redactAttendanceRecord(actor, record);
  }

  const result: CrewClockResult = { records: [], skipped: [] };
  for (const user of await lockUsers(context, userIds)) {
    // A constraint violation aborts the transaction unless it is rolled back to a savepoint.
    await database.execute(sql`SAVEPOINT crew_member`);
    try {
      result.records.push(await clockUser(user.id));
    } catch (error) {
      const code = findSkipCode(error);
      if (!code) throw error;
      await database.execute(sql`ROLLBACK TO SAVEPOINT crew_member`);
      result.skipped.push({ user, code });
    }
    await database.execute(sql`RELEASE SAVEPOINT crew_member`);
  }
  return result;
}
