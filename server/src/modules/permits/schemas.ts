import { z } from '@hono/zod-openapi';
import {
  createNullableSchema,
  DateSchema,
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  MAX_CREW_SIZE,
  NameSchema,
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
import {
  GasTestSchema,
  HeightCheckSchema,
  HeightCheckStateSchema,
  PermitGasLimitsSchema,
} from './check-schemas.ts';

const MAX_HAZARD_COUNT = 50;
const MAX_SCAFFOLD_COUNT = 50;

export const PermitTypeSchema = z
  .enum(['general', 'hot_work', 'work_at_height', 'confined_space'])
  .openapi('PermitType');
export type PermitType = z.infer<typeof PermitTypeSchema>;

const PermitStatusSchema = z
  .enum(['requested', 'approved', 'active', 'closed', 'rejected'])
  .openapi('PermitStatus');
export type PermitStatus = z.infer<typeof PermitStatusSchema>;

const SuspensionCauseSchema = z
  .enum(['manual', 'gas_test', 'height_check', 'scaffold', 'jha', 'muster'])
  .openapi('PermitSuspensionCause');
export type SuspensionCause = z.infer<typeof SuspensionCauseSchema>;

export const PermitActionSchema = z
  .enum([
    'decide',
    'amend',
    'assignStandby',
    'withdraw',
    'activate',
    'suspend',
    'resume',
    'close',
    'confirmClosure',
    'recordGasTest',
    'recordHeightCheck',
  ])
  .openapi('PermitAction');
export type PermitAction = z.infer<typeof PermitActionSchema>;

const CrewIdsSchema = z.array(IdSchema).min(1).max(MAX_CREW_SIZE);

export const PermitStandbySchema = z
  .object({ attendantId: IdSchema.optional(), fireWatchId: IdSchema.optional() })
  .openapi('PermitStandby');
export type PermitStandby = z.infer<typeof PermitStandbySchema>;

export const NewPermitSchema = z
  .object({
    id: IdSchema.optional(),
    siteId: IdSchema,
    type: PermitTypeSchema,
    additionalTypes: z.array(PermitTypeSchema).max(PermitTypeSchema.options.length).optional(),
    title: NameSchema,
    description: TextSchema.optional(),
    location: NameSchema,
    lat: LatitudeSchema,
    lng: LongitudeSchema,
    start: TimestampSchema,
    end: TimestampSchema,
    hazards: z.array(NameSchema).min(1).max(MAX_HAZARD_COUNT),
    crewIds: CrewIdsSchema,
    ...PermitStandbySchema.shape,
    jhaId: IdSchema.optional(),
    scaffoldIds: z.array(IdSchema).max(MAX_SCAFFOLD_COUNT).optional(),
  })
  .openapi('NewPermit');
export type NewPermit = z.infer<typeof NewPermitSchema>;

export const PermitAmendmentSchema = z
  .object({
    version: VersionSchema,
    crewIds: CrewIdsSchema.optional(),
    end: TimestampSchema.optional(),
    comment: TextSchema.optional(),
  })
  .openapi('PermitAmendment');
export type PermitAmendment = z.infer<typeof PermitAmendmentSchema>;

export const PermitCommentSchema = z
  .object({ comment: TextSchema.optional() })
  .openapi('PermitComment');
export type PermitComment = z.infer<typeof PermitCommentSchema>;

export const NewPermitSuspensionSchema = z
  .object({ reason: RequiredTextSchema, capturedAt: TimestampSchema.optional() })
  .openapi('NewPermitSuspension');
export type NewPermitSuspension = z.infer<typeof NewPermitSuspensionSchema>;

export const PermitClosureConfirmationSchema = z
  .object({ crewOut: z.literal(true), areaSafe: z.literal(true), comment: TextSchema.optional() })
  .openapi('PermitClosureConfirmation');

export const PermitFiltersSchema = z.object({
  siteId: IdSchema.optional(),
  search: SearchSchema.optional(),
  from: DateSchema.optional(),
  to: DateSchema.optional(),
  status: PermitStatusSchema.optional(),
  state: z
    .enum(['live', 'suspended', 'awaiting_closure_confirmation'])
    .openapi('PermitState', {
      description: '`live` is active, suspended or not. With any state, the earliest end is first.',
    })
    .optional(),
  type: PermitTypeSchema.optional(),
  heightCheckState: HeightCheckStateSchema.optional().openapi({
    param: { description: 'Matches only permits that are requested, approved or active' },
  }),
  mine: QueryBooleanSchema.optional(),
  jhaId: IdSchema.optional(),
  scaffoldId: IdSchema.optional(),
});
export type PermitFilters = z.infer<typeof PermitFiltersSchema>;

export const PermitSummarySchema = z
  .object({
    id: IdSchema,
    number: z.string(),
    type: PermitTypeSchema,
    additionalTypes: z.array(PermitTypeSchema),
    title: z.string(),
    siteId: IdSchema,
    site: SiteReferenceSchema,
    location: z.string(),
    lat: z.number(),
    lng: z.number(),
    start: TimestampSchema,
    end: TimestampSchema,
    status: PermitStatusSchema,
    suspendedAt: TimestampSchema.nullable(),
    closureReason: createNullableSchema(
      z.enum(['completed', 'withdrawn', 'expired']).openapi('PermitClosureReason'),
    ),
    awaitingClosureConfirmation: z.boolean(),
    heightCheckState: createNullableSchema(HeightCheckStateSchema),
    requester: UserReferenceSchema,
    crewCount: z.int(),
  })
  .openapi('PermitSummary');
export type PermitSummary = z.infer<typeof PermitSummarySchema>;

export const PermitJhaSchema = z
  .object({
    id: IdSchema,
    number: z.string(),
    job: z.string(),
    status: z.enum(['draft', 'signed']),
    crewCount: z.int(),
    signedCount: z.int(),
    isVisible: z.boolean(),
  })
  .openapi('PermitJha');

const PermitScaffoldSchema = z
  .object({
    id: IdSchema,
    tag: z.string(),
    location: z.string(),
    tagStatus: z.enum(['green', 'red', 'dismantled']),
    lastInspectedAt: TimestampSchema.nullable(),
    isInDate: z.boolean(),
  })
  .openapi('PermitScaffold');
export type PermitScaffold = z.infer<typeof PermitScaffoldSchema>;

export const NearbyPermitSchema = PermitSummarySchema.pick({
  id: true,
  number: true,
  type: true,
  additionalTypes: true,
  title: true,
  status: true,
  start: true,
  end: true,
})
  .extend({ distanceM: z.int(), isVisible: z.boolean() })
  .openapi('NearbyPermit');

const ReadinessItemSchema = z
  .object({
    kind: z
      .enum([
        'time_window',
        'scaffold',
        'jha',
        'height_check',
        'fitness',
        'attendant',
        'fire_watch',
        'gas_test',
      ])
      .openapi('PermitReadinessKind'),
    state: z
      .enum([
        'met',
        'not_started',
        'ended',
        'missing',
        'failed',
        'overdue',
        'unsigned',
        'red',
        'dismantled',
      ])
      .openapi('PermitReadinessState'),
    recordId: IdSchema.nullable().openapi({
      description: "The permit's scaffold, JHA, height check, gas test or user that decides it",
    }),
  })
  .openapi('PermitReadinessItem');
export type ReadinessItem = z.infer<typeof ReadinessItemSchema>;

const StoredPermitSchema = z.object({
  ...PermitSummarySchema.shape,
  description: z.string(),
  hazards: z.array(z.string()),
  crew: z.array(UserReferenceSchema),
  attendant: createNullableSchema(UserReferenceSchema),
  fireWatch: createNullableSchema(UserReferenceSchema),
  jha: createNullableSchema(PermitJhaSchema),
  scaffolds: z.array(PermitScaffoldSchema),
  approver: createNullableSchema(UserReferenceSchema),
  decidedAt: TimestampSchema.nullable(),
  decisionComment: z.string().nullable(),
  gasTestWaived: z.boolean(),
  activatedAt: TimestampSchema.nullable(),
  suspensionCause: createNullableSchema(SuspensionCauseSchema),
  suspensionReason: z.string().nullable().openapi({
    description: "The user's words, or the tag or number of the scaffold, JHA or muster",
  }),
  suspender: createNullableSchema(UserReferenceSchema),
  resumedAt: TimestampSchema.nullable(),
  closedAt: TimestampSchema.nullable(),
  closureConfirmedAt: TimestampSchema.nullable(),
  closureConfirmer: createNullableSchema(UserReferenceSchema),
  gasTests: z.array(GasTestSchema).openapi({ description: 'The one in force is first' }),
  heightChecks: z.array(HeightCheckSchema).openapi({ description: 'The one in force is first' }),
  crewWithoutFitness: z.array(UserReferenceSchema),
  crewNotClockedIn: z.array(UserReferenceSchema),
  nearbyPermits: z.array(NearbyPermitSchema),
  auditEvents: z.array(AuditEventSchema),
  version: z.int(),
  createdAt: TimestampSchema,
});
export type StoredPermit = z.infer<typeof StoredPermitSchema>;

const permitShape = {
  ...StoredPermitSchema.shape,
  crewIds: z.array(IdSchema),
  gasLimits: PermitGasLimitsSchema,
  gasTestDueAt: TimestampSchema.nullable(),
  readiness: z.array(ReadinessItemSchema),
  allowedActions: z.array(PermitActionSchema).openapi({
    description: '`activate` and `resume` are listed even while a readiness item blocks them',
  }),
};

export const PermitSchema = z.object(permitShape).openapi('Permit');
export type Permit = z.infer<typeof PermitSchema>;

export const CreatedPermitSchema = z
  .object({ ...permitShape, hasApprover: z.boolean() })
  .openapi('CreatedPermit');
