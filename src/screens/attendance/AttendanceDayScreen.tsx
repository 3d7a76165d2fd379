import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useAttendanceDayQuery } from '../../api/attendance';
import type { AttendanceDayDetail, AttendanceRecord } from '../../api/generated/lanyard.schemas';
import { Card, RowGroup } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { HeaderActions } from '../../components/HeaderActions';
import { Column, Divider } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { getMonth } from '../../features/calendar/calendar-dates';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { useOpenRecord } from '../../features/record-links';
import { ShiftTile, useGetShiftName } from '../../features/team/ShiftTile';
import { Timeline } from '../../features/timeline/Timeline';
import { useFormatters } from '../../features/use-formatters';
import { useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import { DAY_STATUS_STYLES, needsRegularization } from './day-status';
import { DayBadges } from './DayBadges';
import { RegularizationRow, RegularizeButton } from './RegularizationLinks';
import { useFormatTimeRange } from './use-time-range';

function DaySummary({ day }: { day: AttendanceDayDetail }) {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useFormatters();
  const formatTimeRange = useFormatTimeRange();
  const getShiftName = useGetShiftName();
  const [firstRecord] = day.records;
  const lastClockOut = day.records.at(-1)?.clockOut;
  const shiftParts = [
    day.rosteredShift ? getShiftName(day.rosteredShift) : t('attendance.statuses.unscheduled'),
    day.shiftStartsAt && formatTimeRange(day.shiftStartsAt, day.shiftEndsAt),
  ];
  const isRosterInBadge = day.status === 'off' || day.status === 'unscheduled';
  return (
    <Card>
      <DayBadges day={day} />
      <Column gap="none">
        <Text variant="screenTitle">{formatLongDate(day.date)}</Text>
        {!isRosterInBadge && (
          <Text variant="caption" color="secondary">
            {shiftParts.filter(Boolean).join(' · ')}
          </Text>
        )}
      </Column>
      {firstRecord && (
        <>
          <Divider />
          <FigureStrip
            figures={[
              { label: t('attendance.in'), value: formatTime(firstRecord.clockIn) },
              { label: t('attendance.out'), value: lastClockOut ? formatTime(lastClockOut) : '–' },
            ]}
          />
        </>
      )}
    </Card>
  );
}

function RecordRow({ record }: { record: AttendanceRecord }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const formatTimeRange = useFormatTimeRange();
  const recordedBy = record.inEvidence?.recordedBy ?? record.outEvidence?.recordedBy;
  const details = [
    record.site.name,
    recordedBy && t('attendance.record.clockedBy', { name: recordedBy.displayName }),
    record.offsiteReason ?? record.outEvidence?.reason,
  ];
  return (
    <ListRow
      leading={<ShiftTile shift={record.shift} />}
      title={formatTimeRange(record.clockIn, record.clockOut, !record.missedClockOut)}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => openRecord('attendanceRecord', record.id)}
    />
  );
}

export function AttendanceDayScreen({ route, navigation }: ScreenProps<'AttendanceDay'>) {
  const { t } = useTranslation();
  const { date, userId } = route.params;
  const query = useAttendanceDayQuery(date, userId);
  const openRecord = useOpenRecord();
  const { formatDuration } = useFormatters();
  const unsentRequests = useOperationItems(['createRegularization']).filter(
    (item) => !userId && item.args[0].date === date,
  );

  function renderDay(day: AttendanceDayDetail) {
    const { leave, regularization, records, user } = day;
    return (
      <>
        {userId !== undefined && <HeaderActions title={user.displayName} />}
        <DaySummary day={day} />
        {day.hasLeaveClash && <Notice tone="warning" message={t('attendance.leaveClashHint')} />}
        <UnsentRows items={unsentRequests} />
        {records.length === 0 ? (
          <StateMessage
            icon={DAY_STATUS_STYLES[day.status].icon}
            title={t('attendance.noHours')}
            message={t(
              day.allowedActions.includes('regularize')
                ? 'attendance.noHoursHint'
                : 'attendance.noHoursMessage',
            )}
          />
        ) : (
          <Section
            title={t('attendance.recordedHours')}
            note={
              day.workedMinutes > 0
                ? formatDuration(day.workedMinutes * millisecondsInMinute)
                : undefined
            }
          >
            <RowGroup>
              {records.map((record) => (
                <RecordRow key={record.id} record={record} />
              ))}
            </RowGroup>
          </Section>
        )}
        <RowGroup>
          {regularization && <RegularizationRow request={regularization} />}
          {leave && (
            <ListRow
              {...DAY_STATUS_STYLES.leave}
              title={leave.typeName}
              subtitle={t(leave.halfDay ? 'roster.halfDayLeave' : 'roster.onLeave')}
              onPress={() => openRecord('leaveRequest', leave.id)}
            />
          )}
          {userId !== undefined && (
            <ListRow
              icon="calendar"
              tone="info"
              title={t('attendance.wholeMonth')}
              onPress={() =>
                navigation.navigate('AttendanceHistory', { user, month: getMonth(date) })
              }
            />
          )}
        </RowGroup>
        <Timeline recordType="attendanceRecord" events={day.auditEvents} />
      </>
    );
  }

  return (
    <QueryScreen
      query={query}
      renderFooter={(day) =>
        day.allowedActions.includes('regularize') &&
        unsentRequests.length === 0 && (
          <RegularizeButton date={date} isPrimary={needsRegularization(day)} />
        )
      }
    >
      {renderDay}
    </QueryScreen>
  );
}
