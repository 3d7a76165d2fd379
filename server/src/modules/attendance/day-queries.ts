import sql, { raw, type Sql } from 'sql-template-tag';
import { listPermittedSiteIds } from '../../access/actor.ts';
import type { RequestContext, ServiceContext } from '../../context.ts';
import type { UserReference } from '../../http/schemas.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import type { AuditEvent } from '../audit/schemas.ts';
import type { DateRange } from '../../time/dates.ts';
import { ShiftSchema, type Organization } from '../organizations/schemas.ts';
import { APPROVED_LEAVE_JSON, buildShiftPeriodQuery } from '../roster/fragments.ts';
import type { DaySummary } from './day-schemas.ts';
import { buildCurrentRecordCondition, buildMissedClockOutCondition } from './visibility.ts';

const LATE_GRACE_MINUTES = 10;

export interface UserDateRange extends DateRange {
  userIds: string[];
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

/** Adds the rostered `shift` and the totals of the day's records to each row of `userDays`. */
function buildDayTotalsQuery({ organization, now }: ServiceContext, userDays: Sql): Sql {
  return sql`
    SELECT d.user_id, d.work_date, entry.shift, count(a.id) > 0 AS has_records,
      bool_or(a.status = 'regularized') AS is_regularized,
      round(extract(epoch FROM sum(a.clock_out - a.clock_in)) / 60) AS worked_minutes,
      min(a.clock_in) FILTER (WHERE a.shift = entry.shift) AS arrived_at,
      bool_or(${buildCurrentRecordCondition(organization, now)}) AS is_clocked_in,
      bool_or(a.id IS NOT NULL AND ${buildMissedClockOutCondition(organization, now)}) AS has_missed_clock_out,
      bool_or(
        a.in_evidence #> '{position,flags,0}' IS NOT NULL
        OR a.out_evidence #> '{position,flags,0}' IS NOT NULL
      ) AS has_flagged_position,
      bool_or(
        a.in_evidence -> 'recordedOffline' = 'true' OR a.out_evidence -> 'recordedOffline' = 'true'
      ) AS recorded_offline
    FROM (${userDays}) d
    LEFT JOIN roster_entries entry
      ON entry.org_id = ${organization.id} AND entry.user_id = d.user_id AND entry.work_date = d.work_date
    LEFT JOIN attendance_records a
      ON a.org_id = ${organization.id} AND a.user_id = d.user_id AND a.work_date = d.work_date
    GROUP BY d.user_id, d.work_date, entry.shift
  `;
}

/** Every shift from `from` to `to`. OFFSET 0 converts its times once, instead of once a user. */
function buildShiftPeriodTable(organization: Organization, from: string, to: string): Sql {
  return sql`
    SELECT * FROM (
      SELECT ${from}::date + day_offset AS work_date, shift
      FROM generate_series(0, ${to}::date - ${from}::date) day_offset,
        unnest(${ShiftSchema.options}::text[]) shift
    ) r, LATERAL (${buildShiftPeriodQuery(organization)}) period
    OFFSET 0
  `;
}

/**
 * Selects a `DaySummary` for each `user_id, work_date` row of `userDays`, whose dates lie between
 * `from` and `to`. The calendar, the team's day and the timesheet all read it, so they agree.
 * Plain joins let PostgreSQL hash a whole day when `userDays` holds thousands of users.
 */
export function buildDaySummaryQuery(
  context: ServiceContext,
  userDays: Sql,
  { from, to }: DateRange,
): Sql {
  const { organization, now } = context;
  const delayMinutes = sql`floor(extract(epoch FROM r.arrived_at - period.starts_at) / 60)`;
  return sql`
    SELECT r.user_id, r.work_date AS date,
      CASE
        WHEN r.is_regularized THEN 'regularized'
        WHEN r.has_records THEN 'present'
        WHEN r.shift = 'off' THEN 'off'
        WHEN lr.id IS NOT NULL THEN 'leave'
        WHEN r.shift IS NULL THEN 'unscheduled'
        WHEN period.ends_at <= ${now} THEN 'absent'
        WHEN period.starts_at <= ${now} THEN 'not_arrived'
        ELSE 'scheduled'
      END AS status,
      r.shift AS rostered_shift, period.starts_at AS shift_starts_at, period.ends_at AS shift_ends_at,
      coalesce(r.worked_minutes, 0) AS worked_minutes,
      CASE
        WHEN lr.id IS NULL AND ${delayMinutes} > ${LATE_GRACE_MINUTES} THEN ${delayMinutes}
        ELSE 0
      END AS late_minutes,
      r.is_clocked_in IS TRUE AS is_clocked_in,
      r.has_missed_clock_out IS TRUE AS has_missed_clock_out,
      r.has_flagged_position IS TRUE AS has_flagged_position,
      r.recorded_offline IS TRUE AS recorded_offline,
      (r.has_records AND NOT lr.half_day) IS TRUE AS has_leave_clash,
      CASE WHEN lr.id IS NOT NULL THEN ${APPROVED_LEAVE_JSON} END AS leave,
      ${buildLatestRegularization('r')} AS regularization
    FROM (${buildDayTotalsQuery(context, userDays)}) r
    LEFT JOIN (${buildShiftPeriodTable(organization, from, to)}) period
      ON period.work_date = r.work_date AND period.shift = r.shift
    LEFT JOIN leave_requests lr
      ON lr.org_id = ${organization.id} AND lr.user_id = r.user_id AND lr.status = 'approved'
      AND lr.end_date >= ${from} AND lr.start_date <= ${to}
      AND r.work_date BETWEEN lr.start_date AND lr.end_date AND r.shift IS DISTINCT FROM 'off'
  `;
}

export function selectDaySummaries(context: ServiceContext, { userIds, from, to }: UserDateRange) {
  const userDays = sql`
    SELECT u.id AS user_id, ${from}::date + day_offset AS work_date
    FROM users u, generate_series(0, ${to}::date - ${from}::date) day_offset
    WHERE u.org_id = ${context.organization.id} AND u.id = ANY (${userIds})
  `;
  return context.database.queryRows<DaySummary>(sql`
    ${buildDaySummaryQuery(context, userDays, { from, to })} ORDER BY date
  `);
}

/**
 * The user `userId`, who is visible to those who supervise or decide at one of their sites, or at a
 * site where they worked between `from` and `to`.
 */
export function selectSupervisedUser(
  { database, actor }: RequestContext,
  userId: string,
  { from, to }: DateRange,
) {
  const siteIds = [
    ...listPermittedSiteIds(actor, 'attendance.supervise'),
    ...listPermittedSiteIds(actor, 'regularizations.decide'),
  ];
  return database.queryOptionalRow<UserReference & { isVisible: boolean }>(sql`
    SELECT u.id, u.display_name, EXISTS (
      SELECT FROM user_sites us WHERE us.user_id = u.id AND us.site_id = ANY (${siteIds})
    ) OR EXISTS (
      SELECT FROM attendance_records a
      WHERE a.user_id = u.id AND a.site_id = ANY (${siteIds}) AND a.work_date BETWEEN ${from} AND ${to}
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
