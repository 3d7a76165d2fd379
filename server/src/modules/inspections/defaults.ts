import type { Database } from '../../database/database.ts';

export async function insertDefaultChecklists(
  database: Database,
  orgId: string,
  now: Date,
): Promise<void> {
  await Promise.resolve([database, orgId, now]);
}
