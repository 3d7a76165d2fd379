import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Shift, type RosterTotals } from '../../api/generated/lanyard.schemas';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { DAYS_IN_WEEK, listWeekDates } from '../../features/calendar/calendar-dates';
import { PeriodStepper } from '../../features/calendar/PeriodStepper';
import { SHIFT_TONES } from '../../features/team/ShiftTile';
import { useFormatters } from '../../features/use-formatters';
import { radii, spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import { addDaysToDate } from '../../utils/dates';

const MAX_FONT_SCALE = 1.3;

interface WeekHeaderProps {
  weekStart: string;
  onChange: (weekStart: string) => void;
}

/** The dates of the columns. It stays in place while the rows scroll. */
export function WeekHeader({ weekStart, onChange }: WeekHeaderProps) {
  const styles = useStyles();
  const { formatDateRange, formatDateWithPattern, getToday } = useFormatters();
  const today = getToday();
  return (
    <View style={styles.header}>
      <View style={styles.stepper}>
        <PeriodStepper
          title={formatDateRange(weekStart, addDaysToDate(weekStart, DAYS_IN_WEEK - 1))}
          unit="week"
          onStep={(step) => onChange(addDaysToDate(weekStart, step * DAYS_IN_WEEK))}
        />
      </View>
      <Row aria-hidden gap="xs">
        {listWeekDates(weekStart).map((date) => (
          <View key={date} style={[styles.date, date === today && styles.today]}>
            <Text
              variant="badge"
              color={date === today ? 'onPrimary' : 'secondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatDateWithPattern(date, 'EEE')}
            </Text>
            <Text
              variant="bodyStrong"
              color={date === today ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {Number(date.slice(8))}
            </Text>
          </View>
        ))}
      </Row>
    </View>
  );
}

/** The number of users on each shift, under each date. */
export function ShiftTotals({ totals }: { totals: RosterTotals[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatLongDate } = useFormatters();
  return (
    <Column gap="xs" style={styles.totals}>
      <Text variant="label" color="secondary" style={styles.totalsTitle}>
        {t('roster.totals')}
      </Text>
      <Row gap="xs">
        {totals.map((dayTotals) => (
          <View
            key={dayTotals.date}
            accessible
            aria-label={t('roster.dayTotals', {
              ...dayTotals,
              date: formatLongDate(dayTotals.date),
            })}
            style={styles.dayTotals}
          >
            {Object.values(Shift).map((shift) => (
              <Row key={shift} gap="none" justify="space-between">
                <Text
                  variant="badge"
                  color={SHIFT_TONES[shift]}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {shift}
                </Text>
                <Text
                  variant="badge"
                  color={dayTotals[shift] > 0 ? 'text' : 'secondary'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {dayTotals[shift]}
                </Text>
              </Row>
            ))}
          </View>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  stepper: { marginLeft: spacing.xs, marginRight: -spacing.sm },
  date: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.input },
  today: { backgroundColor: colors.primary },
  totals: { padding: spacing.md, backgroundColor: colors.surface },
  totalsTitle: { paddingHorizontal: spacing.xs },
  dayTotals: {
    flex: 1,
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.input,
  },
}));
