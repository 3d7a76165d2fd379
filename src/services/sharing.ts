import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface SharingService {
  shareCsv(fileName: string, content: Uint8Array): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
}

const A4_POINTS = { width: 595, height: 842 };
const MARGIN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

/** Removes the previous export, which may hold private data, and returns the path of the next. */
function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
}

export const sharingService: SharingService = {
  async shareCsv(fileName, content) {
    const file = createExportFile(fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    const file = createExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
