import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { runBackgroundSync } from './src/features/notifications/background-sync';
import { defineBackgroundTask } from './src/services/background-task';
import { createSentryCrashReporter } from './src/services/crash-reporter';
import { deviceServices } from './src/services/device-services';
import { createMapboxView } from './src/services/map-view';
import { devicePushService } from './src/services/push';
import type { Services } from './src/services/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services: Services = {
  ...deviceServices,
  apiUrl: apiUrl.replace(/\/$/, ''),
  crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  MapView: createMapboxView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  push: devicePushService,
};

defineBackgroundTask(() => runBackgroundSync(services), services.crashReporter);

registerRootComponent(() => createElement(App, { services }));
