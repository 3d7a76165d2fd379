import sql from 'sql-template-tag';
import { buildSiteReference } from '../../database/fragments.ts';
import {
  buildDeviationExpiringSoonCondition,
  buildDeviationStatus,
  buildDeviationVisibilityCondition,
} from '../deviations/visibility.ts';
import { buildIncidentVisibilityCondition } from '../incidents/visibility.ts';
import { buildPermitVisibilityCondition } from '../permits/visibility.ts';
import type { ComparedCount, ExpiringDeviation } from './schemas.ts';
import {
  buildComparedCountColumns,
  buildScopeCondition,
  buildTimeRangeCondition,
  type DashboardScope,
} from './scope.ts';

const MAX_EXPIRING_DEVIATION_COUNT = 5;

/** The counts of the rows that have the value `groupKey`. */
export interface GroupCount extends ComparedCount {
  groupKey: string | number;
}

function buildBothPeriodsCondition(scope: DashboardScope, column: string) {
  const range = { from: scope.previousPeriod.from, to: scope.period.to };
  return buildTimeRangeCondition(scope, column, range);
}

export function selectDeviationCountsByStatus(scope: DashboardScope) {
  return scope.database.queryRows<GroupCount>(sql`
    SELECT ${buildDeviationStatus(scope.today)} AS group_key,
      ${buildComparedCountColumns(scope, 'd.created_at')}
    FROM deviations d
    WHERE ${buildScopeCondition(scope, 'd')} AND ${buildDeviationVisibilityCondition(scope.actor)}
      AND ${buildBothPeriodsCondition(scope, 'd.created_at')}
    GROUP BY group_key
  `);
}

/** The first deviations to expire. Each row carries the `totalCount` of those expiring soon. */
export function selectExpiringDeviations(scope: DashboardScope) {
  return scope.database.queryRows<ExpiringDeviation & { totalCount: number }>(sql`
    SELECT d.id, d.number, d.standard, d.expiry_date AS expires_at,
      ${buildSiteReference('d.site_id')} AS site, count(*) OVER () AS total_count
    FROM deviations d
    WHERE ${buildScopeCondition(scope, 'd')} AND ${buildDeviationVisibilityCondition(scope.actor)}
      AND ${buildDeviationExpiringSoonCondition(scope.today)}
    ORDER BY d.expiry_date, d.number LIMIT ${MAX_EXPIRING_DEVIATION_COUNT}
  `);
}

export function selectPermitCountsByType(scope: DashboardScope) {
  return scope.database.queryRows<GroupCount>(sql`
    SELECT group_key, ${buildComparedCountColumns(scope, 'p.starts_at')}
    FROM permits p, LATERAL (SELECT DISTINCT unnest(p.type || p.additional_types) AS group_key) types
    WHERE ${buildScopeCondition(scope, 'p')} AND ${buildPermitVisibilityCondition(scope.actor)}
      AND ${buildBothPeriodsCondition(scope, 'p.starts_at')}
    GROUP BY group_key
  `);
}

export function selectIncidentCountsByTier(scope: DashboardScope) {
  return scope.database.queryRows<GroupCount>(sql`
    SELECT i.psm_tier AS group_key, ${buildComparedCountColumns(scope, 'i.occurred_at')}
    FROM incidents i
    WHERE ${buildScopeCondition(scope, 'i')} AND ${buildIncidentVisibilityCondition(scope.actor)}
      AND ${buildBothPeriodsCondition(scope, 'i.occurred_at')} AND i.psm_tier IS NOT NULL
    GROUP BY group_key
  `);
}
