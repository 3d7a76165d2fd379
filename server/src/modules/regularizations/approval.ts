import sql from 'sql-template-tag';
import type { ApprovalSource } from '../approvals/approval-source.ts';
import { selectRegularizationSummaries } from './queries.ts';
import { RegularizationSummarySchema, type RegularizationSummary } from './schemas.ts';
import { decideRegularization } from './service.ts';

export const RegularizationApprovalSummarySchema = RegularizationSummarySchema.openapi(
  'RegularizationItemSummary',
);

export const regularizationApprovalSource: ApprovalSource<RegularizationSummary> = {
  module: 'attendance',
  permission: 'regularizations.decide',
  tableName: 'regularization_requests',
  buildPendingQuery: ({ organization }) => sql`
    SELECT id, site_id, user_id AS requester_id, NULL::uuid AS approver_id, created_at
    FROM regularization_requests WHERE org_id = ${organization.id} AND status = 'pending'
  `,
  loadSummaries: selectRegularizationSummaries,
  decide: decideRegularization,
};
