import type { ServiceContext } from '../../context.ts';
import { addDaysToDate } from '../../time/dates.ts';
import { getShiftPeriod } from '../roster/shifts.ts';
import type { AttendanceRecord } from './schemas.ts';

export const MAX_REGULARIZATION_AGE_DAYS = 30;

export function getOldestRegularizationDate(today: string): string {
  return addDaysToDate(today, -MAX_REGULARIZATION_AGE_DAYS);
}

function isOpenRecord(record: AttendanceRecord): boolean {
  return record.clockOut === null && !record.missedClockOut;
}

/**
 * Whether `date`, which holds `records`, is over and can be corrected. Today counts only for a
 * forgotten clock-out, and no day counts while its user is clocked in to a running shift.
 */
export function isDayOver(
  { organization, now, today }: ServiceContext,
  date: string,
  records: AttendanceRecord[],
): boolean {
  const openRecord = records.find(isOpenRecord);
  if (openRecord) return getShiftPeriod(organization, openRecord).endsAt <= now;
  return date < today || records.some((record) => record.missedClockOut);
}
