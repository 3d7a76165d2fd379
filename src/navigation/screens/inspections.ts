import type { InspectionRoutes } from '../../types/routes/inspections';
import type { ScreenMap } from '../screen-map';

export const inspectionScreens: Partial<ScreenMap<InspectionRoutes>> = {};
