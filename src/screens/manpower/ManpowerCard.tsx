import { useTranslation } from 'react-i18next';
import type { ManpowerUser } from '../../api/generated/lanyard.schemas';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../features/use-formatters';
import { CallButton } from '../../features/users/CallButton';

export function ManpowerCard({ user }: { user: ManpowerUser }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { displayName, phone, shift, onLeave, onSiteSince } = user;

  return (
    <Card>
      <Row gap="md">
        <Avatar name={displayName} />
        <Column gap="none" fill>
          <Text variant="cardTitle">{displayName}</Text>
          <Text variant="caption" color="secondary">
            {[user.trade, user.contractorCompany ?? t(`common.${user.type}`)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {phone && (
            <Text variant="caption" color="secondary" selectable>
              {phone}
            </Text>
          )}
        </Column>
        {phone && <CallButton name={displayName} phone={phone} />}
      </Row>
      {(onSiteSince !== null || onLeave || shift !== null) && (
        <Row wrap>
          {onSiteSince && (
            <Badge
              tone="success"
              icon="ellipse"
              label={t('manpower.since', { time: formatTime(onSiteSince) })}
            />
          )}
          {onLeave && <Badge tone="info" icon="sunny" label={t('manpower.onLeave')} />}
          {shift && (
            <Badge
              tone="neutral"
              label={shift === 'off' ? t('manpower.off') : t('common.shift', { shift })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
