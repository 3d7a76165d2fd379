import type { ChatMessage } from '../../src/api/generated/lanyard.schemas';
import type { Handlers } from './server';

export function createChatMessage(fields: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: 'message-1',
    role: 'user',
    text: 'Is the crane free?',
    replyToId: null,
    citations: [],
    draft: null,
    at: '2027-03-01T03:45:00Z',
    ...fields,
  };
}

/** Answers every message with `replyFields`. `history` is ordered newest first. */
export function createAssistantHandlers(
  replyFields: Partial<ChatMessage>,
  history: ChatMessage[] = [],
): Handlers {
  let messages = history;
  return {
    getAssistantConversation: () => ({
      items: messages,
      nextCursor: null,
      starterQuestions: ['nextShift'],
    }),
    sendChatMessage({ id = 'message-1', message }) {
      const reply = createChatMessage({
        id: `reply-to-${id}`,
        role: 'assistant',
        replyToId: id,
        ...replyFields,
      });
      const otherMessages = messages.filter((stored) => stored.id !== id);
      messages = [reply, createChatMessage({ id, text: message }), ...otherMessages];
      return reply;
    },
    clearAssistantConversation() {
      messages = [];
      return {};
    },
  };
}
