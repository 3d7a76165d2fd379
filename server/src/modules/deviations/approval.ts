import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import { createNullableSchema } from '../../http/schemas.ts';
import type { ApprovalSource } from '../approvals/approval-source.ts';
import { selectDeviationsByIds } from './queries.ts';
import { DeviationReferenceSchema, DeviationSchema } from './schemas.ts';
import { decideDeviation } from './service.ts';

export const DeviationApprovalSummarySchema = z
  .object({ ...DeviationSchema.shape, previous: createNullableSchema(DeviationReferenceSchema) })
  .openapi('DeviationApprovalSummary');
type DeviationApprovalSummary = z.infer<typeof DeviationApprovalSummarySchema>;

export const deviationApprovalSource: ApprovalSource<DeviationApprovalSummary> = {
  module: 'deviations',
  permission: 'deviations.decide',
  tableName: 'deviations',
  buildPendingQuery: ({ organization, today }) => sql`
    SELECT id, site_id, requester_id, approver_id, created_at FROM deviations
    WHERE org_id = ${organization.id} AND status = 'pending' AND expiry_date > ${today}
      AND approver_id IS NOT NULL
  `,
  loadSummaries: selectDeviationsByIds,
  decide: decideDeviation,
};
