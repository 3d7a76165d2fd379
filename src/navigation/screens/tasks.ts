import type { TaskRoutes } from '../../types/routes/tasks';
import type { ScreenMap } from '../screen-map';

export const taskScreens: Partial<ScreenMap<TaskRoutes>> = {};
