import { fromByteArray } from 'base64-js';
import { useTokenStore } from '../store/session-store';
import { httpClient, sendRequest } from './client';

export type PhotoSize = 'thumbnail' | 'full';

/** An image source for a stored photo, which the image loader fetches with the session's token. */
export function getPhotoSource(photoId: string, size: PhotoSize) {
  return {
    uri: httpClient.getUri({ url: `/uploads/${photoId}`, params: { size } }),
    headers: { Authorization: `Bearer ${useTokenStore.getState().token}` },
  };
}

export async function fetchPhotoDataUri(photoId: string): Promise<string> {
  const content = await sendRequest<ArrayBuffer>(
    { method: 'GET', url: `/uploads/${photoId}`, params: { size: 'full' } },
    { responseType: 'arraybuffer' },
  );
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(content))}`;
}
