import sql from 'sql-template-tag';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { buildUserReference } from '../../database/fragments.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import { buildFullDayLeaveCondition } from '../roster/fragments.ts';
import type { DatedShift } from '../roster/shifts.ts';
import { buildLatestRegularization } from './day-queries.ts';
import type { AttendanceRecordDetail } from './day-schemas.ts';
import { buildRecordColumns } from './queries.ts';
import type { AttendanceRecord } from './schemas.ts';
import { buildAttendanceVisibilityCondition } from './visibility.ts';

/** The unredacted records of `userIds` that are dated in the range, oldest first. */
export function selectRecordsInRange(
  context: ServiceContext,
  { userIds, from, to }: { userIds: string[]; from: string; to: string },
) {
  return context.database.queryRows<AttendanceRecord>(sql`
    SELECT ${buildRecordColumns(context)} FROM attendance_records a
    WHERE a.org_id = ${context.organization.id} AND a.user_id = ANY (${userIds})
      AND a.work_date BETWEEN ${from} AND ${to}
    ORDER BY a.clock_in
  `);
}

export function selectDayRecords(context: ServiceContext, userId: string, date: string) {
  return selectRecordsInRange(context, { userIds: [userId], from: date, to: date });
}

export function selectRecordDetail(context: RequestContext, id: string) {
  type Row = Omit<AttendanceRecordDetail, 'allowedActions'> & { isVisible: boolean };
  return context.database.queryOptionalRow<Row>(sql`
    SELECT ${buildRecordColumns(context)}, ${buildUserReference('a.user_id')} AS user,
      json_build_object('id', s.id, 'name', s.name, 'lat', s.lat, 'lng', s.lng, 'radiusM', s.radius_m)
        AS geofence,
      ${buildFullDayLeaveCondition('a')} AS has_leave_clash,
      ${buildLatestRegularization('a')} AS regularization,
      ${buildAuditEventList('attendanceRecord', 'a.id')} AS audit_events,
      ${buildAttendanceVisibilityCondition(context.actor)} AS is_visible
    FROM attendance_records a JOIN sites s ON s.id = a.site_id
    WHERE a.org_id = ${context.organization.id} AND a.id = ${id}
  `);
}

export async function deleteRecords({ database, organization }: ServiceContext, ids: string[]) {
  await database.execute(sql`
    DELETE FROM attendance_records WHERE org_id = ${organization.id} AND id = ANY (${ids})
  `);
}

export interface RegularizedRecord extends DatedShift {
  id: string;
  userId: string;
  siteId: string;
  clockIn: string;
  clockOut: string;
}

/** An existing record keeps its site and its evidence. */
export async function upsertRegularizedRecord(context: ServiceContext, record: RegularizedRecord) {
  await context.database.execute(sql`
    INSERT INTO attendance_records (
      id, org_id, user_id, site_id, work_date, shift, status, clock_in, clock_out
    )
    VALUES (
      ${record.id}, ${context.organization.id}, ${record.userId}, ${record.siteId}, ${record.date},
      ${record.shift}, 'regularized', ${record.clockIn}, ${record.clockOut}
    )
    ON CONFLICT (id) DO UPDATE SET shift = excluded.shift, status = excluded.status,
      clock_in = excluded.clock_in, clock_out = excluded.clock_out, missed_clock_out = false
  `);
}
