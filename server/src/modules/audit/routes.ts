import { defineOperation } from '../../http/operation.ts';
import { AuditLogPageSchema, AuditLogQuerySchema } from './log-schemas.ts';
import { listAuditLog } from './log-service.ts';

export const auditOperations = [
  defineOperation({
    operationId: 'listAuditEvents',
    method: 'get',
    path: '/audit-events',
    summary: "List the organization's audit events, newest first",
    permissions: ['admin.manage'],
    query: AuditLogQuerySchema,
    response: AuditLogPageSchema,
    handler: (context, { query }) => listAuditLog(context, query),
  }),
];
