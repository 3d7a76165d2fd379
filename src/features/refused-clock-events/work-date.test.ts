import i18next from 'i18next';
import { createProfile } from '../../../dev/in-memory-server/account';
import { createFormatters } from '../../i18n/formatters';
import { findWorkDate } from './work-date';

const formatters = createFormatters(i18next.t, 'en', 'Asia/Kolkata');
const { organization } = createProfile();
const createEvent = (direction, localTime) => ({ direction, capturedAt: `${localTime}:00+05:30` });

describe('findWorkDate', () => {
  it.each([
    ['in', '2027-02-20T05:50', '2027-02-20'],
    ['in', '2027-02-20T00:30', '2027-02-19'],
    ['out', '2027-02-20T06:10', '2027-02-19'],
    ['out', '2027-02-20T14:05', '2027-02-20'],
  ])('dates a single clock-%s at %s as %s', (direction, localTime, expectedDate) => {
    const event = createEvent(direction, localTime);

    expect(findWorkDate(event, undefined, organization, formatters)).toBe(expectedDate);
  });

  it('gives an early clock-out the date of its clock-in', () => {
    const clockIn = createEvent('in', '2027-02-20T06:00');
    const clockOut = createEvent('out', '2027-02-20T08:00');

    expect(findWorkDate(clockOut, clockIn, organization, formatters)).toBe('2027-02-20');
  });
});
