import type { RequestContext } from '../../context.ts';
import { findRosteredShift, getShiftPeriod, type ShiftPeriod } from '../roster/shifts.ts';
import {
  selectOwnLatestRecord,
  selectOwnMissedClockOutDate,
  selectRosteredShifts,
} from './queries.ts';
import type { AttendanceState } from './schemas.ts';

/** The actor's shift that is running or about to start, or else the one rostered for today. */
async function findOwnShift(context: RequestContext): Promise<ShiftPeriod | undefined> {
  const { organization, actor, now, today } = context;
  const rosteredShifts = await selectRosteredShifts(context, actor.id, today);
  const todayShift = rosteredShifts.find((rosteredShift) => rosteredShift.date === today);
  return (
    findRosteredShift(organization, rosteredShifts, now) ??
    (todayShift && getShiftPeriod(organization, todayShift))
  );
}

export async function getAttendanceState(context: RequestContext): Promise<AttendanceState> {
  const record = (await selectOwnLatestRecord(context)) ?? null;
  const isOpen = record !== null && record.clockOut === null && !record.missedClockOut;
  const period = isOpen
    ? getShiftPeriod(context.organization, record)
    : await findOwnShift(context);
  return {
    openRecord: isOpen ? record : null,
    lastRecord: isOpen ? null : record,
    missedClockOutDate: await selectOwnMissedClockOutDate(context),
    shift: period
      ? { ...period, startsAt: period.startsAt.toISOString(), endsAt: period.endsAt.toISOString() }
      : null,
  };
}
