import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '../src/api/query-client';
import { useToastStore } from '../src/components/Toast';
import { chatStore } from '../src/store/chat-store';
import { useConnectionStore } from '../src/store/connection-store';
import { crewResultStore } from '../src/store/crew-result-store';
import { draftStore } from '../src/store/draft-store';
import { notificationStore } from '../src/store/notification-store';
import { outboxStore } from '../src/store/outbox-store';
import { sessionStore, useOneTimePasswordStore, useTokenStore } from '../src/store/session-store';
import { settingsStore } from '../src/store/settings-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// Testing Library would count an icon's hidden glyph as part of its button's accessible name.
jest.mock('@expo/vector-icons/Ionicons', () => Object.assign(() => null, { font: {} }));

// The package's own jestSetup is broken in this version. These are the measurements that it mocks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const stores = [
  ...[
    chatStore,
    crewResultStore,
    draftStore,
    notificationStore,
    outboxStore,
    sessionStore,
    settingsStore,
  ].map((store) => store.useStore),
  useConnectionStore,
  useOneTimePasswordStore,
  useToastStore,
  useTokenStore,
];

// Fake timers keep the cache's long timers from outliving a test, and let a test skip a timeout.
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T09:15:00+05:30') });
  queryClient.clear();
  stores.forEach((store) => store.setState(store.getInitialState(), true));
  await AsyncStorage.clear();
});
