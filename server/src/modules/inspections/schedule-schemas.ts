import { z } from '@hono/zod-openapi';
import {
  DateSchema,
  IdSchema,
  SiteReferenceSchema,
  TimestampSchema,
  UserReferenceSchema,
  VersionSchema,
} from '../../http/schemas.ts';

const InspectionFrequencySchema = z
  .enum(['daily', 'weekly', 'monthly'])
  .openapi('InspectionFrequency');
export type InspectionFrequency = z.infer<typeof InspectionFrequencySchema>;

export const NewInspectionScheduleSchema = z
  .object({
    siteId: IdSchema,
    templateId: IdSchema,
    inspectorId: IdSchema,
    frequency: InspectionFrequencySchema,
    startDate: DateSchema.openapi({
      description: 'The first due date, which also sets the weekday or the day of the month',
    }),
  })
  .openapi('NewInspectionSchedule');
export type NewInspectionSchedule = z.infer<typeof NewInspectionScheduleSchema>;

export const InspectionScheduleEditSchema = z
  .object({
    version: VersionSchema,
    inspectorId: IdSchema.optional(),
    frequency: InspectionFrequencySchema.optional(),
    startDate: DateSchema.optional(),
  })
  .openapi('InspectionScheduleEdit');
export type InspectionScheduleEdit = z.infer<typeof InspectionScheduleEditSchema>;

export const InspectionScheduleFiltersSchema = z.object({
  siteId: IdSchema.optional(),
  templateId: IdSchema.optional(),
  inspectorId: IdSchema.optional(),
});
export type InspectionScheduleFilters = z.infer<typeof InspectionScheduleFiltersSchema>;

export const InspectionScheduleSchema = z
  .object({
    id: IdSchema,
    site: SiteReferenceSchema,
    templateId: IdSchema,
    templateName: z.string(),
    itemCount: z.int(),
    inspector: UserReferenceSchema,
    frequency: InspectionFrequencySchema,
    startDate: DateSchema,
    lastInspectedAt: TimestampSchema.nullable(),
    dueDate: DateSchema.openapi({
      description: 'The first occurrence after the latest inspection of this checklist at the site',
    }),
    state: z.enum(['upcoming', 'due', 'overdue']).openapi('InspectionScheduleState'),
    version: z.int(),
    allowedActions: z.array(
      z.enum(['start', 'edit', 'delete']).openapi('InspectionScheduleAction'),
    ),
  })
  .openapi('InspectionSchedule');
export type InspectionSchedule = z.infer<typeof InspectionScheduleSchema>;

export const InspectionScheduleListSchema = z
  .object({ items: z.array(InspectionScheduleSchema) })
  .openapi('InspectionScheduleList');

export const InspectorListSchema = z
  .object({ items: z.array(UserReferenceSchema) })
  .openapi('InspectorList');
