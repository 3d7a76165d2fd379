import type { AdminRoutes } from '../../types/routes/admin';
import type { ScreenMap } from '../screen-map';

export const adminScreens: Partial<ScreenMap<AdminRoutes>> = {};
