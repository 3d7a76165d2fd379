import { z } from '@hono/zod-openapi';
import sql, { type Sql } from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { buildFilter, buildUserReference } from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { IdSchema, TextSchema } from '../../http/schemas.ts';
import { addDaysToDate } from '../../time/dates.ts';
import type {
  LeaveAdjustmentTarget,
  LeaveBalanceEntry,
  LeaveBalanceEntryQuery,
  LeaveBalanceListItem,
  LeaveBalanceListQuery,
  LeaveOverview,
} from './balance-schemas.ts';
import { buildLeaveTypeReference, CALCULATED_DAYS } from './fragments.ts';

/** Sick leave is often requested afterwards, so the overview also covers the recent past. */
const OVERVIEW_PAST_DAYS = 31;

export interface UserLeaveBalance {
  userId: string;
  leaveTypeId: string;
  remainingDays: number;
}

interface BalanceChange {
  userId: string;
  leaveTypeName: string;
  previousDays: number;
  remainingDays: number;
}

/**
 * Stores each of `balances` that differs from the current one, with its history entry, and returns
 * those changes. An absent balance counts as zero. The caller holds the lock on each user.
 */
export function upsertLeaveBalances(
  { database, organization, actor, now }: ServiceContext,
  balances: UserLeaveBalance[],
  { reason, leaveRequestId }: { reason?: string; leaveRequestId?: string },
) {
  return database.queryRows<BalanceChange>(sql`
    WITH changes AS (
      SELECT target."userId" AS user_id, lt.id AS leave_type_id, lt.name AS leave_type_name,
        coalesce(b.remaining_days, 0) AS previous_days, target."remainingDays" AS remaining_days
      FROM json_to_recordset(${JSON.stringify(balances)})
        AS target ("userId" uuid, "leaveTypeId" uuid, "remainingDays" numeric(6, 1))
      JOIN leave_types lt ON lt.org_id = ${organization.id} AND lt.id = target."leaveTypeId"
      LEFT JOIN leave_balances b ON b.user_id = target."userId" AND b.leave_type_id = lt.id
      WHERE target."remainingDays" <> coalesce(b.remaining_days, 0)
    ), stored_balances AS (
      INSERT INTO leave_balances (org_id, user_id, leave_type_id, remaining_days)
      SELECT ${organization.id}, user_id, leave_type_id, remaining_days FROM changes
      ON CONFLICT (user_id, leave_type_id) DO UPDATE SET remaining_days = excluded.remaining_days
    ), stored_entries AS (
      INSERT INTO leave_balance_entries (
        org_id, user_id, leave_type_id, change_days, remaining_days, reason, leave_request_id,
        actor_id, created_at
      )
      SELECT ${organization.id}, user_id, leave_type_id, remaining_days - previous_days,
        remaining_days, ${reason ?? null}, ${leaveRequestId ?? null}, ${actor?.id ?? null}, ${now}
      FROM changes
    )
    SELECT user_id, leave_type_name, previous_days, remaining_days FROM changes
  `);
}

