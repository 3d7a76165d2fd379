import { addDaysToDate, countDaysBetween, type DateRange } from '../../time/dates.ts';
import type { PeriodName } from './schemas.ts';

/** The first day of the month that is `monthOffset` months after the month of `date`. */
function getMonthStart(date: string, monthOffset: number): string {
  const monthStart = new Date(`${date.slice(0, 7)}-01`);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset);
  return monthStart.toISOString().slice(0, 10);
}

/** The period that ends `today`. A period of months starts on a 1st and includes this month. */
export function getPeriod(periodName: PeriodName, today: string): DateRange {
  const startDates: Record<PeriodName, string> = {
    last30Days: addDaysToDate(today, -29),
    last3Months: getMonthStart(today, -2),
    last6Months: getMonthStart(today, -5),
    last12Months: getMonthStart(today, -11),
    yearToDate: `${today.slice(0, 4)}-01-01`,
  };
  return { from: startDates[periodName], to: today };
}

/** The same number of days immediately before `period`, so that counts are comparable. */
export function getPreviousPeriod({ from, to }: DateRange): DateRange {
  const dayCount = countDaysBetween(from, to) + 1;
  return { from: addDaysToDate(from, -dayCount), to: addDaysToDate(from, -1) };
}

/** The part of each calendar month that lies within `period`. */
export function splitIntoMonths(period: DateRange): DateRange[] {
  const months: DateRange[] = [];
  for (let from = period.from; from <= period.to; from = getMonthStart(from, 1)) {
    const monthEnd = addDaysToDate(getMonthStart(from, 1), -1);
    months.push({ from, to: monthEnd < period.to ? monthEnd : period.to });
  }
  return months;
}
