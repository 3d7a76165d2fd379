import type { JhaRoutes } from '../../types/routes/jhas';
import type { ScreenMap } from '../screen-map';

export const jhaScreens: Partial<ScreenMap<JhaRoutes>> = {};
