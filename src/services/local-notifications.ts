import * as Notifications from 'expo-notifications';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
  /** Omit it to show the notification at once. */
  showAt?: Date;
}

export interface LocalNotifications {
  requestPermission(): Promise<boolean>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels scheduled notifications and removes the shown ones. */
  clearAll(): Promise<void>;
  /** Also reports the tap that started the app. Returns a function that removes `handler`. */
  onTap(handler: (data: Record<string, unknown>) => void): () => void;
}

export const localNotifications: LocalNotifications = {
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
  async schedule({ id, title, body, data, showAt }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: showAt
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: showAt }
        : null,
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onTap(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data ?? {});
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
