import { randomInt } from 'node:crypto';
import sql from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { getInstant } from '../../time/dates.ts';
import type { NotificationText } from '../notifications/notify.ts';

// These statements replace insertAuditEvents and notifyUsers, whose rows hold the time and the next
// value of a sequence. That value would place a row between two that have a time and an actor.

const RANDOM_SEQUENCE_RANGE = 2 ** 47;

/** Negative, so that it never equals a value of the sequence. */
function generateUnorderedNumber(): number {
  return -randomInt(1, RANDOM_SEQUENCE_RANGE);
}

function getStartOfToday({ today, organization }: RequestContext): Date {
  return getInstant(today, '00:00', organization.timezone);
}

export function selectNamedUpload({ database, organization }: RequestContext, uploadIds: string[]) {
  return database.queryOptionalRow<{ id: string }>(sql`
    SELECT id FROM uploads
    WHERE org_id = ${organization.id} AND id = ANY (${uploadIds}) AND uploader_id IS NOT NULL
  `);
}

export async function insertAnonymousAuditEvent(
  context: RequestContext,
  observationId: string,
): Promise<void> {
  await context.database.execute(sql`
    INSERT INTO audit_events (id, org_id, record_type, record_id, action, created_at)
    OVERRIDING SYSTEM VALUE
    VALUES (${generateUnorderedNumber()}, ${context.organization.id}, 'observation',
      ${observationId}, 'reportedAnonymously', ${getStartOfToday(context)})
  `);
}

/**
 * Notifies all of `userIds`, the reporter included. The rows count as already pushed: a device
 * alert would tell its recipient the minute of the report, and `pushed_at` would store it.
 */
export async function insertAnonymousNotifications(
  context: RequestContext,
  observationId: string,
  { userIds, text }: { userIds: string[]; text: NotificationText },
): Promise<void> {
  const midnight = getStartOfToday(context);
  await context.database.execute(sql`
    INSERT INTO notifications (
      sequence_number, org_id, user_id, kind, localized_text, record_type, record_id,
      pushed_at, created_at
    ) OVERRIDING SYSTEM VALUE
    SELECT ${generateUnorderedNumber()}, ${context.organization.id}, unnest(${userIds}::uuid[]),
      'safety', ${JSON.stringify(text)}, 'observation', ${observationId}, ${midnight}, ${midnight}
  `);
}
