import sql from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { notifyUsers, type NotificationText } from '../notifications/notify.ts';
import type { PermitReference } from './messages.ts';
import { PERMIT_PARTICIPANT_IDS } from './visibility.ts';

export interface NotifiablePermit extends PermitReference {
  id: string;
  recipientIds: string[];
}

/** The columns of a `NotifiablePermit` whose recipients are its participants and its approver. */
export const NOTIFIABLE_PERMIT_COLUMNS = sql`
  p.id, p.number, p.title,
  array_remove(${PERMIT_PARTICIPANT_IDS} || p.approver_id::text, NULL) AS recipient_ids
`;

export function notifyPermitRecipients(
  context: ServiceContext,
  permit: Pick<NotifiablePermit, 'id' | 'recipientIds'>,
  text: NotificationText,
  options?: { isUrgent?: boolean; deduplicationKey?: string },
): Promise<void> {
  return notifyUsers(context, {
    userIds: permit.recipientIds,
    kind: 'permits',
    text,
    recordType: 'permit',
    recordId: permit.id,
    ...options,
  });
}
