import { z } from '@hono/zod-openapi';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { isModuleEnabled } from '../../access/actor.ts';
import { buildFilter, buildOpaqueDate, buildSiteReference } from '../../database/fragments.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { IdSchema, NameSchema } from '../../http/schemas.ts';
import { buildCurrentRecordCondition } from '../attendance/visibility.ts';
import type { AttendanceEntry, AttendanceEntryQuery, AttendanceState } from './admin-schemas.ts';
import type { DashboardScope } from './scope.ts';

const SortKeySchema = z.tuple([NameSchema, IdSchema]);

/**
 * Selects `user_id, site_id, clock_in, clock_out` of the users in each state today. A user is in
 * one state at most: the first that applies, in the order of the keys.
 */
function buildStateQueries(scope: DashboardScope): Record<AttendanceState, Sql> {
  const { organization, actor, now } = scope;
  const today = buildOpaqueDate(scope.today);
  const isAtOwnSite = sql`org_id = ${actor.orgId} AND site_id = ANY (${actor.siteIds})`;
  const records = sql`
    SELECT user_id, site_id, clock_in, clock_out FROM attendance_records a WHERE ${isAtOwnSite}
  `;
  const isCurrent = buildCurrentRecordCondition(organization, now);
  const currentRecords = sql`${records} AND ${isCurrent}`;
  const todayRecords = sql`${records} AND work_date = ${today}`;
  const expectedColumns = sql`
    user_id, site_id, NULL::timestamptz AS clock_in, NULL::timestamptz AS clock_out
  `;
  const isEnabledUser = sql`user_id NOT IN (
    SELECT id FROM users WHERE org_id = ${actor.orgId} AND disabled
  )`;
  const leaveDays = sql`
    SELECT ${expectedColumns} FROM leave_requests
    WHERE ${isModuleEnabled(organization, 'leave')} AND ${isAtOwnSite} AND ${isEnabledUser}
      AND status = 'approved' AND ${scope.today} BETWEEN start_date AND end_date
  `;
  const rosteredDays = sql`
    SELECT ${expectedColumns} FROM roster_entries
    WHERE ${isModuleEnabled(organization, 'roster')} AND ${isAtOwnSite} AND ${isEnabledUser}
      AND work_date = ${today} AND shift <> 'off'
  `;
  const offDays = sql`SELECT user_id FROM roster_entries WHERE work_date = ${today} AND shift = 'off'`;
  return {
    on_site: currentRecords,
    clocked_out: sql`
      ${excludeUsers(sql`${todayRecords} AND NOT ${isCurrent}`, [currentRecords])} AND NOT EXISTS (
        SELECT FROM (${todayRecords}) later
        WHERE later.user_id = candidate.user_id AND later.clock_in > candidate.clock_in
      )
    `,
    on_leave: excludeUsers(leaveDays, [currentRecords, todayRecords, offDays]),
    not_clocked_in: excludeUsers(rosteredDays, [currentRecords, todayRecords, leaveDays]),
  };
}

/** The rows of `candidates`, aliased `candidate`, whose user is in none of `exclusions`. */
function excludeUsers(candidates: Sql, exclusions: Sql[]): Sql {
  const conditions = exclusions.map(
    (rows) => sql`NOT EXISTS (SELECT FROM (${rows}) other WHERE other.user_id = candidate.user_id)`,
  );
  return sql`SELECT * FROM (${candidates}) candidate WHERE ${join(conditions, ' AND ')}`;
}

function buildSiteFilter({ siteId }: DashboardScope): Sql {
  return buildFilter(siteId, (id) => sql`entry.site_id = ${id}`);
}

export function selectAttendanceCounts(scope: DashboardScope) {
  const counts = Object.entries(buildStateQueries(scope)).map(
    ([state, entries]) => sql`
      SELECT ${state}::text AS state, count(*) FROM (${entries}) entry
      WHERE true ${buildSiteFilter(scope)}
    `,
  );
  return scope.database.queryRows<{ state: AttendanceState; count: number }>(
    join(counts, ' UNION ALL '),
  );
}

export async function selectAttendanceEntries(scope: DashboardScope, query: AttendanceEntryQuery) {
  const sortKey = decodeCursor(query.cursor, SortKeySchema);
  // Testing users in name order reads all of them when a state has few members. OFFSET 0 finds the
  // members first, and looks up only their names.
  const isOftenRare = query.state === 'clocked_out' || query.state === 'on_leave';
  const rows = await scope.database.queryRows<AttendanceEntry>(sql`
    SELECT json_build_object('id', u.id, 'displayName', u.display_name) AS user,
      ${buildSiteReference('entry.site_id')} AS site, entry.clock_in, entry.clock_out
    FROM (${buildStateQueries(scope)[query.state]}) entry CROSS JOIN LATERAL (
      SELECT id, display_name FROM users WHERE org_id = ${scope.actor.orgId} AND id = entry.user_id
      ${isOftenRare ? sql`OFFSET 0` : empty}
    ) u
    WHERE true ${buildSiteFilter(scope)}
      ${buildFilter(sortKey, ([name, id]) => sql`(u.display_name, u.id) > (${name}, ${id})`)}
    ORDER BY u.display_name, u.id LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, ({ user }) => [user.displayName, user.id]);
}
