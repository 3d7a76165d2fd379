import { differenceInHours, subDays } from 'date-fns';
import { requireSitePermission } from '../../access/actor.ts';
import { createSiteDisabledError } from '../../access/enabled-site.ts';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { mapConstraintErrors } from '../../database/database.ts';
import { ConflictError, ValidationError } from '../../errors/api-error.ts';
import { resolveCaptureTime, type CaptureTime } from '../../time/capture-time.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { resolveShift } from '../roster/shifts.ts';
import { assessPosition } from './geofence.ts';
import {
  insertAttendanceRecord,
  lockClockState,
  updateClockOut,
  updateMissedClockOut,
  type ClockState,
} from './queries.ts';
import type { AttendanceRecord, ClockEvent, ClockEvidence } from './schemas.ts';

const MAX_DELAY_DAYS = 7;

interface ClockAction {
  userId: string;
  time: Date;
  state: ClockState;
  evidence: ClockEvidence;
}

function createAlreadyClockedInError(userId: string): ConflictError {
  return new ConflictError('ALREADY_CLOCKED_IN', `userId (${userId}) has an open record`);
}

function createOverlapError(time: Date): ConflictError {
  return new ConflictError(
    'ATTENDANCE_OVERLAP',
    `time (${time.toISOString()}) overlaps another attendance record`,
  );
}

/** Takes an unclosed record out of the open-record index, without inventing a clock-out time. */
export async function markMissedClockOut(context: ServiceContext, recordId: string): Promise<void> {
  await updateMissedClockOut(context, recordId);
  await insertAuditEvents(context, [
    { recordType: 'attendanceRecord', recordId, action: 'missedClockOut' },
  ]);
}

async function clockIn(context: RequestContext, action: ClockAction): Promise<AttendanceRecord> {
  const { organization } = context;
  const { userId, time, evidence } = action;
  const { site, rosteredShifts, previousRecord, earlierOpenRecordId, nextRecord } = action.state;
  if (site.disabled) throw createSiteDisabledError(site.id);

  // A later record takes an unclosed one out of the index, although it was still open at `time`.
  const isPreviousRecordOpen =
    previousRecord?.isInOpenIndex || (previousRecord?.isClosed === false && nextRecord !== null);
  if (isPreviousRecordOpen && previousRecord.isWithinOpenPeriod) {
    throw createAlreadyClockedInError(userId);
  }
  if (earlierOpenRecordId) {
    await markMissedClockOut({ ...context, actor: null }, earlierOpenRecordId);
  }
  // Two clock-ins within the hour describe the same arrival, whichever reaches the server first.
  if (nextRecord?.isClosed === false && differenceInHours(nextRecord.clockIn, time) < 1) {
    throw createAlreadyClockedInError(userId);
  }

  const { date, shift } = resolveShift(organization, rosteredShifts, time);
  const insert = insertAttendanceRecord(context, {
    userId,
    siteId: site.id,
    date,
    shift,
    clockIn: time,
    // A delayed clock-in that precedes a later record stays unclosed until its clock-out arrives.
    missedClockOut: nextRecord !== null,
    evidence,
  });
  return mapConstraintErrors(insert, {
    attendance_records_one_open: () => createAlreadyClockedInError(userId),
    attendance_records_no_overlap: () => createOverlapError(time),
  });
}

async function clockOut(context: RequestContext, action: ClockAction): Promise<AttendanceRecord> {
  const { userId, time, evidence } = action;
  const { previousRecord, nextRecord } = action.state;
  const isClosable = previousRecord?.isClosed === false && previousRecord.isWithinOpenPeriod;

  if (isClosable ? previousRecord.startsAtEventTime : nextRecord?.isInOpenIndex) {
    throw new ValidationError(
      'CLOCK_OUT_BEFORE_CLOCK_IN',
      `clockOut (${time.toISOString()}) must be later than the open record's clockIn`,
    );
  }
  const record =
    isClosable &&
    (await mapConstraintErrors(
      updateClockOut(context, { id: previousRecord.id, clockOut: time, evidence }),
      { attendance_records_no_overlap: () => createOverlapError(time) },
    ));
  if (!record) {
    throw new ConflictError('NOT_CLOCKED_IN', `userId (${userId}) has no current open record`);
  }
  return record;
}

/** Opens or closes a record of `action.userId`, and writes its audit event. */
export async function applyClockAction(
  context: RequestContext,
  direction: ClockEvent['direction'],
  action: ClockAction,
): Promise<AttendanceRecord> {
  const isClockIn = direction === 'in';
  const record = await (isClockIn ? clockIn(context, action) : clockOut(context, action));
  await insertAuditEvents(context, [
    {
      recordType: 'attendanceRecord',
      recordId: record.id,
      action: isClockIn ? 'clockedIn' : 'clockedOut',
      changes: [{ field: isClockIn ? 'clockIn' : 'clockOut', to: action.time.toISOString() }],
    },
  ]);
  return record;
}

/** The server time of a clock event. Throws 422 when it is too old to be recorded. */
export function resolveClockTime(
  context: RequestContext,
  capturedAt: string | undefined,
): CaptureTime {
  const captureTime = resolveCaptureTime(context, capturedAt);
  if (captureTime.time < subDays(context.now, MAX_DELAY_DAYS)) {
    throw new ValidationError(
      'CLOCK_EVENT_TOO_OLD',
      `capturedAt (${capturedAt}) is older than maxDelayDays (${MAX_DELAY_DAYS})`,
      { maxDelayDays: MAX_DELAY_DAYS },
    );
  }
  return captureTime;
}

export async function recordClockEvent(
  context: RequestContext,
  event: ClockEvent,
): Promise<AttendanceRecord> {
  const { actor, now } = context;
  requireSitePermission(actor, 'attendance.clock', event.siteId);
  const { time, recordedOffline } = resolveClockTime(context, event.capturedAt);

  const stateKey = { userId: actor.id, siteId: event.siteId, time };
  let state = await lockClockState(context, stateKey);
  // No constraint rejects a repeat that precedes a later record, so its state must not be stale.
  if (state.nextRecord) state = await lockClockState(context, stateKey);
  const position = assessPosition(state.site, event);
  if (position.flags.length > 0 && !event.offsiteReason) {
    throw new ValidationError(
      'CLOCK_REASON_REQUIRED',
      `offsiteReason is required for a position with flags (${position.flags.join(', ')})`,
      { field: 'offsiteReason', flags: position.flags, distanceM: position.distanceM },
    );
  }

  const evidence: ClockEvidence = {
    position,
    reason: event.offsiteReason || null,
    recordedOffline,
    receivedAt: now.toISOString(),
    recordedBy: null,
  };
  return applyClockAction(context, event.direction, { userId: actor.id, time, state, evidence });
}
