import i18next from 'i18next';
import { z } from 'zod';
import type { AttendanceDay } from '../../api/generated/lanyard.schemas';
import { TextSchema } from '../../features/forms/field-schemas';
import type { CapturedEvent } from '../../features/refused-clock-events/work-date';
import type { Formatters } from '../../i18n/formatters';
import { addDaysToDate } from '../../utils/dates';

export const MAX_REGULARIZATION_AGE_DAYS = 30;

export const REGULARIZATION_DRAFT_PREFIX = 'regularization.';

export function isTooOldToRegularize(date: string, today: string): boolean {
  return date < addDaysToDate(today, -MAX_REGULARIZATION_AGE_DAYS);
}

/** `requestedIn` and `requestedOut` are HH:mm on the organization's wall clock, or empty. */
export interface CorrectedTimes {
  requestedIn: string;
  requestedOut: string;
  /** The clock-in was after midnight, in the night shift of the regularized date. */
  startsNextDay: boolean;
}

/** The timestamps of `times` on `date`. A clock-out earlier than the clock-in is on the next day. */
export function resolvePeriod(date: string, times: CorrectedTimes, { getTimestamp }: Formatters) {
  const startDate = times.startsNextDay ? addDaysToDate(date, 1) : date;
  const endDate = times.requestedOut < times.requestedIn ? addDaysToDate(startDate, 1) : startDate;
  return {
    requestedIn: getTimestamp(startDate, times.requestedIn),
    requestedOut: getTimestamp(endDate, times.requestedOut),
  };
}

/**
 * Prefills the form from the day's unclosed record if it has one, or else from all its records.
 * A missing time comes from a clock event that the server refused, and then from the roster.
 */
export function suggestTimes(
  date: string,
  day: AttendanceDay | undefined,
  refusedEvents: CapturedEvent[],
  { formatTime, getLocalDate }: Formatters,
): CorrectedTimes {
  const records = day?.records ?? [];
  const unclosedRecord = records.find((record) => record.clockOut === null);
  const findRefusedTime = (direction: CapturedEvent['direction']) =>
    refusedEvents.find((event) => event.direction === direction)?.capturedAt;

  const start =
    (unclosedRecord ?? records[0])?.clockIn ?? findRefusedTime('in') ?? day?.shiftStartsAt;
  const recordedEnd = unclosedRecord ? undefined : records.at(-1)?.clockOut;
  const end = recordedEnd ?? findRefusedTime('out') ?? day?.shiftEndsAt;
  const isEndUsable = end && (!start || Date.parse(end) > Date.parse(start));
  return {
    requestedIn: start ? formatTime(start) : '',
    requestedOut: isEndUsable ? formatTime(end) : '',
    startsNextDay: start ? getLocalDate(start) > date : false,
  };
}

export function createRegularizationSchema(date: string, formatters: Formatters) {
  return z
    .object({
      id: z.string(),
      requestedIn: z.string().min(1),
      requestedOut: z.string().min(1),
      startsNextDay: z.boolean(),
      reason: TextSchema,
    })
    .superRefine((times, context) => {
      if (!times.requestedIn || !times.requestedOut) return;
      const addIssue = (message: string) =>
        context.addIssue({ code: 'custom', path: ['requestedOut'], message });
      if (times.requestedOut === times.requestedIn) {
        addIssue(i18next.t('clock.errors.CLOCK_OUT_BEFORE_CLOCK_IN'));
      } else if (Date.parse(resolvePeriod(date, times, formatters).requestedOut) > Date.now()) {
        addIssue(i18next.t('attendance.errors.REGULARIZATION_IN_FUTURE'));
      }
    });
}
