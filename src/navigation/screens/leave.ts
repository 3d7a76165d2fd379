import type { LeaveRoutes } from '../../types/routes/leave';
import type { ScreenMap } from '../screen-map';

export const leaveScreens: Partial<ScreenMap<LeaveRoutes>> = {};
