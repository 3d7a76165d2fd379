import { getDocumentAsync } from 'expo-document-picker';
import type { FormDataFile } from './photo-files';

interface PickedDocument {
  name: string;
  sizeBytes?: number;
  file: FormDataFile;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Providers report many media types for CSV, so any file can be picked and the server checks it.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const { uri, name, size, mimeType = 'application/octet-stream' } = asset;
    return { name, sizeBytes: size, file: { uri, name, type: mimeType } };
  },
};
