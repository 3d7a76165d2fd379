import { useMarkNotificationReadMutation } from '../../api/notifications';
import type { UserNotification } from '../../api/generated/lanyard.schemas';
import { useReportError } from '../error-messages';
import { useOpenRecord } from '../record-links';

/** Returns a function that opens a notification's record. Offline, the notification stays unread. */
export function useOpenNotification() {
  const openRecord = useOpenRecord();
  const reportError = useReportError();
  const markRead = useMarkNotificationReadMutation();
  return ({
    id,
    read,
    recordType,
    recordId,
  }: Pick<UserNotification, 'id' | 'read' | 'recordType' | 'recordId'>) => {
    if (!read) markRead.mutate(id, { onError: reportError });
    openRecord(recordType, recordId);
  };
}
