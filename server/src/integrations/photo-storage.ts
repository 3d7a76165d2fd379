import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Stores files by a relative `key` that the server builds from validated ids. */
export interface PhotoStorage {
  writeFile(key: string, content: Uint8Array): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  deleteFile(key: string): Promise<void>;
}

export function createDirectoryPhotoStorage(uploadDirectory: string): PhotoStorage {
  return {
    async writeFile(key, content) {
      const filePath = path.join(uploadDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, filePath);
      // The time of an upload could identify an anonymous reporter, so no file keeps it.
      await utimes(filePath, 0, 0);
      await utimes(path.dirname(filePath), 0, 0);
    },
    readFile: (key) => readFile(path.join(uploadDirectory, key)),
    deleteFile: (key) => rm(path.join(uploadDirectory, key), { force: true }),
  };
}
