import { z } from '@hono/zod-openapi';
import {
  createNullableSchema,
  DateSchema,
  IdSchema,
  SearchSchema,
  SiteReferenceSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { countDaysBetween } from '../../time/dates.ts';
import { ShiftSchema } from '../organizations/schemas.ts';
import { TeamScopeSchema } from './scope.ts';

const MAX_RANGE_DAYS = 92;
const MAX_USER_COUNT = 1000;
const MAX_CELL_COUNT = 10_000;

export const RosterShiftSchema = z.enum([...ShiftSchema.options, 'off']).openapi('RosterShift');
export type RosterShift = z.infer<typeof RosterShiftSchema>;

export const RosterRangeSchema = z
  .object({ from: DateSchema, to: DateSchema })
  .refine(({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_RANGE_DAYS, {
    path: ['to'],
    error: `must end a range of 1 to ${MAX_RANGE_DAYS} days that starts at from`,
  });
export type RosterRange = z.infer<typeof RosterRangeSchema>;

export const RosterQuerySchema = RosterRangeSchema.safeExtend({
  siteId: IdSchema,
  scope: TeamScopeSchema.optional(),
  search: SearchSchema.optional(),
});
export type RosterQuery = z.infer<typeof RosterQuerySchema>;

const RosterRowSchema = z
  .object({
    userId: IdSchema,
    displayName: z.string(),
    trade: z.string().nullable(),
    contractorCompany: z.string().nullable(),
    shifts: z.array(createNullableSchema(RosterShiftSchema)).openapi({
      description: "One for each of the roster's `dates`; null where nothing is set",
    }),
    leaveDates: z.array(DateSchema),
    halfDayLeaveDates: z.array(DateSchema),
    otherSiteDates: z.array(DateSchema).openapi({
      description: 'Cells that another site has set, which cannot be changed from this one',
    }),
  })
  .openapi('RosterRow');
export type RosterRow = z.infer<typeof RosterRowSchema>;

const RosterTotalsSchema = z
  .object({ date: DateSchema, A: z.int(), B: z.int(), C: z.int(), off: z.int(), leave: z.int() })
  .openapi('RosterTotals', {
    description: 'A user on a full day of leave counts under `leave`, not under their shift',
  });
export type RosterTotals = z.infer<typeof RosterTotalsSchema>;

export const RosterSchema = z
  .object({
    scope: TeamScopeSchema,
    dates: z.array(DateSchema),
    rows: z.array(RosterRowSchema),
    totals: z.array(RosterTotalsSchema),
  })
  .openapi('Roster');
export type Roster = z.infer<typeof RosterSchema>;

const RosterCellSchema = z
  .object({
    userId: IdSchema,
    date: DateSchema,
    shift: createNullableSchema(RosterShiftSchema).openapi({ description: 'Null clears the cell' }),
  })
  .openapi('RosterCell');
export type RosterCell = z.infer<typeof RosterCellSchema>;

export const RosterCellsInputSchema = z
  .object({ siteId: IdSchema, cells: z.array(RosterCellSchema).min(1).max(MAX_CELL_COUNT) })
  .openapi('RosterCellsInput');
export type RosterCellsInput = z.infer<typeof RosterCellsInputSchema>;

const UserIdsSchema = z.array(IdSchema).min(1).max(MAX_USER_COUNT);

export const RosterCopyInputSchema = z
  .object({
    siteId: IdSchema,
    from: DateSchema.openapi({ description: 'The first day of the week to fill' }),
    userIds: UserIdsSchema.optional().openapi({ description: 'Defaults to the whole site' }),
  })
  .openapi('RosterCopyInput');
export type RosterCopyInput = z.infer<typeof RosterCopyInputSchema>;

export const RosterPatternInputSchema = RosterRangeSchema.safeExtend({
  siteId: IdSchema,
  userIds: UserIdsSchema,
  pattern: z.array(RosterShiftSchema).min(1).max(MAX_RANGE_DAYS),
}).openapi('RosterPatternInput');
export type RosterPatternInput = z.infer<typeof RosterPatternInputSchema>;

export const RosterUpdateSchema = z
  .object({
    changedCellCount: z.int(),
    changedUserCount: z.int(),
    skippedCellCount: z.int().openapi({ description: 'Cells that another site has set' }),
  })
  .openapi('RosterUpdate');
export type RosterUpdate = z.infer<typeof RosterUpdateSchema>;

export const ApprovedLeaveSchema = z
  .object({ id: IdSchema, typeName: z.string(), halfDay: z.boolean() })
  .openapi('ApprovedLeave');

const OwnShiftSchema = z
  .object({
    date: DateSchema,
    shift: RosterShiftSchema,
    site: SiteReferenceSchema,
    startsAt: TimestampSchema.nullable(),
    endsAt: TimestampSchema.nullable(),
    leave: createNullableSchema(ApprovedLeaveSchema),
  })
  .openapi('OwnShift');
export type OwnShift = z.infer<typeof OwnShiftSchema>;

export const OwnRosterSchema = z.object({ shifts: z.array(OwnShiftSchema) }).openapi('OwnRoster');
