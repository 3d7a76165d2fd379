import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../App';
import { queryClient } from '../src/api/query-client';
import { deviceServices } from '../src/services/device-services';
import type { Services } from '../src/services/services';
import { browserServices } from './browser/browser-services';
import { FakeMapView } from './fakes/FakeMapView';
import { createFakePushService } from './fakes/push';

const API_PORT = 3000;
const isBrowser = Platform.OS === 'web';

/** The development server runs on the computer that serves this bundle. */
function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  // The acceptance tests serve one build against servers on other ports.
  const testApiUrl = isBrowser && localStorage.getItem('lanyard.apiUrl');
  const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return testApiUrl || `http://${host}:${API_PORT}`;
}

const push = createFakePushService(console.debug);
// In the debugger's console: emitPushMessage({ title: 'Test', body: '', data: {} })
// The screenshot scripts count each screen's requests through queryClient.
Object.assign(globalThis, { emitPushMessage: push.emitMessage, queryClient });

const services: Services = {
  ...(isBrowser ? browserServices : deviceServices),
  apiUrl: getApiUrl(),
  crashReporter: {
    setUser: (user) => console.debug('Crash report user', user),
    captureError: console.error,
  },
  MapView: FakeMapView,
  push,
};

registerRootComponent(() => <App services={services} />);
