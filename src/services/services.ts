import { createContext, use, type ComponentType } from 'react';
import type { CameraService } from './camera';
import type { CrashReporter } from './crash-reporter';
import type { DatePickerProps } from './date-picker';
import type { DialogService } from './dialogs';
import type { DocumentPicker } from './document-picker';
import type { FileStorage } from './file-storage';
import type { LocalNotifications } from './local-notifications';
import type { LocationService } from './location';
import type { MapViewProps } from './map-view';
import type { PhotoFiles } from './photo-files';
import type { PushService } from './push';
import type { SharingService } from './sharing';
import type { TokenStorage } from './token-storage';

/** Everything that depends on the device or the deployment. An entry point hands it to `App`. */
export interface Services {
  apiUrl: string;
  camera: CameraService;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  dialogs: DialogService;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  localNotifications: LocalNotifications;
  location: LocationService;
  /** Null when no map token is configured. */
  MapView: ComponentType<MapViewProps> | null;
  photoFiles: PhotoFiles;
  push: PushService;
  sharing: SharingService;
  tokenStorage: TokenStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
