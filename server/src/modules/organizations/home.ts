import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import { isModuleEnabled } from '../../access/actor.ts';
import { buildHasPermissionCondition } from '../../access/permission-holders.ts';
import type { RequestContext } from '../../context.ts';
import { buildNeedsPasswordCondition } from '../users/password-queries.ts';

const SetupStepIdSchema = z
  .enum(['addSite', 'addUsers', 'assignApprover', 'setLeaveBalances', 'issuePasswords'])
  .openapi('SetupStepId');
type SetupStepId = z.infer<typeof SetupStepIdSchema>;

export const SetupHomeSummarySchema = z
  .object({
    steps: z.array(z.object({ id: SetupStepIdSchema, isDone: z.boolean() }).openapi('SetupStep')),
    remainingStepCount: z.int(),
    usersWithoutPasswordCount: z.int(),
  })
  .openapi('SetupHomeSummary');
type SetupHomeSummary = z.infer<typeof SetupHomeSummarySchema>;

interface SetupState {
  hasSite: boolean;
  hasOtherUsers: boolean;
  hasApprover: boolean;
  hasLeaveBalances: boolean;
  usersWithoutPasswordCount: number;
}

function selectSetupState(context: RequestContext) {
  const { id: orgId } = context.organization;
  return context.database.queryRow<SetupState>(sql`
    SELECT
      EXISTS (SELECT FROM sites WHERE org_id = ${orgId} AND NOT disabled) AS has_site,
      EXISTS (SELECT FROM users WHERE org_id = ${orgId} AND id <> ${context.actor.id})
        AS has_other_users,
      EXISTS (
        SELECT FROM users u WHERE u.org_id = ${orgId} AND (
          ${buildHasPermissionCondition('u', orgId, 'leave.decide')}
          OR ${buildHasPermissionCondition('u', orgId, 'permits.decide')}
        )
      ) AS has_approver,
      EXISTS (SELECT FROM leave_balances WHERE org_id = ${orgId}) AS has_leave_balances,
      (
        SELECT count(*) FROM users u WHERE ${buildNeedsPasswordCondition(context)}
      ) AS users_without_password_count
  `);
}

/** The set-up steps in the order to do them. Call it only for a holder of `admin.manage`. */
export async function getSetupHomeSummary(context: RequestContext): Promise<SetupHomeSummary> {
  const { usersWithoutPasswordCount, ...state } = await selectSetupState(context);
  const isDoneById: Record<SetupStepId, boolean> = {
    addSite: state.hasSite,
    addUsers: state.hasOtherUsers,
    assignApprover: state.hasApprover,
    setLeaveBalances: state.hasLeaveBalances,
    issuePasswords: state.hasOtherUsers && usersWithoutPasswordCount === 0,
  };
  const steps = SetupStepIdSchema.options
    .filter((id) => id !== 'setLeaveBalances' || isModuleEnabled(context.organization, 'leave'))
    .map((id) => ({ id, isDone: isDoneById[id] }));
  const remainingStepCount = steps.filter((step) => !step.isDone).length;
  return { steps, remainingStepCount, usersWithoutPasswordCount };
}
