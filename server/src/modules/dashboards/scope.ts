import sql, { raw, type Sql } from 'sql-template-tag';
import { isModuleEnabled, requireSitePermission } from '../../access/actor.ts';
import type { ModuleId } from '../../access/permissions.ts';
import type { RequestContext } from '../../context.ts';
import { buildFilter } from '../../database/fragments.ts';
import { addDaysToDate, getInstant, type DateRange } from '../../time/dates.ts';
import { selectOrganizationCreatedAt } from '../organizations/queries.ts';
import { getPeriod, getPreviousPeriod } from './periods.ts';
import type { DashboardHeader, DashboardQuery } from './schemas.ts';

/** A request's context with its dashboard filters resolved. */
export interface DashboardScope extends RequestContext {
  /** Undefined for all of the actor's sites. */
  siteId: string | undefined;
  period: DateRange;
  previousPeriod: DateRange;
}

export function createScope(context: RequestContext, query: DashboardQuery): DashboardScope {
  const { siteId, period: periodName = 'last6Months' } = query;
  if (siteId) requireSitePermission(context.actor, 'dashboards.read', siteId);
  const period = getPeriod(periodName, context.today);
  return { ...context, siteId, period, previousPeriod: getPreviousPeriod(period) };
}

export async function getHeader(scope: DashboardScope): Promise<DashboardHeader> {
  const { database, organization, now, period, previousPeriod } = scope;
  const createdAt = await selectOrganizationCreatedAt(database, organization.id);
  const previousStart = getInstant(previousPeriod.from, '00:00', organization.timezone);
  return {
    generatedAt: now.toISOString(),
    period,
    previousPeriod,
    hasPreviousPeriod: new Date(createdAt) <= previousStart,
  };
}

/** Resolves to null while `moduleId` is disabled. */
export async function loadSection<Section>(
  scope: DashboardScope,
  moduleId: ModuleId,
  load: (scope: DashboardScope) => Promise<Section>,
): Promise<Section | null> {
  return isModuleEnabled(scope.organization, moduleId) ? load(scope) : null;
}

/** True for the rows aliased `tableAlias` in the organization and the filtered site. */
export function buildScopeCondition({ actor, siteId }: DashboardScope, tableAlias: string): Sql {
  const table = raw(tableAlias);
  return sql`${table}.org_id = ${actor.orgId} ${buildFilter(siteId, (id) => sql`${table}.site_id = ${id}`)}`;
}

/** True when the timestamp in `column` falls on a local date within `range`. */
export function buildTimeRangeCondition(
  { organization }: DashboardScope,
  column: string,
  range: DateRange,
): Sql {
  const start = getInstant(range.from, '00:00', organization.timezone);
  const end = getInstant(addDaysToDate(range.to, 1), '00:00', organization.timezone);
  return sql`(${raw(column)} >= ${start} AND ${raw(column)} < ${end})`;
}

/** The columns of a `ComparedCount`, by the timestamp in `column`. */
export function buildComparedCountColumns(scope: DashboardScope, column: string): Sql {
  const buildCount = (range: DateRange) =>
    sql`count(*) FILTER (WHERE ${buildTimeRangeCondition(scope, column, range)})`;
  return sql`${buildCount(scope.period)} AS count, ${buildCount(scope.previousPeriod)} AS previous_count`;
}
