import { leaveOverviewQueryOptions, prefetchOwnLeaveRequests } from '../../api/leave';
import { queryClient } from '../../api/query-client';
import { appModules } from '../../modules';
import { LeaveDetailScreen } from '../../screens/leave/LeaveDetailScreen';
import { LeaveFormScreen } from '../../screens/leave/LeaveFormScreen';
import { LeaveHistoryScreen } from '../../screens/leave/LeaveHistoryScreen';
import { LeaveScreen } from '../../screens/leave/LeaveScreen';
import type { LeaveRoutes } from '../../types/routes/leave';
import type { ScreenMap } from '../screen-map';

export const leaveScreens: ScreenMap<LeaveRoutes> = {
  Leave: { component: LeaveScreen, titleKey: 'modules.leave', prefetch: prefetchOwnLeaveRequests },
  LeaveDetail: {
    component: LeaveDetailScreen,
    titleKey: 'leave.requestTitle',
    access: { moduleId: 'leave' },
  },
  LeaveForm: {
    component: LeaveFormScreen,
    titleKey: 'leave.request',
    access: appModules.leave,
    prefetch: () => queryClient.prefetchQuery(leaveOverviewQueryOptions),
  },
  LeaveHistory: {
    component: LeaveHistoryScreen,
    titleKey: 'leave.historyTitle',
    access: appModules.leave,
  },
};
