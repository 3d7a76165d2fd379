import { cameraService } from './camera';
import { NativeDatePicker } from './date-picker';
import { dialogService } from './dialogs';
import { documentPicker } from './document-picker';
import { fileStorage } from './file-storage';
import { localNotifications } from './local-notifications';
import { locationService } from './location';
import { photoFiles } from './photo-files';
import type { Services } from './services';
import { sharingService } from './sharing';
import { tokenStorage } from './token-storage';

/** The real adapters that need no account, key or custom native build. */
export const deviceServices = {
  camera: cameraService,
  DatePicker: NativeDatePicker,
  dialogs: dialogService,
  documentPicker,
  fileStorage,
  localNotifications,
  location: locationService,
  photoFiles,
  sharing: sharingService,
  tokenStorage,
} satisfies Partial<Services>;
