import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  IdSchema,
  NameSchema,
  RequiredTextSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { JhaControlLevelSchema } from '../jhas/schemas.ts';
import { RecordSummarySchema } from '../search/schemas.ts';

const MAX_DRAFT_STEP_COUNT = 100;

const DraftTypeSchema = z.enum(['incidentDescription', 'jhaSteps']).openapi('AssistantDraftType');
export type DraftType = z.infer<typeof DraftTypeSchema>;

const IncidentDraftSchema = z
  .object({ type: z.literal('incidentDescription'), description: RequiredTextSchema })
  .openapi('AssistantIncidentDraft');

const JhaDraftStepSchema = z
  .object({
    text: RequiredTextSchema,
    hazard: RequiredTextSchema,
    control: RequiredTextSchema,
    controlLevel: JhaControlLevelSchema,
  })
  .openapi('AssistantJhaDraftStep');

const JhaDraftSchema = z
  .object({
    type: z.literal('jhaSteps'),
    job: NameSchema,
    steps: z.array(JhaDraftStepSchema).min(1).max(MAX_DRAFT_STEP_COUNT),
  })
  .openapi('AssistantJhaDraft');

export const DraftSchema = z
  .discriminatedUnion('type', [IncidentDraftSchema, JhaDraftSchema])
  .openapi('AssistantDraft', { description: 'Text for a form. No record has been saved.' });
export type Draft = z.infer<typeof DraftSchema>;

const CitationSchema = RecordSummarySchema.pick({
  recordType: true,
  id: true,
  number: true,
  title: true,
}).openapi('AssistantCitation');
export type Citation = z.infer<typeof CitationSchema>;

export const ChatMessageSchema = z
  .object({
    id: IdSchema,
    role: z.enum(['user', 'assistant']).openapi('ChatRole'),
    text: z.string(),
    replyToId: IdSchema.nullable().openapi({ description: "The user's message that this answers" }),
    citations: z.array(CitationSchema),
    draft: createNullableSchema(DraftSchema),
    at: TimestampSchema,
  })
  .openapi('ChatMessage');
export type ChatMessage = z.infer<typeof ChatMessageSchema>;

export const ChatRequestSchema = z
  .object({
    id: IdSchema.optional().openapi({
      description: 'A retry with the same id stores the message once, and gets one reply',
    }),
    message: RequiredTextSchema,
  })
  .openapi('ChatRequest');
export type ChatRequest = z.infer<typeof ChatRequestSchema>;

export const DraftRequestSchema = z
  .object({
    type: DraftTypeSchema,
    notes: RequiredTextSchema.openapi({ description: 'What happened, or the job to analyse' }),
  })
  .openapi('AssistantDraftRequest');
export type DraftRequest = z.infer<typeof DraftRequestSchema>;

export const StarterQuestionSchema = z
  .enum([
    'openIncidents',
    'expiringDeviations',
    'overdueActions',
    'activePermits',
    'unsafeScaffolds',
    'myTasks',
    'nextShift',
    'leaveBalance',
    'draftJha',
    'workAtHeightRules',
  ])
  .openapi('AssistantStarterQuestion');
export type StarterQuestion = z.infer<typeof StarterQuestionSchema>;

export const ConversationSchema = createPageSchema(ChatMessageSchema)
  .extend({ starterQuestions: z.array(StarterQuestionSchema) })
  .openapi('AssistantConversation', { description: 'Messages are ordered newest first' });
export type Conversation = z.infer<typeof ConversationSchema>;
