import { AttendanceEntryListScreen } from '../../screens/dashboards/AttendanceEntryListScreen';
import {
  AdminDashboardScreen,
  ProcessSafetyDashboardScreen,
  SafetyDashboardScreen,
} from '../../screens/dashboards/DashboardScreens';
import { OpenActionListScreen } from '../../screens/dashboards/OpenActionListScreen';
import { PendingApprovalListScreen } from '../../screens/dashboards/PendingApprovalListScreen';
import type { DashboardRoutes } from '../../types/routes/dashboards';
import type { ScreenMap } from '../screen-map';

export const dashboardScreens: ScreenMap<DashboardRoutes> = {
  SafetyDashboard: { component: SafetyDashboardScreen, titleKey: 'modules.safetyDashboard' },
  ProcessSafetyDashboard: {
    component: ProcessSafetyDashboardScreen,
    titleKey: 'modules.processSafetyDashboard',
  },
  AdminDashboard: { component: AdminDashboardScreen, titleKey: 'modules.adminDashboard' },
  OpenActionList: {
    component: OpenActionListScreen,
    titleKey: 'dashboards.actions.title',
    access: { moduleId: 'actionTracker', permissions: ['dashboards.read'] },
  },
  AttendanceEntryList: {
    component: AttendanceEntryListScreen,
    titleKey: 'dashboards.attendance.title',
    access: { moduleId: 'attendance', permissions: ['admin.manage'] },
  },
  PendingApprovalList: {
    component: PendingApprovalListScreen,
    titleKey: 'dashboards.approvals.title',
    access: { moduleId: 'dashboards', permissions: ['admin.manage'] },
  },
};
