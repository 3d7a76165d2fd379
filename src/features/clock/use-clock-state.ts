import { millisecondsInHour } from 'date-fns/constants';
import { useClockResultQuery } from '../../api/clock';
import type { AttendanceRecord, ShiftPeriod } from '../../api/generated/lanyard.schemas';
import { useHomeQuery } from '../../api/home';
import { useOperationItems } from '../../outbox/use-outbox-items';
import { useUser } from '../../store/session-store';
import { useCurrentTime, useFormatters } from '../use-formatters';
import { useUnsentRegularizationDates } from './use-unsent-regularization-dates';

/** Clock events share one order key, so they reach the server in the order of capture. */
export const CLOCK_ORDER_KEY = 'clock';

export interface ClockState {
  /** Present while the user is clocked in. */
  clockIn?: string;
  /** The latest clock-out, if it was today and the user has not clocked in since. */
  clockOut?: string;
  /** The date of a record that was never closed and has no regularization request. */
  missedClockOutDate?: string;
  /** The date of the open record. */
  workDate?: string;
  shift?: ShiftPeriod;
  /** The state comes from an event that is still in the outbox. */
  isPending: boolean;
}

type LatestRecord = Pick<AttendanceRecord, 'date' | 'clockIn' | 'clockOut' | 'missedClockOut'>;

/** The user's attendance state: the server's last answer, then any events in the outbox. */
export function useClockState(): ClockState {
  const { openRecordHours } = useUser().organization;
  const { getLocalDate } = useFormatters();
  const now = useCurrentTime();
  const home = useHomeQuery();
  const clockResult = useClockResultQuery();
  const pendingItem = useOperationItems(['recordClockEvent'])
    .filter((item) => item.status !== 'failed')
    .at(-1);
  const unsentRegularizationDates = useUnsentRegularizationDates();

  function findLatestRecord(): LatestRecord | null | undefined {
    if (pendingItem) {
      const { direction, capturedAt = pendingItem.createdAt } = pendingItem.args[0];
      return {
        date: getLocalDate(capturedAt),
        clockIn: capturedAt,
        clockOut: direction === 'out' ? capturedAt : null,
        missedClockOut: false,
      };
    }
    if (clockResult.dataUpdatedAt > home.dataUpdatedAt) return clockResult.data;
    return home.data?.attendance?.openRecord ?? home.data?.attendance?.lastRecord;
  }

  const today = getLocalDate(now);
  const record = findLatestRecord();
  const attendance = home.data?.attendance;
  const shift = attendance?.shift ?? undefined;
  const missedDate = attendance?.missedClockOutDate;
  const state: ClockState = {
    // A cached answer can be days old.
    shift: shift && getLocalDate(shift.endsAt) >= today ? shift : undefined,
    missedClockOutDate:
      missedDate && !unsentRegularizationDates.includes(missedDate) ? missedDate : undefined,
    isPending: pendingItem !== undefined,
  };
  if (!record || record.missedClockOut) return state;
  if (record.clockOut) {
    return getLocalDate(record.clockOut) === today
      ? { ...state, clockOut: record.clockOut }
      : state;
  }

  // A request for the open record's day says that the user has left.
  if (!pendingItem && unsentRegularizationDates.includes(record.date)) return state;

  const ageMs = now - Date.parse(record.clockIn);
  if (record.date < today && ageMs >= openRecordHours * millisecondsInHour) {
    return { ...state, missedClockOutDate: record.date };
  }
  return {
    ...state,
    shift: shift?.date === record.date ? shift : state.shift,
    clockIn: record.clockIn,
    workDate: record.date,
  };
}
