import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { spacing } from '../../theme/theme';
import { useFormatters } from '../use-formatters';
import { addMonths } from './calendar-dates';
import { PeriodStepper } from './PeriodStepper';
import { SCREEN_GUTTER, useMonthLayout } from './week-layout';

interface MonthCardProps {
  month: string;
  onChangeMonth: (month: string) => void;
  isLastMonth?: boolean;
  /** A button before the arrows. */
  action?: ReactNode;
  /** The legend and totals. */
  footer?: ReactNode;
  /** The days, usually a `MonthGrid`. */
  children: ReactNode;
}

export function MonthCard({
  month,
  onChangeMonth,
  isLastMonth,
  action,
  footer,
  children,
}: MonthCardProps) {
  const { formatDateWithPattern } = useFormatters();
  const { isFullWidth } = useMonthLayout();
  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <View style={styles.stepper}>
        <PeriodStepper
          title={formatDateWithPattern(`${month}-01`, 'LLLL yyyy')}
          unit="month"
          isLastPeriod={isLastMonth}
          action={action}
          onStep={(step) => onChangeMonth(addMonths(month, step))}
        />
      </View>
      {children}
      <Column style={styles.footer}>{footer}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  fullWidthCard: { marginHorizontal: -SCREEN_GUTTER, borderRadius: 0 },
  stepper: { padding: spacing.xs, paddingLeft: spacing.lg, paddingBottom: 0 },
  footer: { padding: spacing.lg, paddingTop: spacing.md },
});
