import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  DateSchema,
  IdSchema,
  NameSchema,
  NewCommentSchema,
  PhotoIdsSchema,
  RequiredTextSchema,
  SearchSchema,
  SiteReferenceSchema,
  TextSchema,
  TimestampSchema,
  UserReferenceSchema,
  VersionSchema,
} from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';

const MAX_BULK_TASK_COUNT = 100;

export const TaskStatusSchema = z
  .enum(['open', 'in_progress', 'done', 'verified'])
  .openapi('TaskStatus');
export type TaskStatus = z.infer<typeof TaskStatusSchema>;

export const TaskPrioritySchema = z.enum(['low', 'medium', 'high']).openapi('TaskPriority');
export type TaskPriority = z.infer<typeof TaskPrioritySchema>;

const TaskSourceSchema = z
  .enum(['manual', 'incident', 'inspection', 'observation'])
  .openapi('TaskSource');
export type TaskSource = z.infer<typeof TaskSourceSchema>;

const TaskActionSchema = z
  .enum([
    'edit',
    'reassign',
    'delete',
    'start',
    'complete',
    'verify',
    'reopen',
    'comment',
    'addPhotos',
    'remind',
  ])
  .openapi('TaskAction');
export type TaskAction = z.infer<typeof TaskActionSchema>;

const TaskGroupSchema = z
  .enum(['overdue', 'today', 'thisWeek', 'later', 'toVerify', 'verified'])
  .openapi('TaskGroup', {
    description: 'The sections of a list, in its order. thisWeek is the six days after today.',
  });

export const TaskListItemSchema = z
  .object({
    id: IdSchema,
    number: z.string(),
    title: z.string(),
    status: TaskStatusSchema,
    priority: TaskPrioritySchema,
    corrective: z.boolean(),
    source: TaskSourceSchema,
    sourceId: IdSchema.nullable(),
    sourceNumber: z.string().nullable(),
    site: SiteReferenceSchema,
    assignee: UserReferenceSchema,
    creator: UserReferenceSchema,
    dueDate: DateSchema,
    originalDueDate: DateSchema,
    overdue: z.boolean(),
    group: TaskGroupSchema,
    needsReassignment: z
      .boolean()
      .openapi({ description: 'Unfinished, and its assignee is disabled' }),
    allowedActions: z.array(TaskActionSchema),
  })
  .openapi('TaskListItem');
export type TaskListItem = z.infer<typeof TaskListItemSchema>;

export const TaskPageSchema = createPageSchema(TaskListItemSchema).openapi('TaskPage');

export const TaskSchema = z
  .object({
    ...TaskListItemSchema.shape,
    description: z.string(),
    photos: z.array(IdSchema),
    sourceRecord: createNullableSchema(
      z.object({ title: z.string() }).openapi('TaskSourceRecord', {
        description: 'Null in a task when it has no source or the caller cannot open the source',
      }),
    ),
    hasVerifier: z.boolean().openapi({ description: 'False when nobody can verify the task' }),
    completedAt: TimestampSchema.nullable(),
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
    version: z.int(),
    auditEvents: z.array(AuditEventSchema),
  })
  .openapi('Task');
export type Task = z.infer<typeof TaskSchema>;

const TaskStateSchema = z
  .enum(['unfinished', 'unverified', 'overdue', 'on_track', 'to_verify', 'needs_reassignment'])
  .openapi('TaskState');
export type TaskState = z.infer<typeof TaskStateSchema>;

const TaskScopeSchema = z
  .enum(['mine', 'created', 'team', 'all'])
  .openapi('TaskScope', { description: 'mine: assigned to the caller; team: to their reports' });
export type TaskScope = z.infer<typeof TaskScopeSchema>;

export const TaskFilterSchema = z.object({
  scope: TaskScopeSchema.optional(),
  state: TaskStateSchema.optional(),
  status: TaskStatusSchema.optional(),
  source: TaskSourceSchema.optional(),
  priority: TaskPrioritySchema.optional(),
  siteId: IdSchema.optional(),
  assigneeId: IdSchema.optional(),
  contractorCompany: NameSchema.optional(),
  from: DateSchema.optional().openapi({ description: 'The earliest due date' }),
  to: DateSchema.optional().openapi({ description: 'The latest due date' }),
  search: SearchSchema.optional(),
});
export type TaskFilter = z.infer<typeof TaskFilterSchema>;

