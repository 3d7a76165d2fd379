import { prefetchAttendanceHistory } from '../../api/attendance';
import { addMonths, getCurrentMonth } from '../../features/calendar/calendar-dates';
import type { AccessRule } from '../../modules';
import { AttendanceDayScreen } from '../../screens/attendance/AttendanceDayScreen';
import { AttendanceHistoryScreen } from '../../screens/attendance/AttendanceHistoryScreen';
import { AttendanceRecordScreen } from '../../screens/attendance/AttendanceRecordScreen';
import { AttendanceScreen } from '../../screens/attendance/AttendanceScreen';
import { CrewClockScreen } from '../../screens/attendance/CrewClockScreen';
import { CrewResultScreen } from '../../screens/attendance/CrewResultScreen';
import { RegularizationDetailScreen } from '../../screens/attendance/RegularizationDetailScreen';
import { RegularizationFormScreen } from '../../screens/attendance/RegularizationFormScreen';
import { RegularizationListScreen } from '../../screens/attendance/RegularizationListScreen';
import { TeamDayScreen } from '../../screens/attendance/TeamDayScreen';
import type { AttendanceRoutes } from '../../types/routes/attendance';
import type { ScreenMap } from '../screen-map';

const detailAccess: AccessRule = { moduleId: 'attendance' };
const requesterAccess: AccessRule = { ...detailAccess, permissions: ['regularizations.request'] };
const supervisorAccess: AccessRule = { ...detailAccess, permissions: ['attendance.supervise'] };

export const attendanceScreens: ScreenMap<AttendanceRoutes> = {
  Attendance: {
    component: AttendanceScreen,
    titleKey: 'modules.attendance',
    // The days that can be regularized reach into the previous month.
    async prefetch({ organization }) {
      const month = getCurrentMonth(organization.timezone);
      await prefetchAttendanceHistory(month);
      await prefetchAttendanceHistory(addMonths(month, -1));
    },
  },
  AttendanceDay: {
    component: AttendanceDayScreen,
    titleKey: 'modules.attendance',
    access: detailAccess,
  },
  AttendanceHistory: {
    component: AttendanceHistoryScreen,
    titleKey: 'modules.attendance',
    access: detailAccess,
  },
  AttendanceRecord: {
    component: AttendanceRecordScreen,
    titleKey: 'attendance.record.title',
    access: detailAccess,
  },
  CrewClock: {
    component: CrewClockScreen,
    titleKey: 'attendance.crew.title',
    access: supervisorAccess,
  },
  CrewResult: {
    component: CrewResultScreen,
    titleKey: 'attendance.crew.title',
    access: detailAccess,
  },
  RegularizationDetail: {
    component: RegularizationDetailScreen,
    titleKey: 'attendance.regularization.title',
    access: detailAccess,
  },
  RegularizationForm: {
    component: RegularizationFormScreen,
    titleKey: 'attendance.regularization.formTitle',
    access: requesterAccess,
  },
  RegularizationList: {
    component: RegularizationListScreen,
    titleKey: 'attendance.regularization.listTitle',
    access: requesterAccess,
  },
  TeamDay: {
    component: TeamDayScreen,
    titleKey: 'attendance.team.title',
    access: supervisorAccess,
  },
};
