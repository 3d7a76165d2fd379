import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  DateSchema,
  IdSchema,
  RequiredTextSchema,
  SearchSchema,
  SiteReferenceSchema,
  TimestampSchema,
  UserReferenceSchema,
} from '../../http/schemas.ts';
import { RegularizationStatusSchema } from '../attendance/day-schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';

export const NewRegularizationSchema = z
  .object({
    id: IdSchema.optional(),
    siteId: IdSchema.optional().openapi({
      description: 'Used when no record is corrected; defaults to the rostered site',
    }),
    date: DateSchema,
    requestedIn: TimestampSchema,
    requestedOut: TimestampSchema,
    reason: RequiredTextSchema,
  })
  .openapi('NewRegularization');
export type NewRegularization = z.infer<typeof NewRegularizationSchema>;

const RecordedTimesSchema = z
  .object({
    id: IdSchema,
    clockIn: TimestampSchema,
    clockOut: TimestampSchema.nullable(),
    isReplaced: z.boolean().openapi({ description: 'Approval replaces this record' }),
  })
  .openapi('RegularizationRecordedTimes');

export const RegularizationSummarySchema = z.object({
  id: IdSchema,
  date: DateSchema,
  requestedIn: TimestampSchema,
  requestedOut: TimestampSchema,
  reason: z.string(),
  recordedTimes: z.array(RecordedTimesSchema).openapi({
    description: "The day's records before the correction",
  }),
  hasLeaveClash: z.boolean(),
});
export type RegularizationSummary = z.infer<typeof RegularizationSummarySchema>;

const RegularizationSchema = z
  .object({
    userId: IdSchema,
    user: UserReferenceSchema,
    siteId: IdSchema,
    site: SiteReferenceSchema,
    ...RegularizationSummarySchema.shape,
    status: RegularizationStatusSchema,
    approverId: IdSchema.nullable(),
    approver: createNullableSchema(UserReferenceSchema),
    comment: z.string().nullable(),
    createdAt: TimestampSchema,
  })
  .openapi('Regularization');
export type Regularization = z.infer<typeof RegularizationSchema>;

export const RegularizationDetailSchema = z
  .object({
    ...RegularizationSchema.shape,
    hasApprover: z.boolean().openapi({
      description: 'False while the request is pending and nobody else at the site can decide it',
    }),
    allowedActions: z.array(z.enum(['approve', 'reject']).openapi('RegularizationAction')),
    auditEvents: z.array(AuditEventSchema),
  })
  .openapi('RegularizationDetail');
export type RegularizationDetail = z.infer<typeof RegularizationDetailSchema>;

export const RegularizationQuerySchema = PageQuerySchema.extend({
  siteId: IdSchema.optional(),
  status: RegularizationStatusSchema.optional(),
  from: DateSchema.optional(),
  to: DateSchema.optional(),
  search: SearchSchema.optional(),
});
export type RegularizationQuery = z.infer<typeof RegularizationQuerySchema>;

export const RegularizationPageSchema =
  createPageSchema(RegularizationSchema).openapi('RegularizationPage');
