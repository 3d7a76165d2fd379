import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Organization } from '../organizations/schemas.ts';

/** The `ApprovedLeave` of the `leave_requests` row aliased `lr`, as JSON. */
export const APPROVED_LEAVE_JSON = sql`json_build_object(
  'id', lr.id, 'typeName', (SELECT name FROM leave_types WHERE id = lr.leave_type_id),
  'halfDay', lr.half_day
)`;

/** The `ApprovedLeave` on the `work_date` of the `user_id` of the row `alias`, as JSON, or NULL. */
export function buildApprovedLeave(alias: string): Sql {
  const row = raw(alias);
  return sql`(
    SELECT ${APPROVED_LEAVE_JSON} FROM leave_requests lr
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

/** One row of `starts_at, ends_at` for the `work_date` and `shift` of `r`; NULLs for a day off. */
export function buildShiftPeriodQuery({ shiftTimes, timezone }: Organization): Sql {
  const shifts = Object.entries(shiftTimes);
  const startCases = shifts.map(
    ([shift, { start }]) => sql`WHEN ${shift} THEN r.work_date + ${start}::time`,
  );
  const endCases = shifts.map(
    ([shift, { start, end }]) =>
      sql`WHEN ${shift} THEN r.work_date + ${end <= start ? 1 : 0}::integer + ${end}::time`,
  );
  return sql`
    SELECT CASE r.shift ${join(startCases, ' ')} END AT TIME ZONE ${timezone} AS starts_at,
      CASE r.shift ${join(endCases, ' ')} END AT TIME ZONE ${timezone} AS ends_at
  `;
}
