import { defineOperation } from '../../http/operation.ts';
import { selectOpenActions } from './action-queries.ts';
import {
  AdminDashboardSchema,
  AttendanceEntryPageSchema,
  AttendanceEntryQuerySchema,
  PendingApprovalPageSchema,
  PendingApprovalQuerySchema,
} from './admin-schemas.ts';
import { getAdminDashboard } from './admin-service.ts';
import { selectPendingApprovals } from './approval-queries.ts';
import { selectAttendanceEntries } from './attendance-queries.ts';
import { getProcessSafetyDashboard } from './process-safety-service.ts';
import { getSafetyDashboard } from './safety-service.ts';
import {
  DashboardQuerySchema,
  OpenActionPageSchema,
  OpenActionQuerySchema,
  ProcessSafetyDashboardSchema,
  SafetyDashboardSchema,
} from './schemas.ts';
import { createScope } from './scope.ts';

export const dashboardOperations = [
  defineOperation({
    operationId: 'getSafetyDashboard',
    method: 'get',
    path: '/dashboards/safety',
    summary: 'Get the safety figures for a period and the one before it',
    module: 'dashboards',
    permissions: ['dashboards.read'],
    query: DashboardQuerySchema,
    response: SafetyDashboardSchema,
    handler: (context, { query }) => getSafetyDashboard(createScope(context, query)),
  }),
  defineOperation({
    operationId: 'listDashboardOpenActions',
    method: 'get',
    path: '/dashboards/safety/actions',
    summary: 'List the open corrective actions behind the action figures, by due date',
    module: 'actionTracker',
    permissions: ['dashboards.read'],
    query: OpenActionQuerySchema,
    response: OpenActionPageSchema,
    handler: (context, { query }) => selectOpenActions(createScope(context, query), query),
  }),
  defineOperation({
    operationId: 'getProcessSafetyDashboard',
    method: 'get',
    path: '/dashboards/process-safety',
    summary: 'Get the process safety figures for a period and the one before it',
    module: 'dashboards',
    permissions: ['dashboards.read'],
    query: DashboardQuerySchema,
    response: ProcessSafetyDashboardSchema,
    handler: (context, { query }) => getProcessSafetyDashboard(createScope(context, query)),
  }),
  defineOperation({
    operationId: 'getAdminDashboard',
    method: 'get',
    path: '/dashboards/admin',
    summary: "Get the organization's safety, user, attendance and approval figures",
    module: 'dashboards',
    permissions: ['admin.manage'],
    query: DashboardQuerySchema,
    response: AdminDashboardSchema,
    handler: (context, { query }) => getAdminDashboard(createScope(context, query)),
  }),
  defineOperation({
    operationId: 'listDashboardAttendanceEntries',
    method: 'get',
    path: '/dashboards/admin/attendance',
    summary: "List the users behind one of today's attendance figures",
    module: 'attendance',
    permissions: ['admin.manage'],
    query: AttendanceEntryQuerySchema,
    response: AttendanceEntryPageSchema,
    handler: (context, { query }) => selectAttendanceEntries(createScope(context, query), query),
  }),
  defineOperation({
    operationId: 'listDashboardPendingApprovals',
    method: 'get',
    path: '/dashboards/admin/approvals',
    summary: 'List the pending requests behind the approval figures, oldest first',
    module: 'dashboards',
    permissions: ['admin.manage'],
    query: PendingApprovalQuerySchema,
    response: PendingApprovalPageSchema,
    handler: (context, { query }) => selectPendingApprovals(createScope(context, query), query),
  }),
];
