import { millisecondsInHour } from 'date-fns/constants';
import type { ClockDirection, Profile } from '../../api/generated/lanyard.schemas';
import type { Formatters } from '../../i18n/formatters';
import { listNearbyShiftPeriods } from '../clock/shift-periods';

export interface CapturedEvent {
  direction: ClockDirection;
  capturedAt: string;
}

type ShiftSettings = Pick<Profile['organization'], 'shiftTimes' | 'openRecordHours'>;

/** The date of the shift whose start, or for a clock-out whose end, is nearest to `capturedAt`. */
function findNearestShiftDate(
  { direction, capturedAt }: CapturedEvent,
  { shiftTimes }: ShiftSettings,
  formatters: Formatters,
): string {
  const boundary = direction === 'in' ? 'startsAt' : 'endsAt';
  const measureOffset = (time: string) => Math.abs(Date.parse(time) - Date.parse(capturedAt));
  const [nearestPeriod] = listNearbyShiftPeriods(capturedAt, shiftTimes, formatters).sort(
    (first, second) => measureOffset(first[boundary]) - measureOffset(second[boundary]),
  );
  return nearestPeriod?.date ?? formatters.getLocalDate(capturedAt);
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
