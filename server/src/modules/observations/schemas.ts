import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  DateSchema,
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  NewCommentSchema,
  PhotoIdsSchema,
  QueryBooleanSchema,
  SearchSchema,
  SiteReferenceSchema,
  TextSchema,
  TimestampSchema,
  UserReferenceSchema,
} from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';
import { SourceTaskSchema } from '../tasks/source-tasks.ts';

const ObservationKindSchema = z.enum(['safe', 'unsafe']).openapi('ObservationKind');

const ObservationCategorySchema = z
  .enum([
    'ppe',
    'housekeeping',
    'work_at_height',
    'tools_equipment',
    'lifting',
    'electrical',
    'fire',
    'leaks_chemicals',
    'vehicles',
    'procedures',
    'other',
  ])
  .openapi('ObservationCategory');
export type ObservationCategory = z.infer<typeof ObservationCategorySchema>;

export const NewObservationSchema = z
  .object({
    id: IdSchema.optional(),
    siteId: IdSchema,
    kind: ObservationKindSchema,
    category: ObservationCategorySchema,
    lat: LatitudeSchema,
    lng: LongitudeSchema,
    note: TextSchema.default(''),
    photos: PhotoIdsSchema.default([]),
    capturedAt: TimestampSchema.optional(),
  })
  // An ignored `anonymous: true` would record the name of a reporter who meant to withhold it.
  .strict()
  .openapi('NewObservation');
export type NewObservation = z.infer<typeof NewObservationSchema>;

export const NewAnonymousObservationSchema = z
  .object({
    ...NewObservationSchema.shape,
    id: z.uuidv4().toLowerCase().optional().openapi({
      description:
        'Version 4, since other versions encode a time. Never reuse it as the Idempotency-Key, which is hashed with the user id.',
    }),
  })
  .openapi('NewAnonymousObservation');

export const AnonymousObservationReceiptSchema = z
  .object({ id: IdSchema, observedOn: DateSchema })
  .openapi('AnonymousObservationReceipt');
export type AnonymousObservationReceipt = z.infer<typeof AnonymousObservationReceiptSchema>;

export const NewObservationCommentSchema = NewCommentSchema.openapi('NewObservationComment');

export const ObservationFilterSchema = z.object({
  siteId: IdSchema.optional(),
  search: SearchSchema.optional(),
  from: DateSchema.optional(),
  to: DateSchema.optional(),
  kind: ObservationKindSchema.optional(),
  category: ObservationCategorySchema.optional(),
  hasAction: QueryBooleanSchema.optional(),
  mine: QueryBooleanSchema.optional(),
});
export type ObservationFilter = z.infer<typeof ObservationFilterSchema>;

export const ObservationListQuerySchema = ObservationFilterSchema.extend(PageQuerySchema.shape);
export type ObservationListQuery = z.infer<typeof ObservationListQuerySchema>;

const ObservationSummarySchema = z
  .object({
    id: IdSchema,
    kind: ObservationKindSchema,
    category: ObservationCategorySchema,
    note: z.string(),
    site: SiteReferenceSchema,
    lat: z.number(),
    lng: z.number(),
    anonymous: z.boolean(),
    reporter: createNullableSchema(UserReferenceSchema),
    observedOn: DateSchema,
    observedAt: TimestampSchema.nullable().openapi({ description: 'Null when anonymous.' }),
    photos: z.array(IdSchema),
    taskCount: z.int(),
    openTaskCount: z.int(),
  })
  .openapi('ObservationSummary');
export type ObservationSummary = z.infer<typeof ObservationSummarySchema>;

export const ObservationPageSchema =
  createPageSchema(ObservationSummarySchema).openapi('ObservationPage');

export const ObservationMapSchema = z
  .object({ items: z.array(ObservationSummarySchema), isTruncated: z.boolean() })
  .openapi('ObservationMap');
export type ObservationMap = z.infer<typeof ObservationMapSchema>;

const ObservationActionSchema = z
  .enum(['addCorrectiveAction', 'comment'])
  .openapi('ObservationAction');

export const ObservationSchema = z
  .object({
    ...ObservationSummarySchema.shape,
    receivedAt: TimestampSchema.nullable().openapi({
      description: 'When a named observation that was queued offline arrived; otherwise null.',
    }),
    tasks: z.array(SourceTaskSchema),
    auditEvents: z.array(AuditEventSchema),
    allowedActions: z.array(ObservationActionSchema),
  })
  .openapi('Observation');
export type Observation = z.infer<typeof ObservationSchema>;
