import { t } from 'i18next';
import type { CrewClockEvent, CrewClockResult } from '../api/generated/lanyard.schemas';
import type { Services } from '../services/services';
import { saveCrewResult } from '../store/crew-result-store';
import type { OutboxItem } from '../store/outbox-store';

/** Keeps the users whom a sent `recordCrewClockEvent` item skipped, and raises a device alert. */
export async function announceSkippedCrew(
  { localNotifications }: Services,
  { id, userId, title, args, createdAt }: OutboxItem,
  result: unknown,
): Promise<void> {
  const { records, skipped } = result as CrewClockResult;
  if (skipped.length === 0) return;
  const { direction, capturedAt = createdAt } = args[0] as CrewClockEvent;
  await saveCrewResult({
    id,
    userId,
    direction,
    capturedAt,
    clockedCount: records.length,
    skipped,
  });
  await localNotifications.schedule({
    id,
    title,
    body: t('attendance.crew.skippedAlert', { count: skipped.length }),
    data: { module: 'attendance' },
  });
}
