import { addHours } from 'date-fns';
import sql from 'sql-template-tag';
import { buildIncidentVisibilityCondition } from '../incidents/visibility.ts';
import { MIN_SERIOUS_SEVERITY } from '../incidents/recipients.ts';
import { buildInspectionVisibilityCondition } from '../inspections/visibility.ts';
import { buildObservationVisibilityCondition } from '../observations/visibility.ts';
import {
  buildPermitActiveCondition,
  buildPermitVisibilityCondition,
} from '../permits/visibility.ts';
import type { DateRange } from '../../time/dates.ts';
import type { ActivePermitFigures, Compliance, ObservationCounts } from './schemas.ts';
import { buildScopeCondition, buildTimeRangeCondition, type DashboardScope } from './scope.ts';

/** One row for each YYYY-MM `month` of `range` that has an incident. */
export function selectIncidentCountsByMonth(scope: DashboardScope, range: DateRange) {
  const { database, organization, actor } = scope;
  return database.queryRows<{ month: string; count: number; seriousCount: number }>(sql`
    SELECT to_char(i.occurred_at AT TIME ZONE ${organization.timezone}, 'YYYY-MM') AS month,
      count(*), count(*) FILTER (WHERE i.severity >= ${MIN_SERIOUS_SEVERITY}) AS serious_count
    FROM incidents i
    WHERE ${buildScopeCondition(scope, 'i')} AND ${buildIncidentVisibilityCondition(actor)}
      AND ${buildTimeRangeCondition(scope, 'i.occurred_at', range)}
    GROUP BY month
  `);
}

/** Pools the answers, so that a long checklist weighs more than a short one. */
export function selectCompliance(scope: DashboardScope, range: DateRange) {
  return scope.database.queryRow<Compliance>(sql`
    SELECT count(*) AS inspection_count, coalesce(sum(ins.pass_count), 0) AS pass_count,
      coalesce(sum(ins.fail_count), 0) AS fail_count,
      round(100.0 * sum(ins.pass_count) / nullif(sum(ins.pass_count + ins.fail_count), 0), 1)
        AS compliance_percent
    FROM inspections ins
    WHERE ${buildScopeCondition(scope, 'ins')} AND ${buildInspectionVisibilityCondition(scope.actor)}
      AND ${buildTimeRangeCondition(scope, 'ins.submitted_at', range)}
  `);
}

export function selectActivePermitFigures(scope: DashboardScope) {
  const { database, actor, now } = scope;
  return database.queryRow<ActivePermitFigures>(sql`
    SELECT count(*), count(p.suspended_at) AS suspended_count,
      count(*) FILTER (WHERE p.ends_at <= ${addHours(now, 1)}) AS ending_within_hour_count
    FROM permits p
    WHERE ${buildScopeCondition(scope, 'p')} AND ${buildPermitVisibilityCondition(actor)}
      AND ${buildPermitActiveCondition(now)}
  `);
}

export function selectObservationCounts(scope: DashboardScope, range: DateRange) {
  return scope.database.queryRow<ObservationCounts>(sql`
    SELECT count(*) FILTER (WHERE ob.kind = 'safe') AS safe_count,
      count(*) FILTER (WHERE ob.kind = 'unsafe') AS unsafe_count
    FROM observations ob
    WHERE ${buildScopeCondition(scope, 'ob')} AND ${buildObservationVisibilityCondition(scope.actor)}
      AND ob.observed_on BETWEEN ${range.from} AND ${range.to}
  `);
}
