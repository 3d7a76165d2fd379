import type { IncidentRoutes } from '../../types/routes/incidents';
import type { ScreenMap } from '../screen-map';

export const incidentScreens: Partial<ScreenMap<IncidentRoutes>> = {};
