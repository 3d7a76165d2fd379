import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import type { Language, RecordType } from '../../http/schemas.ts';

/** The groups that a user can silence in Settings. */
export const NotificationKindSchema = z
  .enum(['approvals', 'attendance', 'tasks', 'safety', 'permits', 'muster'])
  .openapi('NotificationKind');

export type NotificationText = Record<Language, { title: string; body: string }>;

interface NewNotification {
  userIds: string[];
  kind: z.infer<typeof NotificationKindSchema>;
  text: NotificationText;
  recordType: RecordType;
  recordId: string;
  /** The recipient must stop work or act at once. */
  isUrgent?: boolean;
  /** A user receives at most one notification with this key. Jobs use it to stay idempotent. */
  deduplicationKey?: string;
}

/** Notifies each enabled user in `userIds` once. The actor is left out. */
export async function notifyUsers(context: ServiceContext, notification: NewNotification) {
  const { database, organization, actor, now } = context;
  const {
    kind,
    text,
    recordType,
    recordId,
    isUrgent = false,
    deduplicationKey = null,
  } = notification;
  const recipientIds = notification.userIds.filter((id) => id !== actor?.id);
  if (recipientIds.length === 0) return;
  await database.execute(sql`
    INSERT INTO notifications (
      org_id, user_id, kind, localized_text, record_type, record_id, is_urgent, deduplication_key,
      created_at
    )
    SELECT org_id, id, ${kind}, ${JSON.stringify(text)}, ${recordType}, ${recordId},
      ${isUrgent}, ${deduplicationKey}, ${now}
    FROM users WHERE org_id = ${organization.id} AND id = ANY (${recipientIds}) AND NOT disabled
    ON CONFLICT DO NOTHING
  `);
}
