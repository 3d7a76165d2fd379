import { randomUUID } from 'node:crypto';
import { z } from '@hono/zod-openapi';
import type { RequestContext } from '../../context.ts';
import { ApiError, ConflictError, NotFoundError } from '../../errors/api-error.ts';
import { createPage, decodeCursor, type PageQuery } from '../../http/pagination.ts';
import { consumeAttempt, type RateLimit } from '../../http/rate-limits.ts';
import { TextSchema } from '../../http/schemas.ts';
import {
  AssistantModelError,
  type ModelFailureReason,
  type ModelReply,
  type ModelRequest,
} from '../../integrations/assistant-model.ts';
import {
  deleteMessages,
  insertReply,
  insertUserMessage,
  selectMessages,
  selectReply,
  selectUserMessage,
} from './message-queries.ts';
import { buildChatRequest, buildDraftRequest } from './prompt-service.ts';
import {
  DraftSchema,
  type ChatMessage,
  type ChatRequest,
  type Conversation,
  type Draft,
  type DraftRequest,
} from './schemas.ts';
import { listStarterQuestions } from './starter-questions.ts';

export const ASSISTANT_RATE_LIMIT: RateLimit = {
  name: 'assistantRequests',
  maxAttempts: 30,
  windowSeconds: 10 * 60,
};
const MAX_HISTORY_MESSAGE_COUNT = 10;

/** The model's output is untrusted input, so it meets the limits of the forms that it fills. */
const ReplyContentSchema = z
  .object({ text: TextSchema, citedRecordIds: z.array(z.string()), draft: DraftSchema.nullable() })
  .refine(({ text, draft }) => text !== '' || draft !== null);

function createUnavailableError(reason: ModelFailureReason | 'notConfigured'): ApiError {
  return new ApiError(503, 'ASSISTANT_UNAVAILABLE', `The model gave no reply: reason (${reason})`, {
    reason,
  });
}

async function requestModelReply(
  { dependencies, logger }: RequestContext,
  request: ModelRequest,
): Promise<ModelReply> {
  const { assistantModel } = dependencies.integrations;
  if (!assistantModel) throw createUnavailableError('notConfigured');
  try {
    const result = ReplyContentSchema.safeParse(await assistantModel.generateReply(request));
    if (result.success) return result.data;
    throw new AssistantModelError('invalidOutput', 'The reply does not match ReplyContentSchema');
  } catch (error) {
    if (!(error instanceof AssistantModelError)) throw error;
    logger.warn({ err: error }, 'assistant model request failed');
    throw createUnavailableError(error.reason);
  }
}

/** Each statement commits by itself, so the user's message is kept when the model fails. */
export async function sendChatMessage(
  context: RequestContext,
  { id = randomUUID(), message }: ChatRequest,
): Promise<ChatMessage> {
  await consumeAttempt(context.dependencies.pool, ASSISTANT_RATE_LIMIT, context.actor.id);
  await insertUserMessage(context, { id, text: message });
  const userMessage = await selectUserMessage(context, id);
  if (userMessage?.text !== message) {
    throw new ConflictError('DUPLICATE_ID', `id (${id}) is already used by another message`);
  }
  const existingReply = await selectReply(context, id);
  if (existingReply) return existingReply;

  const history = await selectMessages(context, {
    beforeSequenceNumber: userMessage.sequenceNumber,
    limit: MAX_HISTORY_MESSAGE_COUNT,
  });
  const request = await buildChatRequest(context, message, history.toReversed());
  const { text, citedRecordIds, draft } = await requestModelReply(context, request);
  const citations = request.data.records
    .filter((record) => citedRecordIds.includes(record.id))
    .map(({ recordType, id, number, title }) => ({ recordType, id, number, title }));
  await insertReply(context, id, { text, citations, draft });

  const reply = await selectReply(context, id);
  // The conversation can be cleared during the model call.
  if (!reply) throw new NotFoundError('chatMessage', id);
  return reply;
}

export async function generateDraft(context: RequestContext, input: DraftRequest): Promise<Draft> {
  await consumeAttempt(context.dependencies.pool, ASSISTANT_RATE_LIMIT, context.actor.id);
  const { draft } = await requestModelReply(context, buildDraftRequest(context, input));
  if (draft?.type !== input.type) throw createUnavailableError('invalidOutput');
  return draft;
}

export async function getConversation(
  context: RequestContext,
  { cursor, limit }: PageQuery,
): Promise<Conversation> {
  const [beforeSequenceNumber] = decodeCursor(cursor, z.tuple([z.int()])) ?? [];
  const rows = await selectMessages(context, { beforeSequenceNumber, limit: limit + 1 });
  const { items, nextCursor } = createPage(rows, limit, (row) => [row.sequenceNumber]);
  return {
    items: items.map(({ sequenceNumber, ...message }) => message),
    nextCursor,
    starterQuestions: listStarterQuestions(context),
  };
}

export async function clearConversation(context: RequestContext) {
  await deleteMessages(context);
  return {};
}
