import sql from 'sql-template-tag';
import type { Database } from '../../database/database.ts';

const DEFAULT_LEAVE_TYPE_NAMES = ['Annual leave', 'Casual leave', 'Sick leave'];

export async function insertDefaultLeaveTypes(
  database: Database,
  orgId: string,
  now: Date,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO leave_types (org_id, name, created_at)
    SELECT ${orgId}, unnest(${DEFAULT_LEAVE_TYPE_NAMES}::text[]), ${now}
  `);
}
