import { z } from '@hono/zod-openapi';
import { subHours } from 'date-fns';
import sql, { type Sql } from 'sql-template-tag';
import type { Actor } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { buildFilter } from '../../database/fragments.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { IdSchema } from '../../http/schemas.ts';
import type {
  NewNotificationQuery,
  NotificationDigest,
  NotificationListQuery,
  UserNotification,
} from './schemas.ts';

const HOME_NOTIFICATION_COUNT = 3;
const HOME_URGENT_MAX_AGE_HOURS = 24;
const MAX_NEW_NOTIFICATION_COUNT = 20;

const NEWEST_FIRST = sql`n.created_at DESC, n.sequence_number DESC`;

/** For the row aliased `n`. A suspension or red tag is urgent only while it is in force. */
const IS_URGENT = sql`(n.is_urgent AND CASE n.record_type
  WHEN 'permit' THEN EXISTS (
    SELECT FROM permits p WHERE p.org_id = n.org_id AND p.id = n.record_id
      AND p.status = 'active' AND p.suspended_at <= n.created_at
  )
  WHEN 'scaffold' THEN EXISTS (
    SELECT FROM scaffolds s WHERE s.org_id = n.org_id AND s.id = n.record_id
      AND s.tag_status = 'red'
  )
  ELSE true
END)`;

function buildOwnNotifications(actor: Actor): Sql {
  return sql`notifications n WHERE n.org_id = ${actor.orgId} AND n.user_id = ${actor.id}`;
}

/** A `UserNotification` in the language of `actor`, as JSON, for the row aliased `n`. */
function buildNotificationJson({ language }: Actor): Sql {
  return sql`json_build_object(
    'id', n.id, 'kind', n.kind, 'title', n.localized_text -> ${language}::text ->> 'title',
    'body', n.localized_text -> ${language}::text ->> 'body', 'recordType', n.record_type,
    'recordId', n.record_id, 'isUrgent', ${IS_URGENT}, 'read', n.read_at IS NOT NULL,
    'at', n.created_at
  )`;
}

function buildUnreadCount(actor: Actor): Sql {
  return sql`(SELECT count(*) FROM ${buildOwnNotifications(actor)} AND n.read_at IS NULL)`;
}

export function selectUnreadCount({ database, actor }: RequestContext) {
  return database.queryRow<{ unreadCount: number }>(sql`
    SELECT ${buildUnreadCount(actor)} AS unread_count
  `);
}

export async function selectNotificationPage(
  { database, actor }: RequestContext,
  query: NotificationListQuery,
) {
  const sortKey = decodeCursor(query.cursor, z.tuple([IdSchema]));
  const rows = await database.queryRows<{ notification: UserNotification }>(sql`
    SELECT ${buildNotificationJson(actor)} AS notification FROM ${buildOwnNotifications(actor)}
      ${buildFilter(query.read, (read) => (read ? sql`n.read_at IS NOT NULL` : sql`n.read_at IS NULL`))}
      ${buildFilter(query.kind, (kind) => sql`n.kind = ${kind}`)}
      ${buildFilter(
        sortKey,
        ([id]) => sql`(n.created_at, n.sequence_number) < (
          SELECT n.created_at, n.sequence_number FROM ${buildOwnNotifications(actor)} AND n.id = ${id}
        )`,
      )}
    ORDER BY ${NEWEST_FIRST} LIMIT ${query.limit + 1}
  `);
  const notifications = rows.map((row) => row.notification);
  return createPage(notifications, query.limit, (notification) => [notification.id]);
}

/**
 * The unread count and the latest notifications, newest first. Recent unread urgent ones are added,
 * so that routine ones cannot displace them.
 */
export function selectLatestNotifications({ database, actor, now }: RequestContext) {
  const buildLatestRows = (condition: Sql) => sql`(
    SELECT * FROM ${buildOwnNotifications(actor)} AND ${condition}
    ORDER BY ${NEWEST_FIRST} LIMIT ${HOME_NOTIFICATION_COUNT}
  )`;
  const isPendingUrgent = sql`${IS_URGENT} AND n.read_at IS NULL
    AND n.created_at > ${subHours(now, HOME_URGENT_MAX_AGE_HOURS)}`;
  return database.queryRow<NotificationDigest>(sql`
    SELECT ${buildUnreadCount(actor)} AS unread_count, array_to_json(ARRAY(
      SELECT ${buildNotificationJson(actor)}
      FROM (${buildLatestRows(sql`true`)} UNION ${buildLatestRows(isPendingUrgent)}) n
      ORDER BY ${NEWEST_FIRST}
    )) AS items
  `);
}

/**
 * True when the row aliased `n` is new to the client. A transaction can commit after one with a
 * higher `sequence_number`, so a client that sends `seenIds` is also offered the preceding minute.
 */
function buildNewCondition(actor: Actor, { afterId, seenIds }: NewNotificationQuery): Sql {
  const buildCursorValue = (column: Sql) =>
    sql`(SELECT ${column} FROM ${buildOwnNotifications(actor)} AND n.id = ${afterId ?? null})`;
  const followsCursor = sql`n.sequence_number > coalesce(${buildCursorValue(sql`n.sequence_number`)}, 0)`;
  if (!seenIds) return followsCursor;
  // An anonymous report has a negative number, and raises no alert.
  return sql`n.id <> ALL (${seenIds}) AND (${followsCursor} OR (
    n.sequence_number > 0 AND n.created_at > ${buildCursorValue(sql`n.created_at`)} - interval '1 minute'
  ))`;
}

/** The unread count and the latest unread notifications that are new to the client, oldest first. */
export function selectNewNotifications(
  { database, actor }: RequestContext,
  query: NewNotificationQuery,
) {
  return database.queryRow<NotificationDigest>(sql`
    SELECT ${buildUnreadCount(actor)} AS unread_count,
      coalesce(json_agg(${buildNotificationJson(actor)} ORDER BY n.sequence_number), '[]') AS items
    FROM (
      SELECT * FROM ${buildOwnNotifications(actor)} AND n.read_at IS NULL
        AND ${buildNewCondition(actor, query)}
      ORDER BY n.sequence_number DESC LIMIT ${MAX_NEW_NOTIFICATION_COUNT}
    ) n
  `);
}

/** Returns false when the actor has no notification `id`. */
export async function updateNotificationRead({ database, actor, now }: RequestContext, id: string) {
  const rowCount = await database.execute(sql`
    UPDATE notifications SET read_at = coalesce(read_at, ${now})
    WHERE org_id = ${actor.orgId} AND user_id = ${actor.id} AND id = ${id}
  `);
  return rowCount > 0;
}

export async function updateAllNotificationsRead({ database, actor, now }: RequestContext) {
  // The relay job locks in the same order, so the two cannot deadlock.
  await database.execute(sql`
    UPDATE notifications SET read_at = ${now} WHERE id IN (
      SELECT n.id FROM ${buildOwnNotifications(actor)} AND n.read_at IS NULL
      ORDER BY n.id FOR UPDATE
    )
  `);
}
