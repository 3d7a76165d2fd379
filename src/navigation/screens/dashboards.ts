import type { DashboardRoutes } from '../../types/routes/dashboards';
import type { ScreenMap } from '../screen-map';

export const dashboardScreens: Partial<ScreenMap<DashboardRoutes>> = {};
