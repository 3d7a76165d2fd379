import sql, { type Sql } from 'sql-template-tag';
import { listPermittedSiteIds } from '../../access/actor.ts';
import {
  buildIncidentVisibilityCondition,
  buildInjuryClassCondition,
} from '../incidents/visibility.ts';
import type { DateRange } from '../../time/dates.ts';
import type { InjuryCaseCounts } from './injury-rates.ts';
import type { LastLostTimeInjury } from './schemas.ts';
import { buildTimeRangeCondition, type DashboardScope } from './scope.ts';

/** A rate needs all of a site's cases, so it covers only sites whose every incident is visible. */
function listRateSiteIds({ actor, siteId }: DashboardScope): string[] {
  const siteIds = listPermittedSiteIds(actor, 'safetyRecords.read');
  return siteId ? siteIds.filter((id) => id === siteId) : siteIds;
}

function buildInjuredPersonsClause(scope: DashboardScope): Sql {
  return sql`FROM injured_persons ip JOIN incidents i ON i.id = ip.incident_id
    WHERE i.org_id = ${scope.actor.orgId} AND i.site_id = ANY (${listRateSiteIds(scope)})
      AND ${buildIncidentVisibilityCondition(scope.actor)}`;
}

export function selectInjuryCaseCounts(scope: DashboardScope, range: DateRange) {
  return scope.database.queryRow<InjuryCaseCounts>(sql`
    SELECT count(*) FILTER (WHERE ${buildInjuryClassCondition('recordable')}) AS recordable_count,
      count(*) FILTER (WHERE ${buildInjuryClassCondition('dart')}) AS dart_count,
      count(*) FILTER (WHERE ${buildInjuryClassCondition('lost_time')}) AS lost_time_count
    ${buildInjuredPersonsClause(scope)} AND ${buildTimeRangeCondition(scope, 'i.occurred_at', range)}
  `);
}

/** A record without a clock-out adds no hours. */
export async function selectClockedHours(scope: DashboardScope, range: DateRange): Promise<number> {
  const { hours } = await scope.database.queryRow<{ hours: number }>(sql`
    SELECT coalesce(sum(a.worked_seconds) / 3600, 0) AS hours
    FROM attendance_records a
    WHERE a.org_id = ${scope.actor.orgId} AND a.site_id = ANY (${listRateSiteIds(scope)})
      AND a.work_date BETWEEN ${range.from} AND ${range.to} AND a.clock_out IS NOT NULL
  `);
  return hours;
}

export function selectLastLostTimeInjury(scope: DashboardScope) {
  const { database, organization, today } = scope;
  return database.queryOptionalRow<LastLostTimeInjury>(sql`
    WITH injuries AS (
      SELECT i.id, i.occurred_at, (i.occurred_at AT TIME ZONE ${organization.timezone})::date AS date
      ${buildInjuredPersonsClause(scope)} AND ${buildInjuryClassCondition('lost_time')}
    ), gaps AS (
      SELECT id, occurred_at, date,
        greatest(lead(date, 1, ${today}::date) OVER (ORDER BY occurred_at, id) - date, 0) AS day_count
      FROM injuries
    )
    SELECT id AS incident_id, date, day_count AS days_since, max(day_count) OVER () AS best_day_count
    FROM gaps ORDER BY occurred_at DESC, id DESC LIMIT 1
  `);
}
