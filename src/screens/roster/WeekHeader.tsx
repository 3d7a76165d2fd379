import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RosterTotals } from '../../api/generated/lanyard.schemas';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { DAYS_IN_WEEK, listWeekDates } from '../../features/calendar/calendar-dates';
import { PeriodStepper } from '../../features/calendar/PeriodStepper';
import { DAY_INSET, useScreenWeekPadding } from '../../features/calendar/week-layout';
import { SHIFT_TONES } from '../../features/team/ShiftTile';
import { useFormatters } from '../../features/use-formatters';
import { radii, spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import { addDaysToDate } from '../../utils/dates';
import type { CellValue } from './roster-edits';

const MAX_FONT_SCALE = 1.3;

/** The number of users on `shift`, or on any working shift when `shift` is null. */
function ShiftCount({ totals, shift }: { totals: RosterTotals; shift: CellValue }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const color = shift ? SHIFT_TONES[shift] : 'secondary';
  const count = shift ? totals[shift] : totals.A + totals.B + totals.C;
  return (
    <Row
      accessible
      aria-label={t('roster.dayTotals', { ...totals, date: formatLongDate(totals.date) })}
      gap="xs"
      justify="center"
    >
      {shift === null || shift === 'off' ? (
        <Icon name={shift ? 'bed-outline' : 'people'} size={12} color={color} />
      ) : (
        <Text variant="badge" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {shift}
        </Text>
      )}
      <Text
        variant="badge"
        color={count > 0 ? 'text' : 'secondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {count}
      </Text>
    </Row>
  );
}

interface WeekHeaderProps {
  weekStart: string;
  siteName: string | undefined;
  onChange: (weekStart: string) => void;
  /** Undefined until the week has loaded. */
  totals: RosterTotals[] | undefined;
  /** The shift whose totals show under the dates. */
  selectedValue: CellValue;
}

/** The dates of the columns and their totals. It stays in place while the rows scroll. */
export function WeekHeader({
  weekStart,
  siteName,
  onChange,
  totals,
  selectedValue,
}: WeekHeaderProps) {
  const styles = useStyles();
  const { formatDateRange, formatDateWithPattern, getToday } = useFormatters();
  const paddingHorizontal = useScreenWeekPadding();
  const today = getToday();

  function renderColumn(date: string, dateIndex: number) {
    const isToday = date === today;
    const dayTotals = totals?.[dateIndex];
    return (
      <View key={date} style={styles.column}>
        <View aria-hidden style={[styles.date, isToday && styles.today]}>
          <Text
            variant="badge"
            color={isToday ? 'onPrimary' : 'secondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatDateWithPattern(date, 'EEE')}
          </Text>
          <Text
            variant="bodyStrong"
            color={isToday ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {Number(date.slice(8))}
          </Text>
        </View>
        <View style={styles.count}>
          {dayTotals && <ShiftCount totals={dayTotals} shift={selectedValue} />}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <View style={styles.stepper}>
        <PeriodStepper
          title={formatDateRange(weekStart, addDaysToDate(weekStart, DAYS_IN_WEEK - 1))}
          subtitle={siteName}
          unit="week"
          onStep={(step) => onChange(addDaysToDate(weekStart, step * DAYS_IN_WEEK))}
        />
      </View>
      <Row gap="none" align="stretch" style={{ paddingHorizontal }}>
        {listWeekDates(weekStart).map(renderColumn)}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { paddingBottom: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
  stepper: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.xs },
  column: { flex: 1, gap: DAY_INSET, paddingHorizontal: DAY_INSET },
  date: { alignItems: 'center', paddingVertical: DAY_INSET, borderRadius: radii.input },
  today: { backgroundColor: colors.primary },
  count: { minHeight: spacing.lg },
}));
