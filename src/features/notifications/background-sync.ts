import { isRequestError } from '../../api/errors';
import { sendOutbox } from '../../outbox/outbox';
import type { Services } from '../../services/services';
import { notificationStore } from '../../store/notification-store';
import { useTokenStore } from '../../store/session-store';
import { loadStoredState } from '../load-stored-state';
import { fetchNewNotifications } from './fetch-notifications';

/** What the background task does while the app is closed. A failed request waits for the next run. */
export async function runBackgroundSync(services: Services): Promise<void> {
  await Promise.all([loadStoredState(services), notificationStore.load()]);
  if (!useTokenStore.getState().token) return;
  try {
    await fetchNewNotifications(services, {
      showsAlerts: !notificationStore.useStore.getState().receivesPush,
    });
  } catch (error) {
    if (!isRequestError(error)) throw error;
  }
  await sendOutbox(services, { ignoresBackoff: true });
}
