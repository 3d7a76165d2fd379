import { isModuleEnabled } from '../../access/actor.ts';
import type { Job } from '../../jobs/job.ts';
import { countDaysBetween } from '../../time/dates.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { createExpiryWarningText } from './messages.ts';
import { selectExpiringDeviations } from './queries.ts';

export const deviationExpiryWarningJob: Job = {
  name: 'warnOfDeviationExpiry',
  schedule: '20 * * * *',
  async run(context) {
    if (!isModuleEnabled(context.organization, 'deviations')) return;
    for (const deviation of await selectExpiringDeviations(context)) {
      const remainingDays = countDaysBetween(context.today, deviation.expiresAt);
      await notifyUsers(context, {
        userIds: [deviation.requester.id],
        kind: 'safety',
        text: createExpiryWarningText(deviation, remainingDays),
        recordType: 'deviation',
        recordId: deviation.id,
        deduplicationKey: `deviationExpiry:${deviation.id}`,
      });
    }
  },
};

export const deviationJobs: Job[] = [deviationExpiryWarningJob];
