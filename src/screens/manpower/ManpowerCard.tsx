import { useTranslation } from 'react-i18next';
import type { ManpowerUser } from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { PersonCard } from '../../features/team/PersonCard';
import { useGetShiftName } from '../../features/team/ShiftTile';
import { useFormatters } from '../../features/use-formatters';

export function ManpowerCard({ user }: { user: ManpowerUser }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const getShiftName = useGetShiftName();
  const { shift, onLeave, onSiteSince } = user;

  return (
    <PersonCard user={user} showsPhone>
      {(onSiteSince !== null || onLeave || shift !== null) && (
        <Row gap="xs" wrap>
          {onSiteSince && (
            <Badge
              tone="success"
              icon="ellipse"
              label={t('attendance.since', { time: formatTime(onSiteSince) })}
            />
          )}
          {onLeave && <Badge tone="info" icon="sunny" label={t('roster.onLeave')} />}
          {shift && <Badge tone="neutral" label={getShiftName(shift)} />}
        </Row>
      )}
    </PersonCard>
  );
}
