import { formatInTimeZone } from 'date-fns-tz';
import { addDaysToDate } from '../../utils/dates';

export const DAYS_IN_WEEK = 7;

/** A month is a YYYY-MM string. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getCurrentMonth(timezone: string): string {
  return formatInTimeZone(Date.now(), timezone, 'yyyy-MM');
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** The Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDaysToDate(date, -((new Date(date).getUTCDay() + 6) % DAYS_IN_WEEK));
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_IN_WEEK }, (_, index) => addDaysToDate(weekStart, index));
}

/** The first date of every week that has a day in `month`. */
export function listWeekStarts(month: string): string[] {
  const weekStarts: string[] = [];
  let weekStart = getWeekStart(`${month}-01`);
  while (getMonth(weekStart) <= month) {
    weekStarts.push(weekStart);
    weekStart = addDaysToDate(weekStart, DAYS_IN_WEEK);
  }
  return weekStarts;
}
