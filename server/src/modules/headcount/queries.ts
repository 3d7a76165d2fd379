import { z } from '@hono/zod-openapi';
import sql, { join, type Sql } from 'sql-template-tag';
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

/** True when the `roster_entries` row aliased `r` is for one of `shifts`. */
function buildShiftCondition(shifts: DatedShift[]): Sql {
  const conditions = shifts.map(
    ({ date, shift }) => sql`(r.work_date = ${date} AND r.shift = ${shift})`,
  );
  return sql`(${join([sql`false`, ...conditions], ' OR ')})`;
}

/** Selects the members of each group. A figure and the list behind it both read these queries. */
function buildMemberQueries(
  { organization, now, today }: ServiceContext,
  { siteIds, shifts }: HeadcountSelection,
): Record<HeadcountGroup, Sql> {
  const isCurrent = buildCurrentRecordCondition(organization, now);
  const records = sql`
    SELECT a.id, a.user_id, a.site_id, a.work_date, a.shift, a.id AS record_id, a.clock_in
    FROM attendance_records a WHERE a.org_id = ${organization.id} AND a.site_id = ANY (${siteIds})
  `;
  // Unlike a join, a subquery in the select list costs nothing in a count.
  const buildCurrentRecordValue = (column: Sql) => sql`(
    SELECT ${column} FROM attendance_records a
    WHERE a.user_id = r.user_id AND a.site_id = r.site_id AND ${isCurrent}
  )`;
  return {
    on_site: sql`${records} AND ${isCurrent}`,
    missed_clock_out: sql`
      ${records} AND ${buildMissedClockOutCondition(organization, now)}
        AND a.work_date >= ${getOldestRegularizationDate(today)}
    `,
    rostered: sql`
      SELECT r.id, r.user_id, r.site_id, r.work_date, r.shift,
        ${buildCurrentRecordValue(sql`a.id`)} AS record_id,
        ${buildCurrentRecordValue(sql`a.clock_in`)} AS clock_in
      FROM roster_entries r
      WHERE r.org_id = ${organization.id} AND r.site_id = ANY (${siteIds})
        AND ${buildShiftCondition(shifts)}
        AND r.site_id IN (SELECT site_id FROM user_sites WHERE user_id = r.user_id)
        AND NOT EXISTS (SELECT FROM users WHERE org_id = r.org_id AND id = r.user_id AND disabled)
        AND NOT EXISTS (
          SELECT FROM leave_requests lr
          WHERE lr.org_id = r.org_id AND lr.user_id = r.user_id AND lr.status = 'approved'
            AND NOT lr.half_day
            AND lr.end_date >= ${addDaysToDate(today, -1)} AND lr.start_date <= ${today}
            AND r.work_date BETWEEN lr.start_date AND lr.end_date
        )
    `,
  };
}

export interface MemberCount extends Pick<HeadcountUser, 'shift' | 'type'> {
  group: HeadcountGroup;
  count: number;
}

/** Each site with its counts. A disabled site is listed only while it has members. */
export function selectMemberCounts(context: ServiceContext, selection: HeadcountSelection) {
  const members = Object.entries(buildMemberQueries(context, selection)).map(
    ([group, query]) =>
      sql`SELECT ${group}::text AS group_name, site_id, shift, user_id FROM (${query}) m`,
  );
  return context.database.queryRows<SiteReference & { counts: MemberCount[] }>(sql`
    SELECT s.id, s.name,
      coalesce(json_agg(json_build_object(
        'group', c.group_name, 'shift', c.shift, 'type', c.type, 'count', c.count
      )) FILTER (WHERE c.site_id IS NOT NULL), '[]') AS counts
    FROM sites s LEFT JOIN (
      SELECT m.site_id, m.group_name, m.shift, u.type, count(*)
      FROM (${join(members, ' UNION ALL ')}) m JOIN users u ON u.id = m.user_id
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
    FROM (${buildMemberQueries(context, selection)[query.group ?? 'on_site']}) m
    JOIN users u ON u.id = m.user_id
    WHERE u.org_id = ${context.organization.id}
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
