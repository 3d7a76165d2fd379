import { millisecondsInHour } from 'date-fns/constants';
import type { ClockDirection, Profile } from '../../api/generated/lanyard.schemas';
import type { Formatters } from '../../i18n/formatters';
import { addDaysToDate } from '../../utils/dates';

export interface CapturedEvent {
  direction: ClockDirection;
  capturedAt: string;
}

type ShiftSettings = Pick<Profile['organization'], 'shiftTimes' | 'openRecordHours'>;

/** The date of the shift whose start, or for a clock-out whose end, is nearest to `capturedAt`. */
function findNearestShiftDate(
  { direction, capturedAt }: CapturedEvent,
  { shiftTimes }: ShiftSettings,
  { getLocalDate, getTimestamp }: Formatters,
): string {
  const captureDate = getLocalDate(capturedAt);
  const candidates = [-1, 0, 1].flatMap((dayOffset) => {
    const date = addDaysToDate(captureDate, dayOffset);
    return Object.values(shiftTimes).map(({ start, end }) => {
      const endDate = end <= start ? addDaysToDate(date, 1) : date;
      const boundary = direction === 'in' ? getTimestamp(date, start) : getTimestamp(endDate, end);
      return { date, offsetMs: Math.abs(Date.parse(boundary) - Date.parse(capturedAt)) };
    });
  });
  const [nearest] = candidates.sort((first, second) => first.offsetMs - second.offsetMs);
  return nearest?.date ?? captureDate;
}

/** The date on which the shift of `event` started. A clock-out shares the date of its clock-in. */
export function findWorkDate(
  event: CapturedEvent,
  previousEvent: CapturedEvent | undefined,
  settings: ShiftSettings,
  formatters: Formatters,
): string {
  const closesPreviousEvent =
    event.direction === 'out' &&
    previousEvent?.direction === 'in' &&
    Date.parse(event.capturedAt) - Date.parse(previousEvent.capturedAt) <
      settings.openRecordHours * millisecondsInHour;
  return findNearestShiftDate(closesPreviousEvent ? previousEvent : event, settings, formatters);
}
