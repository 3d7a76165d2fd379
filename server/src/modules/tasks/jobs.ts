import type { Job } from '../../jobs/job.ts';
import { sendFollowUps } from './follow-up-service.ts';

/** Fires through the day, because each organization's morning falls at a different time. */
export const taskFollowUpJob: Job = {
  name: 'sendTaskFollowUps',
  schedule: '*/15 * * * *',
  run: sendFollowUps,
};

export const taskJobs: Job[] = [taskFollowUpJob];