/** The `LeaveBalance[]` of the `users` row aliased `u`, as JSON. */
function buildBalanceList(today: string): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'leaveType', json_build_object('id', lt.id, 'name', lt.name),
      'remainingDays', coalesce(b.remaining_days, 0),
      'pendingDays', (
        SELECT coalesce(sum(${CALCULATED_DAYS}), 0) FROM leave_requests l
        WHERE l.user_id = u.id AND l.leave_type_id = lt.id AND l.status = 'pending'
      ),
      'takenDays', (
        SELECT coalesce(sum(l.days), 0) FROM leave_requests l
        WHERE l.user_id = u.id AND l.leave_type_id = lt.id AND l.status = 'approved'
          AND extract(year FROM l.start_date) = extract(year FROM ${today}::date)
      )
    ) ORDER BY lt.name), '[]')
    FROM leave_types lt LEFT JOIN leave_balances b ON b.leave_type_id = lt.id AND b.user_id = u.id
    WHERE lt.org_id = u.org_id AND NOT lt.disabled
  )`;
}

export function selectLeaveOverview(context: ServiceContext, userId: string) {
  const { database, organization, today } = context;
  const firstDate = addDaysToDate(today, -OVERVIEW_PAST_DAYS);
  return database.queryOptionalRow<LeaveOverview>(sql`
    SELECT ${buildUserReference('u.id')} AS user, ${buildBalanceList(today)} AS balances,
      (
        SELECT coalesce(json_agg(work_date ORDER BY work_date), '[]') FROM roster_entries
        WHERE user_id = u.id AND shift = 'off' AND work_date >= ${firstDate}
      ) AS off_dates,
      (
        SELECT coalesce(json_agg(
          json_build_object('id', l.id, 'from', l.start_date, 'to', l.end_date) ORDER BY l.start_date
        ), '[]')
        FROM leave_requests l
        WHERE l.user_id = u.id AND l.status IN ('pending', 'approved') AND l.end_date >= ${firstDate}
      ) AS booked_periods
    FROM users u WHERE u.org_id = ${organization.id} AND u.id = ${userId}
  `);
}

/** True for an enabled `users` row aliased `u` that matches `siteId` and `type`. */
function buildUserGroupCondition({ siteId, type }: { siteId?: string; type?: string }): Sql {
  return sql`NOT u.disabled
    ${buildFilter(siteId, (id) => sql`u.id IN (SELECT user_id FROM user_sites WHERE site_id = ${id})`)}
    ${buildFilter(type, (userType) => sql`u.type = ${userType}`)}
  `;
}

export async function selectLeaveBalancePage(
  { database, organization, today }: ServiceContext,
  query: LeaveBalanceListQuery,
) {
  const sortKey = decodeCursor(query.cursor, z.tuple([TextSchema, IdSchema]));
  const rows = await database.queryRows<LeaveBalanceListItem>(sql`
    SELECT ${buildUserReference('u.id')} AS user, u.trade, u.contractor_company,
      ${buildBalanceList(today)} AS balances
    FROM users u
    WHERE u.org_id = ${organization.id} AND ${buildUserGroupCondition(query)}
      ${buildFilter(query.search, (search) => buildSearchCondition('u', search))}
      ${buildFilter(sortKey, ([name, id]) => sql`(u.display_name, u.id) > (${name}, ${id})`)}
    ORDER BY u.display_name, u.id LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, ({ user }) => [user.displayName, user.id]);
}

export async function selectLeaveBalanceEntryPage(
  { database, organization }: ServiceContext,
  query: LeaveBalanceEntryQuery & { userId: string },
) {
  const sortKey = decodeCursor(query.cursor, z.tuple([z.int()]));
  const rows = await database.queryRows<LeaveBalanceEntry>(sql`
    SELECT e.id, ${buildLeaveTypeReference('e.leave_type_id')} AS leave_type, e.change_days,
      e.remaining_days, e.reason, ${buildUserReference('e.actor_id')} AS actor, e.created_at AS at,
      (
        SELECT json_build_object('id', l.id, 'from', l.start_date, 'to', l.end_date)
        FROM leave_requests l WHERE l.id = e.leave_request_id
      ) AS leave_request
    FROM leave_balance_entries e
    WHERE e.org_id = ${organization.id} AND e.user_id = ${query.userId}
      ${buildFilter(query.leaveTypeId, (id) => sql`e.leave_type_id = ${id}`)}
      ${buildFilter(sortKey, ([id]) => sql`e.id < ${id}`)}
    ORDER BY e.id DESC LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, (entry) => [entry.id]);
}

export async function selectTargetUserIds(
  { database, organization }: ServiceContext,
  target: LeaveAdjustmentTarget,
): Promise<string[]> {
  const condition =
    target.scope === 'selected'
      ? sql`u.id = ANY (${target.userIds})`
      : buildUserGroupCondition(target);
  const users = await database.queryRows<{ id: string }>(sql`
    SELECT u.id FROM users u WHERE u.org_id = ${organization.id} AND ${condition}
  `);
  return users.map((user) => user.id);
}

export function selectRemainingDays(
  { database, organization }: ServiceContext,
  { userIds, leaveTypeId }: { userIds: string[]; leaveTypeId: string },
) {
  return database.queryRows<{ userId: string; displayName: string; remainingDays: number }>(sql`
    SELECT u.id AS user_id, u.display_name, coalesce(b.remaining_days, 0) AS remaining_days
    FROM users u LEFT JOIN leave_balances b ON b.user_id = u.id AND b.leave_type_id = ${leaveTypeId}
    WHERE u.org_id = ${organization.id} AND u.id = ANY (${userIds})
  `);
}
