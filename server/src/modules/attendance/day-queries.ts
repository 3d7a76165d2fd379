import sql, { raw, type Sql } from 'sql-template-tag';
import { listPermittedSiteIds } from '../../access/actor.ts';
import type { RequestContext, ServiceContext } from '../../context.ts';
import type { UserReference } from '../../http/schemas.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import type { AuditEvent } from '../audit/schemas.ts';
import { buildApprovedLeave, buildShiftPeriodQuery } from '../roster/fragments.ts';
import type { DaySummary } from './day-schemas.ts';
import { buildCurrentRecordCondition, buildMissedClockOutCondition } from './visibility.ts';

const LATE_GRACE_MINUTES = 10;

export interface UserDateRange {
  userIds: string[];
  from: string;
  to: string;
}

/** The `RegularizationReference` for the `user_id` and `work_date` of the row `alias`, or NULL. */
export function buildLatestRegularization(alias: string): Sql {
  return sql`(
    SELECT json_build_object(
      'id', rr.id, 'status', rr.status, 'requestedIn', rr.requested_in,
      'requestedOut', rr.requested_out
    )
    FROM regularization_requests rr
    WHERE rr.user_id = ${raw(alias)}.user_id AND rr.work_date = ${raw(alias)}.work_date
    ORDER BY rr.status = 'pending' DESC, rr.created_at DESC LIMIT 1
  )`;
}

/** Aggregates the records of the day aliased `d`, whose roster entry is aliased `r`. */
function buildRecordTotalsQuery({ organization, now }: ServiceContext): Sql {
  return sql`
    SELECT count(*) > 0 AS has_records,
      bool_or(a.status = 'regularized') AS is_regularized,
      round(extract(epoch FROM sum(a.clock_out - a.clock_in)) / 60) AS worked_minutes,
      min(a.clock_in) FILTER (WHERE a.shift = r.shift) AS arrived_at,
      bool_or(${buildCurrentRecordCondition(organization, now)}) AS is_clocked_in,
      bool_or(${buildMissedClockOutCondition(organization, now)}) AS has_missed_clock_out,
      bool_or(
        a.in_evidence #> '{position,flags,0}' IS NOT NULL
        OR a.out_evidence #> '{position,flags,0}' IS NOT NULL
      ) AS has_flagged_position,
      bool_or(
        a.in_evidence -> 'recordedOffline' = 'true' OR a.out_evidence -> 'recordedOffline' = 'true'
      ) AS recorded_offline
    FROM attendance_records a WHERE a.user_id = d.user_id AND a.work_date = d.work_date
  `;
}

/**
 * Selects a `DaySummary` for each `user_id, work_date` row of `userDays`. The calendar, the team's
 * day and the timesheet all read it, so they agree.
 */
export function buildDaySummaryQuery(context: ServiceContext, userDays: Sql): Sql {
  const { organization, now } = context;
  const delayMinutes = sql`floor(extract(epoch FROM totals.arrived_at - period.starts_at) / 60)`;
  return sql`
    SELECT d.user_id, d.work_date AS date,
      CASE
        WHEN totals.is_regularized THEN 'regularized'
        WHEN totals.has_records THEN 'present'
        WHEN r.shift = 'off' THEN 'off'
        WHEN approved.leave IS NOT NULL THEN 'leave'
        WHEN r.shift IS NULL THEN 'unscheduled'
        WHEN period.ends_at <= ${now} THEN 'absent'
        WHEN period.starts_at <= ${now} THEN 'not_arrived'
        ELSE 'scheduled'
      END AS status,
      r.shift AS rostered_shift, period.starts_at AS shift_starts_at, period.ends_at AS shift_ends_at,
      coalesce(totals.worked_minutes, 0) AS worked_minutes,
      CASE
        WHEN approved.leave IS NULL AND ${delayMinutes} > ${LATE_GRACE_MINUTES} THEN ${delayMinutes}
        ELSE 0
      END AS late_minutes,
      totals.is_clocked_in IS TRUE AS is_clocked_in,
      totals.has_missed_clock_out IS TRUE AS has_missed_clock_out,
      totals.has_flagged_position IS TRUE AS has_flagged_position,
      totals.recorded_offline IS TRUE AS recorded_offline,
      (totals.has_records AND approved.leave ->> 'halfDay' = 'false') IS TRUE AS has_leave_clash,
      approved.leave, ${buildLatestRegularization('d')} AS regularization
    FROM (${userDays}) d
    LEFT JOIN roster_entries r ON r.user_id = d.user_id AND r.work_date = d.work_date
    LEFT JOIN LATERAL (${buildShiftPeriodQuery(organization)}) period ON true
    LEFT JOIN LATERAL (
      SELECT ${buildApprovedLeave('d')} AS leave WHERE r.shift IS DISTINCT FROM 'off' LIMIT 1
    ) approved ON true
    CROSS JOIN LATERAL (${buildRecordTotalsQuery(context)}) totals
  `;
}

export function selectDaySummaries(context: ServiceContext, { userIds, from, to }: UserDateRange) {
  const userDays = sql`
    SELECT u.id AS user_id, ${from}::date + day_offset AS work_date
    FROM users u, generate_series(0, ${to}::date - ${from}::date) day_offset
    WHERE u.org_id = ${context.organization.id} AND u.id = ANY (${userIds})
  `;
  return context.database.queryRows<DaySummary>(sql`
    ${buildDaySummaryQuery(context, userDays)} ORDER BY d.work_date
  `);
}

/** The user `userId`, who is visible to those who supervise or decide at one of their sites. */
export function selectSupervisedUser({ database, actor }: RequestContext, userId: string) {
  const siteIds = [
    ...listPermittedSiteIds(actor, 'attendance.supervise'),
    ...listPermittedSiteIds(actor, 'regularizations.decide'),
  ];
  return database.queryOptionalRow<UserReference & { isVisible: boolean }>(sql`
    SELECT u.id, u.display_name, EXISTS (
      SELECT FROM user_sites us WHERE us.user_id = u.id AND us.site_id = ANY (${siteIds})
    ) AS is_visible
    FROM users u WHERE u.org_id = ${actor.orgId} AND u.id = ${userId}
  `);
}

/** The audit events of every record of the day, oldest first. */
export async function selectDayAuditEvents(
  { database, organization }: ServiceContext,
  userId: string,
  date: string,
): Promise<AuditEvent[]> {
  const rows = await database.queryRows<{ auditEvents: AuditEvent[] }>(sql`
    SELECT ${buildAuditEventList('attendanceRecord', 'a.id')} AS audit_events FROM attendance_records a
    WHERE a.org_id = ${organization.id} AND a.user_id = ${userId} AND a.work_date = ${date}
  `);
  return rows
    .flatMap((row) => row.auditEvents)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}
