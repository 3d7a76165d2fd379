import { hasPermission } from '../../access/actor.ts';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { lockUsers } from '../../database/user-locks.ts';
import { ForbiddenError, NotFoundError, ValidationError } from '../../errors/api-error.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import {
  selectLeaveBalanceEntryPage,
  selectLeaveOverview,
  selectRemainingDays,
  selectTargetUserIds,
  upsertLeaveBalances,
  type UserLeaveBalance,
} from './balance-queries.ts';
import {
  MAX_BALANCE_DAYS,
  type LeaveAdjustment,
  type LeaveAdjustmentTarget,
  type LeaveBalanceEntryQuery,
} from './balance-schemas.ts';
import { requireEnabledLeaveType } from './type-service.ts';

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

async function resolveTargetUserIds(context: ServiceContext, target: LeaveAdjustmentTarget) {
  const userIds = await selectTargetUserIds(context, target);
  const knownIds = new Set(userIds);
  const unknownId = target.scope === 'selected' && target.userIds.find((id) => !knownIds.has(id));
  if (unknownId) throw new NotFoundError('user', unknownId);
  return userIds;
}

function calculateAdjustedDays(remainingDays: number, { mode, days }: LeaveAdjustment): number {
  if (mode === 'set') return days;
  return mode === 'add' ? remainingDays + days : remainingDays - days;
}

/** Applies `adjustment` to every user of its target, or to none. */
export async function adjustLeaveBalances(context: RequestContext, adjustment: LeaveAdjustment) {
  const { id: leaveTypeId } = await requireEnabledLeaveType(context, adjustment.leaveTypeId);
  const userIds = await resolveTargetUserIds(context, adjustment.target);
  await lockUsers(context, userIds);

  const currentBalances = await selectRemainingDays(context, { userIds, leaveTypeId });
  const balances = currentBalances.map(({ userId, displayName, remainingDays }) => {
    const adjustedDays = calculateAdjustedDays(remainingDays, adjustment);
    if (adjustedDays < 0 || adjustedDays > MAX_BALANCE_DAYS) {
      throw new ValidationError(
        'LEAVE_BALANCE_OUT_OF_RANGE',
        `adjustedDays (${adjustedDays}) of userId (${userId}) is outside 0 to ${MAX_BALANCE_DAYS}`,
        { field: 'days', displayName, remainingDays, maximum: MAX_BALANCE_DAYS },
      );
    }
    return { userId, leaveTypeId, remainingDays: adjustedDays };
  });
  const changedCount = await setLeaveBalances(context, balances, adjustment.reason);
  return { userCount: userIds.length, changedCount };
}

/** The user whose balances `actor` asks for. Only an administrator may name another user. */
function resolveOwnerId({ actor }: RequestContext, userId = actor.id): string {
  if (userId !== actor.id && !hasPermission(actor, 'admin.manage')) {
    throw new ForbiddenError('NOT_PERMITTED', `admin.manage is required for userId (${userId})`);
  }
  return userId;
}

export async function getLeaveOverview(context: RequestContext, userId: string | undefined) {
  const ownerId = resolveOwnerId(context, userId);
  const overview = await selectLeaveOverview(context, ownerId);
  if (!overview) throw new NotFoundError('user', ownerId);
  return overview;
}

export function listLeaveBalanceEntries(context: RequestContext, query: LeaveBalanceEntryQuery) {
  const userId = resolveOwnerId(context, query.userId);
  return selectLeaveBalanceEntryPage(context, { ...query, userId });
}
