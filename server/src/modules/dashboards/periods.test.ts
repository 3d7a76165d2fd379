import { describe, expect, it } from 'vitest';
import { getPeriod, getPreviousPeriod, splitIntoMonths } from './periods.ts';

describe('getPeriod', () => {
  it.each([
    ['last30Days', '2027-03-02'],
    ['last3Months', '2027-01-01'],
    ['last6Months', '2026-10-01'],
    ['last12Months', '2026-04-01'],
    ['yearToDate', '2027-01-01'],
  ])('starts %s on %s when today is 31 March 2027', (periodName, expectedFrom) => {
    expect(getPeriod(periodName, '2027-03-31')).toEqual({ from: expectedFrom, to: '2027-03-31' });
  });
});

describe('getPreviousPeriod', () => {
  it('returns the same number of days immediately before', () => {
    const previousPeriod = getPreviousPeriod({ from: '2027-03-01', to: '2027-03-10' });

    expect(previousPeriod).toEqual({ from: '2027-02-19', to: '2027-02-28' });
  });
});

describe('splitIntoMonths', () => {
  it('clips the first and last month to the period', () => {
    expect(splitIntoMonths({ from: '2028-01-31', to: '2028-03-01' })).toEqual([
      { from: '2028-01-31', to: '2028-01-31' },
      { from: '2028-02-01', to: '2028-02-29' },
      { from: '2028-03-01', to: '2028-03-01' },
    ]);
  });
});
