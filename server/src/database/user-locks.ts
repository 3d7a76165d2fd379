import sql from 'sql-template-tag';
import type { ServiceContext } from '../context.ts';
import type { UserReference } from '../http/schemas.ts';

/** Locks each distinct user in id order, so that overlapping batches cannot deadlock. */
export function lockUsers({ database, organization }: ServiceContext, userIds: string[]) {
  return database.queryRows<UserReference>(sql`
    SELECT id, display_name FROM users WHERE org_id = ${organization.id} AND id = ANY (${userIds})
    ORDER BY id FOR NO KEY UPDATE
  `);
}
