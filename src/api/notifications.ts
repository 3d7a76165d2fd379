import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from './generated';
import type { ListNotificationsParams } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';

function createNotificationListOptions(params: ListNotificationsParams) {
  return createListQueryOptions('notifications', listNotifications, params);
}

export function useNotificationListQuery(params: ListNotificationsParams) {
  return useInfiniteQuery(createNotificationListOptions(params));
}

export function prefetchNotifications(): Promise<void> {
  return queryClient.prefetchInfiniteQuery(createNotificationListOptions({}));
}

export function useMarkNotificationReadMutation() {
  return useMutation({ mutationFn: (id: string) => markNotificationRead(id) });
}

export function useMarkAllNotificationsReadMutation() {
  return useMutation({ mutationFn: () => markAllNotificationsRead() });
}
