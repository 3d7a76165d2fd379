import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  DateSchema,
  IdSchema,
  QueryBooleanSchema,
  RequiredTextSchema,
  SearchSchema,
  SiteReferenceSchema,
  TimestampSchema,
  UserReferenceSchema,
} from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';
import { LeaveTypeReferenceSchema } from './balance-schemas.ts';

const LeaveStatusSchema = z
  .enum(['pending', 'approved', 'rejected', 'cancelled'])
  .openapi('LeaveStatus');
export type LeaveStatus = z.infer<typeof LeaveStatusSchema>;

export interface LeavePeriod {
  from: string;
  to: string;
  halfDay?: boolean;
}

export const NewLeaveRequestSchema = z
  .object({
    id: IdSchema.optional(),
    siteId: IdSchema.optional().openapi({ description: 'By default, where the caller works' }),
    leaveTypeId: IdSchema,
    from: DateSchema,
    to: DateSchema,
    halfDay: z.boolean().optional(),
    reason: RequiredTextSchema,
  })
  .openapi('NewLeaveRequest');
export type NewLeaveRequest = z.infer<typeof NewLeaveRequestSchema>;

export const LeaveCostQuerySchema = z.object({
  leaveTypeId: IdSchema,
  from: DateSchema,
  to: DateSchema,
  halfDay: QueryBooleanSchema.optional(),
});
export type LeaveCostQuery = z.infer<typeof LeaveCostQuerySchema>;

export const LeaveCostSchema = z
  .object({
    days: z.number(),
    remainingDays: z.number(),
    offDates: z.array(DateSchema),
    hasOverlap: z.boolean(),
  })
  .openapi('LeaveCost');
export type LeaveCost = z.infer<typeof LeaveCostSchema>;

export const LeaveRequestFiltersSchema = z.object({
  scope: z.enum(['mine', 'team', 'site']).default('mine'),
  siteId: IdSchema.optional(),
  userId: IdSchema.optional(),
  leaveTypeId: IdSchema.optional(),
  status: LeaveStatusSchema.optional(),
  search: SearchSchema.optional().openapi({ description: 'Matches the user, never the reason' }),
  from: DateSchema.optional().openapi({ description: 'Requests that end on or after this date' }),
  to: DateSchema.optional().openapi({ description: 'Requests that start on or before this date' }),
});

export const LeaveRequestListQuerySchema = LeaveRequestFiltersSchema.extend(PageQuerySchema.shape);
export type LeaveRequestListQuery = z.infer<typeof LeaveRequestListQuerySchema>;

const leaveRequestFields = {
  id: IdSchema,
  leaveType: LeaveTypeReferenceSchema,
  from: DateSchema,
  to: DateSchema,
  halfDay: z.boolean(),
  days: z.number().openapi({ description: 'Follows the roster while the request is pending' }),
};

const leaveRequestListFields = {
  ...leaveRequestFields,
  user: UserReferenceSchema,
  site: SiteReferenceSchema,
  status: LeaveStatusSchema,
  approver: createNullableSchema(UserReferenceSchema),
  createdAt: TimestampSchema,
};

const LeaveRequestListItemSchema = z.object(leaveRequestListFields).openapi('LeaveRequestListItem');
export type LeaveRequestListItem = z.infer<typeof LeaveRequestListItemSchema>;

export const LeaveRequestPageSchema = createPageSchema(LeaveRequestListItemSchema).openapi(
  'LeaveRequestPage',
);

const LeaveAbsenceSchema = z
  .object({
    user: UserReferenceSchema,
    from: DateSchema,
    to: DateSchema,
    status: LeaveStatusSchema,
  })
  .openapi('LeaveAbsence');

export const LeaveApprovalSummarySchema = z
  .object({
    ...leaveRequestFields,
    reason: z.string(),
    balanceBefore: z.number(),
    balanceAfter: z.number().openapi({ description: 'Negative when approval would be refused' }),
    othersOffCount: z.int().openapi({
      description: "The site's other users with pending or approved leave on any of these dates",
    }),
    othersOff: z.array(LeaveAbsenceSchema).openapi({ description: 'Up to five, teammates first' }),
  })
  .openapi('LeaveApprovalSummary');
export type LeaveApprovalSummary = z.infer<typeof LeaveApprovalSummarySchema>;

const leaveRequestDetailFields = {
  ...leaveRequestListFields,
  reason: z.string().nullable().openapi({ description: 'Null unless the caller may read it' }),
  comment: z.string().nullable(),
  remainingDays: z.number(),
  approvalSummary: createNullableSchema(LeaveApprovalSummarySchema).openapi({
    description: 'Set while the caller can decide the request',
  }),
  allowedActions: z.array(z.enum(['cancel', 'decide']).openapi('LeaveRequestAction')),
  auditEvents: z.array(AuditEventSchema),
};

export const LeaveRequestSchema = z.object(leaveRequestDetailFields).openapi('LeaveRequest');
export type LeaveRequest = z.infer<typeof LeaveRequestSchema>;

export const CreatedLeaveRequestSchema = z
  .object({ ...leaveRequestDetailFields, hasApprover: z.boolean() })
  .openapi('CreatedLeaveRequest');
export type CreatedLeaveRequest = z.infer<typeof CreatedLeaveRequestSchema>;
