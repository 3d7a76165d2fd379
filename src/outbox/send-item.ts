import type { RequestOptions } from '../api/client';
import { ApiError, hasErrorCode, isRequestError } from '../api/errors';
import * as generatedApi from '../api/generated';
import type { OperationName } from '../api/operations';
import { queryClient, refreshQueries } from '../api/query-client';
import type { Services } from '../services/services';
import { deleteOutboxItem, updateOutboxItem, type OutboxItem } from '../store/outbox-store';
import { getCurrentUser } from '../store/session-store';
import { deleteUnreferencedPhotos } from './photo-cleanup';

export type SendOutcome<Result = unknown> =
  | { status: 'sent'; result: Result }
  | { status: 'pending' }
  | { status: 'failed'; error: ApiError };

async function uploadPhotos({ photoFiles }: Services, item: OutboxItem, token: string) {
  const upload = item.isAnonymous ? generatedApi.uploadAnonymousPhoto : generatedApi.uploadPhoto;
  let { uploadedPhotoIds } = item;
  for (const id of item.photoIds ?? []) {
    // A photo without a local file is already part of a stored record.
    if (uploadedPhotoIds.includes(id) || !photoFiles.getPhotoUri(id)) continue;
    await upload({ id, file: (await photoFiles.readUploadFile(id)) as Blob }, { token });
    uploadedPhotoIds = [...uploadedPhotoIds, id];
    await updateOutboxItem(item.id, { uploadedPhotoIds });
  }
}

async function sendPhotosAndRequest(
  services: Services,
  item: OutboxItem,
  token: string,
): Promise<unknown> {
  const options: RequestOptions = { idempotencyKey: item.id, token };
  const operation = generatedApi[item.operation as OperationName];
  await uploadPhotos(services, item, token);
  try {
    return await Reflect.apply(operation, undefined, [...item.args, options]);
  } catch (error) {
    // The server removes uploads that stay unclaimed for 30 days.
    if (!hasErrorCode(error, 'UPLOAD_MISSING') || item.uploadedPhotoIds.length === 0) throw error;
    return sendPhotosAndRequest(services, { ...item, uploadedPhotoIds: [] }, token);
  }
}

/** True when sending the same request again cannot succeed. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    ![401, 429].includes(error.status) &&
    error.body.code !== 'PASSWORD_CHANGE_REQUIRED'
  );
}

/** Makes one attempt with the token of the item's owner, and stores the outcome. */
export async function sendItem(
  services: Services,
  item: OutboxItem,
  token: string,
): Promise<SendOutcome> {
  await updateOutboxItem(item.id, { status: 'sending' });
  let result: unknown;
  try {
    result = await sendPhotosAndRequest(services, item, token);
  } catch (error) {
    if (isRefusal(error)) {
      await updateOutboxItem(item.id, { status: 'failed', refusal: error.body });
      // A refusal usually means that the screen shows an outdated record.
      if (!item.isAnonymous) void refreshQueries();
      return { status: 'failed', error };
    }
    if (!isRequestError(error)) {
      services.crashReporter.captureError(error);
    }
    const attemptCount = item.attemptCount + 1;
    await updateOutboxItem(item.id, { status: 'pending', attemptCount, lastAttemptAt: Date.now() });
    return { status: 'pending' };
  }

  // Named requests right after an anonymous one would link the two in a proxy's log.
  if (getCurrentUser()?.id === item.userId && !item.isAnonymous) {
    if (item.resultQueryKey) queryClient.setQueryData(item.resultQueryKey, result);
    void refreshQueries();
  }
  await deleteOutboxItem(item.id);
  deleteUnreferencedPhotos(services.photoFiles, item.photoIds ?? []);
  return { status: 'sent', result };
}
