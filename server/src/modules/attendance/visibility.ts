import { subHours } from 'date-fns';
import sql, { type Sql } from 'sql-template-tag';
import type { Organization } from '../organizations/schemas.ts';
import { getLocalDate } from '../../time/dates.ts';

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
  return sql`(
    a.clock_out IS NULL AND NOT a.missed_clock_out
    AND ${buildWithinOpenPeriodCondition(organization, time)}
  )`;
}
