import sql from 'sql-template-tag';
import { deleteExpiredSessions } from '../modules/auth/queries.ts';
import { deleteExpiredImports } from '../modules/user-imports/queries.ts';
import { addDaysToDate } from '../time/dates.ts';
import type { Job } from './job.ts';

/** Longer than a session's idle limit, so that an outbox can retry after a new sign-in. */
const IDEMPOTENCY_RETENTION_DAYS = 90;

export const cleanupJob: Job = {
  name: 'deleteExpiredRows',
  schedule: '17 * * * *',
  async run(context) {
    const { database, organization, today } = context;
    await deleteExpiredSessions(context);
    await deleteExpiredImports(context);
    await database.execute(sql`
      DELETE FROM idempotency_records WHERE org_id = ${organization.id}
        AND created_on < ${addDaysToDate(today, -IDEMPOTENCY_RETENTION_DAYS)}
    `);
    // rate-limiter-flexible writes `expire` from the system clock.
    await database.execute(sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`);
  },
};
