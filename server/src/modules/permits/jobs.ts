import type { Job } from '../../jobs/job.ts';
import { warnOfDueGasTests, warnOfDueScaffolds, warnOfEndingPermits } from './warning-service.ts';
import { closeExpiredPermits } from './transition-service.ts';

export const permitJobs: Job[] = [
  { name: 'closeExpiredPermits', schedule: '* * * * *', run: closeExpiredPermits },
  { name: 'warnOfEndingPermits', schedule: '* * * * *', run: warnOfEndingPermits },
  { name: 'warnOfDueGasTests', schedule: '* * * * *', run: warnOfDueGasTests },
  { name: 'warnOfDueScaffolds', schedule: '*/5 * * * *', run: warnOfDueScaffolds },
];
