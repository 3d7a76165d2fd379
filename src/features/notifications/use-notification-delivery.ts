import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import { registerPushToken } from '../../api/generated';
import { RecordType } from '../../api/generated/lanyard.schemas';
import { refreshQueries } from '../../api/query-client';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../store/connection-store';
import { notificationStore } from '../../store/notification-store';
import { settingsStore } from '../../store/settings-store';
import { useReportError } from '../error-messages';
import { fetchNewNotifications } from './fetch-notifications';
import { useOpenNotification } from './use-open-notification';

const POLL_INTERVAL_MS = 30_000;

const NotificationDataSchema = z.object({
  notificationId: z.string(),
  recordType: z.enum(RecordType),
  recordId: z.string(),
});

/** Nothing waits for this: a build without a push provider never returns a token. */
function usePushRegistration(): void {
  const { push, localNotifications } = useServices();
  const reportError = useReportError();
  const isOnline = useIsOnline();
  const mutedKinds = settingsStore.useStore((state) => state.mutedNotificationKinds);

  useEffect(
    () => void localNotifications.enable().catch(reportError),
    [localNotifications, reportError],
  );

  useEffect(() => {
    if (!isOnline) return;
    const setReceivesPush = (receivesPush: boolean) =>
      notificationStore.update(() => ({ receivesPush }));
    push
      .register()
      .then(
        async (token) =>
          setReceivesPush((await registerPushToken({ token, mutedKinds })).isRelayConfigured),
        // Without a provider, the background task shows the alerts.
        () => setReceivesPush(false),
      )
      .catch(reportError);
  }, [push, mutedKinds, isOnline, reportError]);
}

function useNotificationPolling(): void {
  const services = useServices();
  const reportError = useReportError();

  useEffect(() => {
    async function pollNotifications(showsAlerts: boolean) {
      if ((await fetchNewNotifications(services, { showsAlerts })) > 0) await refreshQueries();
    }
    const pollWithAlerts = () => void pollNotifications(true).catch(reportError);
    // What arrived while the app was away shows on the bell, and a push may have announced it.
    const catchUp = () => void pollNotifications(false).catch(reportError);

    catchUp();
    const timer = setInterval(pollWithAlerts, POLL_INTERVAL_MS);
    const removePushHandler = services.push.onMessage(pollWithAlerts);
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && catchUp(),
    );
    return () => {
      clearInterval(timer);
      removePushHandler();
      subscription.remove();
    };
  }, [services, reportError]);
}

function useNotificationTaps(): void {
  const { localNotifications } = useServices();
  const navigation = useNavigation();
  const openNotification = useOpenNotification();

  const openTarget = useEffectEvent((data: Record<string, unknown>) => {
    if (data.module === 'attendance') return navigation.navigate('Attendance');
    if (data.module === 'unsentItems') return navigation.navigate('UnsentItems');
    const target = NotificationDataSchema.safeParse(data).data;
    if (!target) return navigation.navigate('Notifications');
    openNotification({ ...target, id: target.notificationId, read: false });
  });
  useEffect(() => localNotifications.onTap((data) => openTarget(data)), [localNotifications]);
}

export function useNotificationDelivery(): void {
  usePushRegistration();
  useNotificationPolling();
  useNotificationTaps();
}
