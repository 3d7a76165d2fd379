import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { isRequestError } from '../api/errors';
import { getHealth } from '../api/generated';
import { refreshQueries } from '../api/query-client';
import { useServices } from '../services/services';
import { useConnectionStore } from '../store/connection-store';
import { sendOutbox } from './outbox';

const SYNC_INTERVAL_MS = 5000;

let isProbing = false;

/** The request's outcome updates the connection store, which is all that the caller needs. */
async function probeServer(): Promise<void> {
  if (isProbing) return;
  isProbing = true;
  try {
    await getHealth();
  } catch (error) {
    if (!isRequestError(error)) throw error;
  } finally {
    isProbing = false;
  }
}

/** Sends the outbox at sign-in, on reconnect, on foreground and on a timer. */
export function useOutboxSync(): void {
  const services = useServices();

  // Throttled, because one route that never answers makes the connection state alternate.
  const catchUp = useThrottledCallback(() => {
    sendOutbox(services, { ignoresBackoff: true }).catch(services.crashReporter.captureError);
    void refreshQueries();
  }, SYNC_INTERVAL_MS);

  useEffect(() => {
    const reportError = services.crashReporter.captureError;
    const send = (ignoresBackoff: boolean) =>
      sendOutbox(services, { ignoresBackoff }).catch(reportError);
    void send(true);

    const timer = setInterval(() => {
      if (useConnectionStore.getState().isOnline) void send(false);
      else probeServer().catch(reportError);
    }, SYNC_INTERVAL_MS);

    const unsubscribeFromConnection = useConnectionStore.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) catchUp();
    });

    // NetInfo's default probe goes to Google.
    NetInfo.configure({
      reachabilityUrl: `${services.apiUrl}/health`,
      reachabilityTest: async (response) => response.status === 200,
    });
    const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) useConnectionStore.setState({ isOnline: false });
      else if (!useConnectionStore.getState().isOnline) probeServer().catch(reportError);
    });

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') void send(true);
    });

    return () => {
      clearInterval(timer);
      unsubscribeFromConnection();
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  }, [services, catchUp]);
}
