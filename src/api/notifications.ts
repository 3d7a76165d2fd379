import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from './generated';
import type { ListNotificationsParams } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';

export function useNotificationListQuery(params: ListNotificationsParams) {
  return useInfiniteQuery(createListQueryOptions('notifications', listNotifications, params));
}

export function useMarkNotificationReadMutation() {
  return useMutation({ mutationFn: (id: string) => markNotificationRead(id) });
}

export function useMarkAllNotificationsReadMutation() {
  return useMutation({ mutationFn: () => markAllNotificationsRead() });
}
