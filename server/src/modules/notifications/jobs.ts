import { subHours } from 'date-fns';
import type { Job } from '../../jobs/job.ts';
import {
  claimNotifications,
  releaseNotifications,
  selectUnpushedMessages,
} from './push-queries.ts';

/** A run sends one batch, so that a failure never repeats a batch that the relay accepted. */
const BATCH_SIZE = 1000;

/** After a relay outage, an older notification stays in the list and raises no device alert. */
const MAX_AGE_HOURS = 12;

export const pushRelayJob: Job = {
  name: 'relayNotifications',
  schedule: '*/5 * * * * *',
  async run(context) {
    const { pushSender } = context.dependencies.integrations;
    if (!pushSender) return;
    const createdAfter = subHours(context.now, MAX_AGE_HOURS);
    const messages = await selectUnpushedMessages(context, { createdAfter, limit: BATCH_SIZE });
    if (messages.length === 0) return;

    // The claim commits before the request, outside the job's transaction. Otherwise a crash or a
    // lost connection after the relay's acceptance would roll it back and repeat the batch.
    const autocommitContext = { ...context, database: context.dependencies.pool };
    const ids = messages.map((message) => message.notificationId);
    const claimedIds = await claimNotifications(autocommitContext, ids);
    const deliverableMessages = messages.filter(
      (message) => claimedIds.has(message.notificationId) && message.tokens.length > 0,
    );
    if (deliverableMessages.length === 0) return;
    try {
      await pushSender.sendMessages(deliverableMessages);
    } catch (error) {
      await releaseNotifications(autocommitContext, [...claimedIds]);
      throw error;
    }
  },
};

export const notificationJobs: Job[] = [pushRelayJob];
