import type { MusterRoutes } from '../../types/routes/muster';
import type { ScreenMap } from '../screen-map';

export const musterScreens: Partial<ScreenMap<MusterRoutes>> = {};
