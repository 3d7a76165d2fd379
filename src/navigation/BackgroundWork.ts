import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useRef } from 'react';
import { directoryQueryOptions } from '../api/directory';
import { queryClient } from '../api/query-client';
import { hasAccess } from '../features/access';
import { useClockOutReminder } from '../features/clock/use-clock-out-reminder';
import { useReportError } from '../features/error-messages';
import { useNotificationDelivery } from '../features/notifications/use-notification-delivery';
import { useLanguageSync } from '../features/use-language-sync';
import { useOutboxSync } from '../outbox/use-outbox-sync';
import { useIsOnline } from '../store/connection-store';
import { useUser } from '../store/session-store';
import { getScreenAccess } from './screen-access';
import { screens } from './screens';

const PREFETCH_INTERVAL_MS = 15 * millisecondsInMinute;
/**
 * Every reconnect refetches the queries on screen. If one of those keeps failing, a prefetch that
 * succeeds beside it counts as another reconnect, so the prefetch waits until the connection holds.
 */
const RECONNECT_DELAY_MS = 3000;

/** Keeps what the forms need offline in the cache. */
function useOfflinePrefetch(): void {
  const user = useUser();
  const isOnline = useIsOnline();
  const reportError = useReportError();
  const wasOfflineRef = useRef(false);

  useEffect(() => {
    if (!isOnline) {
      wasOfflineRef.current = true;
      return;
    }
    let isCancelled = false;
    // One at a time, so that these requests do not compete with the screen's own.
    async function prefetchAll() {
      await queryClient.prefetchQuery(directoryQueryOptions);
      for (const [routeName, { access, prefetch }] of Object.entries(screens)) {
        if (isCancelled) return;
        if (hasAccess(user, getScreenAccess(routeName, access))) await prefetch?.(user);
      }
    }
    const startPrefetch = () => prefetchAll().catch(reportError);
    const startTimer = setTimeout(startPrefetch, wasOfflineRef.current ? RECONNECT_DELAY_MS : 0);
    const repeatTimer = setInterval(startPrefetch, PREFETCH_INTERVAL_MS);
    return () => {
      isCancelled = true;
      clearTimeout(startTimer);
      clearInterval(repeatTimer);
    };
  }, [user, isOnline, reportError]);
}

/** What runs for as long as a user is signed in. It is a component so that its renders affect no screen. */
export function BackgroundWork() {
  useOutboxSync();
  useOfflinePrefetch();
  useNotificationDelivery();
  useClockOutReminder();
  useLanguageSync();
  return null;
}
