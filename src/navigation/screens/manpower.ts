import { ManpowerScreen } from '../../screens/manpower/ManpowerScreen';
import type { ManpowerRoutes } from '../../types/routes/manpower';
import type { ScreenMap } from '../screen-map';

export const manpowerScreens: ScreenMap<ManpowerRoutes> = {
  Manpower: { component: ManpowerScreen, titleKey: 'modules.manpower' },
};
