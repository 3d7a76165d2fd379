import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  DateSchema,
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  MAX_CREW_SIZE,
  NameSchema,
  NewCommentSchema,
  PhotoIdsSchema,
  QueryBooleanSchema,
  RequiredTextSchema,
  SearchSchema,
  SiteReferenceSchema,
  TextSchema,
  TimestampSchema,
  UserReferenceSchema,
  VersionSchema,
} from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';
import { TaskPrioritySchema } from '../tasks/schemas.ts';
import { SourceTaskSchema } from '../tasks/source-tasks.ts';

const MAX_INJURY_DAY_COUNT = 3650;

const IncidentTypeSchema = z
  .enum(['injury', 'near_miss', 'release', 'fire', 'property_damage', 'environmental', 'other'])
  .openapi('IncidentType');
export type IncidentType = z.infer<typeof IncidentTypeSchema>;

const IncidentStatusSchema = z
  .enum(['submitted', 'investigating', 'closed'])
  .openapi('IncidentStatus');

const InjuryOutcomeSchema = z
  .enum(['first_aid', 'medical_treatment', 'restricted_work', 'lost_time', 'fatality'])
  .openapi('InjuryOutcome');

const InjuryClassSchema = z.enum(['recordable', 'dart', 'lost_time']).openapi('InjuryClass');
const SeveritySchema = z.int().min(1).max(5);
const PsmTierSchema = z.int().min(1).max(4);

const NewInjuredPersonSchema = z
  .object({ userId: IdSchema.optional(), visitorName: NameSchema.optional() })
  .openapi('NewInjuredPerson', { description: 'Exactly one of userId and visitorName.' });

const InjuredPersonEditSchema = z
  .object({
    ...NewInjuredPersonSchema.shape,
    outcome: createNullableSchema(InjuryOutcomeSchema),
    dayCount: z
      .int()
      .min(0)
      .max(MAX_INJURY_DAY_COUNT)
      .nullable()
      .openapi({ description: 'Days restricted or away. Null for any other outcome.' }),
  })
  .refine(
    ({ outcome, dayCount }) =>
      dayCount === null || outcome === 'restricted_work' || outcome === 'lost_time',
    { path: ['dayCount'], error: 'must be null unless outcome is restricted_work or lost_time' },
  )
  .openapi('InjuredPersonEdit');
export type InjuredPersonEdit = z.infer<typeof InjuredPersonEditSchema>;

function createInjuredListSchema<Person extends z.infer<typeof NewInjuredPersonSchema>>(
  personSchema: z.ZodType<Person>,
) {
  return z
    .array(personSchema)
    .max(MAX_CREW_SIZE)
    .superRefine((persons, context) => {
      persons.forEach(({ userId, visitorName }, index) => {
        const addIssue = (message: string) =>
          context.addIssue({ code: 'custom', path: [index], message });
        if ((userId === undefined) === (visitorName === undefined)) {
          addIssue('must have exactly one of userId and visitorName');
        } else if (userId && persons.findIndex((person) => person.userId === userId) < index) {
          addIssue(`userId (${userId}) is listed twice`);
        }
      });
    });
}

export const NewIncidentSchema = z
  .object({
    id: IdSchema.optional(),
    siteId: IdSchema,
    type: IncidentTypeSchema,
    severity: SeveritySchema,
    occurredAt: TimestampSchema.optional().openapi({
      description: 'Omit it when the user kept the prefilled time: the capture time is used.',
    }),
    lat: LatitudeSchema,
    lng: LongitudeSchema,
    description: RequiredTextSchema,
    injured: createInjuredListSchema(NewInjuredPersonSchema).default([]),
    photos: PhotoIdsSchema.default([]),
    capturedAt: TimestampSchema.optional(),
  })
  .openapi('NewIncident');
export type NewIncident = z.infer<typeof NewIncidentSchema>;

export const IncidentEditSchema = z
  .object({
    version: VersionSchema,
    type: IncidentTypeSchema.optional(),
    severity: SeveritySchema.optional(),
    occurredAt: TimestampSchema.optional(),
    psmTier: PsmTierSchema.nullable().optional(),
    rootCause: TextSchema.optional().openapi({ description: 'An empty string clears it.' }),
    injured: createInjuredListSchema(InjuredPersonEditSchema)
      .optional()
      .openapi({ description: 'Replaces the whole list.' }),
  })
  .openapi('IncidentEdit');
export type IncidentEdit = z.infer<typeof IncidentEditSchema>;

