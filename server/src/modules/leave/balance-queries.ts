import sql from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';

export interface UserLeaveBalance {
  userId: string;
  leaveTypeId: string;
  remainingDays: number;
}

/** Serializes changes to the leave of `userIds`. The id order prevents deadlocks. */
export async function lockUsers({ database, organization }: ServiceContext, userIds: string[]) {
  await database.execute(sql`
    SELECT FROM users WHERE org_id = ${organization.id} AND id = ANY (${userIds})
    ORDER BY id FOR NO KEY UPDATE
  `);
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
