import type { NotificationRoutes } from '../../types/routes/notifications';
import type { ScreenMap } from '../screen-map';

export const notificationScreens: Partial<ScreenMap<NotificationRoutes>> = {};
