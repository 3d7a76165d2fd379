import type { Profile, ShiftPeriod } from '../../api/generated/lanyard.schemas';
import type { Formatters } from '../../i18n/formatters';
import { addDaysToDate } from '../../utils/dates';

/** Every shift that starts on the date of `timestamp`, the day before or the day after. */
export function listNearbyShiftPeriods(
  timestamp: string,
  shiftTimes: Profile['organization']['shiftTimes'],
  { getLocalDate, getTimestamp }: Formatters,
): Pick<ShiftPeriod, 'date' | 'startsAt' | 'endsAt'>[] {
  return [-1, 0, 1].flatMap((dayOffset) => {
    const date = addDaysToDate(getLocalDate(timestamp), dayOffset);
    return Object.values(shiftTimes).map(({ start, end }) => ({
      date,
      startsAt: getTimestamp(date, start),
      endsAt: getTimestamp(end <= start ? addDaysToDate(date, 1) : date, end),
    }));
  });
}
