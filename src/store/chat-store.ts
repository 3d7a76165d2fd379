import { createPersistedStore } from './persisted-store';

export interface UnsentChatMessage {
  userId: string;
  id: string;
  message: string;
}

/** Assistant messages that the server has not stored. Only their author's retry sends them. */
export const chatStore = createPersistedStore<{ messages: UnsentChatMessage[] }>('chat', {
  messages: [],
});

export function saveUnsentChatMessage(newMessage: UnsentChatMessage): Promise<void> {
  return chatStore.update(({ messages }) => ({
    messages: [...messages.filter(({ id }) => id !== newMessage.id), newMessage],
  }));
}

export function deleteUnsentChatMessages(ids: string[]): Promise<void> {
  return chatStore.update(({ messages }) => ({
    messages: messages.filter(({ id }) => !ids.includes(id)),
  }));
}
