import { subHours } from 'date-fns';
import sql, { type Sql } from 'sql-template-tag';
import { hasSitePermission, listPermittedSiteIds, type Actor } from '../../access/actor.ts';
import type { Organization } from '../organizations/schemas.ts';
import { getLocalDate } from '../../time/dates.ts';
import type { AttendanceRecord, ClockEvidence } from './schemas.ts';

/**
 * True when the `attendance_records` row aliased `a`, if it has no clock-out, still counts as on
 * site at `time`. An unclosed record for which it is false is a missed clock-out.
 */
export function buildWithinOpenPeriodCondition(organization: Organization, time: Date): Sql {
  return sql`(
    a.work_date >= ${getLocalDate(time, organization.timezone)}
    OR a.clock_in > ${subHours(time, organization.openRecordHours)}
  )`;
}

/** True when the `attendance_records` row aliased `a` puts its user on site at `time`. */
export function buildCurrentRecordCondition(organization: Organization, time: Date): Sql {
  // Nearly every open record is recent. coalesce stops the planner from treating the two tests as
  // independent, which underestimates the rows 100-fold and leads to quadratic joins.
  return sql`(
    a.clock_out IS NULL AND NOT a.missed_clock_out
    AND coalesce(${buildWithinOpenPeriodCondition(organization, time)}, false)
  )`;
}

/** True when the `attendance_records` row aliased `a` is a missed clock-out at `time`. */
export function buildMissedClockOutCondition(organization: Organization, time: Date): Sql {
  return sql`(a.clock_out IS NULL AND NOT ${buildCurrentRecordCondition(organization, time)})`;
}

/** True when `actor` may read the `attendance_records` row aliased `a`. */
export function buildAttendanceVisibilityCondition(actor: Actor): Sql {
  const siteIds = listPermittedSiteIds(
    actor,
    'attendance.supervise',
    'regularizations.decide',
    'headcount.read',
  );
  return sql`(a.user_id = ${actor.id} OR a.site_id = ANY (${siteIds}))`;
}

function redactEvidence(evidence: ClockEvidence | null): ClockEvidence | null {
  return evidence && { ...evidence, position: null, reason: null };
}

/** Removes positions and their reasons unless `actor` is the user or decides for the site. */
export function redactAttendanceRecord<Row extends AttendanceRecord>(
  actor: Actor,
  record: Row,
): Row {
  const canReadPosition =
    record.userId === actor.id ||
    hasSitePermission(actor, 'attendance.supervise', record.siteId) ||
    hasSitePermission(actor, 'regularizations.decide', record.siteId);
  if (canReadPosition) return record;
  return {
    ...record,
    inLat: null,
    inLng: null,
    offsiteReason: null,
    inEvidence: redactEvidence(record.inEvidence),
    outEvidence: redactEvidence(record.outEvidence),
  };
}
