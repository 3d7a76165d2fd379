import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import { createNullableSchema } from '../../http/schemas.ts';
import type { ApprovalSource } from '../approvals/approval-source.ts';
import { buildLinkedJha, buildNearbyPermitList } from './detail-queries.ts';
import { buildStatusCondition, buildSummaryColumns } from './list-queries.ts';
import { isGasTestWaivable } from './readiness.ts';
import { decidePermit } from './request-service.ts';
import { NearbyPermitSchema, PermitJhaSchema, PermitSummarySchema } from './schemas.ts';

export const PermitApprovalSummarySchema = z
  .object({
    ...PermitSummarySchema.shape,
    hazards: z.array(z.string()),
    jha: createNullableSchema(PermitJhaSchema),
    nearbyPermits: z.array(NearbyPermitSchema),
    gasTestWaivable: z.boolean(),
    version: z.int(),
  })
  .openapi('PermitApprovalSummary');
type PermitApprovalSummary = z.infer<typeof PermitApprovalSummarySchema>;

export const permitApprovalSource: ApprovalSource<PermitApprovalSummary> = {
  module: 'permits',
  permission: 'permits.decide',
  tableName: 'permits',
  buildPendingQuery: ({ organization, now }) => sql`
    SELECT p.id, p.site_id, p.requester_id, NULL::uuid AS approver_id, p.created_at FROM permits p
    WHERE p.org_id = ${organization.id} AND ${buildStatusCondition('requested', now)}
  `,
  async loadSummaries(context, ids) {
    const permits = await context.database.queryRows<
      Omit<PermitApprovalSummary, 'gasTestWaivable'>
    >(sql`
      SELECT ${buildSummaryColumns(context.now)}, p.hazards, p.version, ${buildLinkedJha(context)} AS jha,
        ${buildNearbyPermitList(context)} AS nearby_permits
      FROM permits p WHERE p.org_id = ${context.organization.id} AND p.id = ANY (${ids})
    `);
    return permits.map((permit) => ({ ...permit, gasTestWaivable: isGasTestWaivable(permit) }));
  },
  decide: decidePermit,
};
