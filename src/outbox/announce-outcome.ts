import { t } from 'i18next';
import { z } from 'zod';
import type { Services } from '../services/services';
import type { OutboxItem } from '../store/outbox-store';
import type { SendOutcome } from './send-item';

const NoApproverSchema = z.object({ hasApprover: z.literal(false) });

/** For an item that no form waits for: raises a device alert when its outcome needs the user. */
export async function announceOutcome(
  { localNotifications }: Services,
  { id, title }: OutboxItem,
  outcome: SendOutcome,
): Promise<void> {
  if (outcome.status === 'failed') {
    await localNotifications.schedule({
      id,
      title,
      body: t('outbox.refusedLater'),
      data: { module: 'unsentItems' },
    });
  }
  if (outcome.status === 'sent' && NoApproverSchema.safeParse(outcome.result).success) {
    await localNotifications.schedule({ id, title, body: t('outbox.noApprover'), data: {} });
  }
}
