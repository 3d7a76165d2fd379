import { z } from '@hono/zod-openapi';
import sql, { type Sql } from 'sql-template-tag';
import { isModuleEnabled } from '../../access/actor.ts';
import { buildFilter, buildSiteReference, buildUserReference } from '../../database/fragments.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { IdSchema, NameSchema } from '../../http/schemas.ts';
import { buildCurrentRecordCondition } from '../attendance/visibility.ts';
import type { AttendanceEntry, AttendanceEntryQuery, AttendanceState } from './admin-schemas.ts';
import type { DashboardScope } from './scope.ts';

const SortKeySchema = z.tuple([NameSchema, IdSchema]);

/** One row for each user who is present or expected today: the one with the lowest precedence. */
function buildTodayEntriesQuery({ organization, actor, siteId, now, today }: DashboardScope): Sql {
  const isOnSite = buildCurrentRecordCondition(organization, now);
  const isInOrganization = sql`org_id = ${actor.orgId} AND site_id = ANY (${actor.siteIds})`;
  return sql`
    SELECT * FROM (
      SELECT DISTINCT ON (user_id) * FROM (
        SELECT user_id, site_id, 'on_site' AS state, 1 AS precedence, clock_in, clock_out
        FROM attendance_records a WHERE ${isInOrganization} AND ${isOnSite}
        UNION ALL
        SELECT user_id, site_id, 'clocked_out', 2, clock_in, clock_out
        FROM attendance_records WHERE ${isInOrganization} AND work_date = ${today}
        UNION ALL
        SELECT user_id, site_id, 'on_leave', 3, NULL, NULL FROM leave_requests
        WHERE ${isModuleEnabled(organization, 'leave')} AND ${isInOrganization}
          AND status = 'approved' AND ${today} BETWEEN start_date AND end_date
        UNION ALL
        SELECT user_id, site_id, 'not_clocked_in', 4, NULL, NULL FROM roster_entries
        WHERE ${isModuleEnabled(organization, 'roster')} AND ${isInOrganization}
          AND work_date = ${today} AND shift <> 'off'
      ) candidates
      WHERE clock_in IS NOT NULL
        OR user_id NOT IN (SELECT id FROM users WHERE org_id = ${actor.orgId} AND disabled)
      ORDER BY user_id, precedence, clock_in DESC
    ) entries
    WHERE true ${buildFilter(siteId, (id) => sql`site_id = ${id}`)}
  `;
}

export function selectAttendanceCounts(scope: DashboardScope) {
  return scope.database.queryRows<{ state: AttendanceState; count: number }>(sql`
    SELECT state, count(*) FROM (${buildTodayEntriesQuery(scope)}) entry GROUP BY state
  `);
}

export async function selectAttendanceEntries(scope: DashboardScope, query: AttendanceEntryQuery) {
  const sortKey = decodeCursor(query.cursor, SortKeySchema);
  const rows = await scope.database.queryRows<AttendanceEntry>(sql`
    SELECT ${buildUserReference('u.id')} AS user, ${buildSiteReference('entry.site_id')} AS site,
      entry.clock_in, entry.clock_out
    FROM (${buildTodayEntriesQuery(scope)}) entry JOIN users u ON u.id = entry.user_id
    WHERE u.org_id = ${scope.actor.orgId} AND entry.state = ${query.state}
      ${buildFilter(sortKey, ([name, id]) => sql`(u.display_name, u.id) > (${name}, ${id})`)}
    ORDER BY u.display_name, u.id LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, ({ user }) => [user.displayName, user.id]);
}
