import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import {
  useClearConversationMutation,
  useConversationQuery,
  useSendChatMessageMutation,
} from '../../api/assistant';
import type { ChatMessage } from '../../api/generated/lanyard.schemas';
import { useReportError, useShowError } from '../../features/error-messages';
import { getVisibleData } from '../../features/queries/QueryStatus';
import {
  chatStore,
  deleteUnsentChatMessages,
  saveUnsentChatMessage,
  type UnsentChatMessage,
} from '../../store/chat-store';
import { useUser } from '../../store/session-store';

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
  unsentMessages: UnsentChatMessage[],
  errorsById: Record<string, unknown>,
  pendingId: string | undefined,
): ChatEntry[] {
  const storedIds = new Set(history.map(({ id }) => id));
  const answeredIds = new Set(history.map(({ replyToId }) => replyToId));

  function createUserEntry(id: string, text: string, at?: string): UserEntry {
    const entry = { role: 'user' as const, id, text, at };
    if (answeredIds.has(id)) return { ...entry, state: 'answered' };
    if (id === pendingId) return { ...entry, state: 'waiting' };
    return { ...entry, state: 'unanswered', error: errorsById[id] };
  }

  const storedEntries = history.map((message): ChatEntry =>
    message.role === 'user'
      ? createUserEntry(message.id, message.text, message.at)
      : { ...message, role: 'assistant' },
  );
  const unstoredEntries = unsentMessages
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
  const userId = useUser().id;
  const unsentMessages = chatStore.useStore().messages.filter((unsent) => unsent.userId === userId);
  const [errorsById, setErrorsById] = useState<Record<string, unknown>>({});
  const [pendingId, setPendingId] = useState<string>();
  const pages = getVisibleData(query)?.pages;
  const history = pages?.flatMap((page) => page.items) ?? [];

  // The server can store a message whose reply or response then fails.
  const storedId = unsentMessages.find(({ id }) => history.some((stored) => stored.id === id))?.id;
  useEffect(() => {
    if (storedId) deleteUnsentChatMessages([storedId]).catch(reportError);
  }, [storedId, reportError]);

  /** A retry passes the message's `id`, so that the server stores and answers it once. */
  async function sendMessage(message: string, id: string = randomUUID()) {
    setPendingId(id);
    try {
      await saveUnsentChatMessage({ userId, id, message });
      await sendMutation.mutateAsync({ id, message });
    } catch (error) {
      reportError(error);
      setErrorsById((errors) => ({ ...errors, [id]: error }));
    } finally {
      setPendingId(undefined);
    }
  }

  function clearConversation() {
    clearMutation.mutate(undefined, {
      onSuccess: () =>
        deleteUnsentChatMessages(unsentMessages.map(({ id }) => id)).catch(showError),
      onError: showError,
    });
  }

  return {
    query,
    entries: listEntries(history, unsentMessages, errorsById, pendingId),
    /** Undefined until the conversation has loaded. */
    starterQuestions: pages?.[0]?.starterQuestions,
    isBusy: pendingId !== undefined || clearMutation.isPending,
    isClearing: clearMutation.isPending,
    sendMessage,
    discardMessage: (id: string) => deleteUnsentChatMessages([id]).catch(showError),
    clearConversation,
  };
}
