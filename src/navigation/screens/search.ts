import { SearchScreen } from '../../screens/search/SearchScreen';
import type { SearchRoutes } from '../../types/routes/search';
import type { ScreenMap } from '../screen-map';

export const searchScreens: ScreenMap<SearchRoutes> = {
  Search: { component: SearchScreen, titleKey: 'common.search' },
};
