import * as Notifications from 'expo-notifications';

export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface PushService {
  /** Returns the device token. It rejects or never settles on a build without a push provider. */
  register(): Promise<string>;
  /** Returns a function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

export function isPushRequest({ trigger }: Notifications.NotificationRequest): boolean {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

export const devicePushService: PushService = {
  register: async () => String((await Notifications.getDevicePushTokenAsync()).data),
  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      if (!isPushRequest(request)) return;
      const { content } = request;
      handler({ title: content.title ?? '', body: content.body ?? '', data: content.data ?? {} });
    });
    return () => subscription.remove();
  },
};
