import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing, type Tone } from '../../theme/theme';
import { createStyleHook, useTheme } from '../../theme/theme-context';
import type { IconName } from '../../types/icon-name';
import { useFormatters } from '../use-formatters';
import { getMonth, getWeekStart, listWeekDates, listWeekStarts } from './calendar-dates';
import { DAY_INSET, useMonthLayout } from './week-layout';

export interface DayMark {
  /** What a screen reader says after the date. */
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** A letter that takes the place of `icon`. */
  letter?: string;
}

interface DayCellProps {
  date: string;
  mark: DayMark | undefined;
  isToday: boolean;
  onPress?: (date: string) => void;
}

function DayCell({ date, mark, isToday, onPress }: DayCellProps) {
  const styles = useStyles();
  const { tints } = useTheme();
  const { formatLongDate } = useFormatters();
  const Container = onPress ? Touchable : View;
  const color = mark?.tone ?? 'secondary';
  return (
    <Container
      accessible
      aria-label={[formatLongDate(date), mark?.label].filter(Boolean).join(', ')}
      onPress={onPress && (() => onPress(date))}
      style={styles.column}
    >
      <View
        style={[
          styles.day,
          mark?.tone && { backgroundColor: tints[mark.tone] },
          isToday && styles.today,
        ]}
      >
        <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.5}>
          {Number(date.slice(8))}
        </Text>
        <View style={styles.mark}>
          {mark?.icon && <Icon name={mark.icon} size={13} color={color} />}
          {mark?.letter !== undefined && (
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.5}>
              {mark.letter}
            </Text>
          )}
        </View>
      </View>
    </Container>
  );
}

interface MonthGridProps {
  month: string;
  getDayMark: (date: string) => DayMark | undefined;
  onPressDay?: (date: string) => void;
}

export function MonthGrid({ month, getDayMark, onPressDay }: MonthGridProps) {
  const styles = useStyles();
  const { formatDateWithPattern, getToday } = useFormatters();
  const { weekPadding } = useMonthLayout();
  const today = getToday();

  function renderDay(date: string) {
    if (getMonth(date) !== month) return <View key={date} style={styles.column} />;
    return (
      <DayCell
        key={date}
        date={date}
        mark={getDayMark(date)}
        isToday={date === today}
        onPress={onPressDay}
      />
    );
  }

  return (
    <View style={{ paddingHorizontal: weekPadding }}>
      <Row aria-hidden gap="none">
        {listWeekDates(getWeekStart(today)).map((date) => (
          <Text key={date} variant="badge" color="secondary" align="center" style={styles.column}>
            {formatDateWithPattern(date, 'EEEEE')}
          </Text>
        ))}
      </Row>
      {listWeekStarts(month).map((weekStart) => (
        <Row key={weekStart} gap="none" align="stretch">
          {listWeekDates(weekStart).map(renderDay)}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  column: { flex: 1, padding: DAY_INSET },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.text },
  mark: { minHeight: spacing.lg, justifyContent: 'center' },
}));
