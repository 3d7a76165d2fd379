import sql from 'sql-template-tag';
import type { ServiceContext } from '../context.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Organization } from '../modules/organizations/schemas.ts';
import { getLocalDate } from '../time/dates.ts';

export interface Job {
  name: string;
  /** A cron pattern. Every replica fires it, so `run` must be idempotent. */
  schedule: string;
  run: (context: ServiceContext) => Promise<void>;
}

/** Runs `job` for one organization in one transaction, unless another replica is running it. */
export async function runJob(dependencies: Dependencies, job: Job, organization: Organization) {
  const now = dependencies.getCurrentTime();
  const today = getLocalDate(now, organization.timezone);
  const logger = dependencies.logger.child({ job: job.name, orgId: organization.id });
  await dependencies.pool.runTransaction(async (database) => {
    const { isLocked } = await database.queryRow<{ isLocked: boolean }>(sql`
      SELECT pg_try_advisory_xact_lock(hashtext(${job.name}), hashtext(${organization.id})) AS is_locked
    `);
    if (!isLocked) return;
    await job.run({ database, organization, actor: null, now, today, logger, dependencies });
  });
}
