import { isModuleEnabled } from '../../access/actor.ts';
import type { Job } from '../../jobs/job.ts';
import { warnOfDueGasTests, warnOfDueScaffolds, warnOfEndingPermits } from './warning-service.ts';
import { closeExpiredPermits } from './transition-service.ts';

/** While the module is off, nobody could open the permit that a warning names. */
function runWhileEnabled(run: Job['run']): Job['run'] {
  return async (context) => {
    if (isModuleEnabled(context.organization, 'permits')) await run(context);
  };
}

export const permitJobs: Job[] = [
  { name: 'closeExpiredPermits', schedule: '* * * * *', run: closeExpiredPermits },
  { name: 'warnOfEndingPermits', schedule: '* * * * *', run: runWhileEnabled(warnOfEndingPermits) },
  { name: 'warnOfDueGasTests', schedule: '* * * * *', run: runWhileEnabled(warnOfDueGasTests) },
  { name: 'warnOfDueScaffolds', schedule: '*/5 * * * *', run: runWhileEnabled(warnOfDueScaffolds) },
];
