import DateTimePicker from '@react-native-community/datetimepicker';
import * as Sentry from '@sentry/react-native';
import { render } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import { Camera } from 'expo-camera';
import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { Alert } from 'react-native';
import '../i18n';
import { defineBackgroundTask } from './background-task';
import { cameraService } from './camera';
import { createSentryCrashReporter } from './crash-reporter';
import { NativeDatePicker } from './date-picker';
import { dialogService } from './dialogs';
import { documentPicker } from './document-picker';
import { localNotifications } from './local-notifications';
import { locationService } from './location';
import { devicePushService } from './push';
import { tokenStorage } from './token-storage';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  setTag: jest.fn(),
}));
jest.mock('expo-background-task');
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock('expo-secure-store');
jest.mock('expo-task-manager');

describe('locationService', () => {
  it.each([
    [false, true, 'switchedOff'],
    [true, false, 'denied'],
    [true, true, 'granted'],
  ])('with services on %s and permission %s returns %s', async (isEnabled, granted, expected) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

    expect(await locationService.requestAccess()).toBe(expected);
  });

  it('passes on the accuracy and the mocked flag', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 10, longitude: 76, accuracy: 12 },
      mocked: true,
    });

    expect(await locationService.getPosition()).toEqual({
      lat: 10,
      lng: 76,
      accuracyM: 12,
      mocked: true,
    });
  });
});

describe('tokenStorage', () => {
  it('keeps the token on this device, readable while it is locked', async () => {
    await tokenStorage.writeToken('token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('lanyard.sessionToken', 'token', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('cameraService', () => {
  it('reports a denied permission', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await cameraService.requestPermission()).toBe(false);
  });

  it.each([
    [null, []],
    [
      [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }],
      ['a', 'b'],
    ],
  ])('returns at most maxCount of the gallery assets %j', async (assets, expected) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });

    expect(await cameraService.pickFromGallery(2)).toEqual(expected);
  });
});

describe('documentPicker', () => {
  it('gives a file without a media type one that FormData accepts', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({
      assets: [{ uri: 'file:///a.csv', name: 'a.csv' }],
    });

    expect((await documentPicker.pickDocument()).file).toEqual({
      uri: 'file:///a.csv',
      name: 'a.csv',
      type: 'application/octet-stream',
    });
  });
});

describe('dialogService', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s as %s', async (buttonText, expected) => {
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((_title, _message, buttons) =>
        buttons.find(({ text }) => text === buttonText).onPress(),
      );

    expect(await dialogService.confirm({ title: 'Delete?', confirmLabel: 'Delete' })).toBe(
      expected,
    );
  });
});

describe('NativeDatePicker', () => {
  it.each([
    ['date', '2027-01-30'],
    ['time', '23:45'],
  ])("returns the %s that it was given, whatever the phone's timezone", async (mode, value) => {
    const onChange = jest.fn();
    await render(
      <NativeDatePicker mode={mode} value={value} onChange={onChange} onClose={() => {}} />,
    );
    const [pickerProps] = DateTimePicker.mock.lastCall;

    pickerProps.onValueChange({}, pickerProps.value);

    expect(onChange).toHaveBeenCalledWith(value);
  });
});

describe('localNotifications', () => {
  it('schedules a reminder under its id for its time', async () => {
    const showAt = new Date('2027-03-01T14:00:00Z');

    await localNotifications.schedule({
      id: 'reminder',
      title: 'Clock out',
      body: '',
      data: {},
      showAt,
    });

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'reminder',
      trigger: { type: 'date', date: showAt },
    });
  });

  it('shows an urgent notification on its own channel, as time-sensitive', async () => {
    await localNotifications.schedule({ id: 'a', title: '', body: '', data: {}, isUrgent: true });

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      content: { interruptionLevel: 'timeSensitive' },
      trigger: { channelId: 'urgent' },
    });
  });

  it('reports the tap that started the app, and clears it', () => {
    const handler = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data: { recordId: 'task-1' } } } },
    });

    localNotifications.onTap(handler);

    expect(handler).toHaveBeenCalledWith({ recordId: 'task-1' });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('devicePushService', () => {
  it('passes on remote notifications and ignores local ones', () => {
    const handler = jest.fn();
    devicePushService.onMessage(handler);
    const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

    listener({ request: { trigger: null, content: { title: 'Local' } } });
    listener({ request: { trigger: { type: 'push' }, content: { title: 'Remote' } } });

    expect(handler.mock.calls).toEqual([[{ title: 'Remote', body: '', data: {} }]]);
  });
});

describe('defineBackgroundTask', () => {
  it('reports a failed run to the system and to the crash reporter', async () => {
    const error = new Error('Storage is locked');
    const crashReporter = { captureError: jest.fn() };
    BackgroundTask.registerTaskAsync.mockResolvedValue();
    defineBackgroundTask(() => Promise.reject(error), crashReporter);

    const result = await TaskManager.defineTask.mock.lastCall[1]();

    expect(result).toBe(BackgroundTask.BackgroundTaskResult.Failed);
    expect(crashReporter.captureError).toHaveBeenCalledWith(error);
  });
});

describe('createSentryCrashReporter', () => {
  it('is disabled without a DSN', () => {
    createSentryCrashReporter(undefined);

    expect(Sentry.init.mock.lastCall[0].enabled).toBe(false);
  });

  it('tags events with the user id and organization id only', () => {
    createSentryCrashReporter('https://key@sentry.invalid/1').setUser({
      id: 'user-1',
      orgId: 'organization-1',
      displayName: 'Sam',
    });

    expect(Sentry.setUser).toHaveBeenLastCalledWith({ id: 'user-1' });
    expect(Sentry.setTag).toHaveBeenLastCalledWith('orgId', 'organization-1');
  });
});