export const TaskSummarySchema = z
  .object({
    overdueCount: z.int(),
    onTrackCount: z.int().openapi({ description: 'todayCount + thisWeekCount + laterCount' }),
    todayCount: z.int(),
    thisWeekCount: z.int(),
    laterCount: z.int(),
    toVerifyCount: z.int(),
    needsReassignmentCount: z.int(),
  })
  .openapi('TaskSummary');
export type TaskSummary = z.infer<typeof TaskSummarySchema>;

export const ActionInsightsSchema = z
  .object({
    ageing: z.array(
      z
        .object({
          minDays: z.int(),
          maxDays: z.int().nullable(),
          from: DateSchema.nullable(),
          to: DateSchema,
          overdueCount: z.int(),
        })
        .openapi('ActionAgeingBucket', {
          description: 'from and to filter the list to this bucket',
        }),
    ),
    closure: z
      .object({
        periodDays: z.int(),
        closedCount: z.int(),
        onTimeCount: z.int(),
        onTimePercent: z.number().nullable(),
      })
      .openapi('ActionClosure', { description: 'Actions finished in the last periodDays days' }),
    overdueByAssignee: z.array(
      z
        .object({ assignee: UserReferenceSchema, overdueCount: z.int() })
        .openapi('AssigneeOverdueCount'),
    ),
    overdueByCompany: z.array(
      z
        .object({ contractorCompany: z.string(), overdueCount: z.int() })
        .openapi('CompanyOverdueCount'),
    ),
  })
  .openapi('ActionInsights');
export type ActionInsights = z.infer<typeof ActionInsightsSchema>;

const capturedAt = TimestampSchema.optional();

export const TaskCreationSchema = z
  .object({
    id: IdSchema.optional(),
    siteId: IdSchema.optional().openapi({
      description: 'Required when the caller has several sites',
    }),
    title: NameSchema,
    description: TextSchema.optional(),
    assigneeId: IdSchema.optional(),
    priority: TaskPrioritySchema.optional(),
    dueDate: DateSchema.optional(),
    corrective: z.boolean().optional().openapi({ description: 'true needs actions.assign' }),
    photos: PhotoIdsSchema.optional(),
    capturedAt,
  })
  .openapi('TaskCreation');
export type TaskCreation = z.infer<typeof TaskCreationSchema>;

export const TaskEditSchema = z
  .object({
    version: VersionSchema,
    title: NameSchema.optional(),
    description: TextSchema.optional(),
    assigneeId: IdSchema.optional(),
    priority: TaskPrioritySchema.optional(),
    dueDate: DateSchema.optional(),
    reason: TextSchema.optional().openapi({
      description: "Required to move a corrective action's dueDate",
    }),
  })
  .openapi('TaskEdit');
export type TaskEdit = z.infer<typeof TaskEditSchema>;

export const TaskDeletionSchema = z
  .object({
    reason: TextSchema.optional().openapi({ description: 'Required for a corrective action' }),
  })
  .openapi('TaskDeletion');

export const TaskStartSchema = z.object({ capturedAt }).openapi('TaskStart');

export const TaskCompletionSchema = z
  .object({ comment: TextSchema.optional(), photos: PhotoIdsSchema.optional(), capturedAt })
  .openapi('TaskCompletion');
export type TaskCompletion = z.infer<typeof TaskCompletionSchema>;

export const TaskVerificationSchema = z
  .object({ comment: TextSchema.optional() })
  .openapi('TaskVerification');

export const TaskReopeningSchema = z
  .object({ comment: RequiredTextSchema })
  .openapi('TaskReopening');

export const TaskCommentSchema = NewCommentSchema.extend({ capturedAt }).openapi('TaskComment');
export type TaskComment = z.infer<typeof TaskCommentSchema>;

export const TaskPhotosSchema = z
  .object({ photos: PhotoIdsSchema.min(1), capturedAt })
  .openapi('TaskPhotos');
export type TaskPhotos = z.infer<typeof TaskPhotosSchema>;

const taskIds = z.array(IdSchema).min(1).max(MAX_BULK_TASK_COUNT);

export const TaskReassignmentSchema = z
  .object({ taskIds, assigneeId: IdSchema })
  .openapi('TaskReassignment');
export type TaskReassignment = z.infer<typeof TaskReassignmentSchema>;

export const TaskReminderSchema = z.object({ taskIds }).openapi('TaskReminder');

export const TaskBulkResultSchema = z
  .object({ taskIds: z.array(IdSchema), skippedTaskIds: z.array(IdSchema) })
  .openapi('TaskBulkResult', {
    description: 'A task is skipped when it is gone or its allowedActions lack the operation',
  });
export type TaskBulkResult = z.infer<typeof TaskBulkResultSchema>;
