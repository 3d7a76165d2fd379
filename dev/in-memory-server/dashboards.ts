import type {
  DashboardInjuryRates,
  SafetyDashboard,
} from '../../src/api/generated/lanyard.schemas';

/** The rates of a period without a case. There is no rate when `hours` is 0. */
export function createInjuryRates(hours: number): DashboardInjuryRates {
  const injuryRate = { caseCount: 0, rate: hours > 0 ? 0 : null };
  return { hours, trir: injuryRate, dart: injuryRate, ltif: injuryRate };
}

export function createSafetyDashboard(fields: Partial<SafetyDashboard> = {}): SafetyDashboard {
  return {
    generatedAt: '2027-03-01T03:45:00Z',
    period: { from: '2027-01-01', to: '2027-03-01' },
    previousPeriod: { from: '2026-11-02', to: '2026-12-31' },
    hasPreviousPeriod: true,
    incidents: {
      count: 5,
      previousCount: 7,
      months: [
        { from: '2027-01-01', to: '2027-01-31', count: 0, seriousCount: 0 },
        { from: '2027-02-01', to: '2027-02-28', count: 4, seriousCount: 1 },
        { from: '2027-03-01', to: '2027-03-01', count: 1, seriousCount: 0 },
      ],
    },
    injuries: {
      current: { ...createInjuryRates(10_000), trir: { caseCount: 1, rate: 20 } },
      previous: createInjuryRates(8_000),
      lastLostTimeInjury: null,
    },
    actions: { onTrackCount: 18, overdueCount: 5 },
    inspections: {
      current: { inspectionCount: 2, passCount: 23, failCount: 2, compliancePercent: 92 },
      previous: { inspectionCount: 4, passCount: 89, failCount: 11, compliancePercent: 89 },
    },
    activePermits: { count: 14, suspendedCount: 0, endingWithinHourCount: 2 },
    observations: {
      current: { safeCount: 6, unsafeCount: 3 },
      previous: { safeCount: 2, unsafeCount: 3 },
    },
    ...fields,
  };
}
