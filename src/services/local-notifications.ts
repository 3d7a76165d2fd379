import * as Notifications from 'expo-notifications';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { lightTheme } from '../theme/theme';
import { isPushRequest } from './push';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
  /** Uses the urgent channel on Android, and breaks through Focus on iOS. */
  isUrgent?: boolean;
  /** Omit it to show the notification at once. */
  showAt?: Date;
}

export interface LocalNotifications {
  /** Prepares to show notifications, and asks for permission if the user has not answered yet. */
  enable(): Promise<void>;
  isPermitted(): Promise<boolean>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels scheduled notifications and removes the shown ones. */
  clearAll(): Promise<void>;
  /** Also reports the tap that started the app. Returns a function that removes `handler`. */
  onTap(handler: (data: Record<string, unknown>) => void): () => void;
}

const ROUTINE_CHANNEL_ID = 'alerts';
const URGENT_CHANNEL_ID = 'urgent';
const URGENT_VIBRATION_PATTERN_MS = [0, 800, 200, 800, 200, 800];

/** Android shows its permission prompt only once a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ROUTINE_CHANNEL_ID, {
    name: i18next.t('notifications.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(URGENT_CHANNEL_ID, {
    name: i18next.t('notifications.urgentChannel'),
    importance: Notifications.AndroidImportance.MAX,
    enableVibrate: true,
    vibrationPattern: URGENT_VIBRATION_PATTERN_MS,
  });
}

/** An open app answers a push by fetching and showing the notification itself, so it hides the push. */
async function getForegroundBehavior({ request }: Notifications.Notification) {
  const isShown = !isPushRequest(request);
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

export const localNotifications: LocalNotifications = {
  async enable() {
    Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
    await createAndroidChannels();
    await Notifications.requestPermissionsAsync();
  },
  isPermitted: async () => (await Notifications.getPermissionsAsync()).granted,
  async schedule({ id, title, body, data, isUrgent, showAt }) {
    const channelId = isUrgent ? URGENT_CHANNEL_ID : ROUTINE_CHANNEL_ID;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: true,
        ...(isUrgent && {
          subtitle: i18next.t('notifications.urgent'),
          color: lightTheme.colors.urgent,
          interruptionLevel: 'timeSensitive',
        }),
      },
      trigger: showAt
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: showAt, channelId }
        : { channelId },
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
