import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  DateSchema,
  IdSchema,
  QueryBooleanSchema,
  SiteReferenceSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { DeviationStatusSchema } from '../deviations/schemas.ts';
import { PermitTypeSchema } from '../permits/schemas.ts';
import { TaskListItemSchema } from '../tasks/schemas.ts';

const PeriodNameSchema = z
  .enum(['last30Days', 'last3Months', 'last6Months', 'last12Months', 'yearToDate'])
  .openapi('DashboardPeriodName');
export type PeriodName = z.infer<typeof PeriodNameSchema>;

export const DashboardQuerySchema = z.object({
  siteId: IdSchema.optional(),
  period: PeriodNameSchema.optional().openapi({ description: 'last6Months when absent' }),
});
export type DashboardQuery = z.infer<typeof DashboardQuerySchema>;

const DateRangeSchema = z
  .object({ from: DateSchema, to: DateSchema })
  .openapi('DashboardDateRange', { description: "Inclusive, as a list's `from` and `to` are" });

const DashboardHeaderSchema = z.object({
  generatedAt: TimestampSchema,
  period: DateRangeSchema,
  previousPeriod: DateRangeSchema,
  hasPreviousPeriod: z.boolean().openapi({
    description: 'False when the organization was created after `previousPeriod` began',
  }),
});
export type DashboardHeader = z.infer<typeof DashboardHeaderSchema>;

export const SECTIONS_DESCRIPTION = { description: 'A section is null while its module is off' };

const ComparedCountSchema = z.object({ count: z.int(), previousCount: z.int() });
export type ComparedCount = z.infer<typeof ComparedCountSchema>;

const IncidentFiguresSchema = ComparedCountSchema.extend({
  months: z.array(
    z
      .object({
        ...DateRangeSchema.shape,
        count: z.int(),
        seriousCount: z.int().openapi({ description: 'The part of count with severity 4 or 5' }),
      })
      .openapi('DashboardIncidentMonth'),
  ),
}).openapi('DashboardIncidents');
export type IncidentFigures = z.infer<typeof IncidentFiguresSchema>;

const InjuryRateSchema = z
  .object({ caseCount: z.int(), rate: z.number().nullable() })
  .openapi('DashboardInjuryRate', { description: 'Cases are people. No hours give no rate.' });

const InjuryRatesSchema = z
  .object({
    hours: z.number(),
    trir: InjuryRateSchema,
    dart: InjuryRateSchema,
    ltif: InjuryRateSchema,
  })
  .openapi('DashboardInjuryRates');
export type InjuryRates = z.infer<typeof InjuryRatesSchema>;

const LastLostTimeInjurySchema = z
  .object({
    incidentId: IdSchema,
    date: DateSchema,
    daysSince: z.int(),
    bestDayCount: z.int().openapi({ description: 'The longest gap so far, including this one' }),
  })
  .openapi('DashboardLastLostTimeInjury');
export type LastLostTimeInjury = z.infer<typeof LastLostTimeInjurySchema>;

const InjuryFiguresSchema = z
  .object({
    current: InjuryRatesSchema,
    previous: InjuryRatesSchema,
    lastLostTimeInjury: createNullableSchema(LastLostTimeInjurySchema),
  })
  .openapi('DashboardInjuries');
export type InjuryFigures = z.infer<typeof InjuryFiguresSchema>;

const ActionFiguresSchema = z
  .object({ onTrackCount: z.int(), overdueCount: z.int() })
  .openapi('DashboardActions', { description: 'Open corrective actions now, in any period' });
export type ActionFigures = z.infer<typeof ActionFiguresSchema>;

export const OpenActionQuerySchema = PageQuerySchema.extend({
  siteId: IdSchema.optional(),
  overdue: QueryBooleanSchema.optional(),
});
export type OpenActionQuery = z.infer<typeof OpenActionQuerySchema>;

export const OpenActionPageSchema = createPageSchema(
  TaskListItemSchema.omit({ allowedActions: true }).openapi('DashboardOpenAction'),
).openapi('DashboardOpenActionPage');

const ComplianceSchema = z
  .object({
    inspectionCount: z.int(),
    passCount: z.int(),
    failCount: z.int(),
    compliancePercent: z.number().nullable(),
  })
  .openapi('DashboardCompliance');
export type Compliance = z.infer<typeof ComplianceSchema>;

const ActivePermitFiguresSchema = z
  .object({ count: z.int(), suspendedCount: z.int(), endingWithinHourCount: z.int() })
  .openapi('DashboardActivePermits', { description: 'Now, in any period' });
export type ActivePermitFigures = z.infer<typeof ActivePermitFiguresSchema>;

const ObservationCountsSchema = z
  .object({ safeCount: z.int(), unsafeCount: z.int() })
  .openapi('DashboardObservationCounts');
export type ObservationCounts = z.infer<typeof ObservationCountsSchema>;

export const SafetyDashboardSchema = DashboardHeaderSchema.extend({
  incidents: createNullableSchema(IncidentFiguresSchema),
  injuries: createNullableSchema(InjuryFiguresSchema),
  actions: createNullableSchema(ActionFiguresSchema),
  inspections: z.object({ current: ComplianceSchema, previous: ComplianceSchema }).nullable(),
  activePermits: createNullableSchema(ActivePermitFiguresSchema),
  observations: z
    .object({ current: ObservationCountsSchema, previous: ObservationCountsSchema })
    .nullable(),
}).openapi('SafetyDashboard', SECTIONS_DESCRIPTION);
export type SafetyDashboard = z.infer<typeof SafetyDashboardSchema>;

const ExpiringDeviationSchema = z
  .object({
    id: IdSchema,
    number: z.string(),
    standard: z.string(),
    expiresAt: DateSchema,
    site: SiteReferenceSchema,
  })
  .openapi('DashboardExpiringDeviation');
export type ExpiringDeviation = z.infer<typeof ExpiringDeviationSchema>;

const DeviationFiguresSchema = z
  .object({
    byStatus: z.array(ComparedCountSchema.extend({ status: DeviationStatusSchema })),
    expiringCount: z.int().openapi({ description: 'Now, in any period' }),
    expiring: z.array(ExpiringDeviationSchema).openapi({ description: 'The first to expire' }),
  })
  .openapi('DashboardDeviations');
export type DeviationFigures = z.infer<typeof DeviationFiguresSchema>;

export const ProcessSafetyDashboardSchema = DashboardHeaderSchema.extend({
  deviations: createNullableSchema(DeviationFiguresSchema),
  permitsByType: z
    .array(ComparedCountSchema.extend({ type: PermitTypeSchema }))
    .nullable()
    .openapi({ description: 'A permit with additional types counts under each of its types' }),
  incidentsByTier: z.array(ComparedCountSchema.extend({ tier: z.int() })).nullable(),
}).openapi('ProcessSafetyDashboard', SECTIONS_DESCRIPTION);
export type ProcessSafetyDashboard = z.infer<typeof ProcessSafetyDashboardSchema>;
