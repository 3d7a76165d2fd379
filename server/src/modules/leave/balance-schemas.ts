import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  createTextSchema,
  DateSchema,
  IdSchema,
  NameSchema,
  SearchSchema,
  TimestampSchema,
  UserReferenceSchema,
  VersionSchema,
} from '../../http/schemas.ts';
import { UserTypeSchema } from '../auth/schemas.ts';

export const MAX_BALANCE_DAYS = 9999;
const MAX_SELECTED_USER_COUNT = 20_000;
/** Lower than the usual limit, because an adjustment stores its reason once for each user. */
const MAX_ADJUSTMENT_REASON_LENGTH = 500;

export const LeaveTypeReferenceSchema = z
  .object({ id: IdSchema, name: z.string() })
  .openapi('LeaveTypeReference');

export const LeaveTypeSchema = z
  .object({ id: IdSchema, name: z.string(), disabled: z.boolean(), version: z.int() })
  .openapi('LeaveType');
export type LeaveType = z.infer<typeof LeaveTypeSchema>;

export const LeaveTypePageSchema = createPageSchema(LeaveTypeSchema).openapi('LeaveTypePage');

export const NewLeaveTypeSchema = z.object({ name: NameSchema }).openapi('NewLeaveType');

export const LeaveTypeChangesSchema = z
  .object({ version: VersionSchema, name: NameSchema.optional(), disabled: z.boolean().optional() })
  .openapi('LeaveTypeChanges');
export type LeaveTypeChanges = z.infer<typeof LeaveTypeChangesSchema>;

const LeaveBalanceSchema = z
  .object({
    leaveType: LeaveTypeReferenceSchema,
    remainingDays: z.number(),
    pendingDays: z.number().openapi({ description: 'Requested and not yet deducted' }),
    takenDays: z.number().openapi({ description: 'Approved, and starting in this calendar year' }),
  })
  .openapi('LeaveBalance');

export const LeaveOverviewSchema = z
  .object({
    user: UserReferenceSchema,
    balances: z.array(LeaveBalanceSchema).openapi({ description: 'One for each enabled type' }),
    offDates: z.array(DateSchema).openapi({
      description: 'Rostered offs from 31 days ago onwards, which cost no leave',
    }),
    bookedPeriods: z
      .array(z.object({ id: IdSchema, from: DateSchema, to: DateSchema }).openapi('LeavePeriod'))
      .openapi({ description: 'Pending and approved requests from 31 days ago onwards' }),
  })
  .openapi('LeaveOverview');
export type LeaveOverview = z.infer<typeof LeaveOverviewSchema>;

export const LeaveOwnerQuerySchema = z.object({
  userId: IdSchema.optional().openapi({
    description: 'The caller by default. Another user requires admin.manage.',
  }),
});

export const LeaveBalanceListQuerySchema = PageQuerySchema.extend({
  siteId: IdSchema.optional(),
  search: SearchSchema.optional(),
  type: UserTypeSchema.optional(),
});
export type LeaveBalanceListQuery = z.infer<typeof LeaveBalanceListQuerySchema>;

const LeaveBalanceListItemSchema = z
  .object({
    user: UserReferenceSchema,
    trade: z.string().nullable(),
    contractorCompany: z.string().nullable(),
    balances: z.array(LeaveBalanceSchema),
  })
  .openapi('LeaveBalanceListItem');
export type LeaveBalanceListItem = z.infer<typeof LeaveBalanceListItemSchema>;

export const LeaveBalancePageSchema = createPageSchema(LeaveBalanceListItemSchema).openapi(
  'LeaveBalancePage',
);

export const LeaveBalanceEntryQuerySchema = PageQuerySchema.extend({
  ...LeaveOwnerQuerySchema.shape,
  leaveTypeId: IdSchema.optional(),
});
export type LeaveBalanceEntryQuery = z.infer<typeof LeaveBalanceEntryQuerySchema>;

const LeaveBalanceEntrySchema = z
  .object({
    id: z.int(),
    leaveType: LeaveTypeReferenceSchema,
    changeDays: z.number(),
    remainingDays: z.number(),
    reason: z.string().nullable().openapi({ description: 'Set for an adjustment' }),
    leaveRequest: z
      .object({ id: IdSchema, from: DateSchema, to: DateSchema })
      .nullable()
      .openapi({ description: 'Set for an approved request' }),
    actor: createNullableSchema(UserReferenceSchema),
    at: TimestampSchema,
  })
  .openapi('LeaveBalanceEntry');
export type LeaveBalanceEntry = z.infer<typeof LeaveBalanceEntrySchema>;

export const LeaveBalanceEntryPageSchema =
  createPageSchema(LeaveBalanceEntrySchema).openapi('LeaveBalanceEntryPage');

const LeaveAdjustmentTargetSchema = z
  .discriminatedUnion('scope', [
    z
      .object({
        scope: z.literal('selected'),
        userIds: z.array(IdSchema).min(1).max(MAX_SELECTED_USER_COUNT),
      })
      .openapi('LeaveAdjustmentSelectedUsers'),
    z
      .object({
        scope: z.literal('all'),
        siteId: IdSchema.optional(),
        type: UserTypeSchema.optional(),
      })
      .openapi('LeaveAdjustmentAllUsers', { description: 'Every enabled user that matches' }),
  ])
  .openapi('LeaveAdjustmentTarget');
export type LeaveAdjustmentTarget = z.infer<typeof LeaveAdjustmentTargetSchema>;

export const LeaveAdjustmentSchema = z
  .object({
    target: LeaveAdjustmentTargetSchema,
    leaveTypeId: IdSchema,
    mode: z.enum(['set', 'add', 'subtract']).openapi('LeaveAdjustmentMode'),
    days: z.number().min(0).max(MAX_BALANCE_DAYS).multipleOf(0.5),
    reason: createTextSchema(MAX_ADJUSTMENT_REASON_LENGTH).min(1),
  })
  .openapi('LeaveAdjustment');
export type LeaveAdjustment = z.infer<typeof LeaveAdjustmentSchema>;

export const LeaveAdjustmentResultSchema = z
  .object({ userCount: z.int(), changedCount: z.int() })
  .openapi('LeaveAdjustmentResult');
