import type { RequestContext } from '../../context.ts';
import { insertAuditEvents, type NewAuditEvent } from '../audit/queries.ts';
import type { NotificationText } from '../notifications/notify.ts';
import { listAllowedActions, listParticipantIds } from './actions.ts';
import { selectPermit } from './detail-queries.ts';
import { notifyPermitRecipients, type NotifiablePermit } from './notifications.ts';
import { getGasLimits, getGasTestDueTime, listReadiness } from './readiness.ts';
import type { Permit, StoredPermit } from './schemas.ts';

export async function getPermit(context: RequestContext, id: string): Promise<Permit> {
  const permit = await selectPermit(context, id);
  return {
    ...permit,
    crewIds: permit.crew.map((user) => user.id),
    gasLimits: getGasLimits(context.organization, permit),
    gasTestDueAt: getGasTestDueTime(permit)?.toISOString() ?? null,
    readiness: listReadiness(permit, context),
    allowedActions: listAllowedActions(context, permit),
  };
}

/** Addresses the participants and the approver of `permit`. */
export function createNotifiablePermit(permit: StoredPermit): NotifiablePermit {
  const { id, number, title, approver } = permit;
  const recipientIds = [...listParticipantIds(permit), ...(approver ? [approver.id] : [])];
  return { id, number, title, recipientIds };
}

export interface PermitEvent extends Pick<NewAuditEvent, 'action' | 'changes' | 'comment'> {
  notificationText?: NotificationText;
  /** Defaults to the participants and the approver. */
  recipientIds?: string[];
}

/** Writes the audit event of a change, and its notification if it has one. */
export async function recordPermitEvent(
  context: RequestContext,
  permit: StoredPermit,
  { notificationText, recipientIds, comment, ...event }: PermitEvent,
): Promise<void> {
  await insertAuditEvents(context, [
    { ...event, recordType: 'permit', recordId: permit.id, comment: comment || null },
  ]);
  if (!notificationText) return;
  await notifyPermitRecipients(
    context,
    recipientIds ? { id: permit.id, recipientIds } : createNotifiablePermit(permit),
    notificationText,
  );
}
