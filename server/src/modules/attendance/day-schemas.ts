import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  DateSchema,
  IdSchema,
  SearchSchema,
  TimestampSchema,
  UserReferenceSchema,
} from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';
import { ShiftSchema } from '../organizations/schemas.ts';
import { ApprovedLeaveSchema, RosterShiftSchema } from '../roster/schemas.ts';
import { TeamScopeSchema } from '../roster/scope.ts';
import { SiteSchema } from '../sites/schemas.ts';
import { AttendanceRecordSchema } from './schemas.ts';

const MonthSchema = z
  .string()
  .refine((month) => DateSchema.safeParse(`${month}-01`).success, { error: 'must be YYYY-MM' })
  .openapi({ example: '2027-03' });

export const RegularizationStatusSchema = z
  .enum(['pending', 'approved', 'rejected'])
  .openapi('RegularizationStatus');

const RegularizationReferenceSchema = z
  .object({
    id: IdSchema,
    status: RegularizationStatusSchema,
    requestedIn: TimestampSchema,
    requestedOut: TimestampSchema,
  })
  .openapi('RegularizationReference', { description: "The day's pending or else latest request" });

const AttendanceDayStatusSchema = z
  .enum([
    'present',
    'regularized',
    'leave',
    'off',
    'absent',
    'not_arrived',
    'scheduled',
    'unscheduled',
  ])
  .openapi('AttendanceDayStatus', {
    description:
      'A rostered shift without attendance is `scheduled`, `not_arrived` while it runs, then `absent`',
  });
export type AttendanceDayStatus = z.infer<typeof AttendanceDayStatusSchema>;

const AttendanceActionSchema = z.enum(['regularize']).openapi('AttendanceAction');
export type AttendanceAction = z.infer<typeof AttendanceActionSchema>;

const DaySummarySchema = z.object({
  userId: IdSchema,
  date: DateSchema,
  status: AttendanceDayStatusSchema,
  rosteredShift: createNullableSchema(RosterShiftSchema),
  shiftStartsAt: TimestampSchema.nullable(),
  shiftEndsAt: TimestampSchema.nullable(),
  workedMinutes: z.int().openapi({ description: 'Of closed records only' }),
  lateMinutes: z.int().openapi({ description: 'Zero within the grace period' }),
  isClockedIn: z.boolean(),
  hasMissedClockOut: z.boolean(),
  hasFlaggedPosition: z.boolean(),
  recordedOffline: z.boolean(),
  hasLeaveClash: z.boolean(),
  leave: createNullableSchema(ApprovedLeaveSchema),
  regularization: createNullableSchema(RegularizationReferenceSchema),
});
export type DaySummary = z.infer<typeof DaySummarySchema>;

const dayShape = {
  ...DaySummarySchema.shape,
  records: z.array(AttendanceRecordSchema),
  allowedActions: z.array(AttendanceActionSchema),
};

const AttendanceDaySchema = z.object(dayShape).openapi('AttendanceDay');
export type AttendanceDay = z.infer<typeof AttendanceDaySchema>;

export const AttendanceDayParamsSchema = z.object({ date: DateSchema });
export const AttendanceUserQuerySchema = z.object({
  userId: IdSchema.optional().openapi({ description: 'Defaults to the caller' }),
});

export const AttendanceDayDetailSchema = z
  .object({ ...dayShape, user: UserReferenceSchema, auditEvents: z.array(AuditEventSchema) })
  .openapi('AttendanceDayDetail');
export type AttendanceDayDetail = z.infer<typeof AttendanceDayDetailSchema>;

export const AttendanceHistoryQuerySchema = AttendanceUserQuerySchema.extend({
  month: MonthSchema.optional(),
});
export type AttendanceHistoryQuery = z.infer<typeof AttendanceHistoryQuerySchema>;

export const AttendanceHistorySchema = z
  .object({
    user: UserReferenceSchema,
    month: z.string(),
    oldestRegularizationDate: DateSchema,
    days: z.array(AttendanceDaySchema),
    totals: z
      .object({
        present: z.int(),
        regularized: z.int(),
        leave: z.int(),
        absent: z.int(),
        off: z.int(),
        workedMinutes: z.int(),
      })
      .openapi('AttendanceTotals'),
  })
  .openapi('AttendanceHistory');
export type AttendanceHistory = z.infer<typeof AttendanceHistorySchema>;

export const AttendanceRecordDetailSchema = z
  .object({
    ...AttendanceRecordSchema.shape,
    user: UserReferenceSchema,
    geofence: SiteSchema,
    hasLeaveClash: z.boolean(),
    regularization: createNullableSchema(RegularizationReferenceSchema),
    allowedActions: z.array(AttendanceActionSchema),
    auditEvents: z.array(AuditEventSchema),
  })
  .openapi('AttendanceRecordDetail');
export type AttendanceRecordDetail = z.infer<typeof AttendanceRecordDetailSchema>;

const TeamDayCountsSchema = z
  .object({
    all: z.int(),
    present: z.int(),
    clockedIn: z.int(),
    notClockedIn: z.int(),
    late: z.int(),
    absent: z.int().openapi({ description: 'Includes users whose shift is running without them' }),
    leave: z.int(),
    offsite: z.int().openapi({ description: 'Any position that needed a reason' }),
    recordedOffline: z.int(),
    missedClockOut: z.int(),
    leaveClash: z.int(),
  })
  .openapi('TeamDayCounts');
export type TeamDayCounts = z.infer<typeof TeamDayCountsSchema>;

const TeamDayFilterSchema = TeamDayCountsSchema.keyof().openapi('TeamDayFilter');
export type TeamDayFilter = z.infer<typeof TeamDayFilterSchema>;

export const TeamDayQuerySchema = PageQuerySchema.extend({
  siteId: IdSchema.optional(),
  date: DateSchema.optional().openapi({ description: 'Defaults to the day of the current shift' }),
  scope: TeamScopeSchema.optional(),
  shift: ShiftSchema.optional(),
  filter: TeamDayFilterSchema.optional(),
  search: SearchSchema.optional(),
});
export type TeamDayQuery = z.infer<typeof TeamDayQuerySchema>;

const TeamMemberSchema = z
  .object({
    id: IdSchema,
    displayName: z.string(),
    username: z.string(),
    trade: z.string().nullable(),
    contractorCompany: z.string().nullable(),
    phone: z.string().nullable(),
  })
  .openapi('TeamMember');
export type TeamMember = z.infer<typeof TeamMemberSchema>;

const TeamMemberDaySchema = z
  .object({ ...dayShape, user: TeamMemberSchema })
  .openapi('TeamMemberDay');
export type TeamMemberDay = z.infer<typeof TeamMemberDaySchema>;

export const TeamDaySchema = createPageSchema(TeamMemberDaySchema)
  .extend({ date: DateSchema, scope: TeamScopeSchema, counts: TeamDayCountsSchema })
  .openapi('TeamDay');
export type TeamDay = z.infer<typeof TeamDaySchema>;

export const TimesheetQuerySchema = z.object({
  month: MonthSchema,
  siteId: IdSchema.optional(),
  scope: TeamScopeSchema.optional(),
  shift: ShiftSchema.optional(),
  filter: TeamDayFilterSchema.optional(),
  search: SearchSchema.optional(),
});
export type TimesheetQuery = z.infer<typeof TimesheetQuerySchema>;
