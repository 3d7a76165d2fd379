import type { AccessRules } from '../../http/authentication.ts';
import { defineOperation } from '../../http/operation.ts';
import { PageQuerySchema } from '../../http/pagination.ts';
import { EmptySchema } from '../../http/schemas.ts';
import {
  ChatMessageSchema,
  ChatRequestSchema,
  ConversationSchema,
  DraftRequestSchema,
  DraftSchema,
} from './schemas.ts';
import { clearConversation, generateDraft, getConversation, sendChatMessage } from './service.ts';

const accessRules: AccessRules = { module: 'assistant', permissions: ['assistant.use'] };

export const assistantOperations = [
  defineOperation({
    operationId: 'sendChatMessage',
    method: 'post',
    path: '/assistant/chat',
    summary: "Store the caller's message and get the assistant's reply",
    ...accessRules,
    managesTransaction: true,
    body: ChatRequestSchema,
    response: ChatMessageSchema,
    handler: (context, { body }) => sendChatMessage(context, body),
  }),
  defineOperation({
    operationId: 'generateAssistantDraft',
    method: 'post',
    path: '/assistant/drafts',
    summary: 'Draft text for a form, outside the conversation. Nothing is stored.',
    ...accessRules,
    managesTransaction: true,
    body: DraftRequestSchema,
    response: DraftSchema,
    handler: (context, { body }) => generateDraft(context, body),
  }),
  defineOperation({
    operationId: 'getAssistantConversation',
    method: 'get',
    path: '/assistant/messages',
    summary: "Get a page of the caller's conversation, and their starter questions",
    ...accessRules,
    query: PageQuerySchema,
    response: ConversationSchema,
    handler: (context, { query }) => getConversation(context, query),
  }),
  defineOperation({
    operationId: 'clearAssistantConversation',
    method: 'delete',
    path: '/assistant/messages',
    summary: "Delete the caller's conversation",
    ...accessRules,
    response: EmptySchema,
    handler: clearConversation,
  }),
];
