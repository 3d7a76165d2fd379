import { z } from '@hono/zod-openapi';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { buildFilter, buildOpaqueDate } from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor, type PageQuery } from '../../http/pagination.ts';
import { IdSchema, NameSchema } from '../../http/schemas.ts';
import type { Shift } from '../organizations/schemas.ts';
import { buildScopeFilter, type TeamScope } from '../roster/scope.ts';
import { buildDaySummaryQuery } from './day-queries.ts';
import type { DaySummary, TeamDayCounts, TeamDayFilter, TeamMember } from './day-schemas.ts';

const SortKeySchema = z.tuple([NameSchema, IdSchema]);

/** Conditions on the `DaySummary` aliased `day`. A count and its list share one condition. */
const FILTER_CONDITIONS: Record<TeamDayFilter, Sql> = {
  all: sql`true`,
  present: sql`day.status IN ('present', 'regularized')`,
  clockedIn: sql`day.is_clocked_in`,
  notClockedIn: sql`NOT day.is_clocked_in`,
  late: sql`day.late_minutes > 0`,
  absent: sql`day.status IN ('absent', 'not_arrived')`,
  leave: sql`day.status = 'leave'`,
  offsite: sql`day.has_flagged_position`,
  recordedOffline: sql`day.recorded_offline`,
  missedClockOut: sql`day.has_missed_clock_out`,
  leaveClash: sql`day.has_leave_clash`,
};

const TEAM_MEMBER_JSON = sql`json_build_object(
  'id', u.id, 'displayName', u.display_name, 'username', u.username, 'trade', u.trade,
  'contractorCompany', u.contractor_company, 'phone', u.phone
)`;

interface TeamSelection {
  siteIds: string[];
  scope: TeamScope;
  from: string;
  to: string;
  search?: string;
}

interface TeamDaySelection extends TeamSelection {
  shift?: Shift;
}

/** Matches, as `u`, the sites' enabled members and anybody else who worked there in the range. */
function buildTeamCondition(
  { actor }: RequestContext,
  { siteIds, scope, from, to, search }: TeamSelection,
): Sql {
  return sql`
    u.org_id = ${actor.orgId} AND (
      (NOT u.disabled AND EXISTS (
        SELECT FROM user_sites us WHERE us.user_id = u.id AND us.site_id = ANY (${siteIds})
      ))
      OR EXISTS (
        SELECT FROM attendance_records worked
        WHERE worked.user_id = u.id AND worked.site_id = ANY (${siteIds})
          AND worked.work_date BETWEEN ${from} AND ${to}
      )
    )
    ${buildScopeFilter(actor, scope)}
    ${buildFilter(search, (text) => buildSearchCondition('u', text))}
  `;
}

function buildCursorFilter(cursor: string | undefined): Sql {
  return buildFilter(
    decodeCursor(cursor, SortKeySchema),
    ([displayName, id]) => sql`(u.display_name, u.id) > (${displayName}, ${id})`,
  );
}

function createMemberPage<Row extends { user: TeamMember }>(rows: Row[], limit: number) {
  return createPage(rows, limit, ({ user }) => [user.displayName, user.id]);
}

/** `pageClause` continues the WHERE clause that selects the members as `u`. */
function buildTeamDayQuery(
  context: RequestContext,
  selection: TeamDaySelection,
  pageClause = empty,
): Sql {
  const date = selection.from;
  const buildShiftCondition = (shift: Shift) => sql`u.id IN (
    SELECT user_id FROM roster_entries
    WHERE site_id = ANY (${selection.siteIds}) AND work_date = ${date} AND shift = ${shift}
    UNION
    SELECT user_id FROM attendance_records
    WHERE site_id = ANY (${selection.siteIds}) AND work_date = ${date} AND shift = ${shift}
  )`;
  return buildDaySummaryQuery(
    context,
    sql`
      SELECT u.id AS user_id, ${buildOpaqueDate(date)} AS work_date FROM users u
      WHERE ${buildTeamCondition(context, selection)}
        ${buildFilter(selection.shift, buildShiftCondition)} ${pageClause}
    `,
    selection,
  );
}

export function selectTeamDayCounts(context: RequestContext, selection: TeamDaySelection) {
  const counts = Object.entries(FILTER_CONDITIONS).map(
    ([filter, condition]) => sql`count(*) FILTER (WHERE ${condition}) AS ${raw(`"${filter}"`)}`,
  );
  return context.database.queryRow<TeamDayCounts>(sql`
    SELECT ${join(counts)} FROM (${buildTeamDayQuery(context, selection)}) day
  `);
}

export async function selectTeamDayPage(
  context: RequestContext,
  selection: TeamDaySelection,
  { filter = 'all', cursor, limit }: PageQuery & { filter?: TeamDayFilter },
) {
  const order = sql`ORDER BY u.display_name, u.id LIMIT ${limit + 1}`;
  // Without a filter, the page is known before any day is summarized.
  const pageClause = sql`${buildCursorFilter(cursor)} ${filter === 'all' ? order : empty}`;
  const rows = await context.database.queryRows<DaySummary & { user: TeamMember }>(sql`
    SELECT day.*, ${TEAM_MEMBER_JSON} AS user
    FROM (${buildTeamDayQuery(context, selection, pageClause)}) day JOIN users u ON u.id = day.user_id
    WHERE ${FILTER_CONDITIONS[filter]} ${order}
  `);
  return createMemberPage(rows, limit);
}

export async function selectTeamMemberPage(
  context: RequestContext,
  selection: TeamSelection,
  { cursor, limit }: PageQuery,
) {
  const rows = await context.database.queryRows<{ user: TeamMember }>(sql`
    SELECT ${TEAM_MEMBER_JSON} AS user FROM users u
    WHERE ${buildTeamCondition(context, selection)} ${buildCursorFilter(cursor)}
    ORDER BY u.display_name, u.id LIMIT ${limit + 1}
  `);
  return createMemberPage(rows, limit);
}
