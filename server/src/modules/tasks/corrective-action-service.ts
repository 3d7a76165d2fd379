import sql from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { attachPhotos, buildPhotoIdList, linkPhotos } from '../uploads/record-photos.ts';
import { storeTask, type NewTask } from './create-service.ts';
import type { TaskSource } from './schemas.ts';

interface NewCorrectiveAction extends Omit<NewTask, 'corrective'> {
  source: Exclude<TaskSource, 'manual'>;
  sourceId: string;
  /** Photos that are already attached to the source record, or the actor's own uploads. */
  photoIds?: string[];
}

/**
 * Creates the corrective action of another module's record, with the actor as its creator, and
 * notifies its assignee. The caller has checked that the actor may do so.
 */
export async function createCorrectiveAction(
  context: RequestContext,
  { photoIds = [], ...action }: NewCorrectiveAction,
): Promise<{ id: string; number: string }> {
  const task = await storeTask(context, { ...action, corrective: true });
  if (photoIds.length === 0) return task;

  const { sourcePhotoIds } = await context.database.queryRow<{ sourcePhotoIds: string[] }>(sql`
    SELECT ${buildPhotoIdList(action.source, 't.source_id')} AS source_photo_ids FROM tasks t
    WHERE t.org_id = ${context.actor.orgId} AND t.id = ${task.id}
  `);
  const record = { recordType: 'task', recordId: task.id } as const;
  const sharedIds = photoIds.filter((id) => sourcePhotoIds.includes(id));
  const uploadedIds = photoIds.filter((id) => !sourcePhotoIds.includes(id));
  await linkPhotos(context, { ...record, uploadIds: sharedIds });
  await attachPhotos(context, { ...record, uploadIds: uploadedIds });
  return task;
}
