import { File, Paths } from 'expo-file-system';

/** Text files for values that are too large for AsyncStorage. */
export interface FileStorage {
  readText(fileName: string): Promise<string | null>;
  writeText(fileName: string, text: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export const fileStorage: FileStorage = {
  async readText(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.text() : null;
  },
  async writeText(fileName, text) {
    // A process that is killed during the write leaves the previous file intact.
    const temporaryFile = new File(Paths.document, `${fileName}.tmp`);
    temporaryFile.write(text);
    temporaryFile.moveSync(new File(Paths.document, fileName), { overwrite: true });
  },
  async deleteFile(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },
};
