import type { ManpowerRoutes } from '../../types/routes/manpower';
import type { ScreenMap } from '../screen-map';

export const manpowerScreens: Partial<ScreenMap<ManpowerRoutes>> = {};
