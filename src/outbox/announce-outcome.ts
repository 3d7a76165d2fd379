import { t } from 'i18next';
import { z } from 'zod';
import type { Services } from '../services/services';
import type { OutboxItem } from '../store/outbox-store';
import { announceSkippedCrew } from './announce-skipped-crew';
import type { SendOutcome } from './send-item';

const NoApproverSchema = z.object({ hasApprover: z.literal(false) });

/** For an item that no form waits for: raises a device alert when its outcome needs the user. */
export async function announceOutcome(
  services: Services,
  item: OutboxItem,
  outcome: SendOutcome,
): Promise<void> {
  const { localNotifications } = services;
  const { id, title } = item;
  if (outcome.status === 'failed') {
    await localNotifications.schedule({
      id,
      title,
      body: t('outbox.refusedLater'),
      data: { module: 'unsentItems' },
    });
  }
  if (outcome.status === 'sent' && item.operation === 'recordCrewClockEvent') {
    await announceSkippedCrew(services, item, outcome.result);
  }
  if (outcome.status === 'sent' && NoApproverSchema.safeParse(outcome.result).success) {
    await localNotifications.schedule({ id, title, body: t('outbox.noApprover'), data: {} });
  }
}
