import { z } from '@hono/zod-openapi';
import { IdSchema, NameSchema, TimestampSchema, VersionSchema } from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';
import { InspectionScheduleSchema } from './schedule-schemas.ts';

export const MAX_CHECKLIST_ITEM_COUNT = 300;

export const ChecklistItemSchema = z
  .object({
    id: IdSchema,
    text: NameSchema,
    section: NameSchema.nullable().openapi({
      description: 'Consecutive items with the same value form one section',
    }),
  })
  .openapi('ChecklistItem');
export type ChecklistItem = z.infer<typeof ChecklistItemSchema>;

export const ChecklistItemsSchema = z
  .array(ChecklistItemSchema)
  .min(1)
  .max(MAX_CHECKLIST_ITEM_COUNT)
  .refine((items) => new Set(items.map((item) => item.id)).size === items.length, {
    error: 'must not repeat an id',
  });

export const NewChecklistTemplateSchema = z
  .object({ name: NameSchema, items: ChecklistItemsSchema })
  .openapi('NewChecklistTemplate');
export type NewChecklistTemplate = z.infer<typeof NewChecklistTemplateSchema>;

export const ChecklistTemplateEditSchema = z
  .object({
    version: VersionSchema,
    name: NameSchema.optional(),
    items: ChecklistItemsSchema.optional(),
    archived: z.boolean().optional(),
  })
  .openapi('ChecklistTemplateEdit');
export type ChecklistTemplateEdit = z.infer<typeof ChecklistTemplateEditSchema>;

const checklistTemplateFields = {
  id: IdSchema,
  name: z.string(),
  items: z.array(ChecklistItemSchema),
  archived: z.boolean(),
  version: z.int(),
  updatedAt: TimestampSchema,
};

const ChecklistTemplateSchema = z.object(checklistTemplateFields).openapi('ChecklistTemplate');
export type ChecklistTemplate = z.infer<typeof ChecklistTemplateSchema>;

export const ChecklistTemplateListSchema = z
  .object({ items: z.array(ChecklistTemplateSchema) })
  .openapi('ChecklistTemplateList');

const ChecklistTemplateActionSchema = z
  .enum(['start', 'edit', 'schedule', 'archive', 'restore'])
  .openapi('ChecklistTemplateAction');
export type ChecklistTemplateAction = z.infer<typeof ChecklistTemplateActionSchema>;

export const ChecklistTemplateDetailSchema = z
  .object({
    ...checklistTemplateFields,
    schedules: z.array(InspectionScheduleSchema),
    auditEvents: z.array(AuditEventSchema),
    allowedActions: z.array(ChecklistTemplateActionSchema),
  })
  .openapi('ChecklistTemplateDetail');
export type ChecklistTemplateDetail = z.infer<typeof ChecklistTemplateDetailSchema>;
