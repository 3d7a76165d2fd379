import type { ServiceContext } from '../../context.ts';
import { insertAuditEvents, type NewAuditEvent } from '../audit/queries.ts';
import { notifyUsers, type NotificationText } from '../notifications/notify.ts';

export function recordIncidentEvent(
  context: ServiceContext,
  id: string,
  event: Omit<NewAuditEvent, 'recordType' | 'recordId'>,
): Promise<void> {
  return insertAuditEvents(context, [{ recordType: 'incident', recordId: id, ...event }]);
}

export function notifyOfIncident(
  context: ServiceContext,
  id: string,
  notification: { userIds: string[]; text: NotificationText; isUrgent?: boolean },
): Promise<void> {
  const record = { recordType: 'incident', recordId: id } as const;
  return notifyUsers(context, { ...record, ...notification, kind: 'safety' });
}
