import type { SearchRoutes } from '../../types/routes/search';
import type { ScreenMap } from '../screen-map';

export const searchScreens: Partial<ScreenMap<SearchRoutes>> = {};
