import type { RosterRoutes } from '../../types/routes/roster';
import type { ScreenMap } from '../screen-map';

export const rosterScreens: Partial<ScreenMap<RosterRoutes>> = {};
