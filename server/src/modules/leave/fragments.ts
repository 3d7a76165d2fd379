import sql, { raw, type Sql } from 'sql-template-tag';

/** The roster's offs within the `leave_requests` row aliased `l`. */
export const ROSTERED_OFFS = sql`roster_entries r
  WHERE r.user_id = l.user_id AND r.shift = 'off' AND r.work_date BETWEEN l.start_date AND l.end_date
`;

/** What the row aliased `l` costs on the current roster: its calendar days less the offs. */
export const CALCULATED_DAYS = sql`(
  (l.end_date - l.start_date + 1 - (SELECT count(*) FROM ${ROSTERED_OFFS}))
  * CASE WHEN l.half_day THEN 0.5 ELSE 1 END
)`;

/** The balance that the row aliased `l` draws on. An absent balance counts as zero. */
export const REMAINING_DAYS = sql`coalesce((
  SELECT b.remaining_days FROM leave_balances b
  WHERE b.user_id = l.user_id AND b.leave_type_id = l.leave_type_id
), 0)`;

/** A `{ id, name }` JSON object for the leave type id in `column`. */
export function buildLeaveTypeReference(column: string): Sql {
  return sql`(
    SELECT json_build_object('id', referenced.id, 'name', referenced.name)
    FROM leave_types referenced WHERE referenced.id = ${raw(column)}
  )`;
}
