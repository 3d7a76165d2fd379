import type { ScaffoldRoutes } from '../../types/routes/scaffolds';
import type { ScreenMap } from '../screen-map';

export const scaffoldScreens: Partial<ScreenMap<ScaffoldRoutes>> = {};