export const IncidentAssignmentSchema = z
  .object({
    investigatorId: IdSchema.optional().openapi({ description: 'Defaults to the caller.' }),
  })
  .openapi('IncidentAssignment');

export const CorrectiveActionInputSchema = z
  .object({
    id: IdSchema.optional(),
    title: NameSchema,
    description: TextSchema.optional(),
    assigneeId: IdSchema,
    priority: TaskPrioritySchema.default('medium'),
    dueDate: DateSchema.optional(),
  })
  .openapi('CorrectiveActionInput');
export type CorrectiveActionInput = z.infer<typeof CorrectiveActionInputSchema>;

export const IncidentClosureSchema = z
  .object({ comment: TextSchema.optional() })
  .openapi('IncidentClosure');
export const IncidentCommentSchema = NewCommentSchema.openapi('NewIncidentComment');
export const IncidentReopeningSchema = z
  .object({ reason: RequiredTextSchema })
  .openapi('IncidentReopening');
export const NewIncidentPhotosSchema = z
  .object({ photos: PhotoIdsSchema.min(1) })
  .openapi('NewIncidentPhotos');

export const IncidentFilterSchema = z.object({
  siteId: IdSchema.optional(),
  search: SearchSchema.optional(),
  from: DateSchema.optional(),
  to: DateSchema.optional(),
  status: IncidentStatusSchema.optional(),
  type: IncidentTypeSchema.optional(),
  severity: z.coerce.number().int().min(1).max(5).optional(),
  minSeverity: z.coerce.number().int().min(1).max(5).optional(),
  psmTier: z.coerce.number().int().min(1).max(4).optional(),
  injuryClass: InjuryClassSchema.optional(),
  mine: QueryBooleanSchema.optional(),
});
export const IncidentListQuerySchema = IncidentFilterSchema.extend(PageQuerySchema.shape);
export type IncidentListQuery = z.infer<typeof IncidentListQuerySchema>;

const IncidentSummarySchema = z
  .object({
    id: IdSchema,
    number: z.string(),
    type: IncidentTypeSchema,
    severity: z.int(),
    status: IncidentStatusSchema,
    psmTier: z.int().nullable(),
    occurredAt: TimestampSchema,
    description: z.string(),
    rootCause: z.string().nullable(),
    site: SiteReferenceSchema,
    reporter: UserReferenceSchema,
    investigator: createNullableSchema(UserReferenceSchema),
    injuredCount: z.int(),
    taskCount: z.int(),
    openTaskCount: z.int(),
    photos: z.array(IdSchema),
  })
  .openapi('IncidentSummary');
export type IncidentSummary = z.infer<typeof IncidentSummarySchema>;

export const IncidentPageSchema = createPageSchema(IncidentSummarySchema).openapi('IncidentPage');

const InjuredPersonSchema = z
  .object({
    user: createNullableSchema(UserReferenceSchema),
    visitorName: z.string().nullable(),
    outcome: createNullableSchema(InjuryOutcomeSchema),
    dayCount: z.int().nullable(),
  })
  .openapi('InjuredPerson');

const IncidentClosureBlockersSchema = z
  .object({ isRootCauseMissing: z.boolean(), openTaskIds: z.array(IdSchema) })
  .openapi('IncidentClosureBlockers');

const IncidentActionSchema = z
  .enum([
    'assignInvestigator',
    'edit',
    'addCorrectiveAction',
    'close',
    'reopen',
    'addPhotos',
    'comment',
  ])
  .openapi('IncidentAction');
export type IncidentAction = z.infer<typeof IncidentActionSchema>;

export const IncidentSchema = z
  .object({
    ...IncidentSummarySchema.shape,
    lat: z.number(),
    lng: z.number(),
    injured: z.array(InjuredPersonSchema).openapi({
      description: 'Only the entries that the caller may read; injuredCount counts all of them.',
    }),
    tasks: z.array(SourceTaskSchema),
    deletedTaskEvents: z.array(AuditEventSchema),
    closureBlockers: IncidentClosureBlockersSchema,
    investigatorCandidates: z.array(UserReferenceSchema).openapi({
      description: 'Who can be assigned. Empty unless allowedActions has assignInvestigator.',
    }),
    createdAt: TimestampSchema,
    capturedAt: TimestampSchema.nullable().openapi({
      description: 'The phone-reported time of a report that was queued offline; otherwise null.',
    }),
    closedAt: TimestampSchema.nullable(),
    version: z.int(),
    auditEvents: z.array(AuditEventSchema),
    allowedActions: z.array(IncidentActionSchema),
  })
  .openapi('Incident');
export type Incident = z.infer<typeof IncidentSchema>;
