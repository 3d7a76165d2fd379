import sql from 'sql-template-tag';
import type { ApprovalSource } from '../approvals/approval-source.ts';
import { selectLeaveApprovalSummaries } from './request-queries.ts';
import { decideLeaveRequest } from './request-service.ts';
import type { LeaveApprovalSummary } from './schemas.ts';

export { LeaveApprovalSummarySchema } from './schemas.ts';

export const leaveApprovalSource: ApprovalSource<LeaveApprovalSummary> = {
  module: 'leave',
  permission: 'leave.decide',
  tableName: 'leave_requests',
  buildPendingQuery: ({ organization }) => sql`
    SELECT id, site_id, user_id AS requester_id, NULL::uuid AS approver_id, created_at
    FROM leave_requests WHERE org_id = ${organization.id} AND status = 'pending'
  `,
  loadSummaries: selectLeaveApprovalSummaries,
  decide: decideLeaveRequest,
};
