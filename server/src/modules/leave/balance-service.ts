import type { ServiceContext } from '../../context.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { lockUsers, upsertLeaveBalances, type UserLeaveBalance } from './balance-queries.ts';

/**
 * Sets `balances`, which hold each pair of user and leave type at most once. Only a balance that
 * changes gets a history entry and an audit event. Returns the number of changed balances.
 */
export async function setLeaveBalances(
  context: ServiceContext,
  balances: UserLeaveBalance[],
  reason: string,
): Promise<number> {
  await lockUsers(context, [...new Set(balances.map((balance) => balance.userId))]);
  const changes = await upsertLeaveBalances(context, balances, { reason });
  await insertAuditEvents(
    context,
    changes.map((change) => ({
      recordType: 'user',
      recordId: change.userId,
      action: 'leaveBalanceAdjusted',
      changes: [
        { field: 'leaveType', to: change.leaveTypeName },
        { field: 'remainingDays', from: change.previousDays, to: change.remainingDays },
      ],
      comment: reason,
    })),
  );
  return changes.length;
}
