import { i18next } from '.';
import { createFormatters } from './formatters';

const createKolkataFormatters = (language) =>
  createFormatters(i18next.getFixedT(language), language, 'Asia/Kolkata');

describe('createFormatters', () => {
  it("shows a time on the organization's wall clock", () => {
    expect(createKolkataFormatters('en').formatDateTime('2027-02-28T19:00:00Z')).toBe(
      'Today, 00:30',
    );
  });

  it("converts the organization's wall clock to an instant", () => {
    expect(createKolkataFormatters('en').getTimestamp('2027-03-01', '05:00')).toBe(
      '2027-02-28T23:30:00.000Z',
    );
  });

  it.each([
    ['en', 1, '12,345.7'],
    ['en', 2, '12,345.68'],
    ['es', 1, '12.345,7'],
  ])('writes a number in %s with %i decimals', (language, digitCount, expected) => {
    expect(createKolkataFormatters(language).formatNumber(12345.678, digitCount)).toBe(expected);
  });

  it.each([
    ['en', 'Tuesday 2 March'],
    ['es', 'Martes 2 de marzo'],
  ])('writes a long date in %s', (language, expected) => {
    expect(createKolkataFormatters(language).formatLongDate('2027-03-02')).toBe(expected);
  });
});
