import { defineOperation } from '../../http/operation.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { ApprovalDecisionSchema } from './approval-source.ts';
import { ApprovalListQuerySchema, ApprovalPageSchema, ApprovalResultSchema } from './schemas.ts';
import { decideApproval, listApprovals } from './service.ts';
import { DECIDE_PERMISSIONS } from './sources.ts';

export const approvalOperations = [
  defineOperation({
    operationId: 'listApprovals',
    method: 'get',
    path: '/approvals',
    summary: 'List the pending requests that the caller can decide, newest first',
    permissions: DECIDE_PERMISSIONS,
    query: ApprovalListQuerySchema,
    response: ApprovalPageSchema,
    handler: (context, { query }) => listApprovals(context, query),
  }),
  defineOperation({
    operationId: 'decideApproval',
    method: 'post',
    path: '/approvals/{id}/decision',
    summary: 'Approve or reject a leave request, regularization, permit or deviation',
    permissions: DECIDE_PERMISSIONS,
    params: IdParamsSchema,
    body: ApprovalDecisionSchema,
    response: ApprovalResultSchema,
    handler: (context, { params, body }) => decideApproval(context, params.id, body),
  }),
];
