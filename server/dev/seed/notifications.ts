import { subDays } from 'date-fns';
import sql from 'sql-template-tag';
import type { SeedContext } from './seed-context.ts';

const UNREAD_AGE_DAYS = 2;
const MAX_UNREAD_COUNT_PER_KIND = 2;

/** Marks what the earlier steps stored as pushed, and all but each user's latest of a kind as read. */
export async function seedNotifications({ database, now }: SeedContext): Promise<void> {
  await database.execute(sql`
    UPDATE notifications n SET pushed_at = n.created_at,
      read_at = CASE
        WHEN ranked.recency > ${MAX_UNREAD_COUNT_PER_KIND} OR n.created_at < ${subDays(now, UNREAD_AGE_DAYS)}
        THEN n.created_at
      END
    FROM (
      SELECT id, row_number() OVER (
        PARTITION BY user_id, kind ORDER BY created_at DESC, sequence_number DESC
      ) AS recency
      FROM notifications
    ) ranked
    WHERE ranked.id = n.id
  `);
}
