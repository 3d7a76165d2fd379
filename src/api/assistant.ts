import { infiniteQueryOptions, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { ApiError } from './errors';
import { clearAssistantConversation, getAssistantConversation, sendChatMessage } from './generated';
import type { AssistantConversation, ChatMessage, ChatRequest } from './generated/lanyard.schemas';
import { queryClient } from './query-client';

const conversationOptions = infiniteQueryOptions({
  queryKey: ['assistant', 'conversation'],
  queryFn: ({ pageParam }) => getAssistantConversation({ cursor: pageParam }),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page) => page.nextCursor,
});

const { queryKey } = conversationOptions;

/** Pages and their messages are ordered newest first. */
export function useConversationQuery() {
  return useInfiniteQuery(conversationOptions);
}

function updateCachedPages(update: (pages: AssistantConversation[]) => AssistantConversation[]) {
  queryClient.setQueryData(queryKey, (data) => {
    if (!data) return undefined;
    const pages = update(data.pages);
    return { pages, pageParams: data.pageParams.slice(0, pages.length) };
  });
}

/** Shows the reply at once, and keeps it if the refetch fails. */
function cacheExchange({ id, message }: Required<ChatRequest>, reply: ChatMessage) {
  const userMessage: ChatMessage = {
    id,
    role: 'user',
    text: message,
    replyToId: null,
    citations: [],
    draft: null,
    at: reply.at,
  };
  updateCachedPages((pages) => {
    const cachedIds = pages.flatMap(({ items }) => items.map((item) => item.id));
    const newItems = [reply, userMessage].filter((item) => !cachedIds.includes(item.id));
    return pages.map((page, index) =>
      index === 0 ? { ...page, items: [...newItems, ...page.items] } : page,
    );
  });
}

export function useSendChatMessageMutation() {
  return useMutation({
    mutationFn: (request: Required<ChatRequest>) => sendChatMessage(request),
    onSuccess: (reply, request) => cacheExchange(request, reply),
    onError(error) {
      // The server stores the user's message even when the model gives no reply.
      if (error instanceof ApiError) void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useClearConversationMutation() {
  return useMutation({
    mutationFn: () => clearAssistantConversation(),
    onSuccess: () =>
      updateCachedPages((pages) =>
        pages.slice(0, 1).map((page) => ({ ...page, items: [], nextCursor: null })),
      ),
  });
}
