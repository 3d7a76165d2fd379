import { AttendanceScreen } from '../../screens/attendance/AttendanceScreen';
import type { AttendanceRoutes } from '../../types/routes/attendance';
import type { ScreenMap } from '../screen-map';

export const attendanceScreens: Partial<ScreenMap<AttendanceRoutes>> = {
  Attendance: { component: AttendanceScreen, titleKey: 'modules.attendance' },
};
