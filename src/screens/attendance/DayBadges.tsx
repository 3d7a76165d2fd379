import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttendanceDay } from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { useFormatters } from '../../features/use-formatters';
import { DAY_STATUS_STYLES, getDisplayStatus } from './day-status';

/** The status of `day`, followed by everything about it that a supervisor should notice. */
export function DayBadges({ day, children }: { day: AttendanceDay; children?: ReactNode }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const status = getDisplayStatus(day);
  const duration = formatDuration(day.lateMinutes * millisecondsInMinute);
  return (
    <Row gap="xs" wrap>
      {day.isClockedIn ? (
        <Badge tone="success" icon="ellipse" label={t('attendance.onSite')} />
      ) : (
        <Badge {...DAY_STATUS_STYLES[status]} label={t(`attendance.statuses.${status}`)} />
      )}
      {day.lateMinutes > 0 && (
        <Badge tone="warning" icon="time" label={t('attendance.lateBy', { duration })} />
      )}
      {day.hasFlaggedPosition && (
        <Badge tone="warning" icon="location" label={t('attendance.team.filters.offsite')} />
      )}
      {day.recordedOffline && (
        <Badge tone="info" icon="cloud-offline-outline" label={t('attendance.recordedOffline')} />
      )}
      {day.hasLeaveClash && <Badge tone="danger" icon="sunny" label={t('attendance.leaveClash')} />}
      {children}
    </Row>
  );
}
