import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  createTextSchema,
  DateSchema,
  IdSchema,
  MAX_NAME_LENGTH,
  NameSchema,
  QueryBooleanSchema,
  RequiredTextSchema,
  SearchSchema,
  SiteReferenceSchema,
  TextSchema,
  TimestampSchema,
  UserReferenceSchema,
} from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';
import { TaskPrioritySchema } from '../tasks/schemas.ts';
import { SourceTaskSchema } from '../tasks/source-tasks.ts';
import {
  ChecklistItemSchema,
  ChecklistItemsSchema,
  MAX_CHECKLIST_ITEM_COUNT,
} from './checklist-schemas.ts';

const InspectionStatusSchema = z
  .enum(['in_review', 'accepted', 'returned'])
  .openapi('InspectionStatus');
export type InspectionStatus = z.infer<typeof InspectionStatusSchema>;

const InspectionResultSchema = z.enum(['pass', 'fail', 'na']).openapi('InspectionResult');
export type InspectionResult = z.infer<typeof InspectionResultSchema>;

const NewInspectionAnswerSchema = z
  .object({
    itemId: IdSchema,
    result: InspectionResultSchema,
    comment: TextSchema.optional(),
    photo: IdSchema.optional(),
    assigneeId: IdSchema.optional().openapi({ description: 'Defaults to the inspector' }),
    priority: TaskPrioritySchema.optional(),
    dueDate: DateSchema.optional().openapi({ description: "Defaults to the priority's period" }),
  })
  .openapi('NewInspectionAnswer', {
    description:
      'assigneeId, priority (medium by default) and dueDate describe the corrective task of a ' +
      'fail. They are ignored when the item already has one.',
  });
export type NewInspectionAnswer = z.infer<typeof NewInspectionAnswerSchema>;

const NewInspectionAnswersSchema = z
  .array(NewInspectionAnswerSchema)
  .max(MAX_CHECKLIST_ITEM_COUNT)
  .refine((answers) => new Set(answers.map((answer) => answer.itemId)).size === answers.length, {
    error: 'must not repeat an itemId',
  });

export const NewInspectionSchema = z
  .object({
    id: IdSchema.optional(),
    siteId: IdSchema,
    templateId: IdSchema,
    templateName: NameSchema.optional().openapi({
      description: "The checklist's name when the inspection started. Defaults to its current name",
    }),
    location: createTextSchema(MAX_NAME_LENGTH).optional(),
    items: ChecklistItemsSchema.openapi({
      description: "The checklist's items as they were when the inspection started",
    }),
    answers: NewInspectionAnswersSchema,
    capturedAt: TimestampSchema.optional(),
  })
  .openapi('NewInspection');
export type NewInspection = z.infer<typeof NewInspectionSchema>;

export const InspectionResubmissionSchema = z
  .object({ answers: NewInspectionAnswersSchema, comment: TextSchema.optional() })
  .openapi('InspectionResubmission');
export type InspectionResubmission = z.infer<typeof InspectionResubmissionSchema>;

export const InspectionAcceptanceSchema = z
  .object({ comment: TextSchema.optional() })
  .openapi('InspectionAcceptance');

export const InspectionReturnSchema = z
  .object({ comment: RequiredTextSchema })
  .openapi('InspectionReturn');

export const InspectionFiltersSchema = z.object({
  siteId: IdSchema.optional(),
  search: SearchSchema.optional(),
  status: InspectionStatusSchema.optional(),
  templateId: IdSchema.optional(),
  inspectorId: IdSchema.optional(),
  hasFails: QueryBooleanSchema.optional(),
  reviewable: QueryBooleanSchema.optional(),
  from: DateSchema.optional(),
  to: DateSchema.optional(),
});
export type InspectionFilters = z.infer<typeof InspectionFiltersSchema>;

const inspectionFields = {
  id: IdSchema,
  number: z.string(),
  site: SiteReferenceSchema,
  templateId: IdSchema,
  templateName: z.string(),
  location: z.string().nullable(),
  status: InspectionStatusSchema,
  inspector: UserReferenceSchema,
  reviewer: createNullableSchema(UserReferenceSchema),
  passCount: z.int(),
  failCount: z.int(),
  naCount: z.int(),
  compliancePercent: z
    .number()
    .nullable()
    .openapi({ description: 'Null when every answer is N/A' }),
  submittedAt: TimestampSchema,
};

const InspectionSchema = z.object(inspectionFields).openapi('Inspection');
export type Inspection = z.infer<typeof InspectionSchema>;

export const InspectionPageSchema = createPageSchema(InspectionSchema).openapi('InspectionPage');

const InspectionAnswerSchema = z
  .object({
    itemId: IdSchema,
    result: InspectionResultSchema,
    comment: z.string().nullable(),
    photo: IdSchema.nullable(),
    taskId: IdSchema.nullable().openapi({
      description: 'An element of `tasks`, unless that task was deleted',
    }),
  })
  .openapi('InspectionAnswer');
export type InspectionAnswer = z.infer<typeof InspectionAnswerSchema>;

const InspectionActionSchema = z.enum(['accept', 'return', 'resubmit']).openapi('InspectionAction');
export type InspectionAction = z.infer<typeof InspectionActionSchema>;

export const InspectionDetailSchema = z
  .object({
    ...inspectionFields,
    items: z.array(ChecklistItemSchema),
    answers: z.array(InspectionAnswerSchema).openapi({ description: 'In the order of `items`' }),
    tasks: z.array(SourceTaskSchema),
    recordedOffline: z.boolean(),
    receivedAt: TimestampSchema,
    reviewComment: z.string().nullable(),
    reviewedAt: TimestampSchema.nullable(),
    hasReviewer: z.boolean().openapi({
      description: 'Whether anybody at the site other than the inspector may review it',
    }),
    auditEvents: z.array(AuditEventSchema),
    allowedActions: z.array(InspectionActionSchema),
  })
  .openapi('InspectionDetail');
export type InspectionDetail = z.infer<typeof InspectionDetailSchema>;
