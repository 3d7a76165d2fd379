import { Cron } from 'croner';
import type { Dependencies } from '../dependencies.ts';
import { deviationJobs } from '../modules/deviations/jobs.ts';
import { musterJobs } from '../modules/muster/jobs.ts';
import { notificationJobs } from '../modules/notifications/jobs.ts';
import { permitJobs } from '../modules/permits/jobs.ts';
import { taskJobs } from '../modules/tasks/jobs.ts';
import { uploadJobs } from '../modules/uploads/jobs.ts';
import { selectOrganizations } from '../modules/organizations/queries.ts';
import { cleanupJob } from './cleanup.ts';
import { runJob, type Job } from './job.ts';

const JOBS = [
  cleanupJob,
  ...deviationJobs,
  ...musterJobs,
  ...notificationJobs,
  ...permitJobs,
  ...taskJobs,
  ...uploadJobs,
];

/** A failure is logged and does not stop the other organizations. The next run retries it. */
async function runJobForAllOrganizations(dependencies: Dependencies, job: Job): Promise<void> {
  for (const organization of await selectOrganizations(dependencies.pool)) {
    await runJob(dependencies, job, organization).catch((error: unknown) => {
      dependencies.logger.error(
        { err: error, job: job.name, orgId: organization.id },
        'job failed',
      );
    });
  }
}

/** Schedules every job. Returns a function that stops them and waits for the runs in progress. */
export function startScheduler(dependencies: Dependencies): () => Promise<void> {
  const latestRuns = new Map<Job, Promise<void>>();
  const crons = JOBS.map(
    (job) =>
      new Cron(job.schedule, { protect: true }, () => {
        const run = runJobForAllOrganizations(dependencies, job).catch((error: unknown) => {
          dependencies.logger.error({ err: error, job: job.name }, 'job failed');
        });
        latestRuns.set(job, run);
        return run;
      }),
  );
  return async () => {
    crons.forEach((cron) => cron.stop());
    await Promise.all(latestRuns.values());
  };
}
