import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  IdSchema,
  SiteReferenceSchema,
  TimestampSchema,
  UserReferenceSchema,
} from '../../http/schemas.ts';
import { LeaveApprovalSummarySchema } from '../leave/approval.ts';
import { RegularizationApprovalSummarySchema } from '../regularizations/approval.ts';
import { DeviationApprovalSummarySchema } from '../deviations/approval.ts';
import { PermitApprovalSummarySchema } from '../permits/approval.ts';
import { ApprovalKindSchema, type ApprovalKind } from './approval-source.ts';

function createItemSchema<Kind extends ApprovalKind, Summary extends z.ZodType<{ id: string }>>(
  kind: Kind,
  summarySchema: Summary,
) {
  return z.object({
    kind: z.literal(kind),
    id: IdSchema,
    requester: UserReferenceSchema,
    site: SiteReferenceSchema,
    createdAt: TimestampSchema,
    summary: summarySchema,
  });
}

const ApprovalItemSchema = z
  .discriminatedUnion('kind', [
    createItemSchema('leave', LeaveApprovalSummarySchema).openapi('LeaveApprovalItem'),
    createItemSchema('regularization', RegularizationApprovalSummarySchema).openapi(
      'RegularizationApprovalItem',
    ),
    createItemSchema('deviation', DeviationApprovalSummarySchema).openapi('DeviationApprovalItem'),
    createItemSchema('permit', PermitApprovalSummarySchema).openapi('PermitApprovalItem'),
  ])
  .openapi('ApprovalItem');
export type ApprovalItem = z.infer<typeof ApprovalItemSchema>;

export const ApprovalListQuerySchema = PageQuerySchema.extend({
  kind: ApprovalKindSchema.optional(),
  siteId: IdSchema.optional(),
  scope: z.enum(['team', 'site']).default('site').openapi({
    description: "team leaves out the requests that the requester's own supervisor can decide",
  }),
});
export type ApprovalListQuery = z.infer<typeof ApprovalListQuerySchema>;

const ApprovalCountSchema = z
  .object({ kind: ApprovalKindSchema, teamCount: z.int(), siteCount: z.int() })
  .openapi('ApprovalCount');
export type ApprovalCount = z.infer<typeof ApprovalCountSchema>;

export const ApprovalPageSchema = createPageSchema(ApprovalItemSchema)
  .extend({
    counts: z.array(ApprovalCountSchema).openapi({
      description: 'One for each kind that the caller can decide, whatever kind and scope select',
    }),
  })
  .openapi('ApprovalPage');
export type ApprovalPage = z.infer<typeof ApprovalPageSchema>;

export const ApprovalResultSchema = z
  .object({ id: IdSchema, kind: ApprovalKindSchema, status: z.enum(['approved', 'rejected']) })
  .openapi('ApprovalResult');
export type ApprovalResult = z.infer<typeof ApprovalResultSchema>;

export const ApprovalHomeSummarySchema = z
  .object({
    teamCount: z.int(),
    siteCount: z.int(),
    items: z.array(ApprovalItemSchema).openapi({ description: 'The newest of the team scope' }),
  })
  .openapi('ApprovalHomeSummary');
export type ApprovalHomeSummary = z.infer<typeof ApprovalHomeSummarySchema>;
