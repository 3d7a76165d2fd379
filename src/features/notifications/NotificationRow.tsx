import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NotificationKind, UserNotification } from '../../api/generated/lanyard.schemas';
import { ListRow } from '../../components/ListRow';
import { radii, spacing, type Tone } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import type { IconName } from '../../types/icon-name';
import { getRecordIcon } from '../record-links';
import { useFormatters } from '../use-formatters';
import { useOpenNotification } from './use-open-notification';

export const NOTIFICATION_KIND_STYLES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  approvals: { icon: 'checkmark-done', tone: 'success' },
  attendance: { icon: 'time', tone: 'info' },
  tasks: { icon: 'checkbox', tone: 'accent' },
  safety: { icon: 'warning', tone: 'warning' },
  permits: { icon: 'document-text', tone: 'success' },
  muster: { icon: 'megaphone', tone: 'danger' },
};

export function NotificationRow({ notification }: { notification: UserNotification }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge, formatRelativeDate, getLocalDate } = useFormatters();
  const openNotification = useOpenNotification();
  const { kind, title, body, recordType, isUrgent, read, at } = notification;
  // An observation may be anonymous, and then it has no time of day.
  const time = recordType === 'observation' ? formatRelativeDate(getLocalDate(at)) : formatAge(at);
  return (
    <ListRow
      icon={isUrgent ? 'hand-left' : getRecordIcon(recordType)}
      tone={isUrgent ? 'danger' : NOTIFICATION_KIND_STYLES[kind].tone}
      title={title}
      subtitle={[isUrgent && t('notifications.urgent'), body, time].filter(Boolean).join(' · ')}
      subtitleColor={isUrgent ? 'danger' : undefined}
      trailing={
        read ? undefined : (
          <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
        )
      }
      onPress={() => openNotification(notification)}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  unreadDot: {
    width: spacing.md,
    height: spacing.md,
    marginHorizontal: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
