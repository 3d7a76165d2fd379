import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useOutboxItems } from '../../outbox/use-outbox-items';
import { useIsOnline } from '../../store/connection-store';

/** Says what is unsent, and opens the unsent-items screen. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const items = useOutboxItems();
  if (items.length === 0) return null;

  const failedCount = items.filter((item) => item.status === 'failed').length;
  const isUrgent = items.some((item) => item.isUrgent);
  const summary =
    failedCount > 0
      ? t('outbox.failedCount', { count: failedCount })
      : t(isOnline ? 'outbox.waitingCount' : 'outbox.offlineCount', { count: items.length });
  return (
    <Notice
      tone={failedCount > 0 || isUrgent ? 'danger' : 'warning'}
      icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
      title={isUrgent ? summary : undefined}
      message={isUrgent ? t('outbox.nobodyTold') : summary}
      onPress={() => navigation.navigate('UnsentItems')}
    />
  );
}
