import type { ServiceContext } from '../../context.ts';
import { selectEntries } from './entry-list-queries.ts';
import { upsertLateClockIns } from './entry-queries.ts';
import { createLateClockInText } from './messages.ts';
import { notifyOfStart, notifyRunners } from './notifications.ts';
import type { LockedMuster } from './queries.ts';

/**
 * Stores the late clock-ins of the locked `muster`. While it runs, those users are called to it.
 * After its end, its runners are notified if any of those users is missing.
 */
export async function processLateClockIns(
  context: ServiceContext,
  muster: LockedMuster,
): Promise<void> {
  const userIds = await upsertLateClockIns(context, muster.id);
  if (userIds.length === 0) return;
  if (muster.endedAt === null) return notifyOfStart(context, muster, userIds);

  const entries = await selectEntries(context, muster.id, userIds);
  if (entries.some(({ status }) => status === 'missing')) {
    await notifyRunners(context, muster, createLateClockInText(muster));
  }
}
