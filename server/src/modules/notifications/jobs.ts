import { subHours } from 'date-fns';
import type { Job } from '../../jobs/job.ts';
import { selectUnpushedMessages, updateNotificationsPushed } from './push-queries.ts';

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

    const deliverableMessages = messages.filter((message) => message.tokens.length > 0);
    if (deliverableMessages.length > 0) await pushSender.sendMessages(deliverableMessages);
    await updateNotificationsPushed(
      context,
      messages.map((message) => message.notificationId),
    );
  },
};

export const notificationJobs: Job[] = [pushRelayJob];
