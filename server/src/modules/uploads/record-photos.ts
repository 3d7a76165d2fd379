import sql, { raw, type Sql } from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { ValidationError } from '../../errors/api-error.ts';
import { MAX_PHOTO_COUNT, type RecordType } from '../../http/schemas.ts';

interface RecordPhotos {
  recordType: RecordType;
  recordId: string;
  uploadIds: string[];
}

/** Uploads that the actor may attach: their own, or anonymous ones that no record has claimed. */
async function requireAttachableUploads(context: RequestContext, photos: RecordPhotos) {
  const { database, actor } = context;
  const uploads = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM uploads
    WHERE org_id = ${actor.orgId} AND id = ANY (${photos.uploadIds}) AND (
      uploader_id = ${actor.id}
      OR EXISTS (
        SELECT FROM record_photos
        WHERE upload_id = id AND record_id = ${photos.recordId} AND record_type = ${photos.recordType}
      )
      OR (uploader_id IS NULL AND NOT EXISTS (SELECT FROM record_photos WHERE upload_id = id))
    )
    FOR KEY SHARE
  `);
  const missingIds = photos.uploadIds.filter((id) => !uploads.some((upload) => upload.id === id));
  if (missingIds.length > 0) {
    throw new ValidationError('UPLOAD_MISSING', `uploadIds (${missingIds}) are not stored`, {
      uploadIds: missingIds,
    });
  }
}

/** Appends photos without an ownership check. For photos taken from a record that the actor reads. */
export async function linkPhotos(
  { database, actor }: RequestContext,
  { recordType, recordId, uploadIds }: RecordPhotos,
  maxPhotoCount = MAX_PHOTO_COUNT,
): Promise<void> {
  if (uploadIds.length === 0) return;
  const { photoCount } = await database.queryRow<{ photoCount: number }>(sql`
    WITH existing AS (
      SELECT position FROM record_photos WHERE record_id = ${recordId} AND record_type = ${recordType}
    ),
    inserted AS (
      INSERT INTO record_photos (org_id, record_type, record_id, upload_id, position)
      SELECT ${actor.orgId}, ${recordType}, ${recordId}, upload_id,
        ordinality + (SELECT coalesce(max(position), 0) FROM existing)
      FROM unnest(${uploadIds}::uuid[]) WITH ORDINALITY AS photo (upload_id, ordinality)
      ON CONFLICT DO NOTHING
      RETURNING position
    )
    SELECT (SELECT count(*) FROM existing) + (SELECT count(*) FROM inserted) AS photo_count
  `);
  if (photoCount > maxPhotoCount) {
    throw new ValidationError(
      'TOO_MANY_PHOTOS',
      `photoCount (${photoCount}) exceeds maxPhotoCount (${maxPhotoCount})`,
      { field: 'photos', maximum: maxPhotoCount },
    );
  }
}

/** Appends the actor's uploads to a record. Lock an existing record first. */
export async function attachPhotos(
  context: RequestContext,
  photos: RecordPhotos,
  maxPhotoCount = MAX_PHOTO_COUNT,
): Promise<void> {
  if (photos.uploadIds.length === 0) return;
  await requireAttachableUploads(context, photos);
  await linkPhotos(context, photos, maxPhotoCount);
}

/** The upload ids of the record whose id is in `column`, in order, as a text array. */
export function buildPhotoIdList(recordType: RecordType, column: string): Sql {
  return sql`ARRAY(
    SELECT photo.upload_id::text FROM record_photos photo
    WHERE photo.record_id = ${raw(column)} AND photo.record_type = ${recordType}
    ORDER BY photo.position
  )`;
}

/** Unlinks every photo of a deleted record. The clean-up job removes those that nothing else uses. */
export async function detachPhotos(
  { database, actor }: RequestContext,
  recordType: RecordType,
  recordId: string,
) {
  await database.execute(sql`
    DELETE FROM record_photos
    WHERE org_id = ${actor.orgId} AND record_id = ${recordId} AND record_type = ${recordType}
  `);
}
