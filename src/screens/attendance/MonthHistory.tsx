import { StackActions, useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttendanceHistoryQuery } from '../../api/attendance';
import type { AttendanceDay, AttendanceTotals } from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Divider, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { getMonth } from '../../features/calendar/calendar-dates';
import { MonthCard } from '../../features/calendar/MonthCard';
import { MonthGrid, type DayMark } from '../../features/calendar/MonthGrid';
import { useUnsentRegularizationDates } from '../../features/clock/use-unsent-regularization-dates';
import { OutboxBadge } from '../../features/outbox/UnsentRows';
import {
  CachedDataNotice,
  getVisibleData,
  QueryPlaceholder,
} from '../../features/queries/QueryStatus';
import { useFormatters } from '../../features/use-formatters';
import { DAY_STATUS_STYLES, getDisplayStatus, needsRegularization } from './day-status';
import { DayList } from './DayList';
import { RegularizationRow } from './RegularizationLinks';

const COUNTED_STATUSES = ['present', 'leave', 'absent', 'regularized', 'off'] as const;

function MonthTotals({ totals }: { totals: AttendanceTotals }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const statuses = COUNTED_STATUSES.filter((status) => totals[status] > 0);
  return (
    <>
      <Row gap="xs" wrap>
        {statuses.map((status) => (
          <Badge
            key={status}
            {...DAY_STATUS_STYLES[status]}
            label={t(`attendance.totals.${status}`, { count: totals[status] })}
          />
        ))}
        {statuses.length === 0 && (
          <Text variant="caption" color="secondary">
            {t('attendance.emptyMonth')}
          </Text>
        )}
      </Row>
      <Divider />
      <Row justify="space-between" wrap>
        <Text color="secondary">{t('attendance.totalHours')}</Text>
        <Text variant="screenTitle">
          {formatDuration(totals.workedMinutes * millisecondsInMinute)}
        </Text>
      </Row>
    </>
  );
}

/** The days that need a regularization or wait for its approval, latest first. */
function UnresolvedDays({ days, unsentDates }: { days: AttendanceDay[]; unsentDates: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate } = useFormatters();

  function renderDay(day: AttendanceDay) {
    const { date, regularization } = day;
    const title = formatLongDate(date);
    if (regularization?.status === 'pending')
      return <RegularizationRow key={date} title={title} request={regularization} />;
    if (unsentDates.includes(date)) {
      return (
        <ListRow
          key={date}
          icon="pencil"
          title={title}
          subtitle={t('attendance.regularization.title')}
          trailing={<OutboxBadge status="pending" />}
          onPress={() => navigation.navigate('UnsentItems')}
        />
      );
    }
    if (!needsRegularization(day)) return null;
    return (
      <ListRow
        key={date}
        icon="time-outline"
        tone={day.hasMissedClockOut ? 'warning' : 'danger'}
        title={title}
        subtitle={t(day.hasMissedClockOut ? 'attendance.noClockOut' : 'attendance.noClockIn')}
        trailing={
          <Text variant="captionStrong" color="accent">
            {t('attendance.regularize')}
          </Text>
        }
        onPress={() => navigation.navigate('RegularizationForm', { date })}
      />
    );
  }

  return <RowGroup>{days.map(renderDay).reverse()}</RowGroup>;
}

/** The calendar of `userId`, or of the signed-in user without it. */
export function MonthHistory({ userId, initialMonth }: { userId?: string; initialMonth?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentMonth = getMonth(useFormatters().getToday());
  const [month, setMonth] = useState(initialMonth ?? currentMonth);
  const [isListShown, setIsListShown] = useState(false);
  const query = useAttendanceHistoryQuery(month, userId);
  const ownUnsentDates = useUnsentRegularizationDates();
  const unsentDates = userId ? [] : ownUnsentDates;
  const history = query.isPlaceholderData ? undefined : getVisibleData(query);

  function getDayMark(date: string): DayMark | undefined {
    const day = history?.days.find((candidate) => candidate.date === date);
    if (!day) return undefined;
    const status = getDisplayStatus(day, unsentDates);
    const label = t(`attendance.statuses.${status}`);
    if (status === 'unscheduled') return { label };
    if (status === 'scheduled') return { label, letter: day.rosteredShift ?? undefined };
    return { label, ...DAY_STATUS_STYLES[status] };
  }

  function openDay(date: string) {
    navigation.dispatch(StackActions.push('AttendanceDay', { date, userId }));
  }

  return (
    <>
      <MonthCard
        month={month}
        onChangeMonth={setMonth}
        isLastMonth={month >= currentMonth}
        action={
          <IconButton
            icon={isListShown ? 'calendar-outline' : 'list'}
            label={t(isListShown ? 'attendance.showCalendar' : 'attendance.showList')}
            onPress={() => setIsListShown(!isListShown)}
          />
        }
        footer={history && <MonthTotals totals={history.totals} />}
      >
        {isListShown ? (
          <DayList days={history?.days ?? []} unsentDates={unsentDates} onPressDay={openDay} />
        ) : (
          <MonthGrid month={month} getDayMark={getDayMark} onPressDay={openDay} />
        )}
      </MonthCard>
      <CachedDataNotice query={query} />
      {history ? (
        <UnresolvedDays days={history.days} unsentDates={unsentDates} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </>
  );
}
