import { z } from '@hono/zod-openapi';
import sql, { type Sql } from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { buildFilter, buildSiteReference } from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { IdSchema, NameSchema, type SiteReference } from '../../http/schemas.ts';
import { addDaysToDate } from '../../time/dates.ts';
import { getOldestRegularizationDate } from '../attendance/regularization-window.ts';
import {
  buildCurrentRecordCondition,
  buildMissedClockOutCondition,
} from '../attendance/visibility.ts';
import type { DatedShift } from '../roster/shifts.ts';
import type { HeadcountGroup, HeadcountUser, HeadcountUserQuery } from './schemas.ts';

const SortKeySchema = z.tuple([NameSchema, IdSchema]);

interface HeadcountSelection {
  siteIds: string[];
  /** The shifts whose roster entries make up the `rostered` group. */
  shifts: DatedShift[];
}

/** Selects the members of every group. A figure and the list behind it both read this query. */
function buildMemberQuery(context: ServiceContext, { siteIds, shifts }: HeadcountSelection): Sql {
  const { organization, now, today } = context;
  const isCurrent = buildCurrentRecordCondition(organization, now);
  const recordColumns = sql`a.id, a.user_id, a.site_id, a.work_date, a.shift, a.id AS record_id, a.clock_in`;
  const isAtSites = sql`a.org_id = ${organization.id} AND a.site_id = ANY (${siteIds})`;
  return sql`
    SELECT 'on_site'::text AS group_name, ${recordColumns} FROM attendance_records a
    WHERE ${isAtSites} AND ${isCurrent}
    UNION ALL
    SELECT 'missed_clock_out', ${recordColumns} FROM attendance_records a
    WHERE ${isAtSites} AND ${buildMissedClockOutCondition(organization, now)}
      AND a.work_date >= ${getOldestRegularizationDate(today)}
    UNION ALL
    SELECT 'rostered', r.id, r.user_id, r.site_id, r.work_date, r.shift, a.id, a.clock_in
    FROM roster_entries r
    JOIN users rostered_user ON rostered_user.id = r.user_id AND NOT rostered_user.disabled
    JOIN user_sites us ON us.user_id = r.user_id AND us.site_id = r.site_id
    LEFT JOIN attendance_records a ON a.user_id = r.user_id AND a.site_id = r.site_id AND ${isCurrent}
    WHERE r.org_id = ${organization.id} AND r.site_id = ANY (${siteIds})
      AND r.work_date = ANY (${shifts.map(({ date }) => date)})
      AND (r.work_date, r.shift) IN (
        SELECT date, shift FROM json_to_recordset(${JSON.stringify(shifts)}) AS s (date date, shift text)
      )
      AND NOT EXISTS (
        SELECT FROM leave_requests lr
        WHERE lr.org_id = r.org_id AND lr.user_id = r.user_id AND lr.status = 'approved'
          AND NOT lr.half_day AND lr.end_date >= ${addDaysToDate(today, -1)}
          AND r.work_date BETWEEN lr.start_date AND lr.end_date
      )
  `;
}

export interface MemberCount extends Pick<HeadcountUser, 'shift' | 'type'> {
  group: HeadcountGroup;
  count: number;
}

/** Each site with its counts. A disabled site is listed only while it has members. */
export function selectMemberCounts(context: ServiceContext, selection: HeadcountSelection) {
  return context.database.queryRows<SiteReference & { counts: MemberCount[] }>(sql`
    SELECT s.id, s.name,
      coalesce(json_agg(json_build_object(
        'group', c.group_name, 'shift', c.shift, 'type', c.type, 'count', c.count
      )) FILTER (WHERE c.site_id IS NOT NULL), '[]') AS counts
    FROM sites s LEFT JOIN (
      SELECT m.site_id, m.group_name, m.shift, u.type, count(*)
      FROM (${buildMemberQuery(context, selection)}) m JOIN users u ON u.id = m.user_id
      GROUP BY m.site_id, m.group_name, m.shift, u.type
    ) c ON c.site_id = s.id
    WHERE s.org_id = ${context.organization.id} AND s.id = ANY (${selection.siteIds})
      AND (NOT s.disabled OR c.site_id IS NOT NULL)
    GROUP BY s.id ORDER BY s.name
  `);
}

export async function selectMemberPage(
  context: ServiceContext,
  selection: HeadcountSelection,
  query: HeadcountUserQuery,
) {
  const rows = await context.database.queryRows<HeadcountUser>(sql`
    SELECT m.id, m.user_id, u.display_name, u.type, u.contractor_company, u.trade, u.phone,
      ${buildSiteReference('m.site_id')} AS site, m.work_date AS date, m.shift, m.record_id, m.clock_in
    FROM (${buildMemberQuery(context, selection)}) m JOIN users u ON u.id = m.user_id
    WHERE m.group_name = ${query.group ?? 'on_site'}
      ${buildFilter(query.shift, (shift) => sql`m.shift = ${shift}`)}
      ${buildFilter(query.type, (type) => sql`u.type = ${type}`)}
      ${buildFilter(query.search, (search) => buildSearchCondition('u', search))}
      ${buildFilter(
        decodeCursor(query.cursor, SortKeySchema),
        ([displayName, id]) => sql`(u.display_name, m.id) > (${displayName}, ${id})`,
      )}
    ORDER BY u.display_name, m.id LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, (row) => [row.displayName, row.id]);
}
