import { useTranslation } from 'react-i18next';
import { useAttendanceRecordQuery } from '../../api/attendance';
import type { AttendanceRecordDetail } from '../../api/generated/lanyard.schemas';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card, RowGroup } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useUnsentRegularizationDates } from '../../features/clock/use-unsent-regularization-dates';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { Timeline } from '../../features/timeline/Timeline';
import { useFormatters } from '../../features/use-formatters';
import type { ScreenProps } from '../../types/routes';
import { ClockEvidenceSection } from './ClockEvidenceSection';
import { DAY_STATUS_STYLES } from './day-status';
import { RegularizationRow, RegularizeButton } from './RegularizationLinks';
import { useFormatTimeRange } from './use-time-range';

function RecordSummary({ record }: { record: AttendanceRecordDetail }) {
  const { t } = useTranslation();
  const { formatDuration, formatLongDate } = useFormatters();
  const formatTimeRange = useFormatTimeRange();
  const { clockIn, clockOut, missedClockOut } = record;
  const status = missedClockOut ? 'missed_clock_out' : record.status;
  const details = [
    formatLongDate(record.date),
    clockOut && formatDuration(Date.parse(clockOut) - Date.parse(clockIn)),
  ];
  return (
    <Card>
      <Row gap="xs" wrap>
        {clockOut === null && !missedClockOut ? (
          <Badge tone="success" icon="ellipse" label={t('attendance.onSite')} />
        ) : (
          <Badge {...DAY_STATUS_STYLES[status]} label={t(`attendance.statuses.${status}`)} />
        )}
        <Badge tone="neutral" label={t('common.shift', { shift: record.shift })} />
      </Row>
      <Column gap="none">
        <Text variant="pageTitle">{formatTimeRange(clockIn, clockOut, !missedClockOut)}</Text>
        <Text color="secondary">{details.filter(Boolean).join(' · ')}</Text>
      </Column>
    </Card>
  );
}

function RecordDetails({ record }: { record: AttendanceRecordDetail }) {
  const { t } = useTranslation();
  const { user, siteId, clockIn, clockOut, inEvidence, outEvidence } = record;
  return (
    <>
      <RecordSummary record={record} />
      {record.missedClockOut && (
        <Notice tone="warning" message={t('attendance.record.missedHint')} />
      )}
      {record.hasLeaveClash && <Notice tone="warning" message={t('attendance.leaveClashHint')} />}
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={record.site.name}
        />
        {record.regularization && <RegularizationRow request={record.regularization} />}
      </RowGroup>
      {inEvidence && (
        <ClockEvidenceSection direction="in" time={clockIn} evidence={inEvidence} siteId={siteId} />
      )}
      {clockOut && outEvidence && (
        <ClockEvidenceSection
          direction="out"
          time={clockOut}
          evidence={outEvidence}
          siteId={siteId}
        />
      )}
      <Timeline recordType="attendanceRecord" events={record.auditEvents} />
    </>
  );
}

export function AttendanceRecordScreen({ route }: ScreenProps<'AttendanceRecord'>) {
  const query = useAttendanceRecordQuery(route.params.id);
  const unsentDates = useUnsentRegularizationDates();
  return (
    <QueryScreen
      query={query}
      renderFooter={({ allowedActions, date, clockOut }) =>
        allowedActions.includes('regularize') &&
        !unsentDates.includes(date) && (
          <RegularizeButton date={date} isPrimary={clockOut === null} />
        )
      }
    >
      {(record) => <RecordDetails record={record} />}
    </QueryScreen>
  );
}
