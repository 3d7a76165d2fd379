import sql from 'sql-template-tag';
import type { Job } from '../../jobs/job.ts';
import { addDaysToDate } from '../../time/dates.ts';
import { getPhotoKey, PHOTO_SIZES } from './photo-files.ts';

const UNCLAIMED_RETENTION_DAYS = 30;
const MAX_DELETIONS_PER_RUN = 2000;

function listPhotoKeys(orgId: string, uploads: { id: string }[]): string[] {
  return uploads.flatMap(({ id }) => PHOTO_SIZES.map((size) => getPhotoKey(orgId, id, size)));
}

export const unclaimedUploadJob: Job = {
  name: 'deleteUnclaimedUploads',
  schedule: '41 3 * * *',
  async run({ database, organization, today, dependencies }) {
    // SKIP LOCKED spares an upload that a request is attaching at this moment.
    const uploads = await database.queryRows<{ id: string }>(sql`
      DELETE FROM uploads WHERE id IN (
        SELECT id FROM uploads upload
        WHERE org_id = ${organization.id}
          AND created_on < ${addDaysToDate(today, -UNCLAIMED_RETENTION_DAYS)}
          AND NOT EXISTS (SELECT FROM record_photos WHERE upload_id = upload.id)
        LIMIT ${MAX_DELETIONS_PER_RUN} FOR UPDATE SKIP LOCKED
      )
      RETURNING id
    `);
    for (const key of listPhotoKeys(organization.id, uploads)) {
      await dependencies.integrations.photoStorage.deleteFile(key);
    }
  },
};

/**
 * The storage fixes a file's modification time, but no call can set its birth and change times.
 * Writing recent anonymous photos again replaces both with the time of this job.
 */
export const anonymousUploadJob: Job = {
  name: 'rewriteAnonymousUploads',
  schedule: '11 3 * * *',
  async run({ database, organization, today, dependencies }) {
    const { photoStorage } = dependencies.integrations;
    const uploads = await database.queryRows<{ id: string }>(sql`
      SELECT id FROM uploads
      WHERE org_id = ${organization.id} AND uploader_id IS NULL
        AND created_on >= ${addDaysToDate(today, -7)}
      ORDER BY id
    `);
    for (const key of listPhotoKeys(organization.id, uploads)) {
      await photoStorage.writeFile(key, await photoStorage.readFile(key));
    }
  },
};

export const uploadJobs: Job[] = [unclaimedUploadJob, anonymousUploadJob];
