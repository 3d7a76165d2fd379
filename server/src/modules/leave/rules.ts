import { ValidationError } from '../../errors/api-error.ts';
import { countDaysBetween } from '../../time/dates.ts';
import type { LeavePeriod } from './schemas.ts';

const MAX_CALENDAR_DAYS = 366;

export function requireValidPeriod({ from, to, halfDay }: LeavePeriod): void {
  if (to < from) {
    throw new ValidationError('LEAVE_DATES_REVERSED', `to (${to}) is before from (${from})`, {
      field: 'to',
    });
  }
  if (halfDay && from !== to) {
    throw new ValidationError(
      'LEAVE_HALF_DAY_RANGE',
      `halfDay requires from (${from}) to equal to (${to})`,
      { field: 'halfDay' },
    );
  }
  const calendarDays = countDaysBetween(from, to) + 1;
  if (calendarDays > MAX_CALENDAR_DAYS) {
    throw new ValidationError(
      'LEAVE_TOO_LONG',
      `calendarDays (${calendarDays}) exceeds maximum (${MAX_CALENDAR_DAYS})`,
      { field: 'to', maximum: MAX_CALENDAR_DAYS },
    );
  }
}

export function requireDeductibleDays(requestedDays: number, remainingDays: number): void {
  if (requestedDays === 0) {
    throw new ValidationError(
      'LEAVE_ZERO_DAYS',
      'requestedDays is 0: every date is a rostered off',
      {
        field: 'from',
      },
    );
  }
  if (requestedDays > remainingDays) {
    throw new ValidationError(
      'LEAVE_BALANCE_EXCEEDED',
      `requestedDays (${requestedDays}) exceeds remainingDays (${remainingDays})`,
      { field: 'to', requestedDays, remainingDays },
    );
  }
}
