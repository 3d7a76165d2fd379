import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NotificationKind,
  type ListNotificationsParams,
} from '../../api/generated/lanyard.schemas';
import {
  useMarkAllNotificationsReadMutation,
  useNotificationListQuery,
} from '../../api/notifications';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { FilterPill } from '../../components/FilterPill';
import { Pill, PillRow } from '../../components/Pill';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../features/error-messages';
import {
  NOTIFICATION_KIND_STYLES,
  NotificationRow,
} from '../../features/notifications/NotificationRow';
import { UrgentAlertCard } from '../../features/notifications/UrgentAlertCard';
import { RecordList } from '../../features/queries/RecordList';
import { useFormatters } from '../../features/use-formatters';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { formatRelativeDate, getLocalDate } = useFormatters();
  const showError = useShowError();
  const [filters, setFilters] = useState<ListNotificationsParams>({});
  const query = useNotificationListQuery(filters);
  const markAllRead = useMarkAllNotificationsReadMutation();
  const unreadCount = query.data?.pages[0]?.unreadCount ?? 0;
  const isUnreadOnly = filters.read === false;
  const kindOptions = Object.values(NotificationKind).map((kind) => ({
    value: kind,
    label: t(`notifications.kinds.${kind}`),
    ...NOTIFICATION_KIND_STYLES[kind],
  }));

  return (
    <RecordList
      query={query}
      header={
        <PillRow>
          <Pill
            label={t('common.all')}
            isSelected={!isUnreadOnly}
            onPress={() => setFilters({ ...filters, read: undefined })}
          />
          <Pill
            label={[t('notifications.unread'), unreadCount].filter(Boolean).join(' ')}
            isSelected={isUnreadOnly}
            onPress={() => setFilters({ ...filters, read: false })}
          />
          <FilterPill
            label={t('notifications.kind')}
            options={kindOptions}
            value={filters.kind}
            onChange={(kind) => setFilters({ ...filters, kind })}
          />
        </PillRow>
      }
      getGroupTitle={({ at }) => formatRelativeDate(getLocalDate(at))}
      renderItem={(notification) =>
        notification.isUrgent && !notification.read ? (
          <UrgentAlertCard notification={notification} />
        ) : (
          <RowGroup>
            <NotificationRow notification={notification} />
          </RowGroup>
        )
      }
      emptyState={{
        icon: 'notifications',
        tone: 'info',
        title: t('notifications.emptyTitle'),
        message: t('notifications.emptyMessage'),
      }}
      onClearFilters={(isUnreadOnly || filters.kind !== undefined) && (() => setFilters({}))}
      footer={
        unreadCount > 0 && (
          <Button
            variant="secondary"
            icon="checkmark-done"
            label={t('notifications.markAllRead')}
            isLoading={markAllRead.isPending}
            onPress={() =>
              markAllRead.mutate(undefined, {
                onSuccess: () => showToast(t('notifications.allRead')),
                onError: showError,
              })
            }
          />
        )
      }
    />
  );
}
