import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing, type Tone } from '../../theme/theme';
import { createStyleHook, useTheme } from '../../theme/theme-context';
import type { IconName } from '../../types/icon-name';
import { useFormatters } from '../use-formatters';
import { addMonths, getMonth, getWeekStart, listWeekDates, listWeekStarts } from './calendar-dates';
import { PeriodStepper } from './PeriodStepper';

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
    </Container>
  );
}

interface MonthCardProps {
  month: string;
  onChangeMonth: (month: string) => void;
  isLastMonth?: boolean;
  getDayMark: (date: string) => DayMark | undefined;
  onPressDay?: (date: string) => void;
  /** The legend and totals. */
  children?: ReactNode;
}

export function MonthCard({
  month,
  onChangeMonth,
  isLastMonth,
  getDayMark,
  onPressDay,
  children,
}: MonthCardProps) {
  const styles = useStyles();
  const { formatDateWithPattern, getToday } = useFormatters();
  const today = getToday();
  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <PeriodStepper
          title={formatDateWithPattern(`${month}-01`, 'LLLL yyyy')}
          unit="month"
          isLastPeriod={isLastMonth}
          onStep={(step) => onChangeMonth(addMonths(month, step))}
        />
      </View>
      <Row aria-hidden gap="xs">
        {listWeekDates(getWeekStart(today)).map((date) => (
          <Text key={date} variant="badge" color="secondary" align="center" style={styles.column}>
            {formatDateWithPattern(date, 'EEEEE')}
          </Text>
        ))}
      </Row>
      {listWeekStarts(month).map((weekStart) => (
        <Row key={weekStart} gap="xs" align="stretch">
          {listWeekDates(weekStart).map((date) => (
            <View key={date} style={styles.column}>
              {getMonth(date) === month && (
                <DayCell
                  date={date}
                  mark={getDayMark(date)}
                  isToday={date === today}
                  onPress={onPressDay}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
      <Column style={styles.legend}>{children}</Column>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xs },
  stepper: { marginLeft: spacing.xs, marginRight: -spacing.sm },
  column: { flex: 1 },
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
  legend: { padding: spacing.xs, paddingTop: spacing.sm },
}));
