import i18next from 'i18next';
import { createAttendanceDay, createMissedRecord } from '../../../dev/in-memory-server/attendance';
import { createFormatters } from '../../i18n/formatters';
import { createRegularizationSchema, resolvePeriod, suggestTimes } from './regularization-form';

const formatters = createFormatters(i18next.t, 'en', 'Asia/Kolkata');

describe('suggestTimes', () => {
  it('marks a night shift arrival after midnight as the next day', () => {
    const records = [createMissedRecord('2027-02-26', '2027-02-27T00:30:00+05:30')];
    const day = createAttendanceDay('2027-02-26', {
      records,
      shiftEndsAt: '2027-02-27T06:00:00+05:30',
    });

    const times = suggestTimes('2027-02-26', day, [], formatters);

    expect(times).toEqual({ requestedIn: '00:30', requestedOut: '06:00', startsNextDay: true });
  });

  it('prefers the time of a refused clock event to the roster', () => {
    const refusedEvent = { direction: 'in', capturedAt: '2027-02-20T05:48:00+05:30' };

    const times = suggestTimes(
      '2027-02-20',
      createAttendanceDay('2027-02-20'),
      [refusedEvent],
      formatters,
    );

    expect(times.requestedIn).toBe('05:48');
  });
});

describe('resolvePeriod', () => {
  it('puts both times on the next day for a start after midnight', () => {
    const times = { requestedIn: '00:30', requestedOut: '06:00', startsNextDay: true };

    expect(resolvePeriod('2027-02-26', times, formatters)).toEqual({
      requestedIn: '2027-02-26T19:00:00.000Z',
      requestedOut: '2027-02-27T00:30:00.000Z',
    });
  });
});

describe('the regularization schema', () => {
  it.each([
    ['equal to the start', '22:00'],
    ['in the future', '10:00'],
  ])('rejects a finish that is %s', (_description, requestedOut) => {
    const values = {
      id: 'id',
      reason: 'Forgot',
      requestedIn: '22:00',
      requestedOut,
      startsNextDay: false,
    };

    const { error } = createRegularizationSchema('2027-02-28', formatters).safeParse(values);

    expect(error.issues).toMatchObject([{ path: ['requestedOut'] }]);
  });
});
