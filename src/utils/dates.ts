import { millisecondsInDay } from 'date-fns/constants';

/** Dates are YYYY-MM-DD strings, so the phone's timezone never affects this arithmetic. */
export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
