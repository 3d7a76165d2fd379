import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  IdSchema,
  SiteReferenceSchema,
  TimestampSchema,
  UserReferenceSchema,
} from '../../http/schemas.ts';
import { ApprovalKindSchema } from '../approvals/approval-source.ts';
import { SafetyDashboardSchema, SECTIONS_DESCRIPTION } from './schemas.ts';

const UserFiguresSchema = z
  .object({
    count: z.int(),
    disabledCount: z.int(),
    employeeCount: z.int(),
    contractorCount: z.int(),
    byRole: z.array(
      z.object({
        roleId: z.string(),
        name: z.string().nullable().openapi({ description: 'Null for a built-in role' }),
        count: z.int(),
      }),
    ),
    bySite: z.array(z.object({ site: SiteReferenceSchema, count: z.int() })),
  })
  .openapi('DashboardUsers', { description: 'Like the user list, counts include disabled users' });
export type UserFigures = z.infer<typeof UserFiguresSchema>;

export const AttendanceStateSchema = z
  .enum(['on_site', 'clocked_out', 'on_leave', 'not_clocked_in'])
  .openapi('DashboardAttendanceState', { description: '`not_clocked_in` is rostered today' });
export type AttendanceState = z.infer<typeof AttendanceStateSchema>;

export const ApprovalAgeSchema = z
  .enum(['under_1_day', '1_to_3_days', '3_to_7_days', 'over_7_days'])
  .openapi('DashboardApprovalAge');
export type ApprovalAge = z.infer<typeof ApprovalAgeSchema>;

const SiteWithoutApproverSchema = z
  .object({ site: SiteReferenceSchema, approvalKinds: z.array(ApprovalKindSchema) })
  .openapi('DashboardSiteWithoutApprover');
export type SiteWithoutApprover = z.infer<typeof SiteWithoutApproverSchema>;

const DisabledAssigneeSchema = z
  .object({ user: UserReferenceSchema, openTaskCount: z.int() })
  .openapi('DashboardDisabledAssignee');
export type DisabledAssignee = z.infer<typeof DisabledAssigneeSchema>;

export const AdminDashboardSchema = z
  .object({
    safety: SafetyDashboardSchema,
    users: UserFiguresSchema,
    attendance: z.array(z.object({ state: AttendanceStateSchema, count: z.int() })).nullable(),
    approvalsByAge: z.array(z.object({ age: ApprovalAgeSchema, count: z.int() })),
    attention: z
      .object({
        sitesWithoutApprover: z.array(SiteWithoutApproverSchema),
        disabledAssignees: z.array(DisabledAssigneeSchema),
        isPushRelayMissing: z.boolean(),
        isAssistantModelMissing: z.boolean(),
      })
      .openapi('DashboardAttention'),
  })
  .openapi('AdminDashboard', SECTIONS_DESCRIPTION);
export type AdminDashboard = z.infer<typeof AdminDashboardSchema>;

export const AttendanceEntryQuerySchema = PageQuerySchema.extend({
  siteId: IdSchema.optional(),
  state: AttendanceStateSchema,
});
export type AttendanceEntryQuery = z.infer<typeof AttendanceEntryQuerySchema>;

const AttendanceEntrySchema = z
  .object({
    user: UserReferenceSchema,
    site: SiteReferenceSchema,
    clockIn: TimestampSchema.nullable(),
    clockOut: TimestampSchema.nullable(),
  })
  .openapi('DashboardAttendanceEntry');
export type AttendanceEntry = z.infer<typeof AttendanceEntrySchema>;

export const AttendanceEntryPageSchema = createPageSchema(AttendanceEntrySchema).openapi(
  'DashboardAttendanceEntryPage',
);

export const PendingApprovalQuerySchema = PageQuerySchema.extend({
  siteId: IdSchema.optional(),
  age: ApprovalAgeSchema.optional(),
});
export type PendingApprovalQuery = z.infer<typeof PendingApprovalQuerySchema>;

const PendingApprovalSchema = z
  .object({
    id: IdSchema,
    kind: ApprovalKindSchema,
    requester: UserReferenceSchema,
    approver: createNullableSchema(UserReferenceSchema),
    site: SiteReferenceSchema,
    createdAt: TimestampSchema,
  })
  .openapi('DashboardPendingApproval', { description: 'approver is set if only they may decide' });
export type PendingApproval = z.infer<typeof PendingApprovalSchema>;

export const PendingApprovalPageSchema = createPageSchema(PendingApprovalSchema).openapi(
  'DashboardPendingApprovalPage',
);
