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

export const devicePushService: PushService = {
  register: async () => String((await Notifications.getDevicePushTokenAsync()).data),
  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      const { trigger, content } = request;
      if (!trigger || !('type' in trigger) || trigger.type !== 'push') return;
      handler({ title: content.title ?? '', body: content.body ?? '', data: content.data ?? {} });
    });
    return () => subscription.remove();
  },
};
