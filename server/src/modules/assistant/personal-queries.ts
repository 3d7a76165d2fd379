import sql from 'sql-template-tag';
import { isModuleEnabled } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { addDaysToDate } from '../../time/dates.ts';

const MAX_LEAVE_TYPE_COUNT = 20;
const UPCOMING_SHIFT_DAYS = 14;

/** Null while the leave module is disabled. */
export async function selectLeaveBalances({ database, organization, actor }: RequestContext) {
  if (!isModuleEnabled(organization, 'leave')) return null;
  return database.queryRows<{ type: string; remainingDays: number }>(sql`
    SELECT lt.name AS type, lb.remaining_days
    FROM leave_balances lb JOIN leave_types lt ON lt.id = lb.leave_type_id
    WHERE lb.org_id = ${actor.orgId} AND lb.user_id = ${actor.id} AND NOT lt.disabled
    ORDER BY lt.name LIMIT ${MAX_LEAVE_TYPE_COUNT}
  `);
}

/** Null while the roster module is disabled. */
export async function selectUpcomingShifts(context: RequestContext) {
  const { database, organization, actor, today } = context;
  if (!isModuleEnabled(organization, 'roster')) return null;
  return database.queryRows<{ date: string; shift: string; siteName: string }>(sql`
    SELECT r.work_date AS date, r.shift, s.name AS site_name
    FROM roster_entries r JOIN sites s ON s.id = r.site_id
    WHERE r.org_id = ${actor.orgId} AND r.user_id = ${actor.id}
      AND r.work_date >= ${today} AND r.work_date < ${addDaysToDate(today, UPCOMING_SHIFT_DAYS)}
    ORDER BY r.work_date
  `);
}
