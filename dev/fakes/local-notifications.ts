import type { LocalNotification, LocalNotifications } from '../../src/services/local-notifications';

interface FakeLocalNotifications extends LocalNotifications {
  notifications: Map<string, LocalNotification>;
  tapNotification(id: string): void;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const notifications = new Map<string, LocalNotification>();
  const tapHandlers = new Set<(data: Record<string, unknown>) => void>();
  return {
    notifications,
    enable: async () => {},
    isPermitted: async () => true,
    schedule: async (notification) => void notifications.set(notification.id, notification),
    cancel: async (id) => void notifications.delete(id),
    clearAll: async () => notifications.clear(),
    onTap(handler) {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },
    tapNotification: (id) =>
      tapHandlers.forEach((handler) => handler(notifications.get(id)?.data ?? {})),
  };
}
