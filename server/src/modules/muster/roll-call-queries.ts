import sql, { type Sql } from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';

/** When the server received the clock-in of the `attendance_records` row aliased `a`. */
const CLOCK_IN_RECEIVED_AT = sql`get_evidence_received_at(a.in_evidence)`;

/**
 * What the reports on the `muster_entries` row aliased `e` say, or NULL if it has none. "Off site"
 * is contradicted by a clock-in that its recorder could not see: a later one during the muster `m`,
 * or a delayed one whose record was still open.
 */
export const ENTRY_REPORT_STATUS = sql`(CASE
  WHEN e.check_in_status = 'safe' THEN 'confirmed'
  WHEN e.check_in_status = 'off_site' AND NOT EXISTS (
    SELECT FROM attendance_records a
    WHERE a.user_id = e.person_id AND a.site_id = m.site_id
      AND a.clock_in BETWEEN m.started_at - interval '2 days' AND coalesce(m.ended_at, 'infinity')
      AND (a.clock_in >= e.checked_in_at OR (
        ${CLOCK_IN_RECEIVED_AT} > e.checked_in_at AND NOT a.missed_clock_out
        AND coalesce(a.clock_out, 'infinity') > e.checked_in_at
      ))
  ) THEN 'off_site'
  WHEN e.self_reported_at > coalesce(e.checked_in_at, '-infinity') THEN 'self_reported'
  WHEN e.check_in_status IS NOT NULL THEN 'missing'
END)`;

/** Selects the `user_id` of everyone whom attendance puts on site at some time during `m`. */
export function buildClockedInQuery({ organization, now }: ServiceContext): Sql {
  const startDate = sql`(m.started_at AT TIME ZONE ${organization.timezone})::date`;
  const earliestClockIn = sql`(m.started_at - make_interval(hours => ${organization.openRecordHours}))`;
  const endTime = sql`coalesce(m.ended_at, ${now})`;
  const records = sql`
    SELECT a.user_id FROM attendance_records a
    WHERE a.site_id = m.site_id
      AND a.work_date BETWEEN ${earliestClockIn}::date - 2 AND ${endTime}::date + 2
      AND a.clock_in <= ${endTime}
      AND (a.clock_out > m.started_at OR (
        a.clock_out IS NULL AND NOT a.missed_clock_out
        AND (a.work_date >= ${startDate} OR a.clock_in > ${earliestClockIn})
      ))
  `;
  // Ending a muster stores its list, which then only a clock-in that was still in transit can extend.
  return sql`
    ${records} AND m.ended_at IS NULL
    UNION
    ${records} AND m.ended_at IS NOT NULL AND ${CLOCK_IN_RECEIVED_AT} >= m.started_at
  `;
}

/**
 * Selects the roll call of the muster `m`: its stored entries, plus the clock-ins that have arrived
 * since. Those are derived on read, so that no race with attendance can leave anyone out.
 */
export function buildRollCallQuery(context: ServiceContext): Sql {
  return sql`
    SELECT coalesce(e.person_id, clocked_in.user_id) AS person_id,
      CASE WHEN clocked_in.user_id IS NOT NULL AND e.source IS DISTINCT FROM 'clocked_in'
        THEN 'late_clock_in' ELSE e.source
      END AS source,
      coalesce(${ENTRY_REPORT_STATUS}, CASE
        WHEN clocked_in.user_id IS NULL AND e.source IN ('missed_clock_out', 'permit_crew', 'rostered')
        THEN 'unconfirmed' ELSE 'missing'
      END) AS status,
      e.visitor_name, e.visitor_company, e.visitor_phone, e.self_reported_at, e.checked_in_at,
      e.check_in_recorder_id, e.check_in_recorded_offline
    FROM (SELECT * FROM muster_entries WHERE muster_id = m.id) e
    FULL JOIN (${buildClockedInQuery(context)}) clocked_in ON clocked_in.user_id = e.person_id
  `;
}

/** True when the permit `p` was activated, and not handed back, at some time during `m`. */
export function buildPermitInUseCondition(now: Date): Sql {
  return sql`(
    p.org_id = m.org_id AND p.site_id = m.site_id AND p.activated_at <= coalesce(m.ended_at, ${now})
    AND (p.closure_confirmed_at IS NULL OR p.closure_confirmed_at > m.started_at)
  )`;
}
