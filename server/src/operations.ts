import { healthOperation } from './http/health.ts';
import type { Operation } from './http/operation.ts';
import { approvalOperations } from './modules/approvals/routes.ts';
import { assistantOperations } from './modules/assistant/routes.ts';
import { attendanceOperations } from './modules/attendance/routes.ts';
import { auditOperations } from './modules/audit/routes.ts';
import { authOperations } from './modules/auth/routes.ts';
import { dashboardOperations } from './modules/dashboards/routes.ts';
import { deviationOperations } from './modules/deviations/routes.ts';
import { directoryOperations } from './modules/directory/routes.ts';
import { headcountOperations } from './modules/headcount/routes.ts';
import { homeOperations } from './modules/home/routes.ts';
import { incidentOperations } from './modules/incidents/routes.ts';
import { inspectionOperations } from './modules/inspections/routes.ts';
import { jhaOperations } from './modules/jhas/routes.ts';
import { leaveOperations } from './modules/leave/routes.ts';
import { manpowerOperations } from './modules/manpower/routes.ts';
import { musterOperations } from './modules/muster/routes.ts';
import { notificationOperations } from './modules/notifications/routes.ts';
import { observationOperations } from './modules/observations/routes.ts';
import { organizationOperations } from './modules/organizations/routes.ts';
import { permitOperations } from './modules/permits/routes.ts';
import { regularizationOperations } from './modules/regularizations/routes.ts';
import { roleOperations } from './modules/roles/routes.ts';
import { rosterOperations } from './modules/roster/routes.ts';
import { scaffoldOperations } from './modules/scaffolds/routes.ts';
import { searchOperations } from './modules/search/routes.ts';
import { siteOperations } from './modules/sites/routes.ts';
import { taskOperations } from './modules/tasks/routes.ts';
import { uploadOperations } from './modules/uploads/routes.ts';
import { userImportOperations } from './modules/user-imports/routes.ts';
import { userOperations } from './modules/users/routes.ts';

/** Every operation of the API. The app's generated client has one file for each tag. */
export const operationsByTag: Record<string, Operation[]> = {
  health: [healthOperation],
  approvals: approvalOperations,
  assistant: assistantOperations,
  attendance: attendanceOperations,
  audit: auditOperations,
  auth: authOperations,
  dashboards: dashboardOperations,
  deviations: deviationOperations,
  directory: directoryOperations,
  headcount: headcountOperations,
  home: homeOperations,
  incidents: incidentOperations,
  inspections: inspectionOperations,
  jhas: jhaOperations,
  leave: leaveOperations,
  manpower: manpowerOperations,
  muster: musterOperations,
  notifications: notificationOperations,
  observations: observationOperations,
  organizations: organizationOperations,
  permits: permitOperations,
  regularizations: regularizationOperations,
  roles: roleOperations,
  roster: rosterOperations,
  scaffolds: scaffoldOperations,
  search: searchOperations,
  sites: siteOperations,
  tasks: taskOperations,
  uploads: uploadOperations,
  'user-imports': userImportOperations,
  users: userOperations,
};
