import { subHours } from 'date-fns';
import type { Job } from '../../jobs/job.ts';
import { processLateClockIns } from './late-clock-in-service.ts';
import { lockRecentMusters } from './queries.ts';

/** A clock-in that arrives even later still changes the report, without a notification. */
const MAX_HOURS_AFTER_END = 12;

/** Running this apart from the clock-in means that no race with a muster's start can miss a user. */
export const lateClockInJob: Job = {
  name: 'processLateClockIns',
  schedule: '*/10 * * * * *',
  async run(context) {
    const endedAfter = subHours(context.now, MAX_HOURS_AFTER_END);
    for (const muster of await lockRecentMusters(context, endedAfter)) {
      await processLateClockIns(context, muster);
    }
  },
};

export const musterJobs: Job[] = [lateClockInJob];
