import type { DateRange } from '../../time/dates.ts';
import { selectActionFigures } from './action-queries.ts';
import {
  selectClockedHours,
  selectInjuryCaseCounts,
  selectLastLostTimeInjury,
} from './injury-queries.ts';
import { calculateInjuryRates } from './injury-rates.ts';
import { splitIntoMonths } from './periods.ts';
import {
  selectActivePermitFigures,
  selectCompliance,
  selectIncidentCountsByMonth,
  selectObservationCounts,
} from './safety-queries.ts';
import type { IncidentFigures, InjuryFigures, SafetyDashboard } from './schemas.ts';
import { getHeader, loadSection, type DashboardScope } from './scope.ts';

async function loadBothPeriods<Figures>(
  scope: DashboardScope,
  load: (scope: DashboardScope, range: DateRange) => Promise<Figures>,
) {
  const [current, previous] = await Promise.all([
    load(scope, scope.period),
    load(scope, scope.previousPeriod),
  ]);
  return { current, previous };
}

function sumCounts(rows: { count: number }[]): number {
  return rows.reduce((total, row) => total + row.count, 0);
}

async function getIncidentFigures(scope: DashboardScope): Promise<IncidentFigures> {
  const { current, previous } = await loadBothPeriods(scope, selectIncidentCountsByMonth);
  const months = splitIntoMonths(scope.period).map((range) => {
    const row = current.find(({ month }) => range.from.startsWith(month));
    return { ...range, count: row?.count ?? 0, seriousCount: row?.seriousCount ?? 0 };
  });
  return { count: sumCounts(current), previousCount: sumCounts(previous), months };
}

async function getInjuryRates(scope: DashboardScope, range: DateRange) {
  const [caseCounts, hours] = await Promise.all([
    selectInjuryCaseCounts(scope, range),
    selectClockedHours(scope, range),
  ]);
  return calculateInjuryRates(caseCounts, hours);
}

async function getInjuryFigures(scope: DashboardScope): Promise<InjuryFigures> {
  const [rates, lastLostTimeInjury] = await Promise.all([
    loadBothPeriods(scope, getInjuryRates),
    selectLastLostTimeInjury(scope),
  ]);
  return { ...rates, lastLostTimeInjury: lastLostTimeInjury ?? null };
}

export async function getSafetyDashboard(scope: DashboardScope): Promise<SafetyDashboard> {
  const [injuries, incidents, actions, inspections, activePermits, observations] =
    await Promise.all([
      loadSection(scope, 'incidents', getInjuryFigures),
      loadSection(scope, 'incidents', getIncidentFigures),
      loadSection(scope, 'tasks', () => loadSection(scope, 'actionTracker', selectActionFigures)),
      loadSection(scope, 'inspections', () => loadBothPeriods(scope, selectCompliance)),
      loadSection(scope, 'permits', selectActivePermitFigures),
      loadSection(scope, 'observations', () => loadBothPeriods(scope, selectObservationCounts)),
    ]);
  return {
    ...(await getHeader(scope)),
    incidents,
    injuries,
    actions,
    inspections,
    activePermits,
    observations,
  };
}
