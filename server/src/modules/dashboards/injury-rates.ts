import type { InjuryRates } from './schemas.ts';

/** 100 full-time workers for a year. */
const OSHA_BASE_HOURS = 200_000;
const LTIF_BASE_HOURS = 1_000_000;

export interface InjuryCaseCounts {
  recordableCount: number;
  dartCount: number;
  lostTimeCount: number;
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

export function calculateInjuryRates(caseCounts: InjuryCaseCounts, hours: number): InjuryRates {
  const calculateRate = (caseCount: number, baseHours: number) => ({
    caseCount,
    rate: hours > 0 ? roundToHundredths((caseCount * baseHours) / hours) : null,
  });
  return {
    hours: roundToHundredths(hours),
    trir: calculateRate(caseCounts.recordableCount, OSHA_BASE_HOURS),
    dart: calculateRate(caseCounts.dartCount, OSHA_BASE_HOURS),
    ltif: calculateRate(caseCounts.lostTimeCount, LTIF_BASE_HOURS),
  };
}
