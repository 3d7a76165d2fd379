import type {
  ListDashboardAttendanceEntriesParams,
  ListDashboardOpenActionsParams,
  ListDashboardPendingApprovalsParams,
} from '../../api/generated/lanyard.schemas';

export type DashboardRoutes = {
  SafetyDashboard: undefined;
  ProcessSafetyDashboard: undefined;
  AdminDashboard: undefined;
  OpenActionList: { filters: ListDashboardOpenActionsParams };
  AttendanceEntryList: { filters: ListDashboardAttendanceEntriesParams };
  PendingApprovalList: { filters: ListDashboardPendingApprovalsParams };
};
