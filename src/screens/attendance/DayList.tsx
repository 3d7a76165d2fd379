import { millisecondsInMinute } from 'date-fns/constants';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AttendanceDay } from '../../api/generated/lanyard.schemas';
import { Divider } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../features/use-formatters';
import { spacing } from '../../theme/theme';
import { DAY_STATUS_STYLES, getDisplayStatus } from './day-status';
import { useFormatTimeRange } from './use-time-range';

interface DayListProps {
  days: AttendanceDay[];
  unsentDates: string[];
  onPressDay: (date: string) => void;
}

/** The days up to today with their times, latest first. Its rows are easier to hit than the grid. */
export function DayList({ days, unsentDates, onPressDay }: DayListProps) {
  const { t } = useTranslation();
  const { formatDateWithPattern, formatDuration, getToday } = useFormatters();
  const formatTimeRange = useFormatTimeRange();
  const today = getToday();

  function renderDay(day: AttendanceDay) {
    const { date, records, workedMinutes } = day;
    const status = getDisplayStatus(day, unsentDates);
    const details = [
      status !== 'present' && t(`attendance.statuses.${status}`),
      ...records.map(({ clockIn, clockOut, missedClockOut }) =>
        formatTimeRange(clockIn, clockOut, !missedClockOut),
      ),
    ];
    return (
      <Fragment key={date}>
        <ListRow
          {...DAY_STATUS_STYLES[status]}
          title={formatDateWithPattern(date, 'EEE d MMM')}
          subtitle={details.filter(Boolean).join(' · ')}
          trailing={
            workedMinutes > 0 ? (
              <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
                {formatDuration(workedMinutes * millisecondsInMinute)}
              </Text>
            ) : undefined
          }
          onPress={() => onPressDay(date)}
        />
        <Divider />
      </Fragment>
    );
  }

  return (
    <View style={styles.list}>
      {days
        .filter((day) => day.date <= today || day.records.length > 0)
        .map(renderDay)
        .reverse()}
    </View>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.lg } });
