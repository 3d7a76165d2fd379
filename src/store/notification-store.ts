import { createPersistedStore } from './persisted-store';

interface NotificationState {
  /** The last notifications that this phone has fetched for `userId`. */
  cursor: { userId: string; afterId?: string; seenIds?: string[] } | null;
  /** The server pushes to this phone, so the background task shows nothing itself. */
  receivesPush: boolean;
}

export const notificationStore = createPersistedStore<NotificationState>('notifications', {
  cursor: null,
  receivesPush: false,
});
