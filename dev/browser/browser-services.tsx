import type { DatePickerProps } from '../../src/services/date-picker';
import type { deviceServices } from '../../src/services/device-services';
import type { LocationService } from '../../src/services/location';
import type { Services } from '../../src/services/services';
import { createFakeLocalNotifications } from '../fakes/local-notifications';
import { browserCamera } from './camera';
import { browserPhotoFiles, downloadFile, pickFiles } from './files';

const TOKEN_KEY = 'lanyard.token';

const browserLocation: LocationService = {
  async requestAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'denied' ? 'denied' : 'granted';
  },
  getPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            mocked: false,
          }),
        reject,
      );
    }),
};

function BrowserDatePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps) {
  return (
    <input
      aria-label={label}
      type={mode}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      style={{ padding: 12, fontSize: 16 }}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}

/** Stand-ins for the device, so that the browser preview can be used and tested. */
export const browserServices: Pick<Services, keyof typeof deviceServices> = {
  camera: browserCamera,
  DatePicker: BrowserDatePicker,
  dialogs: { confirm: async ({ title, message = '' }) => window.confirm(`${title}\n${message}`) },
  documentPicker: {
    async pickDocument() {
      const [file] = await pickFiles('', false);
      return file ? { name: file.name, sizeBytes: file.size, file } : null;
    },
  },
  fileStorage: {
    readText: async (fileName) => localStorage.getItem(fileName),
    writeText: async (fileName, text) => localStorage.setItem(fileName, text),
    deleteFile: async (fileName) => localStorage.removeItem(fileName),
  },
  localNotifications: createFakeLocalNotifications(),
  location: browserLocation,
  photoFiles: browserPhotoFiles,
  sharing: {
    shareCsv: async (fileName, content) => downloadFile(fileName, new Uint8Array(content)),
    // A browser cannot print to a file, so it gets the HTML that a phone would print.
    sharePdf: async (fileName, html) => downloadFile(`${fileName}.html`, html),
  },
  tokenStorage: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
};
