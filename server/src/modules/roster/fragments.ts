import sql, { raw, type Sql } from 'sql-template-tag';
import type { Organization } from '../organizations/schemas.ts';

/** The `ApprovedLeave` on the `work_date` of the `user_id` of the row `alias`, as JSON, or NULL. */
export function buildApprovedLeave(alias: string): Sql {
  const row = raw(alias);
  return sql`(
    SELECT json_build_object('id', lr.id, 'typeName', lt.name, 'halfDay', lr.half_day)
    FROM leave_requests lr JOIN leave_types lt ON lt.id = lr.leave_type_id
    WHERE lr.user_id = ${row}.user_id AND lr.status = 'approved'
      AND ${row}.work_date BETWEEN lr.start_date AND lr.end_date
    LIMIT 1
  )`;
}

/** True when the row `alias` falls on a full day of approved leave. A rostered off is not leave. */
export function buildFullDayLeaveCondition(alias: string): Sql {
  const row = raw(alias);
  return sql`EXISTS (
    SELECT FROM leave_requests lr
    WHERE lr.user_id = ${row}.user_id AND lr.status = 'approved' AND NOT lr.half_day
      AND ${row}.work_date BETWEEN lr.start_date AND lr.end_date
      AND NOT EXISTS (
        SELECT FROM roster_entries off_day
        WHERE off_day.user_id = lr.user_id AND off_day.work_date = ${row}.work_date
          AND off_day.shift = 'off'
      )
  )`;
}

/** One row of `starts_at, ends_at` for the `roster_entries` row aliased `r`; none for a day off. */
export function buildShiftPeriodQuery({ shiftTimes, timezone }: Organization): Sql {
  const shiftHours = Object.entries(shiftTimes).map(([shift, { start, end }]) => ({
    shift,
    start_time: start,
    end_time: end,
  }));
  return sql`
    SELECT (r.work_date + start_time) AT TIME ZONE ${timezone} AS starts_at,
      (r.work_date + (end_time <= start_time)::int + end_time) AT TIME ZONE ${timezone} AS ends_at
    FROM jsonb_to_recordset(${JSON.stringify(shiftHours)})
      AS hours (shift text, start_time time, end_time time)
    WHERE hours.shift = r.shift
  `;
}
