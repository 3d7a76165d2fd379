import { subHours } from 'date-fns';
import { addDaysToDate, countDaysBetween, getInstant, getLocalDate } from '../../time/dates.ts';
import { ShiftSchema, type Organization, type Shift } from '../organizations/schemas.ts';

const ROSTERED_EARLY_ARRIVAL_HOURS = 4;
const UNROSTERED_EARLY_ARRIVAL_HOURS = 2;

type ShiftSettings = Pick<Organization, 'shiftTimes' | 'timezone'>;

/** A shift on the day that it starts. */
export interface DatedShift {
  date: string;
  shift: Shift;
}

export interface ShiftPeriod extends DatedShift {
  startsAt: Date;
  endsAt: Date;
}

export function getShiftPeriod(settings: ShiftSettings, { date, shift }: DatedShift): ShiftPeriod {
  const { start, end } = settings.shiftTimes[shift];
  const endDate = end > start ? date : addDaysToDate(date, 1);
  return {
    date,
    shift,
    startsAt: getInstant(date, start, settings.timezone),
    endsAt: getInstant(endDate, end, settings.timezone),
  };
}

/** Of the `periods` that have started, or start within `earlyHours` of `time`, the latest. */
function findLatestOpenedPeriod(periods: ShiftPeriod[], time: Date, earlyHours: number) {
  return periods
    .filter((period) => subHours(period.startsAt, earlyHours) <= time)
    .sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime())
    .at(-1);
}

/** The shift among `rosteredShifts` that is running at `time`, or about to start. */
export function findRosteredShift(
  settings: ShiftSettings,
  rosteredShifts: DatedShift[],
  time: Date,
): ShiftPeriod | undefined {
  const unfinishedPeriods = rosteredShifts
    .map((rosteredShift) => getShiftPeriod(settings, rosteredShift))
    .filter((period) => time < period.endsAt);
  return findLatestOpenedPeriod(unfinishedPeriods, time, ROSTERED_EARLY_ARRIVAL_HOURS);
}

/** The shift that a clock-in at `time` belongs to: the rostered one, or else by time of day. */
export function resolveShift(
  settings: ShiftSettings,
  rosteredShifts: DatedShift[],
  time: Date,
): DatedShift {
  const rosteredShift = findRosteredShift(settings, rosteredShifts, time);
  if (rosteredShift) return rosteredShift;

  const localDate = getLocalDate(time, settings.timezone);
  const periods = [-1, 0, 1].flatMap((dayOffset) =>
    ShiftSchema.options.map((shift) =>
      getShiftPeriod(settings, { date: addDaysToDate(localDate, dayOffset), shift }),
    ),
  );
  const period = findLatestOpenedPeriod(periods, time, UNROSTERED_EARLY_ARRIVAL_HOURS);
  if (!period) throw new Error(`No shift starts before time (${time.toISOString()})`);
  return period;
}

/** Every date from `from` to `to`, inclusive. */
export function listDates(from: string, to: string): string[] {
  const length = countDaysBetween(from, to) + 1;
  return Array.from({ length }, (_value, dayOffset) => addDaysToDate(from, dayOffset));
}
