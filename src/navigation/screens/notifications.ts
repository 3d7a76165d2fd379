import { prefetchNotifications } from '../../api/notifications';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { NotificationRoutes } from '../../types/routes/notifications';
import type { ScreenMap } from '../screen-map';

export const notificationScreens: ScreenMap<NotificationRoutes> = {
  Notifications: {
    component: NotificationsScreen,
    titleKey: 'notifications.title',
    prefetch: prefetchNotifications,
  },
};
