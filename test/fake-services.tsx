import { useEffect, useImperativeHandle } from 'react';
import { TextInput } from 'react-native';
import { createFakeLocalNotifications } from '../dev/fakes/local-notifications';
import { createFakePushService } from '../dev/fakes/push';
import { SITE } from '../dev/in-memory-server/account';

function FakeCameraPreview({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///camera.jpg' }));
  useEffect(() => onReady?.(), [onReady]);
  return null;
}

function FakeDatePicker({ label, value, onChange }) {
  return <TextInput aria-label={`${label} picker`} value={value} onChangeText={onChange} />;
}

/** A phone at the centre of the site that grants every permission and confirms every dialog. */
export function createFakeServices(overrides = {}) {
  const files = new Map();
  const photos = new Map();
  let token = null;
  return {
    apiUrl: 'http://127.0.0.1',
    camera: {
      requestPermission: async () => true,
      pickFromGallery: async () => ['file:///gallery.jpg'],
      Preview: FakeCameraPreview,
    },
    crashReporter: { setUser: jest.fn(), captureError: jest.fn() },
    DatePicker: FakeDatePicker,
    dialogs: { confirm: jest.fn(async () => true) },
    documentPicker: { pickDocument: async () => null },
    fileStorage: {
      readText: async (fileName) => files.get(fileName) ?? null,
      writeText: async (fileName, text) => void files.set(fileName, text),
      deleteFile: async (fileName) => void files.delete(fileName),
    },
    localNotifications: createFakeLocalNotifications(),
    location: {
      requestAccess: async () => 'granted',
      getPosition: async () => ({ lat: SITE.lat, lng: SITE.lng, accuracyM: 8, mocked: false }),
    },
    MapView: null,
    photoFiles: {
      storePhoto: async (photoId, sourceUri) => void photos.set(photoId, sourceUri),
      getPhotoUri: (photoId) => photos.get(photoId) ?? null,
      readUploadFile: async () => new Blob(['photo']),
      listPhotoIds: () => [...photos.keys()],
      deletePhoto: (photoId) => photos.delete(photoId),
    },
    push: createFakePushService(jest.fn()),
    sharing: { shareCsv: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    tokenStorage: {
      readToken: async () => token,
      writeToken: async (newToken) => void (token = newToken),
      deleteToken: async () => void (token = null),
    },
    ...overrides,
  };
}
