import i18next from 'i18next';
import { createProfile } from '../../../dev/in-memory-server/account';
import { createFormatters } from '../../i18n/formatters';
import { findShiftEnd } from './shift-end';

const { shiftTimes, timezone } = createProfile().organization;
const formatters = createFormatters(i18next.t, 'en', timezone);

describe('findShiftEnd', () => {
  it.each([
    ['2027-03-01T05:50', '2027-03-01T14:00'],
    ['2027-03-01T22:00', '2027-03-02T06:00'],
    ['2027-03-02T00:30', '2027-03-02T06:00'],
  ])('ends an unrostered clock-in at %s at %s', (clockIn, expectedEnd) => {
    const shiftEnd = findShiftEnd(`${clockIn}+05:30`, undefined, shiftTimes, formatters);

    expect(new Date(shiftEnd)).toEqual(new Date(`${expectedEnd}+05:30`));
  });

  it('keeps the rostered shift for a very late arrival', () => {
    const shift = { startsAt: '2027-03-01T06:00+05:30', endsAt: '2027-03-01T14:00+05:30' };

    expect(findShiftEnd('2027-03-01T12:00+05:30', shift, shiftTimes, formatters)).toBe(
      shift.endsAt,
    );
  });
});
