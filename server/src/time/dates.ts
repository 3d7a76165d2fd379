import { TZDate, tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** The inclusive YYYY-MM-DD dates `from` and `to`. */
export interface DateRange {
  from: string;
  to: string;
}

/** True when the Unix time `timeMs` is in the years 1970 to 2199, UTC. */
export function isSupportedTime(timeMs: number): boolean {
  return timeMs >= 0 && timeMs < Date.UTC(2200, 0);
}

/** `instant` as YYYY-MM-DDTHH:mm on the wall clock of `timezone`. */
export function getLocalDateTime(instant: Date, timezone: string): string {
  const offsetMs = tzOffset(timezone, instant) * millisecondsInMinute;
  return new Date(instant.getTime() + offsetMs).toISOString().slice(0, 16);
}

/** The YYYY-MM-DD date of `instant` in `timezone`. */
export function getLocalDate(instant: Date, timezone: string): string {
  return getLocalDateTime(instant, timezone).slice(0, 10);
}

/** The HH:mm time of `instant` in `timezone`. */
export function getLocalTime(instant: Date, timezone: string): string {
  return getLocalDateTime(instant, timezone).slice(11);
}

const MAX_CACHED_INSTANT_COUNT = 1000;

/** A TZDate costs several Intl calls, and every clock-in asks for the same few shift boundaries. */
const cachedInstants = new Map<string, number>();

/** The instant at which the wall clock of `timezone` shows `date` and the HH:mm `time`. */
export function getInstant(date: string, time: string, timezone: string): Date {
  const cacheKey = `${date} ${time} ${timezone}`;
  const cachedInstant = cachedInstants.get(cacheKey);
  if (cachedInstant !== undefined) return new Date(cachedInstant);

  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const instant = new TZDate(year, month - 1, day, hours, minutes, timezone).getTime();
  if (cachedInstants.size >= MAX_CACHED_INSTANT_COUNT) cachedInstants.clear();
  cachedInstants.set(cacheKey, instant);
  return new Date(instant);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
