import type { RequestContext } from '../../context.ts';
import { attachPhotos, linkPhotos } from '../uploads/record-photos.ts';
import { storeTask } from './create-service.ts';
import type { TaskSource } from './schemas.ts';
import { selectSourcePhotoIds, type NewTask } from './write-queries.ts';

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

  const sourcePhotoIds = await selectSourcePhotoIds(context, task.id, action.source);
  const record = { recordType: 'task', recordId: task.id } as const;
  const sharedIds = photoIds.filter((id) => sourcePhotoIds.includes(id));
  const uploadedIds = photoIds.filter((id) => !sourcePhotoIds.includes(id));
  await linkPhotos(context, { ...record, uploadIds: sharedIds });
  await attachPhotos(context, { ...record, uploadIds: uploadedIds });
  return task;
}
