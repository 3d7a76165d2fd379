import { expect, it } from 'vitest';
import { calculateDueDate } from './recurrence.ts';

it.each([
  ['daily', '2027-03-01', null, '2027-03-01'],
  ['daily', '2027-03-01', '2027-02-10', '2027-03-01'],
  ['daily', '2027-03-01', '2027-03-09', '2027-03-10'],
  ['weekly', '2027-03-01', '2027-03-01', '2027-03-08'],
  ['weekly', '2027-03-01', '2027-03-18', '2027-03-22'],
  ['monthly', '2027-01-15', '2027-03-14', '2027-03-15'],
  ['monthly', '2027-01-15', '2027-12-15', '2028-01-15'],
  ['monthly', '2027-01-31', '2027-01-31', '2027-02-28'],
  ['monthly', '2027-01-31', '2027-02-28', '2027-03-31'],
])(
  '%s from %s, last inspected %s, is due on %s',
  (frequency, startDate, lastDate, expectedDate) => {
    expect(calculateDueDate({ frequency, startDate }, lastDate)).toBe(expectedDate);
  },
);
