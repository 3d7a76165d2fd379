import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  useClearConversationMutation,
  useConversationQuery,
  useSendChatMessageMutation,
} from '../../api/assistant';
import type { ChatMessage, ChatRequest } from '../../api/generated/lanyard.schemas';
import { useReportError, useShowError } from '../../features/error-messages';
import { getVisibleData } from '../../features/queries/QueryStatus';

/** A message of this session that has no reply yet. */
interface OutgoingMessage extends Required<ChatRequest> {
  error?: unknown;
}

export interface UserEntry {
  role: 'user';
  id: string;
  text: string;
  /** Undefined while only this phone holds the message. */
  at?: string;
  state: 'answered' | 'waiting' | 'unanswered';
  error?: unknown;
}

export type ChatEntry = UserEntry | (ChatMessage & { role: 'assistant' });

/** The stored messages, oldest first, and then those that the server has not stored. */
function listEntries(
  history: ChatMessage[],
  outgoingMessages: OutgoingMessage[],
  pendingId: string | undefined,
): ChatEntry[] {
  const storedIds = new Set(history.map(({ id }) => id));
  const answeredIds = new Set(history.map(({ replyToId }) => replyToId));

  function createUserEntry(id: string, text: string, at?: string): UserEntry {
    const entry = { role: 'user' as const, id, text, at };
    if (answeredIds.has(id)) return { ...entry, state: 'answered' };
    if (id === pendingId) return { ...entry, state: 'waiting' };
    const error = outgoingMessages.find((outgoing) => outgoing.id === id)?.error;
    return { ...entry, state: 'unanswered', error };
  }

  const storedEntries = history.map((message): ChatEntry =>
    message.role === 'user'
      ? createUserEntry(message.id, message.text, message.at)
      : { ...message, role: 'assistant' },
  );
  const unstoredEntries = outgoingMessages
    .filter(({ id }) => !storedIds.has(id))
    .map(({ id, message }) => createUserEntry(id, message));
  return [...storedEntries.reverse(), ...unstoredEntries];
}

export function useChat() {
  const query = useConversationQuery();
  const sendMutation = useSendChatMessageMutation();
  const clearMutation = useClearConversationMutation();
  const reportError = useReportError();
  const showError = useShowError();
  const [outgoingMessages, setOutgoingMessages] = useState<OutgoingMessage[]>([]);
  const [pendingId, setPendingId] = useState<string>();
  const pages = getVisibleData(query)?.pages;
  const history = pages?.flatMap((page) => page.items) ?? [];

  function discardMessage(id: string) {
    setOutgoingMessages((messages) => messages.filter((outgoing) => outgoing.id !== id));
  }

  /** A retry passes the message's `id`, so that the server stores and answers it once. */
  async function sendMessage(message: string, id: string = randomUUID()) {
    const storeMessage = (error?: unknown) =>
      setOutgoingMessages((messages) => [
        ...messages.filter((outgoing) => outgoing.id !== id),
        { id, message, error },
      ]);
    storeMessage();
    setPendingId(id);
    try {
      await sendMutation.mutateAsync({ id, message });
      discardMessage(id);
    } catch (error) {
      reportError(error);
      storeMessage(error);
    } finally {
      setPendingId(undefined);
    }
  }

  function clearConversation() {
    clearMutation.mutate(undefined, {
      onSuccess: () => setOutgoingMessages([]),
      onError: showError,
    });
  }

  return {
    query,
    entries: listEntries(history, outgoingMessages, pendingId),
    /** Undefined until the conversation has loaded. */
    starterQuestions: pages?.[0]?.starterQuestions,
    isBusy: pendingId !== undefined || clearMutation.isPending,
    isClearing: clearMutation.isPending,
    sendMessage,
    discardMessage,
    clearConversation,
  };
}
