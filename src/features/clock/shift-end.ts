import { millisecondsInHour } from 'date-fns/constants';
import type { Profile, ShiftPeriod } from '../../api/generated/lanyard.schemas';
import type { Formatters } from '../../i18n/formatters';
import { listNearbyShiftPeriods } from './shift-periods';

const MAX_EARLY_ARRIVAL_MS = 4 * millisecondsInHour;

/**
 * When the shift of `clockIn` ends. That is `knownShift` if it fits. An offline clock-in may have
 * none, and then takes the shift whose start is nearest.
 */
export function findShiftEnd(
  clockIn: string,
  knownShift: Pick<ShiftPeriod, 'startsAt' | 'endsAt'> | undefined,
  shiftTimes: Profile['organization']['shiftTimes'],
  formatters: Formatters,
): string | undefined {
  const clockInMs = Date.parse(clockIn);
  const isCandidate = ({ startsAt, endsAt }: Pick<ShiftPeriod, 'startsAt' | 'endsAt'>) =>
    clockInMs >= Date.parse(startsAt) - MAX_EARLY_ARRIVAL_MS && clockInMs < Date.parse(endsAt);
  if (knownShift && isCandidate(knownShift)) return knownShift.endsAt;

  const measureOffset = (startsAt: string) => Math.abs(Date.parse(startsAt) - clockInMs);
  const [nearestPeriod] = listNearbyShiftPeriods(clockIn, shiftTimes, formatters)
    .filter(isCandidate)
    .sort((first, second) => measureOffset(first.startsAt) - measureOffset(second.startsAt));
  return nearestPeriod?.endsAt;
}
