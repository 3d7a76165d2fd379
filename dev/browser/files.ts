import type { PhotoFiles } from '../../src/services/photo-files';

const PHOTO_KEY_PREFIX = 'lanyard.photo.';
/** Smaller than on a phone, because localStorage holds about 5 MB. */
const MAX_PHOTO_WIDTH_PX = 800;

export function pickFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export function downloadFile(fileName: string, content: BlobPart): void {
  const href = URL.createObjectURL(new Blob([content]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export const browserPhotoFiles: PhotoFiles = {
  async storePhoto(photoId, sourceUri) {
    const image = await createImageBitmap(await (await fetch(sourceUri)).blob());
    const width = Math.min(image.width, MAX_PHOTO_WIDTH_PX);
    const height = Math.round((image.height * width) / image.width);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
    localStorage.setItem(PHOTO_KEY_PREFIX + photoId, canvas.toDataURL('image/jpeg', 0.7));
  },
  getPhotoUri: (photoId) => localStorage.getItem(PHOTO_KEY_PREFIX + photoId),
  readUploadFile: async (photoId) =>
    (await fetch(localStorage.getItem(PHOTO_KEY_PREFIX + photoId) ?? '')).blob(),
  listPhotoIds: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PHOTO_KEY_PREFIX))
      .map((key) => key.slice(PHOTO_KEY_PREFIX.length)),
  deletePhoto: (photoId) => localStorage.removeItem(PHOTO_KEY_PREFIX + photoId),
};
