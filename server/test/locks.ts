import sql from 'sql-template-tag';
import { expect, vi } from 'vitest';
import { pool } from './test-server.ts';

/** Waits until `sessionCount` sessions wait for `transaction`, directly or through one other. */
export async function waitForBlockedSessions(transaction, sessionCount) {
  const { pid } = await transaction.queryRow(sql`SELECT pg_backend_pid() AS pid`);
  await vi.waitFor(
    async () => {
      const sessions = await pool.queryRows(sql`
        WITH blocked AS (SELECT pid FROM pg_stat_activity WHERE ${pid} = ANY (pg_blocking_pids(pid)))
        SELECT pid FROM pg_stat_activity
        WHERE pg_blocking_pids(pid) && (ARRAY(SELECT pid FROM blocked) || ${pid}::integer)
      `);
      expect(sessions).toHaveLength(sessionCount);
    },
    { timeout: 30_000 },
  );
}
