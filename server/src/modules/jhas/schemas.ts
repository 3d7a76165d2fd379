import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  DateSchema,
  IdSchema,
  MAX_CREW_SIZE,
  NameSchema,
  NewCommentSchema,
  QueryBooleanSchema,
  RequiredTextSchema,
  SearchSchema,
  SiteReferenceSchema,
  TimestampSchema,
  UserReferenceSchema,
  VersionSchema,
} from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';

const MAX_STEP_COUNT = 100;

const JhaStatusSchema = z.enum(['draft', 'signed']).openapi('JhaStatus');
export type JhaStatus = z.infer<typeof JhaStatusSchema>;

export const JhaControlLevelSchema = z
  .enum(['elimination', 'substitution', 'engineering', 'administrative', 'ppe'])
  .openapi('JhaControlLevel', { description: 'The hierarchy of controls, most effective first.' });

const JhaRiskSchema = z
  .object({ likelihood: z.int().min(1).max(5), severity: z.int().min(1).max(5) })
  .openapi('JhaRisk', { description: 'A cell of the 5×5 matrix. Its score is the product.' });

const JhaStepSchema = z
  .object({
    text: RequiredTextSchema,
    hazard: RequiredTextSchema,
    control: RequiredTextSchema,
    controlLevel: JhaControlLevelSchema,
    riskBefore: createNullableSchema(JhaRiskSchema),
    riskAfter: createNullableSchema(JhaRiskSchema),
  })
  .openapi('JhaStep');
export type JhaStep = z.infer<typeof JhaStepSchema>;

const StepListSchema = z.array(JhaStepSchema).max(MAX_STEP_COUNT);
const CrewIdsSchema = z.array(IdSchema).max(MAX_CREW_SIZE);

export const NewJhaSchema = z
  .object({
    id: IdSchema.optional(),
    siteId: IdSchema,
    job: NameSchema,
    steps: StepListSchema.default([]),
    crewIds: CrewIdsSchema.default([]),
  })
  .openapi('NewJha');
export type NewJha = z.infer<typeof NewJhaSchema>;

export const JhaEditSchema = z
  .object({
    version: VersionSchema,
    job: NameSchema.optional(),
    steps: StepListSchema.optional().openapi({
      description: 'Different steps clear every signature and suspend the active linked permits.',
    }),
    crewIds: CrewIdsSchema.optional().openapi({
      description: 'The whole crew. Members who remain keep their signatures.',
    }),
  })
  .openapi('JhaEdit');
export type JhaEdit = z.infer<typeof JhaEditSchema>;

export const JhaSignatureSchema = z
  .object({
    stepsVersion: VersionSchema.openapi({ description: 'Of the steps that the signer read.' }),
    capturedAt: TimestampSchema.optional(),
  })
  .openapi('JhaSignature');
export type JhaSignature = z.infer<typeof JhaSignatureSchema>;

export const NewJhaCommentSchema = NewCommentSchema.openapi('NewJhaComment');

export const JhaFilterSchema = z.object({
  siteId: IdSchema.optional(),
  search: SearchSchema.optional(),
  from: DateSchema.optional(),
  to: DateSchema.optional(),
  status: JhaStatusSchema.optional(),
  mine: QueryBooleanSchema.optional(),
  awaitingMySignature: QueryBooleanSchema.optional(),
});
export const JhaListQuerySchema = JhaFilterSchema.extend(PageQuerySchema.shape);
export type JhaListQuery = z.infer<typeof JhaListQuerySchema>;

const JhaSummarySchema = z
  .object({
    id: IdSchema,
    number: z.string(),
    job: z.string(),
    status: JhaStatusSchema,
    site: SiteReferenceSchema,
    creator: UserReferenceSchema,
    stepCount: z.int(),
    crewCount: z.int(),
    signedCount: z.int(),
    highestRiskBefore: z.int().nullable(),
    highestRiskAfter: z.int().nullable(),
    awaitingMySignature: z.boolean(),
    createdAt: TimestampSchema,
  })
  .openapi('JhaSummary');
export type JhaSummary = z.infer<typeof JhaSummarySchema>;

export const JhaPageSchema = createPageSchema(JhaSummarySchema).openapi('JhaPage');

const JhaCrewMemberSchema = z
  .object({
    id: IdSchema,
    displayName: z.string(),
    trade: z.string().nullable(),
    signedAt: TimestampSchema.nullable(),
    receivedAt: TimestampSchema.nullable().openapi({
      description: 'When a signature that was queued offline arrived; otherwise null.',
    }),
  })
  .openapi('JhaCrewMember');

const JhaPermitSchema = z
  .object({
    id: IdSchema,
    number: z.string(),
    title: z.string(),
    status: z
      .enum(['requested', 'approved', 'active', 'closed', 'rejected'])
      .openapi('JhaPermitStatus'),
    suspended: z.boolean(),
  })
  .openapi('JhaPermit');

const JhaActionSchema = z.enum(['edit', 'sign', 'comment']).openapi('JhaAction');
export type JhaAction = z.infer<typeof JhaActionSchema>;

export const JhaSchema = z
  .object({
    ...JhaSummarySchema.shape,
    steps: z.array(JhaStepSchema),
    stepsVersion: z.int(),
    crew: z.array(JhaCrewMemberSchema),
    permits: z.array(JhaPermitSchema).openapi({
      description: 'The newest linked permits that the caller may read.',
    }),
    runningPermitCount: z.int().openapi({
      description: 'How many permits an edit of the steps would suspend.',
    }),
    version: z.int(),
    auditEvents: z.array(AuditEventSchema),
    allowedActions: z.array(JhaActionSchema),
  })
  .openapi('Jha');
export type Jha = z.infer<typeof JhaSchema>;
