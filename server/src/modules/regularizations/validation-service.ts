import { addHours } from 'date-fns';
import type { ServiceContext } from '../../context.ts';
import { ConflictError, ValidationError } from '../../errors/api-error.ts';
import { getLocalDate } from '../../time/dates.ts';
import { selectRosteredShifts } from '../attendance/queries.ts';
import { selectDayRecords } from '../attendance/record-queries.ts';
import {
  getOldestRegularizationDate,
  isDayOver,
  MAX_REGULARIZATION_AGE_DAYS,
} from '../attendance/regularization-window.ts';
import { resolveShift, type DatedShift } from '../roster/shifts.ts';
import { selectOverlappingRecord, type CorrectedDay } from './queries.ts';

const MAX_DURATION_HOURS = 24;

/** The shift that a clock-in at `requestedIn` would have belonged to. */
export async function resolveCorrectedShift(
  context: ServiceContext,
  { userId, date, requestedIn }: CorrectedDay,
): Promise<DatedShift> {
  const rosteredShifts = await selectRosteredShifts(context, userId, date);
  return resolveShift(context.organization, rosteredShifts, new Date(requestedIn));
}

async function validateDate(context: ServiceContext, { userId, date }: CorrectedDay) {
  const oldestDate = getOldestRegularizationDate(context.today);
  if (date < oldestDate) {
    throw new ValidationError(
      'REGULARIZATION_TOO_OLD',
      `date (${date}) is before oldestDate (${oldestDate})`,
      { field: 'date', oldestDate, maxAgeDays: MAX_REGULARIZATION_AGE_DAYS },
    );
  }
  if (!isDayOver(context, date, await selectDayRecords(context, userId, date))) {
    throw new ValidationError(
      'REGULARIZATION_DAY_NOT_OVER',
      `date (${date}) must be a past day, or hold an unclosed record whose shift has ended`,
      { field: 'date' },
    );
  }
}

function validateRequestedOut(now: Date, { requestedIn, requestedOut }: CorrectedDay): void {
  const field = 'requestedOut';
  const clockOut = new Date(requestedOut);
  if (clockOut <= new Date(requestedIn)) {
    throw new ValidationError(
      'CLOCK_OUT_BEFORE_CLOCK_IN',
      `requestedOut (${requestedOut}) must be later than requestedIn (${requestedIn})`,
      { field },
    );
  }
  if (clockOut > now) {
    throw new ValidationError(
      'REGULARIZATION_IN_FUTURE',
      `requestedOut (${requestedOut}) is later than now (${now.toISOString()})`,
      { field },
    );
  }
  if (clockOut > addHours(requestedIn, MAX_DURATION_HOURS)) {
    throw new ValidationError(
      'REGULARIZATION_TOO_LONG',
      `requestedOut (${requestedOut}) is more than maxHours (${MAX_DURATION_HOURS}) after requestedIn`,
      { field, maxHours: MAX_DURATION_HOURS },
    );
  }
}

/** A clock-in after midnight belongs to `date` when it falls in that day's night shift. */
async function validateRequestedIn(context: ServiceContext, day: CorrectedDay) {
  if (getLocalDate(new Date(day.requestedIn), context.organization.timezone) === day.date) return;
  if ((await resolveCorrectedShift(context, day)).date === day.date) return;
  throw new ValidationError(
    'REGULARIZATION_WRONG_DAY',
    `requestedIn (${day.requestedIn}) is not on date (${day.date}) or in one of its shifts`,
    { field: 'requestedIn' },
  );
}

export async function requireNoOverlap(context: ServiceContext, day: CorrectedDay): Promise<void> {
  const record = await selectOverlappingRecord(context, day);
  if (record) {
    throw new ConflictError(
      'ATTENDANCE_OVERLAP',
      `requestedIn (${day.requestedIn}) to requestedOut (${day.requestedOut}) overlaps a record dated ${record.date}`,
      { field: record.date < day.date ? 'requestedIn' : 'requestedOut', date: record.date },
    );
  }
}

export async function validateCorrectedDay(context: ServiceContext, day: CorrectedDay) {
  await validateDate(context, day);
  validateRequestedOut(context.now, day);
  await validateRequestedIn(context, day);
  await requireNoOverlap(context, day);
}
