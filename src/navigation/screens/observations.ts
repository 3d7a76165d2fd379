import type { ObservationRoutes } from '../../types/routes/observations';
import type { ScreenMap } from '../screen-map';

export const observationScreens: Partial<ScreenMap<ObservationRoutes>> = {};
