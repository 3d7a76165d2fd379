import { requireSiteMembers } from '../../access/site-members.ts';
import type { RequestContext } from '../../context.ts';
import { ConflictError, ValidationError } from '../../errors/api-error.ts';
import type { UserReference } from '../../http/schemas.ts';
import { listFieldChanges } from '../audit/changes.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import type { FieldChange } from '../audit/schemas.ts';
import { detachPhotos } from '../uploads/record-photos.ts';
import { createAssignedText } from './messages.ts';
import { getEditedTask, getTask, lockTask, selectDisplayName, type LockedTask } from './queries.ts';
import type { Task, TaskEdit } from './schemas.ts';
import { notifyTaskEvent, notifyTaskUsers, recordTaskEvent } from './task-events.ts';
import { requireTaskAction } from './task-rules.ts';
import { deleteTaskRow, updateTask } from './write-queries.ts';

/** Each increment of a task's version writes exactly one audit event with one of these actions. */
const EDIT_ACTIONS = ['edited', 'reassigned'];

/** Throws 409 with the audit events of the edits that followed `version`, in `details.edits`. */
async function requireCurrentTaskVersion(
  context: RequestContext,
  task: LockedTask,
  version: number,
) {
  if (version === task.version) return;
  const { auditEvents } = await getTask(context, task.id);
  const edits = auditEvents
    .filter((event) => EDIT_ACTIONS.includes(event.action))
    .sort((left, right) => left.id - right.id)
    .slice(version - 1);
  throw new ConflictError(
    'STALE_VERSION',
    `version (${version}) differs from currentVersion (${task.version})`,
    { currentVersion: task.version, edits },
  );
}

function requireReason(reason: string | undefined, operation: string): void {
  if (reason) return;
  throw new ValidationError('TASK_REASON_REQUIRED', `reason is required to ${operation}`, {
    field: 'reason',
  });
}

/** Returns the user `assigneeId` after checking that they can take a task at each of `siteIds`. */
export async function requireAssignee(
  context: RequestContext,
  assigneeId: string,
  siteIds: string[],
): Promise<UserReference> {
  for (const siteId of new Set(siteIds)) {
    await requireSiteMembers(context, { siteId, userIds: [assigneeId], field: 'assigneeId' });
  }
  return { id: assigneeId, displayName: await selectDisplayName(context, assigneeId) };
}

export function createAssigneeChange(task: LockedTask, assignee: UserReference): FieldChange {
  return { field: 'assignee', from: task.assignee.displayName, to: assignee.displayName };
}

export async function editTask(context: RequestContext, id: string, edit: TaskEdit): Promise<Task> {
  const { actor } = context;
  const task = await lockTask(context, id);
  const {
    title = task.title,
    description = task.description,
    priority = task.priority,
    dueDate = task.dueDate,
    assigneeId = task.assignee.id,
  } = edit;
  const fieldChanges = listFieldChanges(
    {
      title: task.title,
      description: task.description,
      priority: task.priority,
      dueDate: task.dueDate,
    },
    { title, description, priority, dueDate },
  );
  const hasFieldChanges = fieldChanges.length > 0;
  const isReassigned = assigneeId !== task.assignee.id;
  const isDueDateMoved = dueDate !== task.dueDate;
  if (!hasFieldChanges && !isReassigned) return getTask(context, id);

  if (hasFieldChanges) requireTaskAction(actor, task, 'edit');
  if (isReassigned) requireTaskAction(actor, task, 'reassign');
  await requireCurrentTaskVersion(context, task, edit.version);
  if (isDueDateMoved && task.corrective) {
    requireReason(edit.reason, "move a corrective action's dueDate");
  }
  const assigneeChanges = isReassigned
    ? [createAssigneeChange(task, await requireAssignee(context, assigneeId, [task.site.id]))]
    : [];

  await updateTask(context, id, { title, description, priority, dueDate, assigneeId });
  await recordTaskEvent(context, {
    recordId: id,
    action: hasFieldChanges ? 'edited' : 'reassigned',
    changes: [...fieldChanges, ...assigneeChanges],
    comment: edit.reason || null,
  });

  const editedTask = await getEditedTask(context, id);
  if (isReassigned) {
    const text = createAssignedText(actor.displayName, [editedTask]);
    await notifyTaskUsers(context, { taskId: id, userIds: [assigneeId], text });
  } else if (isDueDateMoved) {
    await notifyTaskEvent(context, 'dueDateMoved', editedTask, [assigneeId]);
  }
  return editedTask;
}

export async function deleteTask(
  context: RequestContext,
  id: string,
  reason: string | undefined,
): Promise<void> {
  const task = await lockTask(context, id);
  requireTaskAction(context.actor, task, 'delete');
  if (task.corrective) requireReason(reason, 'delete a corrective action');

  await deleteTaskRow(context, id);
  await detachPhotos(context, 'task', id);

  const deletion = {
    changes: [{ field: 'task', from: `${task.number} · ${task.title}`, to: null }],
    comment: reason || null,
  };
  await recordTaskEvent(context, { ...deletion, recordId: id, action: 'deleted' });
  if (task.source !== 'manual' && task.sourceId !== null) {
    await insertAuditEvents(context, [
      { ...deletion, recordType: task.source, recordId: task.sourceId, action: 'actionDeleted' },
    ]);
  }
  await notifyTaskEvent(context, 'deleted', task, [task.assignee.id]);
}
