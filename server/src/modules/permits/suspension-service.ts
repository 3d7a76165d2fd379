import sql, { type Sql } from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import type { NotificationText } from '../notifications/notify.ts';
import { createSuspendedText } from './messages.ts';
import {
  NOTIFIABLE_PERMIT_COLUMNS,
  notifyPermitRecipients,
  type NotifiablePermit,
} from './notifications.ts';
import type { SuspensionCause } from './schemas.ts';
import { buildPermitActiveCondition } from './visibility.ts';

interface Suspension {
  cause: SuspensionCause;
  /** The user's words, or the tag or number of the record that causes the suspension. */
  reason: string | null;
  time: Date;
  /** Replaces the wording of `cause` in the notification. */
  notificationText?: NotificationText;
}

/**
 * Suspends locked, active `permits`. Of two suspensions, a permit keeps the manual one, because no
 * readiness check would show its reason again before a resumption. Otherwise it keeps the later one.
 */
export async function suspendLockedPermits(
  context: ServiceContext,
  permits: NotifiablePermit[],
  { cause, reason, time, notificationText }: Suspension,
): Promise<void> {
  const { database, organization, actor, now } = context;
  if (permits.length === 0) return;
  await database.execute(sql`
    UPDATE permits
    SET suspended_at = ${time}, suspension_cause = ${cause}, suspension_reason = ${reason},
      suspender_id = ${actor?.id ?? null}
    WHERE org_id = ${organization.id} AND id = ANY (${permits.map((permit) => permit.id)})
      AND (
        suspended_at IS NULL
        OR (suspension_cause = 'manual', suspended_at) <= (${cause === 'manual'}, ${time})
      )
  `);
  const changes = [
    { field: 'suspensionCause', to: cause },
    ...(time < now ? [{ field: 'capturedAt', to: time.toISOString() }] : []),
  ];
  await insertAuditEvents(
    context,
    permits.map(({ id }) => ({
      recordType: 'permit',
      recordId: id,
      action: 'suspended',
      changes,
      comment: reason,
    })),
  );
  for (const permit of permits) {
    const text = notificationText ?? createSuspendedText(permit, cause, reason);
    await notifyPermitRecipients(context, permit, text, { isUrgent: true });
  }
}

/** Suspends the active permits that match `condition`, and returns their number. */
async function suspendMatchingPermits(
  context: ServiceContext,
  condition: Sql,
  suspension: Omit<Suspension, 'time'>,
): Promise<number> {
  const { database, organization, now } = context;
  const permits = await database.queryRows<NotifiablePermit>(sql`
    SELECT ${NOTIFIABLE_PERMIT_COLUMNS} FROM permits p
    WHERE p.org_id = ${organization.id} AND ${buildPermitActiveCondition(now)} AND ${condition}
    ORDER BY p.id FOR UPDATE OF p
  `);
  await suspendLockedPermits(context, permits, { ...suspension, time: now });
  return permits.length;
}

/**
 * Suspends the active permits that use the scaffold, and returns their number. The caller holds the
 * scaffold's row lock, which an activation also takes, so that neither can miss the other.
 */
export async function suspendPermitsOfScaffold(context: ServiceContext, scaffoldId: string) {
  const { tag } = await context.database.queryRow<{ tag: string }>(sql`
    SELECT tag FROM scaffolds WHERE org_id = ${context.organization.id} AND id = ${scaffoldId}
  `);
  return suspendMatchingPermits(
    context,
    sql`p.id IN (SELECT permit_id FROM permit_scaffolds WHERE scaffold_id = ${scaffoldId})`,
    { cause: 'scaffold', reason: tag },
  );
}

/** Like `suspendPermitsOfScaffold`, for a locked JHA whose steps were edited. */
export async function suspendPermitsOfJha(context: ServiceContext, jhaId: string) {
  const { number } = await context.database.queryRow<{ number: string }>(sql`
    SELECT number FROM jhas WHERE org_id = ${context.organization.id} AND id = ${jhaId}
  `);
  return suspendMatchingPermits(context, sql`p.jha_id = ${jhaId}`, {
    cause: 'jha',
    reason: number,
  });
}

export function suspendPermitsOfSite(
  context: ServiceContext,
  siteId: string,
  musterNumber: string,
) {
  return suspendMatchingPermits(context, sql`p.site_id = ${siteId}`, {
    cause: 'muster',
    reason: musterNumber,
  });
}
