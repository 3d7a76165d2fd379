import { defineOperation } from '../../http/operation.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { upsertPushToken } from './push-queries.ts';
import { selectNewNotifications, selectUnreadCount } from './queries.ts';
import {
  NewNotificationQuerySchema,
  NotificationDigestSchema,
  NotificationListQuerySchema,
  NotificationPageSchema,
  PushRegistrationResultSchema,
  PushRegistrationSchema,
  UnreadCountSchema,
} from './schemas.ts';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from './service.ts';

export const notificationOperations = [
  defineOperation({
    operationId: 'listNotifications',
    method: 'get',
    path: '/notifications',
    summary: "List the caller's notifications in their language, newest first",
    permissions: [],
    query: NotificationListQuerySchema,
    response: NotificationPageSchema,
    handler: (context, { query }) => listNotifications(context, query),
  }),
  defineOperation({
    operationId: 'getUnreadNotificationCount',
    method: 'get',
    path: '/notifications/unread-count',
    summary: "Count the caller's unread notifications",
    permissions: [],
    response: UnreadCountSchema,
    handler: selectUnreadCount,
  }),
  defineOperation({
    operationId: 'listNewNotifications',
    method: 'get',
    path: '/notifications/new',
    summary: 'List the latest 20 unread notifications after afterId, oldest first',
    permissions: [],
    query: NewNotificationQuerySchema,
    response: NotificationDigestSchema,
    handler: (context, { query }) => selectNewNotifications(context, query),
  }),
  defineOperation({
    operationId: 'markAllNotificationsRead',
    method: 'post',
    path: '/notifications/read-all',
    summary: "Mark all of the caller's notifications as read",
    permissions: [],
    response: UnreadCountSchema,
    handler: markAllNotificationsRead,
  }),
  defineOperation({
    operationId: 'markNotificationRead',
    method: 'post',
    path: '/notifications/{id}/read',
    summary: 'Mark a notification as read',
    permissions: [],
    params: IdParamsSchema,
    response: UnreadCountSchema,
    handler: (context, { params }) => markNotificationRead(context, params.id),
  }),
  defineOperation({
    operationId: 'registerPushToken',
    method: 'put',
    path: '/push-token',
    summary: "Register the device's push token until this session ends",
    permissions: [],
    body: PushRegistrationSchema,
    response: PushRegistrationResultSchema,
    async handler(context, { body }) {
      await upsertPushToken(context, body);
      return { isRelayConfigured: context.dependencies.integrations.pushSender !== null };
    },
  }),
];
