import type { PhotoFiles } from '../services/photo-files';
import { draftStore } from '../store/draft-store';
import { outboxStore } from '../store/outbox-store';

/** Deletes the files of those `photoIds` that no user's draft or outbox item mentions. */
export function deleteUnreferencedPhotos(photoFiles: PhotoFiles, photoIds: string[]): void {
  if (photoIds.length === 0) return;
  const storedText = JSON.stringify([
    draftStore.useStore.getState(),
    outboxStore.useStore.getState(),
  ]);
  for (const photoId of photoIds) {
    if (!storedText.includes(photoId)) photoFiles.deletePhoto(photoId);
  }
}
