import { z } from '@hono/zod-openapi';
import { IdSchema, ModuleIdSchema, NameSchema, VersionSchema } from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';

function isTimezoneName(timezone: string): boolean {
  // PostgreSQL reads offsets and abbreviations differently from Intl, so only Area/City is allowed.
  if (!/^(UTC|[A-Z]\w+(\/[A-Z][\w+-]*)+)$/.test(timezone)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: timezone });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export const TimezoneSchema = NameSchema.refine(isTimezoneName, {
  error: 'must be an IANA timezone name, such as Asia/Kolkata',
});

export const ShiftSchema = z.enum(['A', 'B', 'C']).openapi('Shift');
export type Shift = z.infer<typeof ShiftSchema>;

const TimeOfDaySchema = z.iso.time({ precision: -1 });
const ShiftHoursSchema = z
  .object({ start: TimeOfDaySchema, end: TimeOfDaySchema })
  .openapi('ShiftHours');

const ShiftTimesSchema = z
  .object({ A: ShiftHoursSchema, B: ShiftHoursSchema, C: ShiftHoursSchema })
  .openapi('ShiftTimes');

const GasLimitsSchema = z
  .object({
    oxygenMinPercent: z.number().positive().max(100),
    oxygenMaxPercent: z.number().positive().max(100),
    flammablesMaxPercentLel: z.number().positive().max(100),
    hotWorkFlammablesMaxPercentLel: z.number().positive().max(100),
    hydrogenSulphideMaxPpm: z.number().positive().max(10_000),
    carbonMonoxideMaxPpm: z.number().positive().max(10_000),
  })
  .openapi('GasLimits');

export const OrganizationSchema = z
  .object({
    id: IdSchema,
    name: z.string(),
    timezone: z.string(),
    disabledModules: z.array(ModuleIdSchema),
    shiftTimes: ShiftTimesSchema,
    openRecordHours: z.int(),
    scaffoldValidityDays: z.int(),
    gasLimits: GasLimitsSchema,
    version: z.int(),
  })
  .openapi('Organization');
export type Organization = z.infer<typeof OrganizationSchema>;

export const OrganizationDetailSchema = z
  .object({ ...OrganizationSchema.shape, auditEvents: z.array(AuditEventSchema) })
  .openapi('OrganizationDetail');
export type OrganizationDetail = z.infer<typeof OrganizationDetailSchema>;

export const OrganizationChangesSchema = z
  .object({
    version: VersionSchema,
    name: NameSchema.optional(),
    timezone: TimezoneSchema.optional(),
    disabledModules: z.array(ModuleIdSchema).max(100).optional(),
    shiftTimes: ShiftTimesSchema.optional(),
    openRecordHours: z.int().min(1).max(48).optional(),
    scaffoldValidityDays: z.int().min(1).max(365).optional(),
    gasLimits: GasLimitsSchema.optional(),
  })
  .openapi('OrganizationChanges');
export type OrganizationChanges = z.infer<typeof OrganizationChangesSchema>;

const TimezoneOptionSchema = z
  .object({ name: z.string(), utcOffsetMinutes: z.int() })
  .openapi('TimezoneOption');
export type TimezoneOption = z.infer<typeof TimezoneOptionSchema>;

export const TimezoneListSchema = z
  .object({ items: z.array(TimezoneOptionSchema) })
  .openapi('TimezoneList');
