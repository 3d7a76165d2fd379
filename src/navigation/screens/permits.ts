import type { PermitRoutes } from '../../types/routes/permits';
import type { ScreenMap } from '../screen-map';

export const permitScreens: Partial<ScreenMap<PermitRoutes>> = {};
