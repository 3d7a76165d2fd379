import sql from 'sql-template-tag';
import type { RequestContext, ServiceContext } from '../../context.ts';
import type { PushMessage } from '../../integrations/push-sender.ts';
import type { PushRegistration } from './schemas.ts';

/** Gives `token` to the actor's session, in place of that session's earlier token. */
export async function upsertPushToken(
  { database, actor }: RequestContext,
  { token, mutedKinds = [] }: PushRegistration,
): Promise<void> {
  await database.execute(sql`
    WITH replaced_tokens AS (
      DELETE FROM push_tokens WHERE session_id = ${actor.sessionId} AND token <> ${token}
    )
    INSERT INTO push_tokens (token, org_id, user_id, session_id, muted_kinds)
    SELECT ${token}, org_id, user_id, id, ${mutedKinds} FROM sessions
    WHERE org_id = ${actor.orgId} AND id = ${actor.sessionId} FOR KEY SHARE
    ON CONFLICT (token) DO UPDATE SET org_id = excluded.org_id, user_id = excluded.user_id,
      session_id = excluded.session_id, muted_kinds = excluded.muted_kinds
  `);
}

/** The oldest unread notifications not yet pushed. `tokens` is empty when no device accepts one. */
export function selectUnpushedMessages(
  { database, organization }: ServiceContext,
  { createdAfter, limit }: { createdAfter: Date; limit: number },
) {
  return database.queryRows<PushMessage>(sql`
    SELECT n.id AS notification_id, n.kind, n.is_urgent, n.record_type, n.record_id,
      n.localized_text -> u.language ->> 'title' AS title,
      n.localized_text -> u.language ->> 'body' AS body,
      ARRAY(
        SELECT token FROM push_tokens
        WHERE user_id = u.id AND n.kind <> ALL (muted_kinds) AND NOT u.disabled
      ) AS tokens
    FROM notifications n JOIN users u ON u.id = n.user_id
    WHERE n.org_id = ${organization.id} AND n.pushed_at IS NULL AND n.read_at IS NULL
      AND n.created_at > ${createdAfter}
    ORDER BY n.created_at LIMIT ${limit}
  `);
}

/** Sets `pushed_at` on those of `ids` that lack it, and returns their ids. */
export async function claimNotifications(
  { database, organization, now }: ServiceContext,
  ids: string[],
): Promise<Set<string>> {
  const rows = await database.queryRows<{ id: string }>(sql`
    UPDATE notifications SET pushed_at = ${now} WHERE id IN (
      SELECT id FROM notifications
      WHERE org_id = ${organization.id} AND id = ANY (${ids}) AND pushed_at IS NULL
      ORDER BY id FOR UPDATE
    )
    RETURNING id
  `);
  return new Set(rows.map((row) => row.id));
}

export async function releaseNotifications(
  { database, organization }: ServiceContext,
  ids: string[],
): Promise<void> {
  await database.execute(sql`
    UPDATE notifications SET pushed_at = NULL WHERE id IN (
      SELECT id FROM notifications WHERE org_id = ${organization.id} AND id = ANY (${ids})
      ORDER BY id FOR UPDATE
    )
  `);
}
