import { useTranslation } from 'react-i18next';
import type { UserNotification } from '../../api/generated/lanyard.schemas';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/theme-context';
import { useFormatters } from '../use-formatters';
import { useOpenNotification } from './use-open-notification';

/** A muster is left out, because Home has its own card for as long as one runs. */
export function isPinnedOnHome({ isUrgent, read, kind }: UserNotification): boolean {
  return isUrgent && !read && kind !== 'muster';
}

/** An unread urgent notification, filled with the danger colour so that it shows at arm's length. */
export function UrgentAlertCard({ notification }: { notification: UserNotification }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAge } = useFormatters();
  const openNotification = useOpenNotification();
  return (
    <Card style={{ backgroundColor: colors.urgent }} onPress={() => openNotification(notification)}>
      <Row gap="md">
        <Column gap="xs" fill>
          <Row gap="xs">
            <Icon name="hand-left" size={16} color="onUrgent" />
            <Text variant="label" color="onUrgent">
              {t('notifications.urgent')} · {formatAge(notification.at)}
            </Text>
          </Row>
          <Text variant="cardTitle" color="onUrgent">
            {notification.title}
          </Text>
          <Text variant="caption" color="onUrgent">
            {notification.body}
          </Text>
        </Column>
        <Icon name="chevron-forward" color="onUrgent" />
      </Row>
    </Card>
  );
}
