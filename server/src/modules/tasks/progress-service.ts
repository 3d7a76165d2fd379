import type { RequestContext } from '../../context.ts';
import type { CaptureTime } from '../../time/capture-time.ts';
import type { FieldChange } from '../audit/schemas.ts';
import { attachPhotos } from '../uploads/record-photos.ts';
import { getTask, lockTask, selectVerifierIds, type LockedTask } from './queries.ts';
import type {
  Task,
  TaskAction,
  TaskComment,
  TaskCompletion,
  TaskPhotos,
  TaskStatus,
} from './schemas.ts';
import { notifyTaskEvent, recordTaskEvent, resolveEventTime } from './task-events.ts';
import { requireTaskAction } from './task-rules.ts';
import { touchTask, updateTaskStatus } from './write-queries.ts';

interface StatusChange {
  status: TaskStatus;
  action: string;
  comment?: string;
  captureTime?: CaptureTime;
  changes?: FieldChange[];
}

async function lockTaskForAction(context: RequestContext, id: string, action: TaskAction) {
  const task = await lockTask(context, id);
  requireTaskAction(context.actor, task, action);
  return task;
}

async function changeStatus(context: RequestContext, task: LockedTask, change: StatusChange) {
  const { status, action, comment, captureTime, changes = [] } = change;
  await updateTaskStatus(context, task.id, status, captureTime?.time ?? context.now);
  await recordTaskEvent(
    context,
    {
      recordId: task.id,
      action,
      changes: [{ field: 'status', from: task.status, to: status }, ...changes],
      comment: comment || null,
    },
    captureTime,
  );
}

/** Attaches `uploadIds` and returns the change that tells the timeline how many they are. */
async function attachEvidence(
  context: RequestContext,
  id: string,
  uploadIds: string[],
): Promise<FieldChange[]> {
  await attachPhotos(context, { recordType: 'task', recordId: id, uploadIds });
  return uploadIds.length === 0 ? [] : [{ field: 'photoCount', to: new Set(uploadIds).size }];
}

export async function startTask(
  context: RequestContext,
  id: string,
  capturedAt?: string,
): Promise<Task> {
  const task = await lockTaskForAction(context, id, 'start');
  const captureTime = resolveEventTime(context, capturedAt, task.createdAt);
  await changeStatus(context, task, { status: 'in_progress', action: 'started', captureTime });
  return getTask(context, id);
}

export async function completeTask(
  context: RequestContext,
  id: string,
  { comment, photos = [], capturedAt }: TaskCompletion,
): Promise<Task> {
  const task = await lockTaskForAction(context, id, 'complete');
  const captureTime = resolveEventTime(context, capturedAt, task.createdAt);
  const changes = await attachEvidence(context, id, photos);
  await changeStatus(context, task, {
    status: 'done',
    action: 'completed',
    comment,
    captureTime,
    changes,
  });
  await notifyTaskEvent(context, 'completed', task, await selectVerifierIds(context, id));
  return getTask(context, id);
}

export async function verifyTask(
  context: RequestContext,
  id: string,
  comment?: string,
): Promise<Task> {
  const task = await lockTaskForAction(context, id, 'verify');
  await changeStatus(context, task, { status: 'verified', action: 'verified', comment });
  await notifyTaskEvent(context, 'verified', task, [task.assignee.id]);
  return getTask(context, id);
}

/** Returns a done task to its assignee. Routes call `reopenTask`, which also reopens its incident. */
export async function returnTaskToAssignee(
  context: RequestContext,
  id: string,
  comment: string,
): Promise<void> {
  const task = await lockTaskForAction(context, id, 'reopen');
  await changeStatus(context, task, { status: 'in_progress', action: 'reopened', comment });
  await notifyTaskEvent(context, 'reopened', task, [task.assignee.id]);
}

export async function addTaskComment(
  context: RequestContext,
  id: string,
  { comment, capturedAt }: TaskComment,
): Promise<Task> {
  const task = await lockTaskForAction(context, id, 'comment');
  const captureTime = resolveEventTime(context, capturedAt, task.createdAt);
  await touchTask(context, id);
  await recordTaskEvent(context, { recordId: id, action: 'commented', comment }, captureTime);
  await notifyTaskEvent(context, 'commented', task, [task.assignee.id, task.creator.id]);
  return getTask(context, id);
}

export async function addTaskPhotos(
  context: RequestContext,
  id: string,
  { photos, capturedAt }: TaskPhotos,
): Promise<Task> {
  const task = await lockTaskForAction(context, id, 'addPhotos');
  const captureTime = resolveEventTime(context, capturedAt, task.createdAt);
  const changes = await attachEvidence(context, id, photos);
  await touchTask(context, id);
  await recordTaskEvent(context, { recordId: id, action: 'photosAdded', changes }, captureTime);
  return getTask(context, id);
}
