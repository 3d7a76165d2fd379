import { z } from '@hono/zod-openapi';
import type { Sql } from 'sql-template-tag';
import type { ModuleId, Permission } from '../../access/permissions.ts';
import type { RequestContext } from '../../context.ts';
import { TextSchema } from '../../http/schemas.ts';

export const ApprovalKindSchema = z
  .enum(['leave', 'regularization', 'permit', 'deviation'])
  .openapi('ApprovalKind');
export type ApprovalKind = z.infer<typeof ApprovalKindSchema>;

export const ApprovalDecisionSchema = z
  .object({
    decision: z.enum(['approve', 'reject']),
    comment: TextSchema.optional(),
    // Ids come from phones, so two kinds of request can hold the same one.
    kind: ApprovalKindSchema.optional(),
    version: z.int().optional().openapi({
      description: 'For a permit: the version that the approver read. Another one gives 409.',
    }),
    gasTestWaived: z.boolean().optional().openapi({
      description: 'For a hot work permit: the approver records that the area needs no gas test',
    }),
  })
  .openapi('ApprovalDecision');
export type ApprovalDecision = z.infer<typeof ApprovalDecisionSchema>;

/** What a module provides to take part in the approvals inbox. */
export interface ApprovalSource<Summary> {
  module: ModuleId;
  permission: Permission;
  /** The table of the requests, in which the inbox looks up the kind of an id. */
  tableName: string;
  /**
   * Selects `id, site_id, requester_id, approver_id, created_at` of every request in the
   * organization that awaits a decision. `approver_id` is NULL unless only one user may decide.
   */
  buildPendingQuery: (context: RequestContext) => Sql;
  /** What the inbox shows to decide each of `ids`, in a constant number of statements. */
  loadSummaries: (context: RequestContext, ids: string[]) => Promise<(Summary & { id: string })[]>;
  /**
   * Checks access and status, applies `decision`, and writes its audit event and notification.
   * The inbox has already checked that a rejection has a comment.
   */
  decide: (context: RequestContext, id: string, decision: ApprovalDecision) => Promise<void>;
}
