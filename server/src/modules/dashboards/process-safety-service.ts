import { DeviationStatusSchema } from '../deviations/schemas.ts';
import { PermitTypeSchema } from '../permits/schemas.ts';
import {
  selectDeviationCountsByStatus,
  selectExpiringDeviations,
  selectIncidentCountsByTier,
  selectPermitCountsByType,
  type GroupCount,
} from './process-safety-queries.ts';
import type { ComparedCount, DeviationFigures, ProcessSafetyDashboard } from './schemas.ts';
import { getHeader, loadSection, type DashboardScope } from './scope.ts';

const PROCESS_SAFETY_TIERS = [1, 2, 3, 4];

function findGroupCount(rows: GroupCount[], groupKey: GroupCount['groupKey']): ComparedCount {
  const row = rows.find((candidate) => candidate.groupKey === groupKey);
  return { count: row?.count ?? 0, previousCount: row?.previousCount ?? 0 };
}

async function getDeviationFigures(scope: DashboardScope): Promise<DeviationFigures> {
  const [statusRows, expiringRows] = await Promise.all([
    selectDeviationCountsByStatus(scope),
    selectExpiringDeviations(scope),
  ]);
  return {
    byStatus: DeviationStatusSchema.options.map((status) => ({
      status,
      ...findGroupCount(statusRows, status),
    })),
    expiringCount: expiringRows[0]?.totalCount ?? 0,
    expiring: expiringRows.map(({ totalCount, ...deviation }) => deviation),
  };
}

async function getPermitsByType(scope: DashboardScope) {
  const rows = await selectPermitCountsByType(scope);
  return PermitTypeSchema.options.map((type) => ({ type, ...findGroupCount(rows, type) }));
}

async function getIncidentsByTier(scope: DashboardScope) {
  const rows = await selectIncidentCountsByTier(scope);
  return PROCESS_SAFETY_TIERS.map((tier) => ({ tier, ...findGroupCount(rows, tier) }));
}

export async function getProcessSafetyDashboard(
  scope: DashboardScope,
): Promise<ProcessSafetyDashboard> {
  const [deviations, permitsByType, incidentsByTier] = await Promise.all([
    loadSection(scope, 'deviations', getDeviationFigures),
    loadSection(scope, 'permits', getPermitsByType),
    loadSection(scope, 'incidents', getIncidentsByTier),
  ]);
  return { ...(await getHeader(scope)), deviations, permitsByType, incidentsByTier };
}
