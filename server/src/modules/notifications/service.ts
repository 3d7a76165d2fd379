import type { RequestContext } from '../../context.ts';
import { NotFoundError } from '../../errors/api-error.ts';
import {
  selectNotificationPage,
  selectUnreadCount,
  updateAllNotificationsRead,
  updateNotificationRead,
} from './queries.ts';
import type { NotificationListQuery } from './schemas.ts';

export async function listNotifications(context: RequestContext, query: NotificationListQuery) {
  const page = await selectNotificationPage(context, query);
  return { ...page, ...(await selectUnreadCount(context)) };
}

export async function markNotificationRead(context: RequestContext, id: string) {
  if (!(await updateNotificationRead(context, id))) throw new NotFoundError('notification', id);
  return selectUnreadCount(context);
}

export async function markAllNotificationsRead(context: RequestContext) {
  await updateAllNotificationsRead(context);
  return selectUnreadCount(context);
}
