import { requireVisibleRow } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { ApiError, ConflictError } from '../../errors/api-error.ts';
import { encodePhotoFiles, getPhotoKey, writePhotoFiles, type PhotoSize } from './photo-files.ts';
import { hasUpload, insertUpload, selectUploadVisibility } from './queries.ts';
import { MAX_PHOTO_BYTES, type PhotoUpload } from './schemas.ts';

/**
 * Stores a photo under the client's `id`, once. `uploaderId` is null for an anonymous upload.
 * The image is encoded before the transaction opens, so that it holds no connection meanwhile.
 */
export async function storePhoto(
  context: RequestContext,
  { id, file }: PhotoUpload,
  uploaderId: string | null,
): Promise<{ id: string }> {
  if (file.size > MAX_PHOTO_BYTES) {
    throw new ApiError(
      413,
      'BODY_TOO_LARGE',
      `file size (${file.size}) exceeds maxBytes (${MAX_PHOTO_BYTES})`,
      {
        field: 'file',
        maxBytes: MAX_PHOTO_BYTES,
      },
    );
  }
  const files = await encodePhotoFiles(Buffer.from(await file.arrayBuffer()));

  await context.dependencies.pool.runTransaction(async (database) => {
    const transactionContext = { ...context, database };
    // The row commits after its files are written, so a stored row always has them.
    if (await insertUpload(transactionContext, id, uploaderId)) {
      return writePhotoFiles(context, id, files);
    }
    if (!(await hasUpload(transactionContext, id, uploaderId))) {
      throw new ConflictError('DUPLICATE_ID', `id (${id}) is used by another upload`);
    }
  });
  return { id };
}

export async function getPhoto(
  context: RequestContext,
  id: string,
  size: PhotoSize = 'full',
): Promise<Response> {
  const { organization, dependencies } = context;
  requireVisibleRow(await selectUploadVisibility(context, id), 'upload', id);
  const content = await dependencies.integrations.photoStorage.readFile(
    getPhotoKey(organization.id, id, size),
  );
  return new Response(content, {
    headers: {
      'Content-Type': 'image/jpeg',
      // The content of an id never changes. Vary keeps one user's cached copy from the next user.
      'Cache-Control': 'private, max-age=604800, immutable',
      Vary: 'Authorization',
    },
  });
}
