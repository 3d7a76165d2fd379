import { selectPermissionHolderIds } from '../../access/permission-holders.ts';
import type { ServiceContext } from '../../context.ts';
import { notifyUsers, type NotificationText } from '../notifications/notify.ts';
import { createStartedText } from './messages.ts';
import type { LockedMuster } from './queries.ts';

export function notifyOfMuster(
  context: ServiceContext,
  muster: LockedMuster,
  notification: {
    userIds: string[];
    text: NotificationText;
    isUrgent?: boolean;
    deduplicationKey?: string;
  },
): Promise<void> {
  return notifyUsers(context, {
    ...notification,
    kind: 'muster',
    recordType: 'muster',
    recordId: muster.id,
  });
}

export function notifyOfStart(context: ServiceContext, muster: LockedMuster, userIds: string[]) {
  return notifyOfMuster(context, muster, {
    userIds,
    text: createStartedText(muster),
    isUrgent: true,
    deduplicationKey: `musterStart:${muster.id}`,
  });
}

/** Tells the holders of `muster.run` at the site of `muster` that somebody is missing. */
export async function notifyRunners(
  context: ServiceContext,
  muster: LockedMuster,
  text: NotificationText,
): Promise<void> {
  const userIds = await selectPermissionHolderIds(context, 'muster.run', muster.siteId);
  await notifyOfMuster(context, muster, { userIds, text, isUrgent: true });
}
