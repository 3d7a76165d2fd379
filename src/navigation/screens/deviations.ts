import type { DeviationRoutes } from '../../types/routes/deviations';
import type { ScreenMap } from '../screen-map';

export const deviationScreens: Partial<ScreenMap<DeviationRoutes>> = {};
