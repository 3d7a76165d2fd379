import sql from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { buildFilter } from '../../database/fragments.ts';
import type { ChatMessage } from './schemas.ts';

const MESSAGE_COLUMNS = sql`id, role, text, reply_to_id, citations, draft, created_at AS at`;

/** Inserts the user's message, unless `id` exists. */
export async function insertUserMessage(
  { database, actor, now }: RequestContext,
  { id, text }: Pick<ChatMessage, 'id' | 'text'>,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO chat_messages (id, org_id, user_id, role, text, created_at)
    VALUES (${id}, ${actor.orgId}, ${actor.id}, 'user', ${text}, ${now})
    ON CONFLICT (id) DO NOTHING
  `);
}

export function selectUserMessage({ database, actor }: RequestContext, id: string) {
  return database.queryOptionalRow<{ text: string; sequenceNumber: number }>(sql`
    SELECT text, sequence_number FROM chat_messages
    WHERE org_id = ${actor.orgId} AND user_id = ${actor.id} AND id = ${id} AND role = 'user'
  `);
}

/** Inserts nothing when the message `replyToId` already has a reply, or has been deleted. */
export async function insertReply(
  { database, actor, now }: RequestContext,
  replyToId: string,
  { text, citations, draft }: Pick<ChatMessage, 'text' | 'citations' | 'draft'>,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO chat_messages (org_id, user_id, role, text, reply_to_id, citations, draft, created_at)
    SELECT org_id, user_id, 'assistant', ${text}, id, ${JSON.stringify(citations)},
      ${draft && JSON.stringify(draft)}, ${now}
    FROM chat_messages WHERE org_id = ${actor.orgId} AND id = ${replyToId} FOR KEY SHARE
    ON CONFLICT (reply_to_id) DO NOTHING
  `);
}

export function selectReply({ database, actor }: RequestContext, replyToId: string) {
  return database.queryOptionalRow<ChatMessage>(sql`
    SELECT ${MESSAGE_COLUMNS} FROM chat_messages
    WHERE org_id = ${actor.orgId} AND user_id = ${actor.id} AND reply_to_id = ${replyToId}
  `);
}

/** The actor's messages, newest first. */
export function selectMessages(
  { database, actor }: RequestContext,
  { beforeSequenceNumber, limit }: { beforeSequenceNumber?: number; limit: number },
) {
  return database.queryRows<ChatMessage & { sequenceNumber: number }>(sql`
    SELECT ${MESSAGE_COLUMNS}, sequence_number FROM chat_messages
    WHERE org_id = ${actor.orgId} AND user_id = ${actor.id}
      ${buildFilter(beforeSequenceNumber, (value) => sql`sequence_number < ${value}`)}
    ORDER BY sequence_number DESC LIMIT ${limit}
  `);
}

export async function deleteMessages({ database, actor }: RequestContext): Promise<void> {
  await database.execute(sql`
    DELETE FROM chat_messages WHERE org_id = ${actor.orgId} AND user_id = ${actor.id}
  `);
}
