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
  { userIds, text }: { userIds: string[]; text: NotificationText },
): Promise<void> {
  const record = { recordType: 'incident', recordId: id } as const;
  return notifyUsers(context, { ...record, userIds, kind: 'safety', text });
}
