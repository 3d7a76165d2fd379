import { isModuleEnabled } from '../../access/actor.ts';
import { ApprovalAgeSchema, AttendanceStateSchema, type AdminDashboard } from './admin-schemas.ts';
import { selectApprovalCountsByAge, selectSitesWithoutApprover } from './approval-queries.ts';
import { selectAttendanceCounts } from './attendance-queries.ts';
import { getSafetyDashboard } from './safety-service.ts';
import { loadSection, type DashboardScope } from './scope.ts';
import { selectDisabledAssignees, selectUserFigures } from './user-queries.ts';

async function getAttendanceCounts(scope: DashboardScope) {
  const rows = await selectAttendanceCounts(scope);
  return AttendanceStateSchema.options.map(
    (state) => rows.find((row) => row.state === state) ?? { state, count: 0 },
  );
}

async function getApprovalsByAge(scope: DashboardScope) {
  const rows = await selectApprovalCountsByAge(scope);
  return ApprovalAgeSchema.options.map(
    (age) => rows.find((row) => row.age === age) ?? { age, count: 0 },
  );
}

async function getAttentionItems(scope: DashboardScope): Promise<AdminDashboard['attention']> {
  const { pushSender, assistantModel } = scope.dependencies.integrations;
  const [sitesWithoutApprover, disabledAssignees] = await Promise.all([
    selectSitesWithoutApprover(scope),
    loadSection(scope, 'tasks', selectDisabledAssignees),
  ]);
  return {
    sitesWithoutApprover,
    disabledAssignees: disabledAssignees ?? [],
    isPushRelayMissing: pushSender === null,
    isAssistantModelMissing:
      assistantModel === null && isModuleEnabled(scope.organization, 'assistant'),
  };
}

export async function getAdminDashboard(scope: DashboardScope): Promise<AdminDashboard> {
  const [safety, users, attendance, approvalsByAge, attention] = await Promise.all([
    getSafetyDashboard(scope),
    selectUserFigures(scope),
    loadSection(scope, 'attendance', getAttendanceCounts),
    getApprovalsByAge(scope),
    getAttentionItems(scope),
  ]);
  return { safety, users, attendance, approvalsByAge, attention };
}
