import { z } from '@hono/zod-openapi';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { requireSitePermission } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import {
  buildFilter,
  buildOpaqueDate,
  buildSiteReference,
  buildUserReference,
} from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { IdSchema, TextSchema } from '../../http/schemas.ts';
import { buildCurrentRecordCondition } from '../attendance/visibility.ts';
import type {
  ManpowerFilters,
  ManpowerListQuery,
  ManpowerTotals,
  ManpowerUser,
} from './schemas.ts';

/** After midnight, a user on a night shift still works the shift of the day before. */
const CURRENT_SHIFT = sql`coalesce(a.shift, r.shift)`;

/** `a.id IS NOT NULL` would make the join an inner one, which no longer reads users in name order. */
const IS_ON_SITE = sql`(num_nonnulls(a.id) > 0)`;

/** The users `u` that match `filters`, with today's roster entry `r` and current record `a`. */
function buildFilteredUsers(context: RequestContext, filters: ManpowerFilters): Sql {
  const { organization, actor, now, today } = context;
  if (filters.siteId) requireSitePermission(actor, 'manpower.read', filters.siteId);
  const siteIds = filters.siteId ? [filters.siteId] : actor.siteIds;
  return sql`
    users u
    LEFT JOIN roster_entries r
      ON r.org_id = u.org_id AND r.user_id = u.id AND r.work_date = ${buildOpaqueDate(today)}
    LEFT JOIN attendance_records a ON a.user_id = u.id AND a.site_id = ANY (${siteIds})
      AND ${buildCurrentRecordCondition(organization, now)}
    WHERE u.org_id = ${organization.id} AND NOT u.disabled
      AND u.id IN (SELECT user_id FROM user_sites WHERE site_id = ANY (${siteIds}))
      ${filters.scope === 'team' ? sql`AND u.supervisor_id = ${actor.id}` : empty}
      ${buildFilter(filters.search, (search) => buildSearchCondition('u', search))}
      ${buildFilter(filters.type, (type) => sql`u.type = ${type}`)}
      ${buildFilter(filters.contractorCompany, (name) => sql`coalesce(u.contractor_company, '') = ${name}`)}
      ${buildFilter(filters.trade, (trade) => sql`coalesce(u.trade, '') = ${trade}`)}
      ${buildFilter(filters.shift, (shift) => sql`${CURRENT_SHIFT} = ${shift}`)}
      ${buildFilter(filters.onSite, (onSite) => sql`${IS_ON_SITE} = ${onSite}`)}
  `;
}

function buildOnLeaveCondition({ organization, today }: RequestContext): Sql {
  return sql`(r.shift IS DISTINCT FROM 'off' AND EXISTS (
    SELECT FROM leave_requests l
    WHERE l.org_id = ${organization.id} AND l.user_id = u.id AND l.status = 'approved'
      AND ${today} BETWEEN l.start_date AND l.end_date
  ))`;
}

export async function selectManpowerPage(context: RequestContext, query: ManpowerListQuery) {
  const sortKey = decodeCursor(query.cursor, z.tuple([TextSchema, IdSchema]));
  const rows = await context.database.queryRows<ManpowerUser>(sql`
    SELECT u.id, u.display_name, u.type, u.contractor_company, u.trade, u.phone,
      ${buildUserReference('u.supervisor_id')} AS supervisor, ${CURRENT_SHIFT} AS shift,
      ${buildOnLeaveCondition(context)} AS on_leave,
      ${buildSiteReference('a.site_id')} AS current_site, a.clock_in AS on_site_since
    FROM ${buildFilteredUsers(context, query)}
      ${buildFilter(sortKey, ([name, id]) => sql`(u.display_name, u.id) > (${name}, ${id})`)}
    ORDER BY u.display_name, u.id LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, (user) => [user.displayName, user.id]);
}

/** The `ManpowerGroup[]` of `members` by `column`, largest first, as JSON. */
function buildGroupList(column: string): Sql {
  return sql`array_to_json(ARRAY(
    SELECT json_build_object(
      'name', ${raw(column)}, 'userCount', count(*), 'onSiteCount', count(*) FILTER (WHERE on_site)
    )
    FROM members GROUP BY ${raw(column)} ORDER BY count(*) DESC, ${raw(column)}
  ))`;
}

export function selectManpowerTotals(context: RequestContext, filters: ManpowerFilters) {
  return context.database.queryRow<ManpowerTotals>(sql`
    WITH members AS (
      SELECT u.type, nullif(u.contractor_company, '') AS company, nullif(u.trade, '') AS trade,
        a.id IS NOT NULL AS on_site, ${buildOnLeaveCondition(context)} AS on_leave
      FROM ${buildFilteredUsers(context, filters)}
    )
    SELECT count(*) AS user_count,
      count(*) FILTER (WHERE type = 'employee') AS employee_count,
      count(*) FILTER (WHERE type = 'contractor') AS contractor_count,
      count(*) FILTER (WHERE on_site) AS on_site_count,
      count(*) FILTER (WHERE on_leave) AS on_leave_count,
      ${buildGroupList('company')} AS companies, ${buildGroupList('trade')} AS trades
    FROM members
  `);
}
