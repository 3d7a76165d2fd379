import { addDaysToDate, countDaysBetween } from '../../time/dates.ts';
import type { InspectionFrequency } from './schedule-schemas.ts';

interface Recurrence {
  frequency: InspectionFrequency;
  startDate: string;
}

const PERIOD_DAYS = { daily: 1, weekly: 7 };

/** `dayOfMonth` in the month `monthOffset` months after `date`, or its last day if it is shorter. */
function getMonthlyOccurrence(date: string, monthOffset: number, dayOfMonth: number): string {
  const year = new Date(date).getUTCFullYear();
  const month = new Date(date).getUTCMonth() + monthOffset;
  const lastDayOfMonth = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  const day = Math.min(dayOfMonth, lastDayOfMonth);
  return new Date(Date.UTC(year, month, day)).toISOString().slice(0, 10);
}

/** The first occurrence after `lastInspectedDate`, so one inspection clears every missed one. */
export function calculateDueDate(
  { frequency, startDate }: Recurrence,
  lastInspectedDate: string | null,
): string {
  if (lastInspectedDate === null || lastInspectedDate < startDate) return startDate;
  if (frequency === 'monthly') {
    const dayOfMonth = new Date(startDate).getUTCDate();
    const sameMonthDate = getMonthlyOccurrence(lastInspectedDate, 0, dayOfMonth);
    return sameMonthDate > lastInspectedDate
      ? sameMonthDate
      : getMonthlyOccurrence(lastInspectedDate, 1, dayOfMonth);
  }
  const periodDays = PERIOD_DAYS[frequency];
  const elapsedPeriods = Math.floor(countDaysBetween(startDate, lastInspectedDate) / periodDays);
  return addDaysToDate(startDate, (elapsedPeriods + 1) * periodDays);
}
