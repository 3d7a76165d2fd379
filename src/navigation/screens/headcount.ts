import type { HeadcountRoutes } from '../../types/routes/headcount';
import type { ScreenMap } from '../screen-map';

export const headcountScreens: Partial<ScreenMap<HeadcountRoutes>> = {};
