import type { Job } from '../../jobs/job.ts';
import { addDaysToDate } from '../../time/dates.ts';
import { getPhotoKey, PHOTO_SIZES } from './photo-files.ts';
import { deleteUnclaimedUploads, selectAnonymousUploads } from './queries.ts';

const UNCLAIMED_RETENTION_DAYS = 30;
const REWRITE_DAYS = 7;

function listPhotoKeys(orgId: string, uploads: { id: string }[]): string[] {
  return uploads.flatMap(({ id }) => PHOTO_SIZES.map((size) => getPhotoKey(orgId, id, size)));
}

export const unclaimedUploadJob: Job = {
  name: 'deleteUnclaimedUploads',
  schedule: '41 3 * * *',
  async run(context) {
    const { organization, today, dependencies } = context;
    const oldestKeptDate = addDaysToDate(today, -UNCLAIMED_RETENTION_DAYS);
    const uploads = await deleteUnclaimedUploads(context, oldestKeptDate);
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
  async run(context) {
    const { organization, today, dependencies } = context;
    const { photoStorage } = dependencies.integrations;
    const uploads = await selectAnonymousUploads(context, addDaysToDate(today, -REWRITE_DAYS));
    for (const key of listPhotoKeys(organization.id, uploads)) {
      await photoStorage.writeFile(key, await photoStorage.readFile(key));
    }
  },
};

export const uploadJobs: Job[] = [unclaimedUploadJob, anonymousUploadJob];
