import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { directoryQueryOptions } from '../api/directory';
import { queryClient } from '../api/query-client';
import { hasAccess } from '../features/access';
import { useClockOutReminder } from '../features/clock/use-clock-out-reminder';
import { useReportError } from '../features/error-messages';
import { useLanguageSync } from '../features/language';
import { useNotificationDelivery } from '../features/notifications/use-notification-delivery';
import { useOutboxSync } from '../outbox/use-outbox-sync';
import { useIsOnline } from '../store/connection-store';
import { useUser } from '../store/session-store';
import { getScreenAccess } from './screen-access';
import { screens } from './screens';

const PREFETCH_INTERVAL_MS = 15 * millisecondsInMinute;

/** Keeps what the forms need offline in the cache. */
function useOfflinePrefetch(): void {
  const user = useUser();
  const isOnline = useIsOnline();
  const reportError = useReportError();

  useEffect(() => {
    if (!isOnline) return;
    // One at a time, so that these requests do not compete with the screen's own.
    async function prefetchAll() {
      await queryClient.prefetchQuery(directoryQueryOptions);
      for (const [routeName, { access, prefetch }] of Object.entries(screens)) {
        if (hasAccess(user, getScreenAccess(routeName, access))) await prefetch?.(user);
      }
    }
    prefetchAll().catch(reportError);
    const timer = setInterval(() => prefetchAll().catch(reportError), PREFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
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
