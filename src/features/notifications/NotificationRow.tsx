import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NotificationKind, UserNotification } from '../../api/generated/lanyard.schemas';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, spacing, type Tone } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import type { IconName } from '../../types/icon-name';
import { getRecordIcon } from '../record-links';
import { useFormatters } from '../use-formatters';
import { useOpenNotification } from './use-open-notification';

/** No kind has the success tone, because each also carries refusals and failures. */
export const NOTIFICATION_KIND_STYLES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  approvals: { icon: 'checkmark-done', tone: 'info' },
  attendance: { icon: 'time', tone: 'info' },
  tasks: { icon: 'checkbox', tone: 'accent' },
  safety: { icon: 'warning', tone: 'warning' },
  permits: { icon: 'document-text', tone: 'accent' },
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
    <Touchable onPress={() => openNotification(notification)} style={styles.row}>
      <IconTile
        name={isUrgent ? 'hand-left' : getRecordIcon(recordType)}
        tone={isUrgent ? 'danger' : NOTIFICATION_KIND_STYLES[kind].tone}
      />
      <Column gap="none" fill>
        <Text variant="bodyStrong">{title}</Text>
        {body !== '' && (
          <Text variant="caption" color="secondary">
            {body}
          </Text>
        )}
        <Row gap="xs" style={styles.time}>
          {!read && (
            <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
          )}
          <Text variant="badge" color={isUrgent ? 'danger' : read ? 'secondary' : 'accent'}>
            {isUrgent ? `${t('notifications.urgent')} · ${time}` : time}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  time: { marginTop: spacing.xs },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
