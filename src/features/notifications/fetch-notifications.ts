import { listNewNotifications } from '../../api/generated';
import { createPermitQueryOptions } from '../../api/permits';
import { queryClient } from '../../api/query-client';
import type { Services } from '../../services/services';
import { notificationStore } from '../../store/notification-store';
import { getCurrentUser } from '../../store/session-store';
import { settingsStore } from '../../store/settings-store';

const MAX_SEEN_ID_COUNT = 40;

/**
 * Fetches the notifications since the last call and returns their count. With `showsAlerts`, each
 * one of an unmuted kind becomes a device alert. A user's first call only sets the starting point.
 */
export async function fetchNewNotifications(
  { localNotifications }: Services,
  { showsAlerts }: { showsAlerts: boolean },
): Promise<number> {
  const userId = getCurrentUser()?.id;
  if (!userId) return 0;
  await notificationStore.load();
  const { cursor } = notificationStore.useStore.getState();
  const isFirstFetch = cursor?.userId !== userId;
  const afterId = isFirstFetch ? undefined : cursor.afterId;
  const previousIds = isFirstFetch ? undefined : cursor.seenIds;

  const { items } = await listNewNotifications({
    afterId,
    seenIds: previousIds?.join(',') || undefined,
  });
  if (getCurrentUser()?.id !== userId || (items.length === 0 && !isFirstFetch)) return 0;
  const seenIds = [...(previousIds ?? []), ...items.map(({ id }) => id)].slice(-MAX_SEEN_ID_COUNT);
  await notificationStore.update(() => ({
    cursor: { userId, afterId: items.at(-1)?.id, seenIds },
  }));
  if (isFirstFetch) return 0;

  const { mutedNotificationKinds } = settingsStore.useStore.getState();
  for (const { id, kind, title, body, recordType, recordId, isUrgent } of items) {
    if (!showsAlerts || mutedNotificationKinds.includes(kind)) continue;
    await localNotifications.schedule({
      id,
      title,
      body,
      isUrgent,
      data: { notificationId: id, recordType, recordId },
    });
  }
  // The crew may lose their signal before the next prefetch, and must be able to stop the work.
  for (const { recordType, recordId } of items) {
    if (recordType === 'permit')
      void queryClient.prefetchQuery({ ...createPermitQueryOptions(recordId), staleTime: 0 });
  }
  return items.length;
}
