import sql from 'sql-template-tag';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { buildUploadVisibilityCondition } from './visibility.ts';

const MAX_DELETIONS_PER_RUN = 2000;

/** Returns false when `id` is already stored. */
export async function insertUpload(
  { database, organization, today }: RequestContext,
  id: string,
  uploaderId: string | null,
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO uploads (id, org_id, uploader_id, created_on)
    VALUES (${id}, ${organization.id}, ${uploaderId}, ${today})
    ON CONFLICT DO NOTHING
  `);
  return rowCount > 0;
}

export async function hasUpload(
  { database, organization }: RequestContext,
  id: string,
  uploaderId: string | null,
): Promise<boolean> {
  const upload = await database.queryOptionalRow(sql`
    SELECT id FROM uploads
    WHERE org_id = ${organization.id} AND id = ${id} AND uploader_id IS NOT DISTINCT FROM ${uploaderId}
  `);
  return upload !== undefined;
}

export function selectUploadVisibility(
  { database, organization, actor }: RequestContext,
  id: string,
) {
  return database.queryOptionalRow<{ isVisible: boolean }>(sql`
    SELECT ${buildUploadVisibilityCondition(actor, organization)} AS is_visible
    FROM uploads upload WHERE upload.org_id = ${organization.id} AND upload.id = ${id}
  `);
}

export function selectAnonymousUploads(
  { database, organization }: ServiceContext,
  fromDate: string,
) {
  return database.queryRows<{ id: string }>(sql`
    SELECT id FROM uploads
    WHERE org_id = ${organization.id} AND uploader_id IS NULL AND created_on >= ${fromDate}
    ORDER BY id
  `);
}

export function deleteUnclaimedUploads(
  { database, organization }: ServiceContext,
  oldestKeptDate: string,
) {
  // SKIP LOCKED spares an upload that a request is attaching at this moment.
  return database.queryRows<{ id: string }>(sql`
    DELETE FROM uploads WHERE id IN (
      SELECT id FROM uploads upload
      WHERE org_id = ${organization.id} AND created_on < ${oldestKeptDate}
        AND NOT EXISTS (SELECT FROM record_photos WHERE upload_id = upload.id)
      LIMIT ${MAX_DELETIONS_PER_RUN} FOR UPDATE SKIP LOCKED
    )
    RETURNING id
  `);
}
