import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  IdSchema,
  NameSchema,
  PhotoIdsSchema,
  SearchSchema,
  SiteReferenceSchema,
  TextSchema,
  TimestampSchema,
  UserReferenceSchema,
  VersionSchema,
} from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';

const ScaffoldTagStatusSchema = z.enum(['green', 'red', 'dismantled']).openapi('ScaffoldTagStatus');

const ScaffoldStateSchema = z
  .enum(['in_date', 'inspection_due', 'not_inspected', 'unsafe', 'dismantled'])
  .openapi('ScaffoldState', {
    description: 'A permit may use an in_date scaffold. Each other value says why it may not.',
  });
export type ScaffoldState = z.infer<typeof ScaffoldStateSchema>;

const ScaffoldInspectionResultSchema = z.enum(['green', 'red']).openapi('ScaffoldInspectionResult');

export const NewScaffoldInspectionSchema = z
  .object({
    id: IdSchema.optional(),
    result: ScaffoldInspectionResultSchema,
    reason: TextSchema.optional().openapi({ description: 'Required for red; a note for green' }),
    photos: PhotoIdsSchema.optional(),
    capturedAt: TimestampSchema.optional(),
  })
  .openapi('NewScaffoldInspection');
export type NewScaffoldInspection = z.infer<typeof NewScaffoldInspectionSchema>;

export const NewScaffoldSchema = z
  .object({
    id: IdSchema.optional(),
    siteId: IdSchema,
    tag: NameSchema,
    location: NameSchema,
    inspection: NewScaffoldInspectionSchema.optional(),
  })
  .openapi('NewScaffold');
export type NewScaffold = z.infer<typeof NewScaffoldSchema>;

export const ScaffoldEditSchema = z
  .object({ version: VersionSchema, tag: NameSchema.optional(), location: NameSchema.optional() })
  .openapi('ScaffoldEdit');
export type ScaffoldEdit = z.infer<typeof ScaffoldEditSchema>;

export const ScaffoldDismantlingSchema = z
  .object({ comment: TextSchema.optional() })
  .openapi('ScaffoldDismantling');

export const ScaffoldFiltersSchema = z.object({
  siteId: IdSchema.optional(),
  search: SearchSchema.optional(),
  tagStatus: ScaffoldTagStatusSchema.optional(),
  state: ScaffoldStateSchema.optional(),
});
export type ScaffoldFilters = z.infer<typeof ScaffoldFiltersSchema>;

const scaffoldOptionFields = {
  id: IdSchema,
  siteId: IdSchema,
  tag: z.string(),
  location: z.string(),
  tagStatus: ScaffoldTagStatusSchema,
  state: ScaffoldStateSchema,
  redReason: z.string().nullable(),
  lastInspectedAt: TimestampSchema.nullable(),
  dueAt: TimestampSchema.nullable().openapi({
    description: 'When a green tag lapses, so that a cached in_date row can expire offline',
  }),
};

const ScaffoldOptionSchema = z.object(scaffoldOptionFields).openapi('ScaffoldOption');
export type ScaffoldOption = z.infer<typeof ScaffoldOptionSchema>;

export const ScaffoldOptionListSchema =
  createPageSchema(ScaffoldOptionSchema).openapi('ScaffoldOptionList');

const scaffoldFields = {
  ...scaffoldOptionFields,
  site: SiteReferenceSchema,
  lastInspector: createNullableSchema(UserReferenceSchema),
  dismantledAt: TimestampSchema.nullable(),
  createdAt: TimestampSchema,
  version: z.int(),
};

const ScaffoldSchema = z.object(scaffoldFields).openapi('Scaffold');
export type Scaffold = z.infer<typeof ScaffoldSchema>;

export const ScaffoldPageSchema = createPageSchema(ScaffoldSchema).openapi('ScaffoldPage');

const ScaffoldInspectionSchema = z
  .object({
    id: IdSchema,
    result: ScaffoldInspectionResultSchema,
    reason: z.string().nullable(),
    photos: z.array(IdSchema),
    inspector: UserReferenceSchema,
    inspectedAt: TimestampSchema,
    recordedOffline: z.boolean(),
    receivedAt: TimestampSchema,
  })
  .openapi('ScaffoldInspection');

const ScaffoldPermitSchema = z
  .object({
    id: IdSchema,
    number: z.string(),
    title: z.string(),
    status: z.enum(['requested', 'approved', 'active']).openapi('ScaffoldPermitStatus'),
    suspendedAt: TimestampSchema.nullable(),
    start: TimestampSchema,
    end: TimestampSchema,
  })
  .openapi('ScaffoldPermit');

const ScaffoldActionSchema = z.enum(['inspect', 'edit', 'dismantle']).openapi('ScaffoldAction');

export const ScaffoldDetailSchema = z
  .object({
    ...scaffoldFields,
    inspections: z.array(ScaffoldInspectionSchema).openapi({
      description: 'The latest 100, newest first. The first one set the tag.',
    }),
    permits: z.array(ScaffoldPermitSchema).openapi({
      description: 'The open permits that use it and that the caller may read',
    }),
    activePermitCount: z.int().openapi({
      description: 'How many active permits use it, which a red tag or dismantling suspends',
    }),
    auditEvents: z.array(AuditEventSchema),
    allowedActions: z.array(ScaffoldActionSchema),
  })
  .openapi('ScaffoldDetail');
export type ScaffoldDetail = z.infer<typeof ScaffoldDetailSchema>;
