import { hasPermission, requireVisibleRow } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import type { UserReference } from '../../http/schemas.ts';
import { addDaysToDate, type DateRange } from '../../time/dates.ts';
import {
  selectDayAuditEvents,
  selectDaySummaries,
  selectSupervisedUser,
  type UserDateRange,
} from './day-queries.ts';
import type {
  AttendanceAction,
  AttendanceDay,
  AttendanceDayDetail,
  AttendanceDayStatus,
  AttendanceHistory,
  AttendanceHistoryQuery,
  AttendanceRecordDetail,
  DaySummary,
} from './day-schemas.ts';
import { selectDayRecords, selectRecordDetail, selectRecordsInRange } from './record-queries.ts';
import { getOldestRegularizationDate, isDayOver } from './regularization-window.ts';
import type { AttendanceRecord } from './schemas.ts';
import { redactAttendanceRecord } from './visibility.ts';

export function getMonthRange(month: string): DateRange {
  const from = `${month}-01`;
  const nextMonth = addDaysToDate(from, 31).slice(0, 7);
  return { from, to: addDaysToDate(`${nextMonth}-01`, -1) };
}

function listAllowedActions(
  context: RequestContext,
  day: Pick<DaySummary, 'userId' | 'date' | 'regularization'>,
  records: AttendanceRecord[],
): AttendanceAction[] {
  const { actor, today } = context;
  const canRegularize =
    day.userId === actor.id &&
    hasPermission(actor, 'regularizations.request') &&
    day.regularization?.status !== 'pending' &&
    day.date >= getOldestRegularizationDate(today) &&
    isDayOver(context, day.date, records);
  return canRegularize ? ['regularize'] : [];
}

/** Adds the redacted records and the allowed actions to `summaries`, which lie within `range`. */
export async function attachDayRecords<Summary extends DaySummary>(
  context: RequestContext,
  summaries: Summary[],
  range: UserDateRange,
): Promise<(Summary & AttendanceDay)[]> {
  const rangeRecords = await selectRecordsInRange(context, range);
  return summaries.map((summary) => {
    const records = rangeRecords
      .filter(({ userId, date }) => date === summary.date && userId === summary.userId)
      .map((record) => redactAttendanceRecord(context.actor, record));
    return { ...summary, records, allowedActions: listAllowedActions(context, summary, records) };
  });
}

export async function listAttendanceDays(
  context: RequestContext,
  range: UserDateRange,
): Promise<AttendanceDay[]> {
  return attachDayRecords(context, await selectDaySummaries(context, range), range);
}

async function resolveUser(
  context: RequestContext,
  range: DateRange,
  userId = context.actor.id,
): Promise<UserReference> {
  const { id, displayName } = context.actor;
  if (userId === id) return { id, displayName };
  return requireVisibleRow(await selectSupervisedUser(context, userId, range), 'user', userId);
}

export async function getAttendanceHistory(
  context: RequestContext,
  { userId, month = context.today.slice(0, 7) }: AttendanceHistoryQuery,
): Promise<AttendanceHistory> {
  const range = getMonthRange(month);
  const user = await resolveUser(context, range, userId);
  const days = await listAttendanceDays(context, { userIds: [user.id], ...range });
  const countDays = (status: AttendanceDayStatus) =>
    days.filter((day) => day.status === status).length;
  return {
    user,
    month,
    oldestRegularizationDate: getOldestRegularizationDate(context.today),
    days,
    totals: {
      present: countDays('present'),
      regularized: countDays('regularized'),
      leave: countDays('leave'),
      absent: countDays('absent'),
      off: countDays('off'),
      workedMinutes: days.reduce((sum, day) => sum + day.workedMinutes, 0),
    },
  };
}

export async function getAttendanceDay(
  context: RequestContext,
  date: string,
  userId: string | undefined,
): Promise<AttendanceDayDetail> {
  const range = { from: date, to: date };
  const user = await resolveUser(context, range, userId);
  const [day] = await listAttendanceDays(context, { userIds: [user.id], ...range });
  if (!day) throw new Error(`No summary was selected for userId (${user.id}) and date (${date})`);
  return { ...day, user, auditEvents: await selectDayAuditEvents(context, user.id, date) };
}

export async function getAttendanceRecord(
  context: RequestContext,
  id: string,
): Promise<AttendanceRecordDetail> {
  const record = requireVisibleRow(await selectRecordDetail(context, id), 'attendanceRecord', id);
  const dayRecords = await selectDayRecords(context, record.userId, record.date);
  return {
    ...redactAttendanceRecord(context.actor, record),
    allowedActions: listAllowedActions(context, record, dayRecords),
  };
}
